import { sumBy } from 'remeda';

import { calculateOdds, getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import { runPushPlan } from '@/domain/push-fold/plans';
import type { HandStatus } from '@/domain/situation/push-fold-inputs';
import { DEFAULT_INPUTS, type SituationInputs } from '@/domain/situation/situation-inputs';

/** A tenpai hand just after a discard that did not deal in. */
export type TenpaiSituation = { handStatus: HandStatus } & Pick<
  SituationInputs,
  'seat' | 'discardCount' | 'winningTileCount' | 'isTsumoOnly' | 'calls' | 'opponents'
>;

function createTenpaiInputs({ handStatus, ...situation }: TenpaiSituation): SituationInputs {
  return {
    ...DEFAULT_INPUTS,
    ...situation,
    mode: 'tenpai',
    pushFoldInputs: { ...DEFAULT_INPUTS.pushFoldInputs, handStatus, discardClass: 'safe' },
  };
}

/** Net with the default coefficients. A fractional `winningTileCount` is interpolated linearly. */
export function predictNetRate(situation: TenpaiSituation): number {
  const lowerTileCount = Math.floor(situation.winningTileCount);
  const upperWeight = situation.winningTileCount - lowerTileCount;
  const terms = [
    { winningTileCount: lowerTileCount, weight: 1 - upperWeight },
    { winningTileCount: lowerTileCount + 1, weight: upperWeight },
  ];
  return sumBy(terms, ({ winningTileCount, weight }) => {
    const inputs = createTenpaiInputs({ ...situation, winningTileCount });
    return weight * getPrimaryProbability(calculateOdds(inputs, DEFAULT_COEFFICIENTS));
  });
}

export type OutcomeRates = { winRate: number; dealInRate: number; drawRate: number };

/** The round model's rates for a player who pushes until the round ends. */
export function predictRoundRates(situation: TenpaiSituation): OutcomeRates {
  const { outcomes } = runPushPlan(createTenpaiInputs(situation));
  return {
    winRate: outcomes.tsumo + outcomes.ron,
    dealInRate: outcomes.dealIn,
    drawRate: outcomes.exhaustiveDraw,
  };
}
