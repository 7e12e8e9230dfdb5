import { clamp, sumBy } from 'remeda';

import { countCalls, isReplacementDrawn } from './calls';
import { countImpliedDiscards, getCountedHand } from './hand-phase';
import { INPUT_RANGES, type NumberRange, REGULAR_DISCARD_COUNT } from './input-ranges';
import type { Situation } from './situation';
import { getDrawOrderIndex, OPPONENT_POSITIONS, TURN_OFFSETS } from '../rules/seats';
import { isKanMeld } from '../tiles/hand';

export const LIVE_WALL_SIZE = 70;
export const DRAWS_PER_TURN = 4;

/** The kans of all players. A kan that is both an entered meld and a `CallEvent` counts once. */
export function countKans(situation: Situation): number {
  const { calls, opponents } = situation;
  const ownMelds = getCountedHand(situation).melds;
  const opponentMelds = OPPONENT_POSITIONS.flatMap((position) => opponents[position].melds);
  return (
    Math.max(countCalls(calls, 'ownKan'), ownMelds.filter(isKanMeld).length) +
    Math.max(countCalls(calls, 'opponentKan'), opponentMelds.filter(isKanMeld).length)
  );
}

/** The draws that precede the round's start in a turn that ends with the player's first draw. */
function countDrawsBeforeDeal({ seat }: Situation): number {
  return DRAWS_PER_TURN - 1 - getDrawOrderIndex(seat);
}

/**
 * The wall after the player's latest draw or call, not limited to 0–70. A call skips the draws from the
 * discarder to the player, and each kan moves one tile to the dead wall.
 */
export function estimateWallTiles(situation: Situation): number {
  const { calls, discardCount } = situation;
  const turnCount = discardCount + countCalls(calls, 'skippedTurn') - countCalls(calls, 'extraTurn');
  const skippedDrawCount = sumBy(getCountedHand(situation).melds, ({ calledFrom }) =>
    calledFrom ? DRAWS_PER_TURN - TURN_OFFSETS[calledFrom] : 0,
  );
  const drawnTileCount = DRAWS_PER_TURN * turnCount - countDrawsBeforeDeal(situation) - skippedDrawCount;
  return LIVE_WALL_SIZE - drawnTileCount - countKans(situation);
}

/** Tiles left in the live wall after the player's latest draw or call. */
export function countWallTiles(situation: Situation): number {
  return situation.round.wallOverride ?? clamp(estimateWallTiles(situation), INPUT_RANGES.wallOverride);
}

/** The wall count in which every fourth tile is the player's, also before the player's first draw. */
export function countAlignedWallTiles(situation: Situation): number {
  const { wallOverride } = situation.round;
  if (wallOverride === null) return estimateWallTiles(situation);
  const isBeforeFirstDraw = situation.discardCount === 0 && wallOverride === LIVE_WALL_SIZE;
  return wallOverride + (isBeforeFirstDraw ? countDrawsBeforeDeal(situation) : 0);
}

export function countReplacementDraws({ calls, discardCount, pendingStep }: Situation): number {
  const pendingCalls = calls.filter((call) => !isReplacementDrawn(call, discardCount));
  return Math.max(countCalls(pendingCalls, 'ownKan'), Number(pendingStep?.kind === 'replacementDraw'));
}

/** The player's remaining draws (n), replacement draws included. */
export function countRemainingDraws(situation: Situation): number {
  const wallDrawCount = Math.floor(countAlignedWallTiles(situation) / DRAWS_PER_TURN);
  const max = Math.ceil((LIVE_WALL_SIZE - countKans(situation)) / DRAWS_PER_TURN);
  return clamp(wallDrawCount + countReplacementDraws(situation), { min: 0, max });
}

/** The opponents who still draw after the player's last discard: 0–3, starting from the right. */
export function countFinalOpponentDraws(situation: Situation): number {
  return Math.max(0, countAlignedWallTiles(situation)) % DRAWS_PER_TURN;
}

/** The discard counts that can be set: from the pile of a linked hand through 18 or the last draw. */
export function getDiscardCountRange(situation: Situation): NumberRange {
  const { discardCount, source } = situation;
  const lastDiscardCount = discardCount + Math.floor(countAlignedWallTiles(situation) / DRAWS_PER_TURN);
  return {
    min: source === 'hand' ? countImpliedDiscards(situation) : 0,
    max: clamp(Math.max(REGULAR_DISCARD_COUNT, discardCount, lastDiscardCount), INPUT_RANGES.discardCount),
  };
}
