import type { TurnReview } from './review-turn';
import type { PlayedTurn } from '../situation/turn-history';

export type ReviewSummary = {
  decisionCount: number;
  bestCount: number;
  /** The reviews of the discards that were not among the best. */
  mistakes: TurnReview[];
  /** Every turn was ranked in rank points. */
  hasScores: boolean;
};

/** A player who is already in riichi has no choice of discard. */
export function isDecision({ situation }: PlayedTurn): boolean {
  return situation.riichi === null;
}

export function summarizeReviews(reviews: TurnReview[]): ReviewSummary {
  const mistakes = reviews.filter(({ isBest }) => !isBest);
  return {
    decisionCount: reviews.length,
    bestCount: reviews.length - mistakes.length,
    mistakes,
    hasScores: reviews.every(({ bestPlan }) => bestPlan.placement !== null),
  };
}
