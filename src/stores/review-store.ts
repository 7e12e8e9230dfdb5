import { makeAutoObservable } from 'mobx';
import { isDefined } from 'remeda';

import { reviewTurn, type TurnReview } from '@/domain/advice/review-turn';
import { isDecision, type ReviewSummary, summarizeReviews } from '@/domain/advice/summarize-reviews';
import type { ModelSettings } from '@/domain/settings/settings';
import type { PlayedTurn } from '@/domain/situation/turn-history';

import type { DraftStore } from './draft-store';
import type { EvaluationQueue } from './evaluation-queue';
import { ResultsStore } from './results-store';
import type { SettingsStore } from './settings-store';

/** `review` is `undefined` while it is pending. */
export type ReviewedTurn = { turn: PlayedTurn; review: TurnReview | undefined };

/** The reviews of the draft's played turns. */
export class ReviewStore {
  constructor(
    private readonly draft: DraftStore,
    private readonly settings: SettingsStore,
    private readonly evaluations: EvaluationQueue,
  ) {
    makeAutoObservable(this);
  }

  /** In the order of play. */
  get turns(): ReviewedTurn[] {
    return this.draft.playedTurns.map((turn) => ({ turn, review: this.getReview(turn) }));
  }

  /** `null` while the review of any decision is pending. */
  get summary(): ReviewSummary | null {
    const reviews = this.draft.playedTurns.filter(isDecision).map((turn) => this.getReview(turn));
    return reviews.every(isDefined) ? summarizeReviews(reviews) : null;
  }

  getReview(turn: PlayedTurn): TurnReview | undefined {
    return this.evaluations.getResult(this.evaluateTurn, turn, this.settings.modelSettings);
  }

  /** Reuses the advice that was shown before the discard, if it is still cached. */
  private readonly evaluateTurn = (turn: PlayedTurn, modelSettings: ModelSettings): TurnReview => {
    const { handAdvice } = new ResultsStore(turn, this.settings, this.evaluations);
    return reviewTurn(turn, modelSettings, handAdvice ?? undefined);
  };
}
