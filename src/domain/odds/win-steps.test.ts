import { createModelInputs } from '@test/support/model-inputs';

import { DEFAULT_COEFFICIENTS } from './coefficients';
import { calculateWinSteps, sumReleaseThousandths } from './win-steps';

function calculateSteps(overrides) {
  return calculateWinSteps(createModelInputs(overrides), DEFAULT_COEFFICIENTS);
}

describe('sumReleaseThousandths', () => {
  it('adds the release coefficients of the three opponents', () => {
    const inputs = createModelInputs({ opponents: ['folded', 'suspected', 'riichi'] });

    expect(sumReleaseThousandths(inputs, DEFAULT_COEFFICIENTS)).toBe(950);
  });

  it('is 0 for a tsumo-only hand', () => {
    expect(sumReleaseThousandths(createModelInputs({ isTsumoOnly: true }), DEFAULT_COEFFICIENTS)).toBe(0);
  });
});

describe('calculateWinSteps', () => {
  it('has one step per remaining draw', () => {
    expect(calculateSteps({ discardCount: 14 }).map((step) => step.turnNumber)).toEqual([1, 2, 3]);
  });

  it('adds the released tiles to the own draws', () => {
    const steps = calculateSteps({ discardCount: 10 });

    expect(steps.map((step) => step.effectiveDrawCount)).toEqual([2, 4, 6, 8, 10, 11, 13]);
  });

  it('rounds the 13.5 tiles released in 15 turns up to 14', () => {
    expect(calculateSteps({ discardCount: 2 }).at(-1).effectiveDrawCount).toBe(15 + 14);
  });

  it('caps the effective draws at the unseen tile count', () => {
    expect(calculateSteps({ unseenOverride: 9 }).at(-1).effectiveDrawCount).toBe(9);
  });

  it('applies the hazard from the second turn on', () => {
    const steps = calculateSteps({ discardCount: 14, opponents: ['riichi', 'folded', 'folded'] });

    expect(steps.map((step) => step.survivalProbability)).toEqual([1, 0.94, expect.closeTo(0.8836, 12)]);
  });

  it('discounts a first hit in the second turn by one turn of hazard', () => {
    const opponents = ['riichi', 'folded', 'folded'];

    const steps = calculateSteps({ opponents, isTsumoOnly: true, winningTileCount: 2, unseenOverride: 10 });

    expect(steps[1].winProbability).toBeCloseTo((8 / 10) * (2 / 9) * 0.94, 12);
  });
});
