import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { NumberRange } from '@/domain/situation/input-ranges';

export const USAGE = [
  'Usage: npm run simulate -- [--rounds N] [--trials N] [--seed S]',
  '       npm run simulate -- --match [--rounds N] [--workers N] [--seed S]',
].join('\n');

export type SimulationOptions = {
  isMatch: boolean;
  workerCount: number;
  roundCount: number;
  trialCount: number;
  seed: number;
};

const MAX_WORKER_COUNT = 64;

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
      match: { type: 'boolean', default: false },
      workers: { type: 'string', default: String(Math.min(availableParallelism(), MAX_WORKER_COUNT)) },
      rounds: { type: 'string' },
      trials: { type: 'string', default: '1000000' },
      seed: { type: 'string', default: '100' },
    },
  });
  return {
    isMatch: values.match,
    workerCount: parseInteger('workers', values.workers, { min: 1, max: MAX_WORKER_COUNT }),
    // A match keeps every wall's result in memory.
    roundCount: values.match
      ? parseInteger('rounds', values.rounds ?? '12000', { min: 1, max: 500_000 })
      : parseInteger('rounds', values.rounds ?? '20000', { min: 1, max: 10_000_000 }),
    // Below the minimum, the normal approximation of the formula check does not hold.
    trialCount: parseInteger('trials', values.trials, { min: 1000, max: 100_000_000 }),
    seed: parseInteger('seed', values.seed, { min: 0, max: 2 ** 32 - 1 }),
  };
}
