import { parseArgs } from 'node:util';

import type { NumberRange } from '@/domain/situation/input-ranges';

export const USAGE = 'Usage: npm run simulate -- [--rounds N] [--trials N] [--seed S]';

export type SimulationOptions = { roundCount: number; trialCount: number; seed: number };

function parseInteger(optionName: string, text: string, { min, max }: NumberRange): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new RangeError(`--${optionName} must be an integer from ${min} to ${max}, received "${text}"`);
  }
  return value;
}

/** Throws if `args` has an unknown option, a positional argument or a value out of range. */
export function parseOptions(args: string[]): SimulationOptions {
  const { values } = parseArgs({
    args,
    options: {
      rounds: { type: 'string', default: '100000' },
      trials: { type: 'string', default: '1000000' },
      seed: { type: 'string', default: '1' },
    },
  });
  return {
    roundCount: parseInteger('rounds', values.rounds, { min: 1, max: 10_000_000 }),
    // Below the minimum, the normal approximation of the formula check does not hold.
    trialCount: parseInteger('trials', values.trials, { min: 1000, max: 100_000_000 }),
    seed: parseInteger('seed', values.seed, { min: 0, max: 2 ** 32 - 1 }),
  };
}
