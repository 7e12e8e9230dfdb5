import type { ScoreChanges } from '../placement/game-state';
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

function mapPositions(getChange: (position: TablePosition) => number): ScoreChanges {
  return [getChange('player'), getChange('left'), getChange('across'), getChange('right')];
}

function calculateAmountPaid(win: Win, position: TablePosition, { dealer, honbaCount }: Stakes): number {
  const getPoints = (payer: Payment['payer']) =>
    win.payments.find((payment) => payment.payer === payer)?.points ?? 0;
  const honbaPoints = HONBA_POINTS * honbaCount;

  if (position === win.discarder) return getPoints('discarder') + honbaPoints;
  if (position === win.winner || win.discarder !== null) return 0;
  return getPoints(position === dealer ? 'dealer' : 'nonDealer') + honbaPoints / OPPONENT_POSITIONS.length;
}

function settleWin(win: Win, stakes: Stakes): ScoreChanges {
  const amountsPaid = mapPositions((position) => calculateAmountPaid(win, position, stakes));
  const gain = amountsPaid.reduce((total, points) => total + points, RIICHI_STICK_POINTS * stakes.stickCount);
  return mapPositions(
    (position) =>
      (position === win.winner ? gain : 0) - (amountsPaid[TABLE_POSITIONS.indexOf(position)] ?? 0),
  );
}

function settleDraw({ tenpaiPositions }: ExhaustiveDraw): ScoreChanges {
  const tenpaiCount = tenpaiPositions.length;
  const notenCount = TABLE_POSITIONS.length - tenpaiCount;
  return mapPositions((position) => {
    if (tenpaiCount === 0 || notenCount === 0) return 0;
    return DRAW_PAYMENT_POINTS / (tenpaiPositions.includes(position) ? tenpaiCount : -notenCount);
  });
}

/** What `end` adds to each score. A winner takes every stick; a draw leaves them on the table. */
export function settleRound(end: RoundEnd, stakes: Stakes): ScoreChanges {
  return end.winner === null ? settleDraw(end) : settleWin(end, stakes);
}

export function isDealerRepeat(end: RoundEnd, dealer: TablePosition): boolean {
  return end.winner === null ? end.tenpaiPositions.includes(dealer) : end.winner === dealer;
}
