import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import type { Situation } from '@/domain/situation/situation';

import { createTrial, RATE_NAMES, type RateName } from './create-trial';

/** The largest accepted distance between a calculated and a simulated rate, in standard errors. */
export const MAX_DEVIATION = 4;

export type RateCheck = {
  rateName: RateName;
  calculatedRate: number;
  simulatedRate: number;
  /** The absolute difference in standard errors. */
  deviation: number;
  hasPassed: boolean;
};

type CheckOptions = { generator: RandomGenerator; trialCount: number };

/** Compares each of `calculatedRates` with its frequency in trials of `situation` with the default coefficients. */
export function checkRates(
  situation: Situation,
  calculatedRates: Partial<Record<RateName, number>>,
  { generator, trialCount }: CheckOptions,
): RateCheck[] {
  const tallies = RATE_NAMES.flatMap((rateName) => {
    const calculatedRate = calculatedRates[rateName];
    return calculatedRate === undefined ? [] : [{ rateName, calculatedRate, eventCount: 0 }];
  });

  const runTrial = createTrial(situation, DEFAULT_COEFFICIENTS);
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
    const events = runTrial(generator);
    for (const tally of tallies) {
      if (events[tally.rateName] === true) tally.eventCount += 1;
    }
  }

  return tallies.map(({ rateName, calculatedRate, eventCount }) => {
    const simulatedRate = eventCount / trialCount;
    const standardError = Math.sqrt((calculatedRate * (1 - calculatedRate)) / trialCount);
    // A calculated rate of 0 or 1 has no standard error and must match exactly.
    const deviation =
      simulatedRate === calculatedRate ? 0 : Math.abs(simulatedRate - calculatedRate) / standardError;
    return { rateName, calculatedRate, simulatedRate, deviation, hasPassed: deviation <= MAX_DEVIATION };
  });
}
