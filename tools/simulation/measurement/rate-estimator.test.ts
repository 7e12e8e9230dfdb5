import { RateEstimator } from './rate-estimator';

function estimateRate(trialsByRound) {
  const estimator = new RateEstimator();
  for (const trials of trialsByRound) {
    for (const hasOccurred of trials) estimator.addTrial(hasOccurred);
    estimator.finishRound();
  }
  return estimator.getEstimate();
}

describe('RateEstimator', () => {
  it('pools rounds of different exposure', () => {
    expect(estimateRate([[true, false, false], [], [false]])).toMatchObject({ rate: 0.25, exposure: 4 });
  });

  it('gives the binomial interval for one trial per round', () => {
    const { margin } = estimateRate([[true], [false], [false], [false]]);

    expect(margin).toBeCloseTo(1.96 * Math.sqrt((0.25 * 0.75) / 4), 12);
  });

  it('does not narrow the interval for fully correlated trials within a round', () => {
    const { margin } = estimateRate([
      [true, true, true],
      [false, false, false],
    ]);

    expect(margin).toBeCloseTo(1.96 * Math.sqrt((0.5 * 0.5) / 2), 12);
  });

  it('has no estimate without exposure', () => {
    expect(estimateRate([[], []])).toBeNull();
  });
});
