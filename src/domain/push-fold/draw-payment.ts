import { DRAW_PAYMENT_POINTS, EXHAUSTIVE_DRAW_DISCARD_COUNT } from './model-constants';
import { getTenpaiRate } from './round-events';
import type { Opponents } from '../situation/opponents';

const OPPONENT_COUNT = 3;

/** The player's points at an exhaustive draw. Nobody pays if all four players or none are tenpai. */
function calculateDrawPoints(isPlayerTenpai: boolean, tenpaiOpponentCount: number): number {
  const notenOpponentCount = OPPONENT_COUNT - tenpaiOpponentCount;
  if (isPlayerTenpai) return notenOpponentCount === 0 ? 0 : DRAW_PAYMENT_POINTS / (tenpaiOpponentCount + 1);
  return tenpaiOpponentCount === 0 ? 0 : -DRAW_PAYMENT_POINTS / (notenOpponentCount + 1);
}

/** The player's mean points at an exhaustive draw, with each opponent tenpai independently. */
export function calculateMeanDrawPoints(opponents: Opponents, player: { isTenpai: boolean }): number {
  function calculateMeanPoints(opponentIndex: number, tenpaiOpponentCount: number): number {
    const state = opponents[opponentIndex];
    if (state === undefined) return calculateDrawPoints(player.isTenpai, tenpaiOpponentCount);

    const tenpaiRate = getTenpaiRate(state, EXHAUSTIVE_DRAW_DISCARD_COUNT);
    return (
      tenpaiRate * calculateMeanPoints(opponentIndex + 1, tenpaiOpponentCount + 1) +
      (1 - tenpaiRate) * calculateMeanPoints(opponentIndex + 1, tenpaiOpponentCount)
    );
  }
  return calculateMeanPoints(0, 0);
}
