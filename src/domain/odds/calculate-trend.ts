import { range, takeLastWhile } from 'remeda';

import { calculateOdds, getPrimaryProbability, type Odds } from './calculate-odds';
import type { Coefficients } from './coefficients';
import { advanceOddsInputs, type TrendInputs } from './odds-inputs';

export type TrendRow = Odds & { discardCount: number };

/** The odds now and at each later turn, through the first turn without a draw. */
export function calculateTrend(inputs: TrendInputs, coefficients: Coefficients): TrendRow[] {
  const laterTurnCount = inputs.drawCount === 0 ? 0 : Math.max(inputs.wallDrawCount, 1);
  return range(0, laterTurnCount + 1).map((turnCount) => {
    const turnInputs = advanceOddsInputs(inputs, turnCount);
    return { ...calculateOdds(turnInputs, coefficients), discardCount: turnInputs.discardCount };
  });
}

/** Compares the percentage rounded to one decimal, as it is displayed. */
function isBelowThreshold(row: TrendRow, thresholdPercent: number): boolean {
  return Math.round(getPrimaryProbability(row) * 1000) / 10 < thresholdPercent;
}

export function findFirstRowBelow<Row extends TrendRow>(
  rows: readonly Row[],
  thresholdPercent: number,
): Row | undefined {
  return rows.find((row) => isBelowThreshold(row, thresholdPercent));
}

/** The row from which all rows are below `thresholdPercent`. It is the first row below unless Net recovers. */
export function findLastingDropRow<Row extends TrendRow>(
  rows: readonly Row[],
  thresholdPercent: number,
): Row | undefined {
  return takeLastWhile(rows, (row) => isBelowThreshold(row, thresholdPercent))[0];
}
