import { getOrCreate } from './get-or-create';
import { type HandSearch, isOpenState } from './hand-search';
import { applyDiscard, applyDraw, applyPon, type HandState, removeCopy } from './hand-state';
import { createTenpaiNodes } from './tenpai-nodes';
import type { DiscardOption, Draw, HandNode } from '../../round-model/hand-graph';
import { OPEN_HAND_DRAW_FACTOR } from '../../round-model/model-constants';
import type { CompleteHand } from '../../shanten/complete-hand';

/** Assumed: how many copies of a value honor the opponents discard for each one that the player draws. */
const PON_CHANCES_PER_DRAW = 2;

/** The distinct kinds in the `side` list of any of `completeHands`. */
export function listKinds(completeHands: readonly CompleteHand[], side: keyof CompleteHand): number[] {
  const tileIndexes: number[] = [];
  completeHands.forEach((completeHand) => {
    completeHand[side].forEach((tileIndex) => {
      if (!tileIndexes.includes(tileIndex)) tileIndexes.push(tileIndex);
    });
  });
  return tileIndexes;
}

/** The nearest complete hands after the accepted draw `tileIndex`. */
export function narrowByDraw(completeHands: readonly CompleteHand[], tileIndex: number): CompleteHand[] {
  return completeHands
    .filter(({ missingTiles }) => missingTiles.includes(tileIndex))
    .map(({ missingTiles, unusedTiles }) => ({
      missingTiles: removeCopy(missingTiles, tileIndex),
      unusedTiles,
    }));
}

/** The nearest complete hands after discarding `tileIndex`, which must keep shanten. */
export function narrowByDiscard(completeHands: readonly CompleteHand[], tileIndex: number): CompleteHand[] {
  return completeHands
    .filter(({ unusedTiles }) => unusedTiles.includes(tileIndex))
    .map(({ missingTiles, unusedTiles }) => ({
      missingTiles,
      unusedTiles: removeCopy(unusedTiles, tileIndex),
    }));
}

/** The options of the 14-tile `state`, whose nearest complete hands are `completeHands`. */
export function listDiscardOptions(
  search: HandSearch,
  state: HandState,
  completeHands: readonly CompleteHand[],
  discardIndexes = listKinds(completeHands, 'unusedTiles'),
): DiscardOption[] {
  return discardIndexes.flatMap((tileIndex) => {
    const nextState = applyDiscard(state, tileIndex);
    const nodes = getOrCreate(search.nodesByState, nextState.handHash + nextState.discardHash, () =>
      createNodes(search, nextState, narrowByDiscard(completeHands, tileIndex)),
    );
    const risk = search.getRisk(tileIndex);
    return nodes.map((node) => ({ node, risk }));
  });
}

/** The draws, and the pons of value honors, that lower the shanten of a hand short of tenpai. */
export function listAcceptedDraws(
  search: HandSearch,
  state: HandState,
  completeHands: readonly CompleteHand[],
): Draw[] {
  const callFactor = isOpenState(search, state) ? OPEN_HAND_DRAW_FACTOR : 1;
  const draws: Draw[] = [];
  listKinds(completeHands, 'missingTiles').forEach((tileIndex) => {
    const copyCount = (state.liveCounts[tileIndex] ?? 0) * search.liveShare;
    if (copyCount === 0) return;
    const nextHands = narrowByDraw(completeHands, tileIndex);
    const canPon = state.concealedCounts[tileIndex] === 2 && search.valueHonorIndexes.includes(tileIndex);
    draws.push({
      copyCount: canPon ? copyCount : copyCount * callFactor,
      options: listDiscardOptions(search, applyDraw(state, tileIndex), nextHands),
    });
    if (!canPon) return;
    draws.push({
      copyCount: copyCount * PON_CHANCES_PER_DRAW,
      options: listDiscardOptions(search, applyPon(state, tileIndex), nextHands),
    });
  });
  return draws;
}

function createNodes(
  search: HandSearch,
  state: HandState,
  completeHands: readonly CompleteHand[],
): HandNode[] {
  if (completeHands[0]?.missingTiles.length === 1) {
    const waitIndexes = listKinds(completeHands, 'missingTiles');
    return createTenpaiNodes(search, { state, waitIndexes, liveShare: search.liveShare });
  }
  return [{ isRiichi: false, wins: null, draws: listAcceptedDraws(search, state, completeHands) }];
}
