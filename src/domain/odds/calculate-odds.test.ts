import * as fc from 'fast-check';
import { mapValues, omit } from 'remeda';

import oddsCases from '@test/fixtures/odds-cases.json';
import { coefficientsArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createModelInputs, modelInputsArbitrary } from '@test/support/model-inputs';

import { calculateOdds, getPrimaryProbability } from './calculate-odds';
import { DEFAULT_COEFFICIENTS } from './coefficients';
import { hasTileCountConflict } from './odds-inputs';

const ROUNDING_TOLERANCE = 1e-12;

function calculateDefaultOdds(overrides) {
  return calculateOdds(createModelInputs(overrides), DEFAULT_COEFFICIENTS);
}

function addModeTile(inputs) {
  return { ...inputs, tileCount: inputs.tileCount + 1 };
}

function createModeArbitrary(mode) {
  return modelInputsArbitrary.filter((inputs) => inputs.mode === mode);
}

describe('calculateOdds', () => {
  it.each(oddsCases)('matches reference case $# ($inputs.mode) to 1e-8', ({ inputs, expected }) => {
    const expectedOdds = mapValues(expected, (value) => expect.closeTo(value, 8));

    expect(calculateDefaultOdds(inputs)).toEqual({ mode: inputs.mode, ...expectedOdds });
  });

  it('calculates the rates of 4 winning tiles after 10 discards', () => {
    expect(calculateDefaultOdds({ discardCount: 10 })).toMatchObject({
      tsumoProbability: expect.closeTo(0.305, 3),
      ronProbability: expect.closeTo(0.201, 3),
      rawWinProbability: expect.closeTo(0.506, 3),
      netWinProbability: expect.closeTo(0.469, 3),
      dealInProbability: expect.closeTo(0.03, 3),
    });
  });

  it('lowers Net and raises the deal-in risk for a riichi after 10 discards', () => {
    const odds = calculateDefaultOdds({ discardCount: 10, opponents: ['riichi', 'normal', 'normal'] });

    expect(odds).toMatchObject({
      netWinProbability: expect.closeTo(0.455, 3),
      dealInProbability: expect.closeTo(0.098, 3),
    });
  });

  it.each([
    [0.134, 'normal'],
    [0.196, 'riichi'],
  ])('gives a Net of %d on the last draw against three %s opponents', (expected, state) => {
    const odds = calculateDefaultOdds({ discardCount: 16, opponents: [state, state, state] });

    expect(odds.netWinProbability).toBeCloseTo(expected, 3);
  });

  it.each([
    ['winning tiles', { winningTileCount: 0 }],
    ['draws', { discardCount: 17 }],
  ])('zeroes every rate except the deal-in risk without %s', (_title, overrides) => {
    expect(calculateDefaultOdds(overrides)).toMatchObject({
      tsumoProbability: 0,
      ronProbability: 0,
      rawWinProbability: 0,
      netWinProbability: 0,
      dealInProbability: expect.closeTo(0.029701, 12),
    });
  });

  it('gives a tsumo-only hand no ron', () => {
    expect(calculateDefaultOdds({ isTsumoOnly: true }).ronProbability).toBe(0);
  });

  it('keeps every rate finite and within 0..1', () => {
    const property = fc.property(modelInputsArbitrary, coefficientsArbitrary, (inputs, coefficients) => {
      const odds = calculateOdds(inputs, coefficients);
      const rates = Object.values(omit(odds, ['mode', 'drawCount', 'unseenTileCount']));

      // A NaN propagates through Math.min and Math.max and fails both comparisons.
      expect(Math.min(...rates)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...rates)).toBeLessThanOrEqual(1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never puts Net above the raw total', () => {
    const tenpaiArbitrary = createModeArbitrary('tenpai');
    const property = fc.property(tenpaiArbitrary, coefficientsArbitrary, (inputs, coefficients) => {
      const odds = calculateOdds(inputs, coefficients);

      expect(odds.netWinProbability).toBeLessThanOrEqual(odds.rawWinProbability);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['tsumoProbability', 'tenpai'],
    ['rawWinProbability', 'tenpai'],
    ['netWinProbability', 'tenpai'],
    ['tenpaiProbability', 'iishanten'],
    ['targetProbability', 'target'],
  ])('never lowers %s for one more tile', (field, mode) => {
    const arbitrary = createModeArbitrary(mode).filter(
      (inputs) => !hasTileCountConflict(addModeTile(inputs)),
    );
    const property = fc.property(arbitrary, coefficientsArbitrary, (inputs, coefficients) => {
      const probability = calculateOdds(inputs, coefficients)[field];
      const probabilityWithTile = calculateOdds(addModeTile(inputs), coefficients)[field];

      expect(probabilityWithTile).toBeGreaterThanOrEqual(probability - ROUNDING_TOLERANCE);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getPrimaryProbability', () => {
  it.each([
    { mode: 'tenpai', rawWinProbability: 0.5, netWinProbability: 0.25 },
    { mode: 'iishanten', tenpaiProbability: 0.25 },
    { mode: 'target', targetProbability: 0.25 },
  ])('reads the main result of $mode mode', (odds) => {
    expect(getPrimaryProbability(odds)).toBe(0.25);
  });
});
