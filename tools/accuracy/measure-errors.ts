import { meanBy } from 'remeda';

import { type Seat, WINDS } from '@/domain/rules/seats';
import type { OpponentState } from '@/domain/situation/opponents';

import { type OutcomeRates, predictNetRate, predictRoundRates, type TenpaiSituation } from './predict-rates';
import publishedOutcomes from './published-outcomes.json';
import { type ErrorSummary, summarizeErrors } from './summarize-errors';

export const PUBLISHED_ROWS = publishedOutcomes.rows;
export type PublishedRow = (typeof PUBLISHED_ROWS)[number];

/** Riichi opponents are assigned from the left; the others are Normal. */
function createSituation(row: PublishedRow, seat: Seat): TenpaiSituation {
  const getState = (opponentIndex: number): OpponentState =>
    opponentIndex < row.riichiOpponentCount ? 'riichi' : 'normal';
  return {
    handStatus: row.handStatus === 'riichi' ? 'riichi' : 'dama',
    seat,
    discardCount: row.discardCount,
    winningTileCount: row.winningTileCount,
    isTsumoOnly: false,
    calls: [],
    opponents: [getState(0), getState(1), getState(2)],
  };
}

function summarizeRowErrors(errors: readonly number[]): ErrorSummary {
  return summarizeErrors(errors.map((error) => ({ error, weight: 1 })));
}

/** The error of Net, for the default non-dealer seat, against the published win rates. */
export function measureNetError(rows: readonly PublishedRow[]): ErrorSummary {
  return summarizeRowErrors(rows.map((row) => predictNetRate(createSituation(row, 'west')) - row.winRate));
}

/** The error of one rate of the round model. A published row pools all seats, so the prediction does too. */
export function measureRoundModelError(
  rows: readonly PublishedRow[],
  rateName: keyof OutcomeRates,
): ErrorSummary {
  const predictRate = (row: PublishedRow) =>
    meanBy(WINDS, (seat) => predictRoundRates(createSituation(row, seat))[rateName]);
  return summarizeRowErrors(rows.map((row) => predictRate(row) - row[rateName]));
}
