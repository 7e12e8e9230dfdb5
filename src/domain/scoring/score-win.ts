import type { DecomposedHand } from './decompose-hand';
import { calculateFu } from './fu';
import type { HandScore, WinType } from './hand-score';
import { calculatePayments } from './payments';
import { listWaitShapes, type Win } from './win';
import { RIICHI_YAKU, TIMING_YAKU, WIN_YAKU } from './yaku/win-yaku';
import { combineYaku, findYaku, YAKUMAN_HAN, type YakuTotal } from './yaku/yaku-definition';

/** What the tiles of a win are worth before riichi, timing yaku and dora. `fu` is set even without a yaku. */
export type WinValue = YakuTotal & { fu: number };

const INCOMPLETE_HAND_VALUE: WinValue = { yaku: [], han: 0, yakumanCount: 0, fu: 0 };
const NO_YAKU_SCORE: HandScore = { han: 0, fu: 0, yaku: [], limit: null, payments: [], totalPoints: 0 };

/** The value of the best interpretation of a win: the most yakuman, then the most han, then the most fu. */
export function evaluateWin(
  { arrangements, context }: DecomposedHand,
  winningTileIndex: number,
  winType: WinType,
): WinValue {
  let best = INCOMPLETE_HAND_VALUE;
  arrangements.forEach(({ arrangement, yaku: arrangementYaku }) => {
    listWaitShapes(arrangement, winningTileIndex).forEach((waitShape) => {
      const interpretation = { arrangement, waitShape, winningTileIndex, winType };
      const { yaku, han, yakumanCount } = combineYaku(
        findYaku(WIN_YAKU, interpretation, context),
        arrangementYaku,
      );
      const fu = calculateFu(interpretation, context);
      const difference = yakumanCount - best.yakumanCount || han - best.han || fu - best.fu;
      if (difference > 0) best = { yaku, han, yakumanCount, fu };
    });
  });
  return best;
}

/** A yakuman voids the other yaku and the dora. */
function listScoredYaku(
  total: YakuTotal,
  { context, doraCount }: DecomposedHand,
  win: Win,
): HandScore['yaku'] {
  if (total.yakumanCount > 0) return total.yaku.filter(({ han }) => han === YAKUMAN_HAN);

  const yaku = total.yaku.slice();
  if (doraCount > 0) yaku.push({ id: 'dora', han: doraCount });
  if (win.redFiveCount > 0 && context.rules.hasRedFives) yaku.push({ id: 'redFive', han: win.redFiveCount });
  return yaku;
}

/** The whole score of a win; 0 points if `hand` is incomplete or has no yaku. */
export function scoreWin(hand: DecomposedHand, win: Win): HandScore {
  const { context } = hand;
  const { winningTileIndex, winType, timing } = win;
  const value = evaluateWin(hand, winningTileIndex, winType);
  if (value === INCOMPLETE_HAND_VALUE) return NO_YAKU_SCORE;

  const riichiYaku = findYaku(RIICHI_YAKU, win, context);
  const playYaku = timing
    ? combineYaku(riichiYaku, findYaku(TIMING_YAKU, { ...win, ...timing }, context))
    : riichiYaku;
  const total = combineYaku(playYaku, value);
  if (total.han === 0) return NO_YAKU_SCORE;

  const yaku = listScoredYaku(total, hand, win);
  const han = yaku.reduce((sum, entry) => sum + entry.han, 0);
  const { fu } = value;
  const { limit, payments, totalPoints } = calculatePayments({
    han,
    fu,
    yakumanCount: total.yakumanCount,
    isDealer: context.isDealer,
    winType,
  });
  return { han, fu, yaku, limit, payments, totalPoints };
}
