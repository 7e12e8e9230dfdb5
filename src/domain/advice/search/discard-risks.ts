import { mapToObj, mapValues } from 'remeda';

import { getOrCreate } from './get-or-create';
import { estimateDangerWeights } from '../../danger/danger-weights';
import { DORA_DEAL_IN_FACTOR, estimateDealInCost } from '../../danger/deal-in-cost';
import { estimateDealInRates } from '../../danger/estimate-deal-in-rates';
import { createDiscardRisk, type DiscardRisk, getWeightRate } from '../../round-model/discard-risk';
import type { RoundModel } from '../../round-model/round-model';
import { OPPONENT_POSITIONS, type OpponentPosition } from '../../rules/seats';
import { countDoraByKind } from '../../scoring/dora';
import type { Situation } from '../../situation/situation';

/** `dealInPoints` is the mean cost of dealing in now, without honba. */
export type KindRisk = DiscardRisk & { dealInPoints: Record<OpponentPosition, number> };

/** The deal-in rate of each kind, given that the opponent at `position` is tenpai. */
function listDealInRates(situation: Situation, model: RoundModel, position: OpponentPosition): number[] {
  if (situation.opponents[position].discards.length > 0) return estimateDealInRates(situation, position);
  return estimateDangerWeights(situation, position).map((weight) => getWeightRate(model, weight));
}

/** Returns a function from a `tileIndex` to the risk of discarding that kind. */
export function createRiskLookup(situation: Situation, model: RoundModel): (tileIndex: number) => KindRisk {
  const doraCounts = countDoraByKind(situation.round.doraIndicators);
  const opponents = mapToObj(OPPONENT_POSITIONS, (position) => [
    position,
    {
      rates: listDealInRates(situation, model, position),
      points: estimateDealInCost(situation, position),
      laterPoints: estimateDealInCost(situation, position, 'ron'),
    },
  ]);

  function createKindRisk(tileIndex: number): KindRisk {
    const costFactor = doraCounts[tileIndex] === 0 ? 1 : DORA_DEAL_IN_FACTOR;
    const threats = mapValues(opponents, ({ rates, points, laterPoints }) => ({
      rate: rates[tileIndex] ?? 0,
      points: points * costFactor,
      laterPoints: laterPoints * costFactor,
    }));
    return { ...createDiscardRisk(model, threats), dealInPoints: mapValues(threats, ({ points }) => points) };
  }

  const risks = new Map<number, KindRisk>();
  return (tileIndex) => getOrCreate(risks, tileIndex, () => createKindRisk(tileIndex));
}
