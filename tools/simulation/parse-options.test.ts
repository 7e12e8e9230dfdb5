import { parseOptions } from './parse-options';

describe('parseOptions', () => {
  it('defaults to the full run', () => {
    expect(parseOptions([])).toMatchObject({
      isMatch: false,
      roundCount: 20_000,
      trialCount: 1_000_000,
      seed: 100,
    });
  });

  it('defaults to fewer rounds for a match', () => {
    expect(parseOptions(['--match']).roundCount).toBe(12_000);
  });

  it('reads every option', () => {
    const options = parseOptions([
      '--rounds',
      '50',
      '--trials',
      '2000',
      '--seed',
      '0',
      '--match',
      '--workers',
      '3',
    ]);

    expect(options).toEqual({ roundCount: 50, trialCount: 2000, seed: 0, isMatch: true, workerCount: 3 });
  });

  it.each([
    ['--rounds=0', '--rounds must be an integer from 1 to 10000000, received "0"'],
    ['--rounds=10000001', '--rounds must be an integer from 1 to 10000000, received "10000001"'],
    ['--rounds=1.5', '--rounds must be an integer from 1 to 10000000, received "1.5"'],
    ['--trials=999', '--trials must be an integer from 1000 to 100000000, received "999"'],
    ['--workers=0', '--workers must be an integer from 1 to 64, received "0"'],
    ['--seed=-1', '--seed must be an integer from 0 to 4294967295, received "-1"'],
    ['--seed=', '--seed must be an integer from 0 to 4294967295, received ""'],
    ['--seed', "Option '--seed <value>' argument missing"],
    ['--games=5', "Unknown option '--games'"],
    ['500', "Unexpected argument '500'"],
  ])('rejects %s', (argument, message) => {
    expect(() => parseOptions([argument])).toThrow(message);
  });
});
