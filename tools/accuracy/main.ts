/** Prints the error of Net and of the round model against published outcomes of real games. */
import { formatError } from './format-rates';
import { measureNetError, measureRoundModelError, PUBLISHED_ROWS, type PublishedRow } from './measure-errors';
import { formatTable } from '../format-table';

const ROW_FILTERS: Record<string, (row: PublishedRow) => boolean> = {
  All: () => true,
  'Used in the fit': (row) => row.isUsedInFit,
  'Not used in the fit': (row) => !row.isUsedInFit,
  'Dama, nobody in riichi': (row) => row.handStatus === 'dama',
  'First riichi': (row) => row.handStatus === 'riichi' && row.riichiOpponentCount === 0,
  'Riichi against one riichi': (row) => row.riichiOpponentCount === 1,
  'Riichi against two riichi': (row) => row.riichiOpponentCount === 2,
};

const tableRows = Object.entries(ROW_FILTERS).map(([label, isIncluded]) => {
  const rows = PUBLISHED_ROWS.filter(isIncluded);
  return {
    Rows: label,
    Count: String(rows.length),
    'Net: win': formatError(measureNetError(rows)),
    'Round model: win': formatError(measureRoundModelError(rows, 'winRate')),
    'Round model: deal-in': formatError(measureRoundModelError(rows, 'dealInRate')),
    'Round model: draw': formatError(measureRoundModelError(rows, 'drawRate')),
  };
});

console.log('Mean absolute error (bias: predicted - published), in percentage points\n');
console.log(formatTable(tableRows));
