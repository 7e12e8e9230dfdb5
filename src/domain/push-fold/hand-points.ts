import { sumBy } from 'remeda';

import { RIICHI_BONUS_DISTRIBUTION } from './model-constants';
import type { PushFoldInputs } from '../situation/push-fold-inputs';

type WinConditions = { isDealer: boolean; winType: 'ron' | 'tsumo' };

const MANGAN_BASE_POINTS = 2000;

/** Yakuman, sanbaiman, baiman, haneman and mangan. */
const LIMIT_HANDS = [
  { minHan: 13, basePoints: 8000 },
  { minHan: 11, basePoints: 6000 },
  { minHan: 8, basePoints: 4000 },
  { minHan: 6, basePoints: 3000 },
  { minHan: 5, basePoints: MANGAN_BASE_POINTS },
];

function roundUpPayment(points: number): number {
  return Math.ceil(points / 100) * 100;
}

/** The total paid to the winner by the standard table, without rounding up to mangan. */
export function calculateHandPoints({
  han,
  fu,
  isDealer,
  winType,
}: WinConditions & { han: number; fu: number }): number {
  const basePoints =
    LIMIT_HANDS.find(({ minHan }) => han >= minHan)?.basePoints ??
    Math.min(fu * 2 ** (han + 2), MANGAN_BASE_POINTS);

  if (winType === 'ron') return roundUpPayment(basePoints * (isDealer ? 6 : 4));
  if (isDealer) return 3 * roundUpPayment(2 * basePoints);
  return roundUpPayment(2 * basePoints) + 2 * roundUpPayment(basePoints);
}

/** Mean points of the player's win, including the closed tsumo yaku, ura dora and ippatsu. */
export function calculateMeanWinPoints(inputs: PushFoldInputs, conditions: WinConditions): number {
  // A closed tsumo gains the menzen tsumo yaku and loses the 10 fu of a closed ron.
  const isClosedTsumo = conditions.winType === 'tsumo' && inputs.handStatus !== 'open';
  const han = isClosedTsumo ? inputs.han + 1 : inputs.han;
  const fu = isClosedTsumo ? inputs.fu - 10 : inputs.fu;

  if (inputs.handStatus !== 'riichi') return calculateHandPoints({ ...conditions, han, fu });
  return sumBy(
    RIICHI_BONUS_DISTRIBUTION,
    ({ bonusHan, probability }) =>
      probability * calculateHandPoints({ ...conditions, han: han + bonusHan, fu }),
  );
}
