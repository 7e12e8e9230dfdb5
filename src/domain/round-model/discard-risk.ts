import { describeRon } from './end-payoffs';
import { AVERAGE_DANGER_WEIGHT } from './model-constants';
import type { Payoff } from './payoff';
import { createRoundEvent, type RoundEvent } from './round-event';
import { getTimeline, type RoundModel } from './round-model';
import { OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';

/** The deal-in of one tile, if it is discarded now or in a later turn. */
export type DiscardRisk = {
  /** Its `probabilities` are in the order of `OPPONENT_POSITIONS`. */
  present: RoundEvent;
  /** One for each remaining draw. */
  later: RoundEvent[];
};

/** `rate` holds given that the opponent is tenpai. `laterPoints` defaults to `points`. */
export type DealInThreat = { rate: number; points: number; laterPoints?: number };

function createDealIn(payoffs: Payoff[], rates: number[], dealInFactors: number[]): RoundEvent {
  const probabilities = rates.map((rate, opponentIndex) => rate * (dealInFactors[opponentIndex] ?? 0));
  return createRoundEvent('dealIn', payoffs, probabilities);
}

/** w / T: the deal-in rate of a tile of `dangerWeight` against a tenpai opponent. */
export function getWeightRate(model: RoundModel, dangerWeight: number): number {
  return dangerWeight / model.inputs.tableUnseenTileCount;
}

/** The present discard of a tile that has `dangerWeight` against every opponent and costs their mean win. */
export function createPresentDealIn(model: RoundModel, dangerWeight: number): RoundEvent {
  const { presentDealInFactors, payoffs } = getTimeline(model, model.inputs.isInRiichi);
  const rates = OPPONENT_POSITIONS.map(() => getWeightRate(model, dangerWeight));
  return createDealIn(payoffs.presentDealIn, rates, presentDealInFactors);
}

export function createAverageRisk(model: RoundModel): DiscardRisk {
  const { turns } = getTimeline(model, model.inputs.isInRiichi);
  return {
    present: createPresentDealIn(model, AVERAGE_DANGER_WEIGHT),
    later: turns.map((turn) => turn.averageDealIn),
  };
}

export function createDiscardRisk(
  model: RoundModel,
  threats: Record<OpponentPosition, DealInThreat>,
): DiscardRisk {
  const { presentDealInFactors, listHeldDealInFactors } = getTimeline(model, model.inputs.isInRiichi);
  // A riichi whose tile deals in does not stand, so it costs no stick.
  const valueDealIns = (getPoints: (threat: DealInThreat) => number) =>
    OPPONENT_POSITIONS.map((position) =>
      model.valueEnd(() => describeRon(position, 'player', getPoints(threats[position])), false),
    );
  const rates = OPPONENT_POSITIONS.map((position) => threats[position].rate);
  const presentPayoffs = valueDealIns(({ points }) => points);
  const laterPayoffs = valueDealIns(({ points, laterPoints }) => laterPoints ?? points);
  return {
    present: createDealIn(presentPayoffs, rates, presentDealInFactors),
    later: listHeldDealInFactors().map((factors) => createDealIn(laterPayoffs, rates, factors)),
  };
}
