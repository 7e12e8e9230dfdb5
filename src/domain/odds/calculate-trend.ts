import { calculateOdds, getPrimaryProbability, type Odds } from './calculate-odds';
import type { Coefficients } from './coefficients';
import { listRemainingTurns } from '../situation/list-remaining-turns';
import type { SituationInputs } from '../situation/situation-inputs';

export type TrendRow = Odds & { discardCount: number };

/** The odds now and at each later turn, through the first turn without a draw. */
export function calculateTrend(inputs: SituationInputs, coefficients: Coefficients): TrendRow[] {
  return listRemainingTurns(inputs).map((turnInputs) => ({
    ...calculateOdds(turnInputs, coefficients),
    discardCount: turnInputs.discardCount,
  }));
}

/** The first row whose percentage, rounded to one decimal as displayed, is below `thresholdPercent`. */
export function findFirstRowBelow(rows: readonly TrendRow[], thresholdPercent: number): TrendRow | undefined {
  return rows.find((row) => Math.round(getPrimaryProbability(row) * 1000) / 10 < thresholdPercent);
}
