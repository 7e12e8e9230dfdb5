import { NO_SCORE_CHANGES, type ScoreChanges } from '../placement/game-state';
import { OPPONENT_POSITIONS, TABLE_POSITIONS, type TablePosition } from '../rules/seats';
import type { Payment } from '../scoring/hand-score';
import { HONBA_POINTS } from '../scoring/payments';
import { RIICHI_STICK_POINTS } from '../situation/scores';

/** `discarder` is `null` for a tsumo. */
type Win = { winner: TablePosition; discarder: TablePosition | null; payments: readonly Payment[] };
type ExhaustiveDraw = { winner: null; tenpaiPositions: readonly TablePosition[] };
export type RoundEnd = Win | ExhaustiveDraw;

type Stakes = { dealer: TablePosition; honbaCount: number; stickCount: number };

/** The total that the players without tenpai pay to those with it. */
const DRAW_PAYMENT_POINTS = 3000;

const SCORE_INDEXES = { player: 0, left: 1, across: 2, right: 3 } as const;

function getPaymentPoints({ payments }: Win, payer: Payment['payer']): number {
  return payments.find((payment) => payment.payer === payer)?.points ?? 0;
}

function settleWin(win: Win, { dealer, honbaCount, stickCount }: Stakes): ScoreChanges {
  const changes: [number, number, number, number] = [0, 0, 0, 0];
  const honbaPoints = HONBA_POINTS * honbaCount;

  function payWinner(position: TablePosition, points: number): void {
    changes[SCORE_INDEXES[position]] -= points;
    changes[SCORE_INDEXES[win.winner]] += points;
  }

  changes[SCORE_INDEXES[win.winner]] = RIICHI_STICK_POINTS * stickCount;
  if (win.discarder !== null) {
    payWinner(win.discarder, getPaymentPoints(win, 'discarder') + honbaPoints);
    return changes;
  }
  for (const position of TABLE_POSITIONS) {
    if (position === win.winner) continue;
    const points = getPaymentPoints(win, position === dealer ? 'dealer' : 'nonDealer');
    payWinner(position, points + honbaPoints / OPPONENT_POSITIONS.length);
  }
  return changes;
}

function settleDraw({ tenpaiPositions }: ExhaustiveDraw): ScoreChanges {
  const tenpaiCount = tenpaiPositions.length;
  const notenCount = TABLE_POSITIONS.length - tenpaiCount;
  if (tenpaiCount === 0 || notenCount === 0) return NO_SCORE_CHANGES;

  const getChange = (position: TablePosition) =>
    DRAW_PAYMENT_POINTS / (tenpaiPositions.includes(position) ? tenpaiCount : -notenCount);
  return [getChange('player'), getChange('left'), getChange('across'), getChange('right')];
}

/** What `end` adds to each score. A winner takes every stick; a draw leaves them on the table. */
export function settleRound(end: RoundEnd, stakes: Stakes): ScoreChanges {
  return end.winner === null ? settleDraw(end) : settleWin(end, stakes);
}

export function isDealerRepeat(end: RoundEnd, dealer: TablePosition): boolean {
  return end.winner === null ? end.tenpaiPositions.includes(dealer) : end.winner === dealer;
}
