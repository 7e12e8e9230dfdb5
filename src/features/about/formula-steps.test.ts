import * as fc from 'fast-check';
import { range } from 'remeda';

import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { situationArbitrary } from '@test/support/command-arbitraries';
import { createSituation } from '@test/support/create-situation';
import { createModelInputs, modelInputsArbitrary } from '@test/support/model-inputs';

import { buildCountSteps } from './count-steps';
import { buildRateSteps } from './rate-steps';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 150 };

function countCombinations(itemCount, selectedCount) {
  return range(0, selectedCount).reduce(
    (count, index) => (count * Math.max(0, itemCount - index)) / (index + 1),
    1,
  );
}

/** The value of a displayed calculation, as a reader would work it out. */
function evaluateCalculation(calculation) {
  const expression = calculation
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replace(/[a-z]+/g, 'Math.$&');
  return new Function('C', `return ${expression};`)(countCombinations);
}

describe('buildCountSteps', () => {
  it('shows how kans shorten the wall and limit the draws', () => {
    const calls = ['opponentKan', 'opponentKan', 'skippedTurn'].map((kind) => ({ kind, discardCount: 3 }));

    expect(buildCountSteps(createSituation({ seat: 'east', discardCount: 10, calls }))).toEqual([
      { name: 'share', calculation: 'ceil((70 − 2 − 0) / 4)', result: '17' },
      { name: 'draws', calculation: 'min(17, max(0, 17 − 10 − 1))', result: '6' },
      { name: 'unseen', calculation: '122 − 4 × 10 − 4 × 2', result: '74' },
    ]);
  });

  it('has calculations that give their results', () => {
    const property = fc.property(situationArbitrary, (situation) => {
      const steps = buildCountSteps(situation);

      expect(steps.map((step) => String(evaluateCalculation(step.calculation)))).toEqual(
        steps.map((step) => step.result),
      );
    });

    fc.assert(property, OPTIONS);
  });
});

describe('buildRateSteps', () => {
  it('shows the chance on the next draw', () => {
    const steps = buildRateSteps(
      createModelInputs({ mode: 'iishanten', discardCount: 10 }),
      DEFAULT_SETTINGS,
    );

    expect(steps).toContainEqual({ name: 'nextDraw', calculation: '8 / 82', result: '9.8%' });
  });

  it('has calculations that give their results, to the displayed precision', () => {
    const property = fc.property(modelInputsArbitrary, (inputs) => {
      // Net and the target chance are sums, which have no closed expression on the screen.
      const steps = buildRateSteps(inputs, DEFAULT_SETTINGS).filter(
        ({ name }) => !['net', 'target'].includes(name),
      );

      const errors = steps.map(({ calculation, result }) =>
        Math.abs(
          evaluateCalculation(calculation) -
            evaluateCalculation(result.replace(/[<>]/, '').replace('%', ' / 100')),
        ),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(0.001);
    });

    fc.assert(property, OPTIONS);
  });
});
