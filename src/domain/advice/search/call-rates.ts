/* A call rate is the number of chances to call a kind for each chance to draw it. */
import type { HandState } from './hand-state';
import { getRank, isHonor } from '../../scoring/tile-classes';
import { RANKS_PER_SUIT } from '../../tiles/tile';

/** Fitted to the published win rates of open hands. A chi has one source, and a pon has three. */
const CHI_RATE = 0.3;
const PON_RATE = 0.9;

/** Assumed: opponents discard a lone honor more readily than a suit tile. */
export const VALUE_HONOR_PON_RATE = 2;

function canChi({ concealedCounts }: HandState, tileIndex: number): boolean {
  if (isHonor(tileIndex)) return false;
  const rank = getRank(tileIndex);
  const holds = (offset: number) =>
    rank + offset >= 1 && rank + offset <= RANKS_PER_SUIT && concealedCounts[tileIndex + offset] !== 0;
  return holds(-1) ? holds(-2) || holds(1) : holds(1) && holds(2);
}

export function getCallRate(state: HandState, tileIndex: number): number {
  if ((state.concealedCounts[tileIndex] ?? 0) >= 2) return PON_RATE;
  return canChi(state, tileIndex) ? CHI_RATE : 0;
}
