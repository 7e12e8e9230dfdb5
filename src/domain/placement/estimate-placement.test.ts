import * as fc from 'fast-check';
import { sum } from 'remeda';

import PLACEMENT_CASES from '@test/fixtures/placement-cases.json';

import { estimatePlacement } from './estimate-placement';

/** The first dealer's chances after South 4 of an online game, without a repeat, unless `overrides` say otherwise. */
function estimateAfterRound(scoresByStartingSeat, overrides = {}) {
  const inputs = {
    startingSeatIndex: 0,
    finishedRoundIndex: 7,
    isDealerRepeat: false,
    roundCount: 8,
    ending: 'online',
  };
  return estimatePlacement({ ...inputs, scoresByStartingSeat, ...overrides });
}

const BELOW_TARGET_SCORES = [26000, 29900, 24000, 20100];

describe('estimatePlacement', () => {
  it.each(PLACEMENT_CASES)('matches an independent implementation in case %#', ({ inputs, expected }) => {
    expect(estimatePlacement(inputs)).toEqual(expected.map((probability) => expect.closeTo(probability, 6)));
  });

  it.each([
    ['on a negative score online', [30000, 50100, 20000, -100], { finishedRoundIndex: 1 }],
    ['when the leader has exactly 30,000', [26000, 30000, 24000, 20000], {}],
    ['below 30,000 in a tournament', BELOW_TARGET_SCORES, { ending: 'tournament' }],
    ['after the extra wind', BELOW_TARGET_SCORES, { finishedRoundIndex: 11 }],
    ['in an extra round once someone has 30,000', [26000, 30000, 24000, 20000], { finishedRoundIndex: 8 }],
    [
      'when a repeating last dealer leads with 30,000',
      [26000, 20000, 24000, 30000],
      { isDealerRepeat: true },
    ],
  ])('ends the game %s', (_title, scores, overrides) => {
    expect(estimateAfterRound(scores, overrides)).toEqual([0, 1, 0, 0]);
  });

  it.each([
    ['on a score of 0 online', [30000, 50000, 20000, 0], { finishedRoundIndex: 1 }],
    [
      'on a negative score in a tournament',
      [30000, 50100, 20000, -100],
      { finishedRoundIndex: 1, ending: 'tournament' },
    ],
    ['below 30,000 online', BELOW_TARGET_SCORES, {}],
    ['until the extra wind is complete', BELOW_TARGET_SCORES, { finishedRoundIndex: 10 }],
    [
      'when a repeating last dealer only ties the leader',
      [30000, 20000, 20000, 30000],
      { isDealerRepeat: true },
    ],
  ])('continues the game %s', (_title, scores, overrides) => {
    expect(estimateAfterRound(scores, overrides)).not.toContain(0);
  });

  it.each([
    ['online', [0, 0, 1, 0]],
    ['tournament', [0, 0.5, 0.5, 0]],
  ])('resolves a tie with an earlier seat under the %s ending', (ending, expected) => {
    expect(estimateAfterRound([25000, 25000, 40000, 10000], { startingSeatIndex: 1, ending })).toEqual(
      expected,
    );
  });

  it('gives probabilities that sum to 1', () => {
    const inputsArbitrary = fc.record({
      scoresByStartingSeat: fc.array(
        fc.integer({ min: -50, max: 200 }).map((thousands) => thousands * 1000),
        { minLength: 4, maxLength: 4 },
      ),
      startingSeatIndex: fc.nat(3),
      finishedRoundIndex: fc.nat(15),
      isDealerRepeat: fc.boolean(),
      roundCount: fc.constantFrom(4, 8),
      ending: fc.constantFrom('online', 'tournament'),
    });

    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        expect(sum(estimatePlacement(inputs))).toBeCloseTo(1, 9);
      }),
      { seed: 1 },
    );
  });
});
