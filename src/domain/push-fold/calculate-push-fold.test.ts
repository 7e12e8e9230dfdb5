import * as fc from 'fast-check';
import { mapValues, range, sortBy, sum } from 'remeda';

import pushFoldCases from '@test/fixtures/push-fold-cases.json';
import { inputsArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createInputs } from '@test/support/create-inputs';

import { calculateDiscardRisk, calculatePushFold, calculatePushWinProbability } from './calculate-push-fold';
import { DANGER_WEIGHTS } from './model-constants';
import { DISCARD_CLASSES } from '../situation/hand-assumptions';

const ROUNDING_TOLERANCE = 1e-9;
const ONE_RIICHI = ['riichi', 'folded', 'folded'];

const pushFoldArbitrary = inputsArbitrary.filter((inputs) => inputs.mode !== 'target');

function calculateVariant(inputs, pushFoldOverrides) {
  return calculatePushFold({ ...inputs, pushFoldInputs: { ...inputs.pushFoldInputs, ...pushFoldOverrides } });
}

describe('calculatePushFold', () => {
  it.each(pushFoldCases)('matches reference case $# ($expected.verdict) to 1e-6', ({ inputs, expected }) => {
    expect(calculatePushFold(createInputs(inputs))).toMatchObject({
      verdict: expected.verdict,
      pushPoints: expect.closeTo(expected.pushPoints, 6),
      foldPoints: expect.closeTo(expected.foldPoints, 6),
      marginPoints: expect.closeTo(expected.pushPoints - expected.foldPoints, 6),
      outcomes: mapValues(expected.outcomes, (probability) => expect.closeTo(probability, 6)),
      winProbability: expect.closeTo(expected.outcomes.tsumo + expected.outcomes.ron, 6),
    });
  });

  // On the last discard (54 unseen tiles) a push either deals in or reaches the draw with tenpai.
  it.each([
    ['push', 'tenpai', ONE_RIICHI, 'suji19'],
    ['marginal', 'tenpai', ['riichi', 'folded', 'riichi'], 'nonSuji456'],
    ['fold', 'tenpai', ['riichi', 'riichi', 'riichi'], 'nonSuji456'],
    ['safeDiscard', 'iishanten', ONE_RIICHI, 'safe'],
    ['noThreat', 'iishanten', ['normal', 'normal', 'normal'], 'nonSuji456'],
  ])(
    'returns %s on the last discard for %s against %j with a %s tile',
    (expected, mode, opponents, discardClass) => {
      const inputs = createInputs({ mode, opponents, discardCount: 17, pushFoldInputs: { discardClass } });

      expect(calculatePushFold(inputs).verdict).toBe(expected);
    },
  );

  it('values tenpai at the draw payment when no draw remains', () => {
    const inputs = createInputs({ discardCount: 17, opponents: ONE_RIICHI });

    expect(calculateVariant(inputs, { discardClass: 'safe' })).toMatchObject({
      verdict: 'push',
      winProbability: 0,
      pushPoints: 1500,
      foldPoints: -1000,
    });
  });

  it('keeps a tenpai without winning tiles for the draw payment', () => {
    const inputs = createInputs({ discardCount: 16, winningTileCount: 0, opponents: ONE_RIICHI });

    expect(calculatePushFold(inputs)).toMatchObject({ verdict: 'push', winProbability: 0 });
  });

  it('has outcomes that sum to 1', () => {
    const property = fc.property(pushFoldArbitrary, (inputs) => {
      expect(sum(Object.values(calculatePushFold(inputs).outcomes))).toBeCloseTo(1, 12);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has no outcome with a negative probability', () => {
    const property = fc.property(pushFoldArbitrary, (inputs) => {
      expect(Math.min(...Object.values(calculatePushFold(inputs).outcomes))).toBeGreaterThanOrEqual(0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never lowers the expected points of pushing for one more han', () => {
    const property = fc.property(pushFoldArbitrary, fc.integer({ min: 1, max: 12 }), (inputs, han) => {
      const { pushPoints } = calculateVariant(inputs, { han });

      expect(calculateVariant(inputs, { han: han + 1 }).pushPoints).toBeGreaterThanOrEqual(pushPoints);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never lowers the deal-in rate for a more dangerous tile', () => {
    const classesByDanger = sortBy(DISCARD_CLASSES, (discardClass) => DANGER_WEIGHTS[discardClass]);
    const classPairArbitrary = fc.subarray(classesByDanger, { minLength: 2, maxLength: 2 });
    const property = fc.property(pushFoldArbitrary, classPairArbitrary, (inputs, discardClasses) => {
      const [saferRate, riskierRate] = discardClasses.map(
        (discardClass) => calculateVariant(inputs, { discardClass }).outcomes.dealIn,
      );

      expect(riskierRate).toBeGreaterThanOrEqual(saferRate - ROUNDING_TOLERANCE);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports the lowest han whose verdict is push', () => {
    const property = fc.property(pushFoldArbitrary, (inputs) => {
      const [lowestHan = null] = range(1, 14).filter(
        (han) => calculateVariant(inputs, { han }).verdict === 'push',
      );

      expect(calculatePushFold(inputs).minPushHan).toBe(lowestHan);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculatePushWinProbability', () => {
  it('equals the win probability of the full result', () => {
    const property = fc.property(pushFoldArbitrary, (inputs) => {
      expect(calculatePushWinProbability(inputs)).toBe(calculatePushFold(inputs).winProbability);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateDiscardRisk', () => {
  it.each([
    ['a safe tile', 'safe', ONE_RIICHI, 0],
    ['one riichi', 'nonSuji456', ONE_RIICHI, 11.2 / 82],
    ['two riichi', 'suji19', ['riichi', 'folded', 'riichi'], 1 - (1 - 1.6 / 82) ** 2],
  ])('calculates the risk for %s', (_title, discardClass, opponents, expected) => {
    const inputs = createInputs({ discardCount: 10, opponents });

    expect(calculateDiscardRisk(inputs, discardClass)).toBeCloseTo(expected, 12);
  });
});
