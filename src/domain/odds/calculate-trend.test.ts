import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createModelInputs, modelInputsArbitrary } from '@test/support/model-inputs';

import { calculateOdds, getPrimaryProbability } from './calculate-odds';
import { calculateTrend, findFirstRowBelow, findLastingDropRow } from './calculate-trend';
import { DEFAULT_COEFFICIENTS } from './coefficients';

function calculateRows(overrides) {
  return calculateTrend(createModelInputs(overrides), DEFAULT_COEFFICIENTS);
}

function createRows(probabilities) {
  return probabilities.map((netWinProbability) => ({ mode: 'tenpai', netWinProbability }));
}

describe('calculateTrend', () => {
  it('removes one draw and four unseen tiles per row', () => {
    expect(calculateRows({ discardCount: 15 })).toMatchObject([
      { discardCount: 15, drawCount: 2, unseenTileCount: 62 },
      { discardCount: 16, drawCount: 1, unseenTileCount: 58 },
      { discardCount: 17, drawCount: 0, unseenTileCount: 54 },
    ]);
  });

  it.each([
    ['34', { unseenOverride: 40 }, [40, 36, 34]],
    ['the tile count', { mode: 'iishanten', acceptanceTileCount: 57 }, [62, 58, 57]],
    ['a manual count below 34', { unseenOverride: 20 }, [20, 20, 20]],
  ])('limits the unseen tiles to at least %s', (_title, overrides, expected) => {
    const rows = calculateRows({ discardCount: 15, ...overrides });

    expect(rows.map((row) => row.unseenTileCount)).toEqual(expected);
  });

  it('counts the replacement draw of a kan in the first row only', () => {
    const rows = calculateRows({ discardCount: 15, calls: [{ kind: 'ownKan' }] });

    expect(rows.map((row) => row.drawCount)).toEqual([3, 1, 0]);
  });

  it('keeps the extra turn that the limit on draws hides in the first row', () => {
    const rows = calculateRows({ seat: 'east', calls: [{ kind: 'extraTurn' }] });

    expect(rows.slice(0, 3).map((row) => row.drawCount)).toEqual([18, 18, 17]);
  });

  it('recalculates the rates for a later turn', () => {
    expect(calculateRows({ discardCount: 15 })[1].tsumoProbability).toBeCloseTo(4 / 58, 12);
  });

  it('has a falling Net for 4 winning tiles against Normal opponents', () => {
    const probabilities = calculateRows({ discardCount: 5 }).map(getPrimaryProbability);

    expect(probabilities).toEqual(probabilities.toSorted((first, second) => second - first));
  });

  it('does not smooth a Net that rises against three riichi', () => {
    const rows = calculateRows({ winningTileCount: 8, opponents: ['riichi', 'riichi', 'riichi'] });

    expect(rows[6].netWinProbability).toBeGreaterThan(rows[5].netWinProbability);
  });

  it('starts with the current odds', () => {
    const property = fc.property(modelInputsArbitrary, (inputs) => {
      expect(calculateTrend(inputs, DEFAULT_COEFFICIENTS)[0]).toMatchObject(
        calculateOdds(inputs, DEFAULT_COEFFICIENTS),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ends at the first row without a draw', () => {
    const property = fc.property(modelInputsArbitrary, (inputs) => {
      const rows = calculateTrend(inputs, DEFAULT_COEFFICIENTS);

      expect(rows.findIndex((row) => row.drawCount === 0)).toBe(rows.length - 1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the result of every row finite and within 0..1', () => {
    const property = fc.property(modelInputsArbitrary, (inputs) => {
      const probabilities = calculateTrend(inputs, DEFAULT_COEFFICIENTS).map(getPrimaryProbability);

      expect(Math.min(...probabilities)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...probabilities)).toBeLessThanOrEqual(1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findFirstRowBelow', () => {
  it('returns the first of several rows below the threshold', () => {
    const rows = createRows([0.3, 0.19, 0.1]);

    expect(findFirstRowBelow(rows, 20)).toBe(rows[1]);
  });

  it('skips a row that is displayed as the threshold', () => {
    const rows = createRows([0.1996, 0.1994]);

    expect(findFirstRowBelow(rows, 20)).toBe(rows[1]);
  });

  it('finds no row below a threshold of 0', () => {
    expect(findFirstRowBelow(createRows([0.1, 0]), 0)).toBeUndefined();
  });
});

describe('findLastingDropRow', () => {
  it('skips a drop from which Net recovers', () => {
    const rows = createRows([0.19, 0.21, 0.18, 0.1]);

    expect(findLastingDropRow(rows, 20)).toBe(rows[2]);
  });

  it('finds no row if the last one is not below the threshold', () => {
    expect(findLastingDropRow(createRows([0.1, 0.3]), 20)).toBeUndefined();
  });
});
