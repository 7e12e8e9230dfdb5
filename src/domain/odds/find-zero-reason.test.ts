import * as fc from 'fast-check';

import { coefficientsArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createModelInputs, modelInputsArbitrary } from '@test/support/model-inputs';

import { calculateOdds, getPrimaryProbability } from './calculate-odds';
import { findZeroReason } from './find-zero-reason';

describe('findZeroReason', () => {
  it.each([
    ['noDraws', { discardCount: 17 }],
    ['noWinningTiles', { winningTileCount: 0 }],
    ['noAcceptanceTiles', { mode: 'iishanten', acceptanceTileCount: 0 }],
    ['noDrawAfterTenpai', { mode: 'iishanten', discardCount: 16 }],
    ['tooFewCopies', { mode: 'target', targetTileCount: 2, requiredTileCount: 3 }],
    ['tooFewDraws', { mode: 'target', discardCount: 16, requiredTileCount: 2 }],
  ])('returns %s for %j', (expected, overrides) => {
    expect(findZeroReason(createModelInputs(overrides))).toBe(expected);
  });

  it('reports missing draws before missing tiles', () => {
    expect(findZeroReason(createModelInputs({ discardCount: 17, winningTileCount: 0 }))).toBe('noDraws');
  });

  it('returns a reason exactly when the primary probability is 0', () => {
    const property = fc.property(modelInputsArbitrary, coefficientsArbitrary, (inputs, coefficients) => {
      const isZero = getPrimaryProbability(calculateOdds(inputs, coefficients)) === 0;

      expect(findZeroReason(inputs) !== null).toBe(isZero);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
