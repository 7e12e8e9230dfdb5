import { estimateReleaseRate } from './opponent-rates';
import type { RoundEvent } from './round-event';
import { getTimeline, type RoundModel } from './round-model';
import { estimateNormalReleaseRate, estimateWallFactor, type WaitFacts } from './wait-rates';
import type { WinValue } from './win-value';
import type { WinType } from '../scoring/hand-score';

/** `ron` or `tsumo` is `null` if the tile cannot win that way: without a yaku, or by ron in furiten. */
export type ModelWait = WaitFacts & Record<WinType, WinValue | null>;

/** How a tenpai hand wins, summed over its waits. `ron` and `tsumo` hold given such a win. */
export type WinChances = {
  /** The unseen copies that win by tsumo, weighted by their share in the wall. */
  tsumoCopyCount: number;
  /** The mean number of winning tiles that the three opponents discard in one turn. */
  ronRate: number;
  tsumo: RoundEvent;
  ron: RoundEvent;
};

type WeightedWins = { payoffs: WinValue[]; weights: number[]; totalWeight: number; weightedUtility: number };

function addWin(wins: WeightedWins, payoff: WinValue, weight: number): void {
  wins.payoffs.push(payoff);
  wins.weights.push(weight);
  wins.totalWeight += weight;
  wins.weightedUtility += weight * payoff.utility;
}

function createWinEvent(outcome: WinType, wins: WeightedWins): RoundEvent {
  const scale = wins.totalWeight > 0 ? 1 / wins.totalWeight : 0;
  return {
    outcome,
    probability: 1,
    weightedUtility: scale * wins.weightedUtility,
    payoffs: wins.payoffs,
    probabilities: wins.weights.map((weight) => scale * weight),
  };
}

export function createWinChances(
  model: RoundModel,
  waits: readonly ModelWait[],
  { isRiichi }: { isRiichi: boolean },
): WinChances {
  const { context } = getTimeline(model, isRiichi);
  const { opponents, unseenTileCount } = model.inputs;
  const tsumoWins: WeightedWins = { payoffs: [], weights: [], totalWeight: 0, weightedUtility: 0 };
  const ronWins: WeightedWins = { payoffs: [], weights: [], totalWeight: 0, weightedUtility: 0 };

  waits.forEach((wait) => {
    const copyCount = wait.liveCount * estimateWallFactor(context, wait);
    if (wait.tsumo !== null) addWin(tsumoWins, wait.tsumo, copyCount);
    if (wait.ron === null) return;

    const normalRate = estimateNormalReleaseRate(context, wait);
    const releaseSum = opponents.reduce(
      (total, opponent) => total + estimateReleaseRate(context, opponent, normalRate),
      0,
    );
    addWin(ronWins, wait.ron, copyCount * releaseSum);
  });

  return {
    tsumoCopyCount: tsumoWins.totalWeight,
    ronRate: ronWins.totalWeight / unseenTileCount,
    tsumo: createWinEvent('tsumo', tsumoWins),
    ron: createWinEvent('ron', ronWins),
  };
}

/** The probability of at least one winning discard in a phase, with their number taken as Poisson. */
export function calculateRonProbability(wins: WinChances | null, ronFactor = 1): number {
  return wins ? 1 - Math.exp(-wins.ronRate * ronFactor) : 0;
}
