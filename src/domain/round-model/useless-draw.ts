import { sumBy } from 'remeda';

import { NOTEN_DANGER_FACTOR, USELESS_DRAW_DANGERS } from './model-constants';
import type { RoundEvent } from './round-event';
import type { RoundModel } from './round-model';

const MAX_RELATIVE_DANGER = Math.max(...USELESS_DRAW_DANGERS.map(({ relativeDanger }) => relativeDanger));

/** The factor on the danger of a useless draw for a hand short of tenpai. It is 1 against a threat. */
export function calculateNotenDangerFactor({ inputs, withoutRiichi }: RoundModel): number {
  const dealIn = withoutRiichi.turns[0]?.averageDealIn;
  if (dealIn === undefined || dealIn.probability === 0) return 1;
  const probability = sumBy(
    inputs.opponents,
    ({ isThreat }, opponentIndex) =>
      (dealIn.probabilities[opponentIndex] ?? 0) * (isThreat ? 1 : NOTEN_DANGER_FACTOR),
  );
  return probability / dealIn.probability;
}

/** The expected utility that the risk of `dealIn` costs a hand worth `laterUtility`. */
export function calculateDiscardLoss(dealIn: RoundEvent, laterUtility: number): number {
  return dealIn.probability * laterUtility - dealIn.weightedUtility;
}

/**
 * What the option to fold adds to a useless draw. Discarding an average tile costs `averageLoss`, and
 * folding costs `foldLoss`; for each tile the player takes the lower.
 */
export function calculateFoldGain(averageLoss: number, foldLoss: number): number {
  if (foldLoss >= 0 && foldLoss >= MAX_RELATIVE_DANGER * averageLoss) return 0;
  if (foldLoss <= 0 && averageLoss >= 0) return averageLoss - foldLoss;
  return USELESS_DRAW_DANGERS.reduce(
    (gain, { probability, relativeDanger }) =>
      gain + probability * Math.max(0, relativeDanger * averageLoss - foldLoss),
    0,
  );
}

/** The useless draws on which `calculateFoldGain` folds: their share of the draws and of the danger. */
export function calculateFoldShares(
  averageLoss: number,
  foldLoss: number,
): { drawShare: number; dangerShare: number } {
  const shares = { drawShare: 0, dangerShare: 0 };
  USELESS_DRAW_DANGERS.forEach(({ probability, relativeDanger }) => {
    if (relativeDanger * averageLoss <= foldLoss) return;
    shares.drawShare += probability;
    shares.dangerShare += probability * relativeDanger;
  });
  return shares;
}
