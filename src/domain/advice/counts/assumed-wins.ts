import type { RoundModel } from '../../round-model/round-model';
import { createWinValue, type WinValue } from '../../round-model/win-value';
import { CLOSED_RON_FU, SEVEN_PAIRS_FU } from '../../scoring/fu';
import type { WinType } from '../../scoring/hand-score';
import { type HandAssumptions, hasAssumedYaku } from '../../situation/hand-assumptions';

/** 0, 1 or 2 han from ippatsu (share from houou-statistics) and ura dora (an assumed 30%). */
const RIICHI_BONUS_HAN_PROBABILITIES = [0.56, 0.31, 0.13];

const PINFU_RON_FU = 30;

type WinConditions = { winType: WinType; isRiichi: boolean };

/** `null` where the hand cannot win. */
export type WinValues = Record<WinType, WinValue | null>;

/** The han and fu of a win with the assumed hand, or `null` if the win has no yaku. */
export function describeAssumedWin(
  { han, fu, hasYaku, isOpen }: HandAssumptions,
  { winType, isRiichi }: WinConditions,
): { han: number; fu: number } | null {
  const hasOwnYaku = hasAssumedYaku({ hasYaku, han });
  const isClosedTsumo = winType === 'tsumo' && !isOpen;
  if (!hasOwnYaku && !isRiichi && !isClosedTsumo) return null;

  // A closed tsumo loses the fu of a closed ron. Only pinfu, which is a yaku, can fall below 30 that way.
  const losesRonFu = isClosedTsumo && fu !== SEVEN_PAIRS_FU && (hasOwnYaku || fu > PINFU_RON_FU);
  return { han: han + Number(isRiichi) + Number(isClosedTsumo), fu: losesRonFu ? fu - CLOSED_RON_FU : fu };
}

export function createAssumedWinValues(
  model: RoundModel,
  assumptions: HandAssumptions,
  { isRiichi }: { isRiichi: boolean },
): WinValues {
  function valueWin(winType: WinType): WinValue | null {
    const win = describeAssumedWin(assumptions, { winType, isRiichi });
    const bonusHanProbabilities = isRiichi ? RIICHI_BONUS_HAN_PROBABILITIES : [1];
    return win && createWinValue(model, { ...win, winType, isRiichi, bonusHanProbabilities });
  }
  return { ron: assumptions.isFuriten ? null : valueWin('ron'), tsumo: valueWin('tsumo') };
}
