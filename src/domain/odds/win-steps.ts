import { product, range, sumBy } from 'remeda';

import { COEFFICIENT_SCALE, type Coefficients, convertToThousandths } from './coefficients';
import { calculateMissProbability } from './hypergeometric';
import type { OddsInputs } from './odds-inputs';

/** One term of the Net sum. */
export type WinStep = {
  /** i, starting at 1. */
  turnNumber: number;
  /** m(i): own draws plus the tiles that opponents release through this turn. */
  effectiveDrawCount: number;
  /** hit(i): a winning tile has appeared by this turn. */
  hitProbability: number;
  /** S(i − 1): no opponent has won before this turn. */
  survivalProbability: number;
  /** The player wins in exactly this turn. */
  winProbability: number;
};

/** The sum of the opponents' release coefficients in thousandths; 0 if the hand cannot win by ron. */
export function sumReleaseThousandths(inputs: OddsInputs, coefficients: Coefficients): number {
  if (inputs.isTsumoOnly) return 0;
  return sumBy(inputs.opponentStates, (state) => convertToThousandths(coefficients[state].release));
}

/** One step for each remaining draw of a tenpai hand. */
export function calculateWinSteps(inputs: OddsInputs, coefficients: Coefficients): WinStep[] {
  const populationSize = inputs.unseenTileCount;
  const successCount = inputs.tileCount;
  const releaseThousandths = sumReleaseThousandths(inputs, coefficients);
  const turnSurvivalProbability = product(
    inputs.opponentStates.map((state) => 1 - coefficients[state].hazard),
  );

  let missProbability = 1;
  let previousDrawCount = 0;
  let previousHitProbability = 0;
  return range(1, inputs.drawCount + 1).map((turnNumber) => {
    // Integer arithmetic keeps halves exact: 15 × (0.3 + 0.3 + 0.3) is 13.4999… in floating point.
    const releasedTileCount = Math.round((turnNumber * releaseThousandths) / COEFFICIENT_SCALE);
    const effectiveDrawCount = Math.min(populationSize, turnNumber + releasedTileCount);
    missProbability *= calculateMissProbability({
      populationSize: populationSize - previousDrawCount,
      successCount,
      drawCount: effectiveDrawCount - previousDrawCount,
    });
    const hitProbability = 1 - missProbability;
    const survivalProbability = turnSurvivalProbability ** (turnNumber - 1);
    const winProbability = (hitProbability - previousHitProbability) * survivalProbability;
    previousDrawCount = effectiveDrawCount;
    previousHitProbability = hitProbability;
    return { turnNumber, effectiveDrawCount, hitProbability, survivalProbability, winProbability };
  });
}
