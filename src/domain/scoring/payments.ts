import { fromKeys, sumBy } from 'remeda';

import { type HandScore, type Payment, type ScoreLimit, WIN_TYPES, type WinType } from './hand-score';

export type Winner = { isDealer: boolean; winType: WinType };
export type Payments = Pick<HandScore, 'limit' | 'payments' | 'totalPoints'>;

/** `yakumanCount` is 0 for a counted yakuman, which does not stack. */
type HandValue = { han: number; fu: number; yakumanCount?: number };

type Share = { payer: Payment['payer']; payerCount: number; multiplier: number };

/** What each honba adds to a win. The payers of a tsumo split it. */
export const HONBA_POINTS = 300;

export const MANGAN_HAN = 5;
const MANGAN_BASE_POINTS = 2000;
const YAKUMAN_BASE_POINTS = 8000;

const LIMITS: { limit: ScoreLimit; minHan: number; basePoints: number }[] = [
  { limit: 'yakuman', minHan: 13, basePoints: YAKUMAN_BASE_POINTS },
  { limit: 'sanbaiman', minHan: 11, basePoints: 6000 },
  { limit: 'baiman', minHan: 8, basePoints: 4000 },
  { limit: 'haneman', minHan: 6, basePoints: 3000 },
  { limit: 'mangan', minHan: MANGAN_HAN, basePoints: MANGAN_BASE_POINTS },
];

const DEALER_WIN_SHARES: Record<WinType, Share[]> = {
  ron: [{ payer: 'discarder', payerCount: 1, multiplier: 6 }],
  tsumo: [{ payer: 'nonDealer', payerCount: 3, multiplier: 2 }],
};

const NON_DEALER_WIN_SHARES: Record<WinType, Share[]> = {
  ron: [{ payer: 'discarder', payerCount: 1, multiplier: 4 }],
  tsumo: [
    { payer: 'nonDealer', payerCount: 2, multiplier: 1 },
    { payer: 'dealer', payerCount: 1, multiplier: 2 },
  ],
};

function getShares({ isDealer, winType }: Winner): Share[] {
  return (isDealer ? DEALER_WIN_SHARES : NON_DEALER_WIN_SHARES)[winType];
}

/** The unit of all payments. 4 han 30 fu is not rounded up to mangan. */
export function calculateBasePoints({ han, fu, yakumanCount = 0 }: HandValue): number {
  if (yakumanCount > 0) return yakumanCount * YAKUMAN_BASE_POINTS;
  if (han < MANGAN_HAN) return Math.min(fu * 2 ** (han + 2), MANGAN_BASE_POINTS);
  return LIMITS.find(({ minHan }) => han >= minHan)?.basePoints ?? MANGAN_BASE_POINTS;
}

function findLimit(basePoints: number): ScoreLimit | null {
  return LIMITS.find((entry) => basePoints >= entry.basePoints)?.limit ?? null;
}

function createPayments(basePoints: number, winner: Winner): Payments {
  const shares = getShares(winner).map((share) => ({
    ...share,
    points: Math.ceil((basePoints * share.multiplier) / 100) * 100,
  }));
  return {
    limit: findLimit(basePoints),
    payments: shares.map(({ payer, points }) => ({ payer, points })),
    totalPoints: sumBy(shares, ({ payerCount, points }) => payerCount * points),
  };
}

/** The score table by base points. A row is calculated when it is first read. */
const scoreTable = new Map<number, Record<'dealer' | 'nonDealer', Record<WinType, Payments>>>();

/** Who pays what for a win, without honba and sticks. */
export function calculatePayments(win: HandValue & Winner): Payments {
  const basePoints = calculateBasePoints(win);
  let row = scoreTable.get(basePoints);
  if (row === undefined) {
    const createCells = (isDealer: boolean) =>
      fromKeys(WIN_TYPES, (winType) => createPayments(basePoints, { isDealer, winType }));
    row = { dealer: createCells(true), nonDealer: createCells(false) };
    scoreTable.set(basePoints, row);
  }
  return (win.isDealer ? row.dealer : row.nonDealer)[win.winType];
}
