import { formatError, formatPercent } from './format-rates';
import { measureFoldCostError, measureRateError } from './measure-errors';
import { predictNet } from './predict-net';
import type { Predictor } from './predict-outcomes';
import { FOLD_COST_ROWS, OUTCOME_ROWS, type OutcomeRow, type RateName } from './published-rows';
import { formatTable, type TableRow } from '../format-table';

const GROUP_LABELS = {
  firstRiichi: 'First riichi',
  sujiWait: 'First riichi, suji wait',
  doraWait: 'First riichi, dora wait',
  furiten: 'First riichi, furiten',
  unknownWait: 'First riichi, tile count only',
  againstOneRiichi: 'Riichi against one riichi',
  againstTwoRiichi: 'Riichi against two riichi',
  dama: 'Dama',
};

function createTableRow(label: string, rows: OutcomeRow[], predictor: Predictor): TableRow {
  function formatRateError(
    name: RateName,
    predictRate = (row: OutcomeRow) => predictor.predictOutcomes(row)[name],
  ) {
    const summary = measureRateError(rows, name, predictRate);
    return summary ? formatError(summary) : '';
  }
  return {
    Rows: label,
    Count: String(rows.length),
    Win: formatRateError('win'),
    Tsumo: formatRateError('tsumo'),
    'Deal-in': formatRateError('dealIn'),
    Draw: formatRateError('exhaustiveDraw'),
    'Net as win': formatRateError('win', predictNet),
  };
}

/** The errors of `predictor` on all published outcome rows and fold costs. */
export function formatOutcomeReport(predictor: Predictor): string {
  const groupRows = Object.entries(GROUP_LABELS).map(([group, label]) =>
    createTableRow(
      label,
      OUTCOME_ROWS.filter((row) => row.group === group),
      predictor,
    ),
  );
  const winError = measureRateError(OUTCOME_ROWS, 'win', (row) => predictor.predictOutcomes(row).win);
  const foldError = measureFoldCostError(predictor.predictFoldCost);
  return [
    'Mean absolute error (bias: predicted - published), in percentage points',
    formatTable([createTableRow('All', OUTCOME_ROWS, predictor), ...groupRows]),
    `Win rate, all rows: ${formatPercent(winError?.meanAbsoluteError ?? NaN, 2)} percentage points\n` +
      `Cost of folding, ${FOLD_COST_ROWS.length} rows: ${foldError.meanAbsoluteError.toFixed(0)} points (${foldError.bias.toFixed(0)})`,
  ].join('\n\n');
}
