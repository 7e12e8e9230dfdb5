import * as fc from 'fast-check';
import { range } from 'remeda';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { calculateMissProbability, calculateUpperTailProbability } from './hypergeometric';

const FIXED_POINT_SCALE = 10n ** 18n;

function calculateFactorial(value) {
  return range(1, value + 1).reduce((product, factor) => product * BigInt(factor), 1n);
}

function countExactCombinations(itemCount, selectedCount) {
  if (selectedCount > itemCount) return 0n;
  const orderingCount = calculateFactorial(selectedCount) * calculateFactorial(itemCount - selectedCount);
  return calculateFactorial(itemCount) / orderingCount;
}

/** Probability that the number of hits is one of `hitCounts`, from integer arithmetic. */
function calculateExactProbability({ populationSize, successCount, drawCount }, hitCounts) {
  const matchingCount = hitCounts.reduce(
    (sum, hitCount) =>
      sum +
      countExactCombinations(successCount, hitCount) *
        countExactCombinations(populationSize - successCount, drawCount - hitCount),
    0n,
  );
  const totalCount = countExactCombinations(populationSize, drawCount);
  return Number((matchingCount * FIXED_POINT_SCALE) / totalCount) / Number(FIXED_POINT_SCALE);
}

const drawParametersArbitrary = fc.integer({ min: 1, max: 123 }).chain((populationSize) =>
  fc.record({
    populationSize: fc.constant(populationSize),
    // Large counts alone would make almost every probability 0 or 1.
    successCount: fc.oneof(fc.nat(Math.min(populationSize, 12)), fc.nat(populationSize)),
    drawCount: fc.oneof(fc.nat(Math.min(populationSize, 18)), fc.nat(populationSize)),
  }),
);

describe('calculateMissProbability', () => {
  it('matches exact BigInt arithmetic', () => {
    const property = fc.property(drawParametersArbitrary, (parameters) => {
      const expected = calculateExactProbability(parameters, [0]);

      expect(calculateMissProbability(parameters)).toBeCloseTo(expected, 13);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('caps the draw count at the population size', () => {
    expect(calculateMissProbability({ populationSize: 3, successCount: 0, drawCount: 10 })).toBe(1);
  });
});

describe('calculateUpperTailProbability', () => {
  it('matches exact BigInt arithmetic', () => {
    const requiredCountArbitrary = fc.integer({ min: 1, max: 4 });
    const property = fc.property(drawParametersArbitrary, requiredCountArbitrary, (parameters, minCount) => {
      const expected = calculateExactProbability(parameters, range(minCount, parameters.drawCount + 1));

      expect(calculateUpperTailProbability(parameters, minCount)).toBeCloseTo(expected, 13);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['copies', { populationSize: 82, successCount: 2, drawCount: 7 }],
    ['draws', { populationSize: 82, successCount: 7, drawCount: 2 }],
  ])('is exactly 0 with fewer %s than required', (_title, parameters) => {
    expect(calculateUpperTailProbability(parameters, 3)).toBe(0);
  });

  it('caps the draw count at the population size', () => {
    expect(calculateUpperTailProbability({ populationSize: 3, successCount: 2, drawCount: 10 }, 2)).toBe(1);
  });
});
