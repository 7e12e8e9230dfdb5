import { calculateOdds } from '@/domain/odds/calculate-odds';
import { DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import { createInputs } from '@test/support/create-inputs';

import { checkRates } from './check-rates';
import { FORMULA_SITUATIONS } from './situations';
import { createGenerator } from '../random';

function runCheck(inputs, calculatedRates) {
  return checkRates(inputs, calculatedRates, { generator: createGenerator(1), trialCount: 5000 });
}

describe('checkRates', () => {
  it.each(FORMULA_SITUATIONS)('passes the calculated rates of $name', ({ inputs }) => {
    const checks = runCheck(inputs, calculateOdds(inputs, DEFAULT_COEFFICIENTS));

    expect(new Set(checks.map((check) => check.hasPassed))).toEqual(new Set([true]));
  });

  it('fails only the wrong rate', () => {
    // The correct Net is 0.469.
    const checks = runCheck(createInputs({ discardCount: 10 }), {
      tsumoProbability: 0.305,
      netWinProbability: 0.52,
    });

    expect(checks).toMatchObject([
      { rateName: 'tsumoProbability', hasPassed: true },
      { rateName: 'netWinProbability', hasPassed: false },
    ]);
  });

  it.each([0, 1, NaN])('fails a rate of %d for an uncertain event', (ronProbability) => {
    expect(runCheck(createInputs(), { ronProbability })).toMatchObject([{ hasPassed: false }]);
  });
});
