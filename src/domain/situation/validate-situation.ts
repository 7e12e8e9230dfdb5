import { difference } from 'remeda';

import { countCalls, MAX_CALL_COUNT, MAX_KAN_COUNT } from './calls';
import { getHandPhase } from './hand-phase';
import { INPUT_RANGES, isIntegerInRange, MAX_DORA_INDICATOR_COUNT, MAX_MELD_COUNT } from './input-ranges';
import type { Situation } from './situation';
import { countVisibleCopies, listVisibleTiles } from './visible-tiles';
import { countKans } from './wall';
import { formatMeld } from '../tiles/format-hand';
import { countHandTiles, MAX_HAND_TILE_COUNT } from '../tiles/hand';
import { isValidMeld } from '../tiles/meld';
import { COPIES_PER_KIND, getTileKind, type Tile } from '../tiles/tile';
import { type HandError, listExcessRedFives } from '../tiles/validate-hand';

type RangeName = keyof typeof INPUT_RANGES;
type ListName = 'calls' | 'kans' | 'indicators' | 'melds' | 'discards';

export type SituationError =
  | HandError
  | { code: 'outOfRange'; input: RangeName }
  | { code: 'tooManyEntries'; list: ListName; maxCount: number }
  /** `field` contradicts the tiles that it refers to. */
  | {
      code: 'inconsistentField';
      field: 'source' | 'pendingStep' | 'riichiDiscardIndex' | 'calledDiscardIndexes';
    };

export type InputError = SituationError | { code: 'thirdRedFive'; tile: Tile };

function findRangeError({ counts, round, ...situation }: Situation): SituationError | null {
  const values: [RangeName, number | null][] = [
    ['discardCount', situation.discardCount],
    ['discardCount', situation.riichi?.discardCount ?? null],
    ['unseenOverride', situation.unseenOverride],
    ['han', situation.assumptions.han],
    ['winningTileCount', counts.winningTileCount],
    ['acceptanceTileCount', counts.acceptanceTileCount],
    ['finalWaitTileCount', counts.finalWaitTileCount],
    ['targetTileCount', counts.targetTileCount],
    ['requiredTileCount', counts.requiredTileCount],
    ['roundNumber', round.number],
    ['wallOverride', round.wallOverride],
    ['honbaCount', round.honbaCount],
    ['carriedStickCount', round.carriedStickCount],
    ...Object.values(round.scores).map((score): [RangeName, number | null] => ['score', score]),
  ];
  const entry = values.find(
    ([name, value]) => value !== null && !isIntegerInRange(value, INPUT_RANGES[name]),
  );
  return entry ? { code: 'outOfRange', input: entry[0] } : null;
}

function findLengthError({ calls, opponents, round }: Situation): SituationError | null {
  const opponentList = Object.values(opponents);
  const limits: [list: ListName, count: number, maxCount: number][] = [
    ['calls', calls.length, MAX_CALL_COUNT],
    ['kans', countCalls(calls, 'ownKan') + countCalls(calls, 'opponentKan'), MAX_KAN_COUNT],
    ['indicators', round.doraIndicators.length, MAX_DORA_INDICATOR_COUNT],
    ['melds', Math.max(...opponentList.map(({ melds }) => melds.length)), MAX_MELD_COUNT],
    [
      'discards',
      Math.max(...opponentList.map(({ discards }) => discards.length)),
      INPUT_RANGES.discardCount.max,
    ],
  ];
  const limit = limits.find(([, count, maxCount]) => count > maxCount);
  return limit ? { code: 'tooManyEntries', list: limit[0], maxCount: limit[2] } : null;
}

function findTileError(situation: Situation): SituationError | null {
  const { hand, impliedMeldCount, opponents } = situation;
  const melds = [hand, ...Object.values(opponents)].flatMap((owner) => owner.melds);
  const invalidMeld = melds.find((meld) => !isValidMeld(meld));
  if (invalidMeld) return { code: 'invalidMeld', meld: formatMeld(invalidMeld) };

  const tileCount = countHandTiles(hand, impliedMeldCount);
  if (tileCount > MAX_HAND_TILE_COUNT) return { code: 'tooManyTiles', tileCount };

  const tileIndex = countVisibleCopies(situation).findIndex((count) => count > COPIES_PER_KIND);
  return tileIndex === -1 ? null : { code: 'fifthCopy', tile: getTileKind(tileIndex) };
}

function isPendingStepValid(situation: Situation): boolean {
  const { pendingStep, hand } = situation;
  if (pendingStep === null) return true;
  if (pendingStep.kind === 'replacementDraw') return getHandPhase(situation) === 'draw';
  const meldTiles = hand.melds.at(-1)?.tiles ?? [];
  return getHandPhase(situation) === 'discard' && meldTiles.includes(pendingStep.calledTile);
}

function findConsistencyError(situation: Situation): SituationError | null {
  const { source, isHandDetached, hand, opponents } = situation;
  const code = 'inconsistentField';
  if (source === 'hand' && (isHandDetached || getHandPhase(situation) === 'incomplete')) {
    return { code, field: 'source' };
  }
  if (!isPendingStepValid(situation)) return { code, field: 'pendingStep' };
  if (hand.calledDiscardIndexes?.some((index) => !(index in hand.discardedTiles))) {
    return { code, field: 'calledDiscardIndexes' };
  }
  const hasRiichiTiles = Object.values(opponents).every(
    ({ discards, riichiDiscardIndex }) => riichiDiscardIndex === null || riichiDiscardIndex in discards,
  );
  return hasRiichiTiles ? null : { code, field: 'riichiDiscardIndex' };
}

/** The first reason why `situation` cannot be stored or analyzed, or `null`. */
export function findSituationError(situation: Situation): SituationError | null {
  return (
    findRangeError(situation) ??
    findLengthError(situation) ??
    findTileError(situation) ??
    findConsistencyError(situation)
  );
}

/**
 * The first reason to reject the change from `previous` to `next`, or `null`. Version 1 could store a third
 * red five or a fifth kan, so those are errors only when the change adds them.
 */
export function findInputError(previous: Situation, next: Situation): InputError | null {
  const error = findSituationError(next);
  if (error) return error;

  const [tile] = difference(
    listExcessRedFives(listVisibleTiles(next)),
    listExcessRedFives(listVisibleTiles(previous)),
  );
  if (tile) return { code: 'thirdRedFive', tile };

  const maxKanCount = Math.max(MAX_KAN_COUNT, countKans({ ...previous, isHandDetached: false }));
  return countKans(next) > maxKanCount
    ? { code: 'tooManyEntries', list: 'kans', maxCount: MAX_KAN_COUNT }
    : null;
}
