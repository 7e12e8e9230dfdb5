import * as fc from 'fast-check';
import { sum } from 'remeda';

import { coefficientsArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { planInputsArbitrary, scoredInputsArbitrary } from '@test/support/model-inputs';

import { adviseCounts } from './advise-counts';
import { listCountsStarts, listTenpaiOptions } from './counts-graph';
import { calculatePlanUtility, evaluatePlan } from '../../round-model/evaluate-plan';
import { createInduction } from '../../round-model/induction';
import { createRoundModel } from '../../round-model/round-model';
import { DEFAULT_SETTINGS } from '../../settings/settings';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 150 };
const ROUNDING_TOLERANCE = 1e-6;

function getAdvice(inputs, assumptions = {}) {
  return adviseCounts(
    { ...inputs, assumptions: { ...inputs.assumptions, ...assumptions } },
    DEFAULT_SETTINGS,
  );
}

/** The smallest change in any plan's expected points from `before` to `after`. */
function findSmallestGain(before, after) {
  const getPoints = (action) => after.plans.find((plan) => plan.action === action).expectedPoints;
  return Math.min(...before.plans.map(({ action, expectedPoints }) => getPoints(action) - expectedPoints));
}

/** The induction and the start of the plan that may fold later: dama or push. */
function createFoldablePlan(inputs) {
  const model = createRoundModel(inputs.round, DEFAULT_SETTINGS);
  const start = listCountsStarts(model, inputs, listTenpaiOptions(model, inputs.assumptions)).at(-1);
  return { model, start, induction: createInduction(model) };
}

describe('the plans of typed counts', () => {
  it('have outcomes that sum to 1 with any coefficients', () => {
    const property = fc.property(planInputsArbitrary, coefficientsArbitrary, (inputs, coefficients) => {
      const { plans } = adviseCounts(inputs, { ...DEFAULT_SETTINGS, coefficients });

      // Absolute values, so that a negative probability fails too.
      const sums = plans.map(({ outcomes }) => sum(Object.values(outcomes).map(Math.abs)));
      expect(sums).toEqual(plans.map(() => expect.closeTo(1, 9)));
    });

    fc.assert(property, OPTIONS);
  });

  it('never lose points with one more han', () => {
    const property = fc.property(planInputsArbitrary, (inputs) => {
      const gain = findSmallestGain(
        getAdvice(inputs),
        getAdvice(inputs, { han: inputs.assumptions.han + 1 }),
      );

      expect(gain).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    });

    fc.assert(property, OPTIONS);
  });

  it('never lose points with a safer tile', () => {
    const classesByDanger = ['safe', 'honorTwoVisible', 'suji19', 'honorLive', 'halfSuji456', 'nonSuji456'];
    const classPairArbitrary = fc.subarray(classesByDanger, { minLength: 2, maxLength: 2 });
    const property = fc.property(planInputsArbitrary, classPairArbitrary, (inputs, [safer, riskier]) => {
      const gain = findSmallestGain(
        getAdvice(inputs, { discardClass: riskier }),
        getAdvice(inputs, { discardClass: safer }),
      );

      expect(gain).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    });

    fc.assert(property, OPTIONS);
  });

  it('never lose points by the option to fold later', () => {
    const property = fc.property(planInputsArbitrary, (inputs) => {
      const { model, start, induction } = createFoldablePlan(inputs);
      const { withoutFolding } = createInduction(model);

      const gain = calculatePlanUtility(induction, start) - calculatePlanUtility(withoutFolding, start);

      expect(gain).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    });

    fc.assert(property, OPTIONS);
  });

  it('are worth pushing exactly from minPushHan on', () => {
    const property = fc.property(planInputsArbitrary, (inputs) => {
      const { verdict, minPushHan } = getAdvice(inputs);

      const isPush = ['push', 'keepTenpai'].includes(verdict.kind);
      expect(isPush).toBe([minPushHan !== null, inputs.assumptions.han >= minPushHan].every(Boolean));
    });

    fc.assert(property, OPTIONS);
  });
});

describe('the plans of typed counts with scores', () => {
  it('have place probabilities that sum to 1', () => {
    const property = fc.property(scoredInputsArbitrary, (inputs) => {
      const { plans } = getAdvice(inputs);

      expect(plans.map((plan) => sum(plan.placement.placeProbabilities))).toEqual(
        plans.map(() => expect.closeTo(1, 9)),
      );
    });

    fc.assert(property, OPTIONS);
  });

  it('get the same rank points from the forward pass as from the induction', () => {
    const property = fc.property(scoredInputsArbitrary, (inputs) => {
      const { start, induction } = createFoldablePlan(inputs);

      const { expectedRankPoints } = evaluatePlan(induction, start).placement;

      expect(1000 * expectedRankPoints).toBeCloseTo(calculatePlanUtility(induction, start), 6);
    });

    fc.assert(property, OPTIONS);
  });
});
