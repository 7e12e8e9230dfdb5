import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { fromKeys, keys, range, unique } from 'remeda';

import { FITTED_CONSTANTS, type FittedConstants } from '@/domain/round-model/fitted-constants';

import { createPredictor, type Predictor } from './predict-outcomes';
import { FOLD_COST_ROWS, OUTCOME_ROWS, type OutcomeRates, RATE_NAMES } from './published-rows';

type RowFilter = (row: { discardCount: number }) => boolean;

const CONSTANT_NAMES = keys(FITTED_CONSTANTS);

/** The win rate counts most, because the app leads with it. */
const RATE_WEIGHTS: OutcomeRates = {
  win: 3,
  tsumo: 0.5,
  dealIn: 1,
  opponentTsumo: 0.7,
  otherRon: 0.7,
  exhaustiveDraw: 1,
};

/** An error of 100 points in a fold cost counts like one of 1 percentage point in a deal-in rate. */
const RATE_PER_FOLD_POINT = 0.0001;

/** The loss is quadratic below this error and linear above, so that rows with few games do not dominate. */
const LOSS_TRANSITION_ERROR = 0.005;

export const PARTITION_COUNT = 5;
const DISCARD_COUNTS = unique([...OUTCOME_ROWS, ...FOLD_COST_ROWS].map((row) => row.discardCount)).sort(
  (first, second) => first - second,
);

function applyRobustLoss(error: number): number {
  return error / (1 + (error / LOSS_TRANSITION_ERROR) ** 2) ** 0.25;
}

function listResiduals(predictor: Predictor, isIncluded: RowFilter): number[] {
  const outcomeResiduals = OUTCOME_ROWS.filter(isIncluded).flatMap((row) => {
    const predictedRates = predictor.predictOutcomes(row);
    return RATE_NAMES.flatMap((name) => {
      const rate = row.rates[name];
      return rate === undefined ? [] : [RATE_WEIGHTS[name] * applyRobustLoss(predictedRates[name] - rate)];
    });
  });
  const foldResiduals = FOLD_COST_ROWS.filter(isIncluded).map((row) =>
    applyRobustLoss(RATE_PER_FOLD_POINT * (predictor.predictFoldCost(row) - row.points)),
  );
  return [...outcomeResiduals, ...foldResiduals];
}

function nameValues(values: number[]): FittedConstants {
  return fromKeys(CONSTANT_NAMES, (_name, index) => values[index]) as FittedConstants;
}

/** Minimizes the loss on the published rows that `isIncluded` accepts, starting from the app's constants. */
export function fitConstants(isIncluded: RowFilter): FittedConstants {
  const residualIndexes = range(0, listResiduals(createPredictor(FITTED_CONSTANTS), isIncluded).length);
  const { parameterValues } = levenbergMarquardt(
    { x: residualIndexes, y: residualIndexes.map(() => 0) },
    (values) => {
      const residuals = listResiduals(createPredictor(nameValues(values)), isIncluded);
      return (residualIndex) => residuals[residualIndex] ?? 0;
    },
    {
      initialValues: CONSTANT_NAMES.map((name) => FITTED_CONSTANTS[name]),
      gradientDifference: 1e-6,
      maxIterations: 12,
    },
  );
  return nameValues(parameterValues.map((value) => Number(value.toPrecision(3))));
}

/** Partitions take turns over the discard counts, so that all rows of one discard count are left out together. */
function getPartitionIndex(row: { discardCount: number }): number {
  return DISCARD_COUNTS.indexOf(row.discardCount) % PARTITION_COUNT;
}

/** Predicts each published row with constants that were fitted without its partition. */
export function createCrossValidatedPredictor(): Predictor {
  const predictors = range(0, PARTITION_COUNT).map((partitionIndex) =>
    createPredictor(fitConstants((row) => getPartitionIndex(row) !== partitionIndex)),
  );
  function getPredictor(row: { discardCount: number }): Predictor {
    const predictor = predictors[getPartitionIndex(row)];
    if (!predictor) throw new RangeError(`No published row has discardCount ${row.discardCount}`);
    return predictor;
  }
  return {
    predictOutcomes: (row) => getPredictor(row).predictOutcomes(row),
    predictFoldCost: (row) => getPredictor(row).predictFoldCost(row),
  };
}
