import { formatPercent } from '../../accuracy/format-rates';
import { formatTable, type TableRow } from '../../format-table';
import type { RateEstimate } from '../measurement/rate-estimator';

export function formatSection(title: string, rows: readonly TableRow[]): string {
  return `${title}\n\n${formatTable(rows)}\n`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** The rate and the half-width of its confidence interval, in percent. */
export function formatEstimate(estimate: RateEstimate | null, fractionDigitCount = 1): string {
  if (estimate === null) return 'no data';
  return [estimate.rate, estimate.margin]
    .map((value) => formatPercent(value, fractionDigitCount))
    .join(' ± ');
}

/** A mean number of points and the half-width of its confidence interval. */
export function formatPointEstimate(estimate: RateEstimate | null): string {
  if (estimate === null) return 'no data';
  return [estimate.rate, estimate.margin].map((value) => formatCount(Math.round(value))).join(' ± ');
}
