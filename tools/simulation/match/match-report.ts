import { sumBy } from 'remeda';

import type { PlayerName, Prediction, RoundResult, WallResult } from './play-wall';
import { formatPercent } from '../../accuracy/format-rates';
import type { TableRow } from '../../format-table';
import { type RateEstimate, RateEstimator } from '../measurement/rate-estimator';
import { formatCount, formatEstimate, formatPointEstimate, formatSection } from '../report/format-values';

type PredictionFilter = (prediction: Prediction) => boolean;

const PLAYER_LABELS: [PlayerName, string][] = [
  ['advised', 'Follows the advice'],
  ['neverFold', 'Never folds (control)'],
  ['ruleBased', 'Rule-based'],
];

const PLAN_GROUPS: Record<string, PredictionFilter> = {
  Riichi: ({ action }) => action === 'riichi',
  'Tenpai without riichi': ({ action }) => action === 'dama',
  '1-shanten': ({ action, shanten }) => action === 'push' && shanten === 1,
  '2-shanten': ({ action, shanten }) => action === 'push' && shanten === 2,
  '3-shanten or more': ({ action, shanten }) => action === 'push' && shanten >= 3,
  Fold: ({ action }) => action === 'fold',
};

const THREATS: Prediction['threat'][] = ['none', 'open hand', 'riichi'];
const RISK_LOWER_BOUNDS = [0, 0.005, 0.01, 0.02, 0.04, 0.08, 0.12];

/** The mean of the values that `listValues` finds in each wall, with walls as the sampling units. */
function estimateMean(
  results: readonly WallResult[],
  listValues: (result: WallResult) => (number | boolean)[],
): RateEstimate | null {
  const estimator = new RateEstimator();
  for (const values of results.map(listValues)) {
    estimator.addEvents(sumBy(values, Number), values.length);
    estimator.finishRound();
  }
  return estimator.getEstimate();
}

/** Returns a function that averages a value over the predictions that pass `isIncluded`. */
function createGroupEstimator(results: readonly WallResult[], isIncluded: PredictionFilter) {
  return (getValue: (prediction: Prediction, round: RoundResult) => number | boolean) =>
    estimateMean(results, ({ predictions, advised }) =>
      predictions.filter(isIncluded).map((prediction) => getValue(prediction, advised)),
    );
}

export function listPlayerRows(results: readonly WallResult[]): TableRow[] {
  return PLAYER_LABELS.map(([name, label]) => {
    const estimateField = (field: keyof RoundResult) =>
      estimateMean(results, (result) => [result[name][field]]);
    const gain = estimateMean(results, (result) => [result[name].points - result.ruleBased.points]);
    return {
      Player: label,
      'Paired gain': name === 'ruleBased' ? '' : formatPointEstimate(gain),
      Points: formatPointEstimate(estimateField('points')),
      Win: formatEstimate(estimateField('hasWon')),
      'Deal-in': formatEstimate(estimateField('hasDealtIn')),
      Riichi: formatEstimate(estimateField('hasDeclaredRiichi')),
      Call: formatEstimate(estimateField('hasCalled')),
    };
  });
}

export function listPlanCalibrationRows(results: readonly WallResult[]): TableRow[] {
  return THREATS.flatMap((threat) =>
    Object.entries(PLAN_GROUPS).flatMap(([label, isInGroup]) => {
      const estimate = createGroupEstimator(
        results,
        (prediction) => prediction.threat === threat && isInGroup(prediction),
      );
      const predictedPoints = estimate(({ expectedPoints }) => expectedPoints);
      const predictedWinRate = estimate(({ winProbability }) => winProbability);
      if (predictedPoints === null || predictedWinRate === null) return [];
      return {
        Threat: threat,
        Plan: label,
        Discards: formatCount(predictedPoints.exposure),
        'Predicted points': formatCount(Math.round(predictedPoints.rate)),
        'Realized points': formatPointEstimate(estimate((_, round) => round.points)),
        'Predicted win': formatPercent(predictedWinRate.rate),
        'Realized win': formatEstimate(estimate((_, round) => round.hasWon)),
      };
    }),
  );
}

export function listRiskCalibrationRows(results: readonly WallResult[]): TableRow[] {
  return RISK_LOWER_BOUNDS.flatMap((minRisk, index) => {
    const maxRisk = RISK_LOWER_BOUNDS[index + 1] ?? Infinity;
    const estimate = createGroupEstimator(
      results,
      ({ discardRisk }) => discardRisk >= minRisk && discardRisk < maxRisk,
    );
    const predicted = estimate(({ discardRisk }) => discardRisk);
    if (predicted === null) return [];
    const realized = estimate(
      ({ discardCount }, round) => round.hasDealtIn && discardCount === round.discardCount,
    );
    return {
      Risk: formatPercent(minRisk) + (maxRisk === Infinity ? '+' : `–${formatPercent(maxRisk)}`),
      Discards: formatCount(predicted.exposure),
      Predicted: formatPercent(predicted.rate, 2),
      Realized: formatEstimate(realized, 2),
    };
  });
}

export function formatMatchReport(results: readonly WallResult[]): string {
  return [
    formatSection('Points and rates per round, against three rule-based players', listPlayerRows(results)),
    formatSection(
      'Calibration of the chosen plans. The predicted win rate is that of pushing to the end; the player may fold later.',
      listPlanCalibrationRows(results),
    ),
    formatSection('Calibration of the deal-in risk of the chosen discards', listRiskCalibrationRows(results)),
  ].join('\n');
}
