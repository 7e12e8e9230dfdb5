import { listPlanCalibrationRows, listPlayerRows, listRiskCalibrationRows } from './match-report';

const ROUND = {
  points: 0,
  hasWon: false,
  hasDealtIn: false,
  hasDeclaredRiichi: false,
  hasCalled: false,
  discardCount: 2,
};
const PREDICTION = {
  action: 'push',
  shanten: 1,
  threat: 'none',
  expectedPoints: 0,
  winProbability: 0.2,
  discardRisk: 0,
  discardCount: 1,
};

const RESULTS = [
  {
    advised: { ...ROUND, points: 8000, hasWon: true },
    neverFold: ROUND,
    ruleBased: { ...ROUND, points: 7000 },
    predictions: [{ ...PREDICTION, expectedPoints: 1000, winProbability: 0.4 }],
  },
  {
    advised: { ...ROUND, points: -2000, hasDealtIn: true },
    neverFold: ROUND,
    ruleBased: { ...ROUND, points: -3000 },
    predictions: [
      PREDICTION,
      { ...PREDICTION, action: 'fold', threat: 'riichi', discardRisk: 0.05, discardCount: 2 },
    ],
  },
];

describe('the match report', () => {
  it('takes the interval of the gain from the differences within each wall', () => {
    expect(listPlayerRows(RESULTS)[0]).toMatchObject({ 'Paired gain': '1,000 ± 0', Points: '3,000 ± 6,930' });
  });

  it('compares the predictions of each threat and plan with the results of their rounds', () => {
    expect(listPlanCalibrationRows(RESULTS)).toMatchObject([
      {
        Threat: 'none',
        Plan: '1-shanten',
        'Predicted points': '500',
        'Predicted win': '30.0',
        'Realized win': '50.0 ± 69.3',
      },
      { Threat: 'riichi', Plan: 'Fold', 'Realized points': '-2,000 ± 0' },
    ]);
  });

  it('attributes a deal-in to the last discard only', () => {
    expect(listRiskCalibrationRows(RESULTS)).toEqual([
      { Risk: '0.0–0.5', Discards: '2', Predicted: '0.00', Realized: '0.00 ± 0.00' },
      { Risk: '4.0–8.0', Discards: '1', Predicted: '5.00', Realized: '100.00 ± 0.00' },
    ]);
  });
});
