import { createScriptedTable } from '@test/support/simulated-table';

import { measureRound } from './measurement';
import { RealismMeasurement } from './realism-measurement';
import { StateMeasurement } from './state-measurement';
import { WinRateMeasurement } from './win-rate-measurement';

/**
 * East declares riichi with 1z in the first turn, waiting on 1s and 4s. The others fold with 1z, South after
 * drawing a 1s. East then draws a 4s, the last tile of the wall.
 */
function measureScriptedRound(measurement) {
  measureRound(createScriptedTable('1z1s56z4s'), [measurement]);
  return measurement;
}

describe('StateMeasurement', () => {
  it.each([
    ['riichi', 'hazard', { rate: 1, exposure: 1 }],
    ['folded', 'hazard', { rate: 0, exposure: 3 }],
    ['riichi', 'tenpai', { rate: 1, exposure: 1 }],
    ['normal', 'dealIn', { rate: 0, exposure: 3 }],
    ['normal', 'drawnTileRelease', { rate: 0, exposure: 1 }],
    ['normal', 'release', { rate: 0, exposure: expect.closeTo(8 / 122 + 8 / 121 + 8 / 120, 12) }],
  ])('measures %s %s', (state, estimatorName, expected) => {
    const { estimators } = measureScriptedRound(new StateMeasurement());

    expect(estimators[state][estimatorName].getEstimate()).toMatchObject(expected);
  });
});

describe('RealismMeasurement', () => {
  it.each([
    ['draw', 0],
    ['tsumo', 1],
    ['riichi', 0.25],
    ['call', 0],
  ])('measures a %s rate of %d', (estimatorName, expected) => {
    const { estimators } = measureScriptedRound(new RealismMeasurement());

    expect(estimators[estimatorName].getEstimate().rate).toBe(expected);
  });
});

describe('WinRateMeasurement', () => {
  it('counts the win in the group of the first tenpai', () => {
    expect(measureScriptedRound(new WinRateMeasurement()).listResults()).toMatchObject([
      {
        handStatus: 'riichi',
        riichiOpponentCounts: { min: 0, max: 0 },
        discardCounts: { min: 1, max: 7 },
        winningTileCounts: { min: 5, max: Infinity },
        simulated: { rate: 1, exposure: 1 },
      },
    ]);
  });

  it('predicts Net for the draws that the wall really has', () => {
    const [result] = measureScriptedRound(new WinRateMeasurement()).listResults();

    // One draw and one released tile, with 8 winning tiles among 118.
    expect(result.netRate).toBeCloseTo(1 - (110 / 118) * (109 / 117), 12);
  });
});
