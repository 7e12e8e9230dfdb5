import { summarizeCalls } from './calls';
import type { SituationInputs } from './situation-inputs';
import { getDrawOrderIndex, WINDS } from '../rules/seats';

const LIVE_WALL_SIZE = 70;

/** The player's remaining draws (n). Each kan moves one tile from the live wall to the dead wall. */
export function countRemainingDraws({ seat, discardCount, calls }: SituationInputs): number {
  const { gainedDrawCount, lostDrawCount, kanCount } = summarizeCalls(calls);
  const drawCount = countBaseDraws(seat, kanCount) - discardCount + gainedDrawCount - lostDrawCount;
  return Math.min(Math.max(drawCount, 0), countBaseDraws('east', kanCount));
}

/** The draws of `seat` in a whole round in which no call changes the turn order (B). */
export function countBaseDraws(seat: SituationInputs['seat'], kanCount: number): number {
  return Math.ceil((LIVE_WALL_SIZE - kanCount - getDrawOrderIndex(seat)) / WINDS.length);
}
