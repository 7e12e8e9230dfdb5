import { sum, sumBy } from 'remeda';

import {
  calculateFinalPlacement,
  estimatePlacement,
  forecastPlacement,
  PLAYER_COUNT,
  type PlaceProbabilities,
} from './estimate-placement';
import { createPlacementInputs, NO_SCORE_CHANGES, type GameState, type ScoreChanges } from './game-state';

export type OutcomePlacement = { expectedRankPoints: number; placeProbabilities: PlaceProbabilities };
export type OutcomeEvaluator = (scoreChanges: ScoreChanges, isDealerRepeat: boolean) => OutcomePlacement;

export const POINTS_PER_RANK_POINT = 1000;
const STARTING_SCORE_STEP = 5000;

/** The mean score, rounded so that sticks on the table do not lower it. */
function inferStartingScore({ scores }: GameState): number {
  const meanScore = sum(Object.values(scores)) / PLAYER_COUNT;
  return Math.round(meanScore / STARTING_SCORE_STEP) * STARTING_SCORE_STEP;
}

/** Values the outcomes of the present round. A counted score is measured from the starting score. */
export function createOutcomeEvaluator(game: GameState): OutcomeEvaluator {
  const { rankPoints, isScoreCounted } = game.rules;
  const presentGain = game.scores.player - inferStartingScore(game);

  return (scoreChanges, isDealerRepeat) => {
    const placeProbabilities = estimatePlacement(createPlacementInputs(game, scoreChanges, isDealerRepeat));
    const scoreRankPoints = isScoreCounted ? (presentGain + scoreChanges[0]) / POINTS_PER_RANK_POINT : 0;
    const expectedRankPoints = placeProbabilities.reduce(
      (total, probability, placeIndex) => total + probability * (rankPoints[placeIndex] ?? 0),
      scoreRankPoints,
    );
    return { expectedRankPoints, placeProbabilities };
  };
}

/** The player's place, 1–4, after `scoreChanges`. A shared place is the mean of the places, such as 2.5. */
export function findPlace(game: GameState, scoreChanges = NO_SCORE_CHANGES): number {
  const probabilities = calculateFinalPlacement(createPlacementInputs(game, scoreChanges, false));
  const sharingCount = sumBy(probabilities, (probability) => (probability > 0 ? 1 : 0));
  return probabilities.findIndex((probability) => probability > 0) + (sharingCount + 1) / 2;
}

/** The chance of each final place from the scores alone, before the present round ends. */
export function estimatePresentPlacement(game: GameState): PlaceProbabilities {
  const inputs = createPlacementInputs(game, NO_SCORE_CHANGES, false);
  return forecastPlacement(inputs, inputs.finishedRoundIndex);
}
