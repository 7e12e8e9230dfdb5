import type { CompleteHand, TileCounts } from '../../shanten/complete-hand';
import type { Situation } from '../../situation/situation';
import { countVisibleCopies } from '../../situation/visible-tiles';
import { COPIES_PER_KIND, countCopies, getTileIndex, isRedFive, TILE_KINDS } from '../../tiles/tile';

/** A hand that the search has reached, with what the draws and discards on its path have changed. */
export type HandState = {
  concealedCounts: TileCounts;
  /** The copies of each kind that are neither entered nor drawn on the path. */
  liveCounts: TileCounts;
  /** The entered pile, then the discards on the path. */
  discardedIndexes: readonly number[];
  /** One `tileIndex` for each concealed red five. */
  redFiveIndexes: readonly number[];
  /** The kinds of the pons called on the path. */
  ponIndexes: readonly number[];
  /** Equal for states of one search that have the same concealed tiles and pons. */
  handHash: number;
  /** Equal for states of one search that have the same discards. */
  discardHash: number;
};

/**
 * A pseudorandom 44-bit term for each kind. A hash is a sum of terms, so it does not depend on the order of
 * the steps, and two of 10,000 states collide with a probability below 1 in 100,000.
 */
function createHashTerms(seed: number): number[] {
  return TILE_KINDS.map((_tile, tileIndex) => Math.floor(2 ** 44 * Math.abs(Math.sin(seed + tileIndex))));
}

const HELD_TERMS = createHashTerms(100);
const PON_TERMS = createHashTerms(200);
const DISCARD_TERMS = createHashTerms(300);
const RED_DISCARD_TERMS = createHashTerms(400);

function addCopies(counts: TileCounts, tileIndex: number, copyCount: number): TileCounts {
  const result = counts.slice();
  result[tileIndex] = (counts[tileIndex] ?? 0) + copyCount;
  return result;
}

/** `tileIndexes` without one occurrence of `tileIndex`, which it must contain. */
export function removeCopy(tileIndexes: readonly number[], tileIndex: number): number[] {
  const result = tileIndexes.slice();
  result.splice(result.indexOf(tileIndex), 1);
  return result;
}

export function createRootState(situation: Situation): HandState {
  const { concealedTiles, discardedTiles } = situation.hand;
  return {
    concealedCounts: countCopies(concealedTiles),
    liveCounts: countVisibleCopies(situation).map((visibleCount) => COPIES_PER_KIND - visibleCount),
    discardedIndexes: discardedTiles.map(getTileIndex),
    redFiveIndexes: concealedTiles.filter(isRedFive).map(getTileIndex),
    ponIndexes: [],
    handHash: 0,
    discardHash: 0,
  };
}

export function applyDraw(state: HandState, tileIndex: number): HandState {
  return {
    ...state,
    concealedCounts: addCopies(state.concealedCounts, tileIndex, 1),
    liveCounts: addCopies(state.liveCounts, tileIndex, -1),
    handHash: state.handHash + (HELD_TERMS[tileIndex] ?? 0),
  };
}

export function applyPon(state: HandState, tileIndex: number): HandState {
  return {
    ...state,
    concealedCounts: addCopies(state.concealedCounts, tileIndex, -2),
    liveCounts: addCopies(state.liveCounts, tileIndex, -1),
    ponIndexes: state.ponIndexes.concat(tileIndex),
    handHash: state.handHash + (PON_TERMS[tileIndex] ?? 0),
  };
}

/** Of a kind held both red and plain, discards the `preferredCopy`. */
export function applyDiscard(
  state: HandState,
  tileIndex: number,
  preferredCopy: 'plain' | 'red' = 'plain',
): HandState {
  const { concealedCounts, redFiveIndexes } = state;
  const losesRedFive =
    redFiveIndexes.includes(tileIndex) &&
    (preferredCopy === 'red' ||
      redFiveIndexes.filter((index) => index === tileIndex).length === concealedCounts[tileIndex]);
  return {
    ...state,
    concealedCounts: addCopies(concealedCounts, tileIndex, -1),
    discardedIndexes: [...state.discardedIndexes, tileIndex],
    redFiveIndexes: losesRedFive ? removeCopy(redFiveIndexes, tileIndex) : redFiveIndexes,
    handHash: state.handHash - (HELD_TERMS[tileIndex] ?? 0),
    discardHash: state.discardHash + ((losesRedFive ? RED_DISCARD_TERMS : DISCARD_TERMS)[tileIndex] ?? 0),
  };
}

/** The `handHash` that `state` has on reaching `completeHand`. */
export function hashCompleteHand(state: HandState, { missingTiles, unusedTiles }: CompleteHand): number {
  let hash = state.handHash;
  for (let index = 0; index < missingTiles.length; index += 1)
    hash += HELD_TERMS[missingTiles[index] ?? 0] ?? 0;
  for (let index = 0; index < unusedTiles.length; index += 1)
    hash -= HELD_TERMS[unusedTiles[index] ?? 0] ?? 0;
  return hash;
}

/** The `concealedCounts` that `state` has on reaching `completeHand`. */
export function countCompleteHand(state: HandState, { missingTiles, unusedTiles }: CompleteHand): TileCounts {
  const counts = state.concealedCounts.slice();
  for (const tileIndex of missingTiles) counts[tileIndex] = (counts[tileIndex] ?? 0) + 1;
  for (const tileIndex of unusedTiles) counts[tileIndex] = (counts[tileIndex] ?? 0) - 1;
  return counts;
}
