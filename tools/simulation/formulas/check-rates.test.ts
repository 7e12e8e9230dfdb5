import { createSituation } from '@test/support/create-situation';

import { checkRates } from './check-rates';
import { calculateDefaultOdds, FORMULA_SITUATIONS } from './situations';
import { createGenerator } from '../random';

function runCheck(situation, calculatedRates) {
  return checkRates(situation, calculatedRates, { generator: createGenerator(1), trialCount: 5000 });
}

describe('checkRates', () => {
  it.each(FORMULA_SITUATIONS)('passes the calculated rates of $name', ({ situation }) => {
    const checks = runCheck(situation, calculateDefaultOdds(situation));

    expect(new Set(checks.map((check) => check.hasPassed))).toEqual(new Set([true]));
  });

  it('fails only the wrong rate', () => {
    // The correct Net is 0.469.
    const checks = runCheck(createSituation({ discardCount: 10 }), {
      tsumoProbability: 0.305,
      netWinProbability: 0.52,
    });

    expect(checks).toMatchObject([
      { rateName: 'tsumoProbability', hasPassed: true },
      { rateName: 'netWinProbability', hasPassed: false },
    ]);
  });

  it.each([0, 1, NaN])('fails a rate of %d for an uncertain event', (ronProbability) => {
    expect(runCheck(createSituation(), { ronProbability })).toMatchObject([{ hasPassed: false }]);
  });
});
