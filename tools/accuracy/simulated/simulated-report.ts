/** Published figures describe classes of tiles and hands, so the estimates are averaged over simulated members. */
import { groupBy, identity, meanBy } from 'remeda';

import { adviseHand } from '@/domain/advice/advise-hand';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { Situation } from '@/domain/situation/situation';

import { measureDanger } from './measure-danger';
import { omitTableTiles, sampleHands, type ShantenRow } from './sample-hands';
import { formatTable } from '../../format-table';
import { formatPercent } from '../format-rates';

const SEED = 100;
const DANGER_ROUND_COUNT = 3000;
const MIN_TILE_COUNT = 100;
const SHANTEN_ROUND_COUNT = 6000;
const HAND_COUNTS = { min: 30, max: 60 };

/** The mean absolute error, then the bias in parentheses, in percentage points. */
function formatErrors(errors: number[]): string {
  return `${formatPercent(meanBy(errors, Math.abs), 2)} (${formatPercent(meanBy(errors, identity()), 2)})`;
}

export function formatDangerReport(): string {
  const allCells = measureDanger({ seed: SEED, roundCount: DANGER_ROUND_COUNT });
  const cells = allCells.filter(({ estimatedRates }) => estimatedRates.length >= MIN_TILE_COUNT);
  const groups = { All: cells, ...groupBy(cells, ({ tileClass }) => tileClass) };
  const table = formatTable(
    Object.entries(groups).map(([label, groupCells]) => ({
      'Tile class': label,
      Cells: String(groupCells.length),
      'Error (bias)': formatErrors(
        groupCells.map((cell) => meanBy(cell.estimatedRates, identity()) - cell.publishedRate),
      ),
    })),
  );
  return `${cells.length} of ${allCells.length} published cells have at least ${MIN_TILE_COUNT} simulated tiles.\n\n${table}`;
}

function predictWinRate(situation: Situation): number {
  const pushPlan = adviseHand(situation, DEFAULT_SETTINGS).plans.find(({ action }) => action !== 'fold');
  if (pushPlan === undefined) throw new Error('adviseHand returned no pushing plan for a 13-tile hand');
  return pushPlan.winProbability;
}

function measureRow({ meldCount, shanten, situations, publishedRate }: ShantenRow) {
  return {
    handKind: meldCount === 0 ? 'Closed' : 'Open',
    shanten,
    handOnlyError: meanBy(situations.map(omitTableTiles), predictWinRate) - publishedRate,
    wholeTableError: meanBy(situations, predictWinRate) - publishedRate,
  };
}

export function formatShantenReport(): string {
  const allRows = sampleHands({ seed: SEED, roundCount: SHANTEN_ROUND_COUNT, maxHandCount: HAND_COUNTS.max });
  const rows = allRows.filter(({ situations }) => situations.length >= HAND_COUNTS.min).map(measureRow);
  const groups: Record<string, typeof rows> = {
    ...groupBy(rows, ({ handKind }) => handKind),
    ...groupBy(rows, ({ handKind, shanten }) => `${handKind}, ${shanten}-shanten`),
  };
  const table = formatTable(
    Object.entries(groups).map(([label, groupRows]) => ({
      Hands: label,
      Rows: String(groupRows.length),
      'Hand only: error (bias)': formatErrors(groupRows.map((row) => row.handOnlyError)),
      'Whole table: error (bias)': formatErrors(groupRows.map((row) => row.wholeTableError)),
    })),
  );
  return `${rows.length} of ${allRows.length} published rows have at least ${HAND_COUNTS.min} simulated hands.\n\n${table}`;
}
