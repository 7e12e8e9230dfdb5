import { groupBy, sumBy } from 'remeda';

import type { NumberRange } from '@/domain/situation/input-ranges';

import { formatCount, formatEstimate, formatSection } from './format-values';
import { formatError, formatPercent } from '../../accuracy/format-rates';
import { summarizeErrors } from '../../accuracy/summarize-errors';
import type { WinRateResult } from '../measurement/win-rate-measurement';

function formatRange({ min, max }: NumberRange): string {
  if (max === Infinity) return `${min}+`;
  return min === max ? String(min) : `${min}–${max}`;
}

export function formatWinRateReport(results: readonly WinRateResult[]): string {
  const rows = results.map((result) => ({
    Hand: result.handStatus,
    'Riichi opponents': formatRange(result.riichiOpponentCounts),
    Discards: formatRange(result.discardCounts),
    'Live tiles': formatRange(result.winningTileCounts),
    Hands: formatCount(result.simulated.exposure),
    Simulated: formatEstimate(result.simulated),
    Net: formatPercent(result.netRate),
    'Round model': formatPercent(result.roundModelRate),
  }));
  return formatSection('Win rate from the first tenpai', rows);
}

function formatPredictionError(
  results: readonly WinRateResult[],
  rateName: 'netRate' | 'roundModelRate',
): string {
  const errors = results.map((result) => ({
    error: result[rateName] - result.simulated.rate,
    weight: result.simulated.exposure,
  }));
  return formatError(summarizeErrors(errors));
}

export function formatErrorReport(results: readonly WinRateResult[]): string {
  const resultsByLabel: Record<string, readonly WinRateResult[]> = {
    all: results,
    ...groupBy(
      results,
      (result) => `${result.handStatus}, against ${formatRange(result.riichiOpponentCounts)} riichi`,
    ),
  };
  const rows = Object.entries(resultsByLabel).map(([label, groupResults]) => ({
    Hand: label,
    Hands: formatCount(sumBy(groupResults, ({ simulated }) => simulated.exposure)),
    Net: formatPredictionError(groupResults, 'netRate'),
    'Round model': formatPredictionError(groupResults, 'roundModelRate'),
  }));
  return formatSection(
    'Mean absolute error of the win rate (bias: predicted - simulated), weighted by hands',
    rows,
  );
}
