import { listTypicalReleaseRates } from './opponent-rates';
import { mixPayoffs, type Payoff } from './payoff';
import { getTimeline, type RoundModel } from './round-model';
import { isDealerSeat, OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';
import type { WinType } from '../scoring/hand-score';
import { calculateBasePoints, calculatePayments } from '../scoring/payments';

export type WinValue = Payoff;

export type WinDescription = {
  /** Includes the han of a riichi. */
  han: number;
  fu: number;
  yakumanCount?: number;
  winType: WinType;
  isRiichi: boolean;
  /** The probability of 0, 1, 2 … more han from ippatsu, ura dora and red fives. */
  bonusHanProbabilities?: readonly number[];
};

/** A ron is the mean over the discarders, weighted by their release rates. */
function calculateWinPayoff(model: RoundModel, win: WinDescription): Payoff {
  const { payments } = calculatePayments({ ...win, isDealer: isDealerSeat(model.inputs.seat) });
  const valueWin = (discarder: OpponentPosition | null) =>
    model.valueEnd(() => ({ winner: 'player', discarder, payments }), win.isRiichi);
  if (win.winType === 'tsumo') return valueWin(null);

  const releaseRates = listTypicalReleaseRates(getTimeline(model, win.isRiichi).context);
  const weights = releaseRates.some((rate) => rate > 0) ? releaseRates : [1, 1, 1];
  return mixPayoffs(OPPONENT_POSITIONS.map(valueWin), weights);
}

/** The mean payoff of a win of the player's over its bonus han. */
export function createWinValue(model: RoundModel, win: WinDescription): WinValue {
  const { fu, yakumanCount, winType, isRiichi, bonusHanProbabilities = [1] } = win;
  const payoffs = bonusHanProbabilities.map((_probability, bonusHan) => {
    const bonusWin = { han: win.han + bonusHan, fu, yakumanCount, winType, isRiichi };
    const cacheKey = [calculateBasePoints(bonusWin), winType, isRiichi].join();
    const payoff = model.winPayoffs.get(cacheKey) ?? calculateWinPayoff(model, bonusWin);
    model.winPayoffs.set(cacheKey, payoff);
    return payoff;
  });
  return mixPayoffs(payoffs, bonusHanProbabilities);
}
