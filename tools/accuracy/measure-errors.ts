import type { Predictor } from './predict-outcomes';
import { FOLD_COST_ROWS, type OutcomeRow, type RateName } from './published-rows';
import { type ErrorSummary, summarizeErrors } from './summarize-errors';

/** The error of `predictRate` on the rows that publish `rateName`, or `null` if none does. */
export function measureRateError(
  rows: readonly OutcomeRow[],
  rateName: RateName,
  predictRate: (row: OutcomeRow) => number,
): ErrorSummary | null {
  const errors = rows.flatMap((row) => {
    const publishedRate = row.rates[rateName];
    return publishedRate === undefined ? [] : [{ error: predictRate(row) - publishedRate, weight: 1 }];
  });
  return errors.length === 0 ? null : summarizeErrors(errors);
}

export function measureFoldCostError(predictFoldCost: Predictor['predictFoldCost']): ErrorSummary {
  return summarizeErrors(
    FOLD_COST_ROWS.map((row) => ({ error: predictFoldCost(row) - row.points, weight: 1 })),
  );
}
