import { formatSection } from './format-values';
import { formatPercent } from '../../accuracy/format-rates';
import { MAX_DEVIATION, type RateCheck } from '../formulas/check-rates';
import type { RateName } from '../formulas/create-trial';

const RATE_LABELS: Record<RateName, string> = {
  tsumoProbability: 'Tsumo',
  ronProbability: 'Ron',
  rawWinProbability: 'Raw',
  netWinProbability: 'Net',
  dealInProbability: 'Deal-in',
  tenpaiProbability: 'Tenpai',
  targetProbability: 'Target',
};

export function formatFormulaReport(checks: readonly (RateCheck & { situationName: string })[]): string {
  const rows = checks.map((check) => ({
    Situation: check.situationName,
    Rate: RATE_LABELS[check.rateName],
    Calculated: formatPercent(check.calculatedRate, 3),
    Simulated: formatPercent(check.simulatedRate, 3),
    'Standard errors': check.deviation.toFixed(2),
    Result: check.hasPassed ? 'pass' : 'FAIL',
  }));
  const passedCount = checks.filter((check) => check.hasPassed).length;
  const maxDeviation = Math.max(...checks.map((check) => check.deviation));
  return formatSection(
    `Formula check: ${passedCount} of ${checks.length} rates are within ${MAX_DEVIATION} standard errors ` +
      `(largest: ${maxDeviation.toFixed(2)})`,
    rows,
  );
}
