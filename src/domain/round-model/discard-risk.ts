import { describeRon } from './end-payoffs';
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

type DealInPayoffs = { presentDealIn: Payoff[]; laterDealIn: Payoff[] };

function createDealIn(payoffs: Payoff[], rates: number[], dealInFactors: number[]): RoundEvent {
  const probabilities = rates.map((rate, opponentIndex) => rate * (dealInFactors[opponentIndex] ?? 0));
  return createRoundEvent('dealIn', payoffs, probabilities);
}

function createRisk(model: RoundModel, rates: number[], payoffs: DealInPayoffs): DiscardRisk {
  const { presentDealInFactors, turns } = getTimeline(model, model.inputs.isInRiichi);
  return {
    present: createDealIn(payoffs.presentDealIn, rates, presentDealInFactors),
    later: turns.map(({ dealInFactors }) => createDealIn(payoffs.laterDealIn, rates, dealInFactors)),
  };
}

/** w / T: the deal-in rate of a tile of `dangerWeight` against a tenpai opponent. */
export function getWeightRate(model: RoundModel, dangerWeight: number): number {
  return dangerWeight / model.inputs.tableUnseenTileCount;
}

function listWeightRates(model: RoundModel, dangerWeight: number): number[] {
  return OPPONENT_POSITIONS.map(() => getWeightRate(model, dangerWeight));
}

/** The risk of a tile that has `dangerWeight` against every opponent and costs their mean win. */
export function createWeightRisk(model: RoundModel, dangerWeight: number): DiscardRisk {
  return createRisk(model, listWeightRates(model, dangerWeight), model.withoutRiichi.payoffs);
}

/** The `present.probability` of `createWeightRisk`, without the cost of the later turns. */
export function calculatePresentWeightRisk(model: RoundModel, dangerWeight: number): number {
  const { presentDealInFactors, payoffs } = getTimeline(model, model.inputs.isInRiichi);
  return createDealIn(payoffs.presentDealIn, listWeightRates(model, dangerWeight), presentDealInFactors)
    .probability;
}

export function createDiscardRisk(
  model: RoundModel,
  threats: Record<OpponentPosition, DealInThreat>,
): DiscardRisk {
  // A riichi whose tile deals in does not stand, so it costs no stick.
  const valueDealIns = (getPoints: (threat: DealInThreat) => number) =>
    OPPONENT_POSITIONS.map((position) =>
      model.valueEnd(() => describeRon(position, 'player', getPoints(threats[position])), false),
    );
  return createRisk(
    model,
    OPPONENT_POSITIONS.map((position) => threats[position].rate),
    {
      presentDealIn: valueDealIns(({ points }) => points),
      laterDealIn: valueDealIns(({ points, laterPoints }) => laterPoints ?? points),
    },
  );
}
