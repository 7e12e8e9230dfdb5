import type { ErrorSummary } from './summarize-errors';

/** The fraction `rate` as a number of percentage points, without a unit. */
export function formatPercent(rate: number, fractionDigitCount = 1): string {
  return (rate * 100).toFixed(fractionDigitCount);
}

const SIGNED_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
  signDisplay: 'exceptZero',
});

/** The mean absolute error, then the bias in parentheses, in percentage points. */
export function formatError({ meanAbsoluteError, bias }: ErrorSummary): string {
  return `${formatPercent(meanAbsoluteError)} (${SIGNED_FORMAT.format(bias * 100)})`;
}
