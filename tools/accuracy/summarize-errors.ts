import { sumBy } from 'remeda';

/** `error` is predicted − observed. */
type WeightedError = { error: number; weight: number };

/** `bias` is the mean signed error. */
export type ErrorSummary = { meanAbsoluteError: number; bias: number };

export function summarizeErrors(errors: readonly WeightedError[]): ErrorSummary {
  const totalWeight = sumBy(errors, ({ weight }) => weight);
  return {
    meanAbsoluteError: sumBy(errors, ({ error, weight }) => weight * Math.abs(error)) / totalWeight,
    bias: sumBy(errors, ({ error, weight }) => weight * error) / totalWeight,
  };
}
