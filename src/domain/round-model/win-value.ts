import { listTypicalReleaseRates } from './opponent-rates';
import { mixPayoffs, type Payoff } from './payoff';
import { getTimeline, type RoundModel } from './round-model';
import { isDealerSeat, OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';
import type { WinType } from '../scoring/hand-score';
import { calculatePayments } from '../scoring/payments';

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

/** The mean payoff of a win of the player's, over its bonus han and, for a ron, over the discarders. */
export function createWinValue(model: RoundModel, win: WinDescription): WinValue {
  const { han, fu, yakumanCount, winType, isRiichi, bonusHanProbabilities = [1] } = win;
  const isDealer = isDealerSeat(model.inputs.seat);
  const releaseRates = listTypicalReleaseRates(getTimeline(model, isRiichi).context);
  const discarderWeights = releaseRates.some((rate) => rate > 0) ? releaseRates : [1, 1, 1];

  const payoffs = bonusHanProbabilities.map((_probability, bonusHan) => {
    const { payments } = calculatePayments({ han: han + bonusHan, fu, yakumanCount, isDealer, winType });
    const valueWin = (discarder: OpponentPosition | null) =>
      model.valueEnd(() => ({ winner: 'player', discarder, payments }), isRiichi);
    return winType === 'tsumo'
      ? valueWin(null)
      : mixPayoffs(OPPONENT_POSITIONS.map(valueWin), discarderWeights);
  });
  return mixPayoffs(payoffs, bonusHanProbabilities);
}
