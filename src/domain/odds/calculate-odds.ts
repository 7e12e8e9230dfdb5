import { product, sumBy } from 'remeda';

import type { Coefficients } from './coefficients';
import { calculateMissProbability, calculateUpperTailProbability } from './hypergeometric';
import type { OddsInputs } from './odds-inputs';
import { calculateWinSteps } from './win-steps';

type OddsCounts = { drawCount: number; unseenTileCount: number };

type TenpaiOdds = OddsCounts & {
  mode: 'tenpai';
  tsumoProbability: number;
  ronProbability: number;
  rawWinProbability: number;
  netWinProbability: number;
  dealInProbability: number;
};

export type Odds =
  | TenpaiOdds
  | (OddsCounts & { mode: 'iishanten'; tenpaiProbability: number })
  | (OddsCounts & { mode: 'target'; targetProbability: number });

export function calculateOdds(inputs: OddsInputs, coefficients: Coefficients): Odds {
  const { mode, drawCount, unseenTileCount } = inputs;
  const ownDraws = { populationSize: unseenTileCount, successCount: inputs.tileCount, drawCount };

  switch (mode) {
    case 'tenpai': {
      const steps = calculateWinSteps(inputs, coefficients);
      const tsumoProbability = 1 - calculateMissProbability(ownDraws);
      const rawWinProbability = steps.at(-1)?.hitProbability ?? 0;
      const stepSum = sumBy(steps, (step) => step.winProbability);
      return {
        mode,
        drawCount,
        unseenTileCount,
        tsumoProbability,
        ronProbability: rawWinProbability - tsumoProbability,
        rawWinProbability,
        // Without any hazard, rounding error can put the sum just above the raw probability.
        netWinProbability: Math.min(stepSum, rawWinProbability),
        dealInProbability: 1 - product(inputs.opponentStates.map((state) => 1 - coefficients[state].dealIn)),
      };
    }
    case 'iishanten': {
      // One draw must remain to win after reaching tenpai.
      const usableDraws = { ...ownDraws, drawCount: Math.max(0, drawCount - 1) };
      const tenpaiProbability = 1 - calculateMissProbability(usableDraws);
      return { mode, drawCount, unseenTileCount, tenpaiProbability };
    }
    case 'target': {
      const targetProbability = calculateUpperTailProbability(ownDraws, inputs.requiredTileCount);
      return { mode, drawCount, unseenTileCount, targetProbability };
    }
  }
}

/** The main result of the mode: Net, the tenpai chance or the target chance. */
export function getPrimaryProbability(odds: Odds): number {
  switch (odds.mode) {
    case 'tenpai':
      return odds.netWinProbability;
    case 'iishanten':
      return odds.tenpaiProbability;
    case 'target':
      return odds.targetProbability;
  }
}
