import { measureFoldCostError, measureRateError } from './measure-errors';
import { predictNet } from './predict-net';
import { predictFoldCost, predictOutcomes } from './predict-outcomes';
import { OUTCOME_ROWS } from './published-rows';

describe('the round model', () => {
  it.each([
    ['win', 0.011],
    ['dealIn', 0.009],
    ['exhaustiveDraw', 0.012],
  ])('predicts the published %s rates with a mean absolute error of at most %d', (rateName, limit) => {
    const summary = measureRateError(OUTCOME_ROWS, rateName, (row) => predictOutcomes(row)[rateName]);

    expect(summary.meanAbsoluteError).toBeLessThanOrEqual(limit);
  });

  it('predicts the published fold costs with a mean absolute error of at most 70 points', () => {
    expect(measureFoldCostError(predictFoldCost).meanAbsoluteError).toBeLessThanOrEqual(70);
  });
});

describe('measureRateError', () => {
  it('lets opposite errors cancel in the bias only', () => {
    const rows = [{ rates: { win: 0.53 } }, { rates: { win: 0.49 } }];

    expect(measureRateError(rows, 'win', () => 0.5)).toEqual({
      meanAbsoluteError: expect.closeTo(0.02, 12),
      bias: expect.closeTo(-0.01, 12),
    });
  });

  it('returns null if no row publishes the rate', () => {
    expect(measureRateError([{ rates: { win: 0.5 } }], 'dealIn', () => 0.5)).toBeNull();
  });
});

describe('predictNet', () => {
  it('interpolates a fractional tile count', () => {
    // West has one draw and one released tile left among 58 unseen tiles.
    const row = { discardCount: 16, riichiOpponentCount: 0, isFuriten: false, waits: [{ liveCount: 0.25 }] };

    expect(predictNet(row)).toBeCloseTo(0.25 * (2 / 58), 12);
  });
});
