import type { DecomposedHand } from './decompose-hand';
import { calculateFu } from './fu';
import type { HandScore, WinType } from './hand-score';
import { calculatePayments } from './payments';
import { listWaitShapes, type Win } from './win';
import { findPlayYaku, findWaitYaku } from './yaku/win-yaku';
import { YAKUMAN_HAN } from './yaku/yaku-han';

/** What the tiles of a win are worth before riichi, timing yaku and dora. `fu` is set even without a yaku. */
export type WinValue = {
  han: number;
  fu: number;
  yakumanCount: number;
  waitYaku: HandScore['yaku'];
  groupYaku: HandScore['yaku'];
};

const INCOMPLETE_HAND_VALUE: WinValue = { han: 0, fu: 0, yakumanCount: 0, waitYaku: [], groupYaku: [] };
const NO_YAKU_SCORE: HandScore = { han: 0, fu: 0, yaku: [], limit: null, payments: [], totalPoints: 0 };

/** The value of the best interpretation of a win: the most yakuman, then the most han, then the most fu. */
export function evaluateWin(
  { arrangements, context }: DecomposedHand,
  winningTileIndex: number,
  winType: WinType,
): WinValue {
  let best = INCOMPLETE_HAND_VALUE;
  arrangements.forEach(({ arrangement, groupYaku, groupFu }) => {
    listWaitShapes(arrangement, winningTileIndex).forEach((waitShape) => {
      const interpretation = { arrangement, groupFu, waitShape, winningTileIndex, winType };
      const waitYaku = findWaitYaku(interpretation, context);
      const yakumanCount = groupYaku.yakumanCount + waitYaku.yakumanCount;
      const han = groupYaku.han + waitYaku.han;
      const fu = calculateFu(interpretation, context);
      const difference = yakumanCount - best.yakumanCount || han - best.han || fu - best.fu;
      if (difference > 0)
        best = { han, fu, yakumanCount, waitYaku: waitYaku.yaku, groupYaku: groupYaku.yaku };
    });
  });
  return best;
}

/** The whole score of a win; 0 points if `hand` is incomplete or has no yaku. */
export function scoreWin(hand: DecomposedHand, win: Win): HandScore {
  const { context, doraCount } = hand;
  const { winningTileIndex, winType } = win;
  const value = evaluateWin(hand, winningTileIndex, winType);
  const playYaku = findPlayYaku(win, context);
  if (value === INCOMPLETE_HAND_VALUE || value.han + playYaku.han === 0) return NO_YAKU_SCORE;

  const redFiveCount = context.rules.hasRedFives ? win.redFiveCount : 0;
  let han = playYaku.han + value.han + doraCount + redFiveCount;
  let { yaku } = playYaku;
  yaku.push(...value.waitYaku);
  yaku.push(...value.groupYaku);
  const yakumanCount = playYaku.yakumanCount + value.yakumanCount;
  if (yakumanCount > 0) {
    // A yakuman voids the other yaku and the dora.
    han = yakumanCount * YAKUMAN_HAN;
    yaku = yaku.filter((entry) => entry.han === YAKUMAN_HAN);
  } else {
    if (doraCount > 0) yaku.push({ id: 'dora', han: doraCount });
    if (redFiveCount > 0) yaku.push({ id: 'redFive', han: redFiveCount });
  }

  const { fu } = value;
  const { limit, payments, totalPoints } = calculatePayments({
    han,
    fu,
    yakumanCount,
    isDealer: context.isDealer,
    winType,
  });
  return { han, fu, yaku, limit, payments, totalPoints };
}
