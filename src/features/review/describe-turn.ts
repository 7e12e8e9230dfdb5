import type { TFunction } from 'i18next';
import { sumBy } from 'remeda';

import { formatRoundName, formatWind } from '@/components/format-round';
import {
  formatPlanKey,
  formatRankPoints,
  formatShanten,
  joinFacts,
  listTagLabels,
  roundPlanValue,
} from '@/components/plans/format-plan';
import { formatRisk } from '@/components/plans/format-risk';
import { getTileName } from '@/components/tile';
import type { TurnReview } from '@/domain/advice/review-turn';
import { isDecision } from '@/domain/advice/summarize-reviews';
import { POINTS_PER_RANK_POINT } from '@/domain/placement/evaluate-outcome';
import { hasOpenHand } from '@/domain/situation/hand-phase';
import type { Situation } from '@/domain/situation/situation';
import type { PlayedTurn } from '@/domain/situation/turn-history';
import { formatPoints } from '@/i18n/format';
import type { ReviewedTurn } from '@/stores/review-store';

/** "East 2 · West". */
export function formatRoundAndSeat(t: TFunction, { round, seat }: Situation): string {
  return joinFacts([formatRoundName(t, round), seat && formatWind(t, seat)]);
}

/** The sum of the differences between the displayed plan values: in points, or with scores in rank points. */
export function formatLoss(t: TFunction, reviews: TurnReview[], hasScores: boolean): string {
  const lostPoints = sumBy(reviews, ({ bestPlan, playedPlan }) => {
    const margin = roundPlanValue(bestPlan) - roundPlanValue(playedPlan);
    return bestPlan.placement === null ? margin : margin * POINTS_PER_RANK_POINT;
  });
  if (!hasScores) return formatPoints(lostPoints);
  return formatRankPoints(t, lostPoints / POINTS_PER_RANK_POINT);
}

/** "Best" or "−600". */
export function formatGrade(t: TFunction, review: TurnReview): string {
  return review.isBest ? t('plans.best') : `−${formatLoss(t, [review], review.bestPlan.placement !== null)}`;
}

export function formatTurnTitle(t: TFunction, { turn, review }: ReviewedTurn): string {
  if (!isDecision(turn)) return t('plans.inRiichi');
  if (turn.discard.declaresRiichi) return t('plans.actions.riichi');
  if (review === undefined) return getTileName(t, turn.discard.tile);

  const { playedPlan, threatPositions } = review;
  if (playedPlan.action === 'fold') return t('review.folded');
  if (playedPlan.action === 'dama' && !hasOpenHand(turn.situation)) return t('plans.actions.dama');
  return threatPositions.length > 0 ? t('review.pushed') : formatShanten(t, playedPlan.shanten);
}

export function formatTurnFacts(t: TFunction, { turn, review }: ReviewedTurn): string {
  if (review === undefined) return t('plans.pending');

  const { playedPlan, threatPositions } = review;
  const shantenName = formatShanten(t, playedPlan.shanten);
  const hasRisk = threatPositions.length > 0;
  return joinFacts([
    shantenName !== formatTurnTitle(t, { turn, review }) && shantenName,
    playedPlan.action !== 'fold' &&
      (!hasRisk || playedPlan.shanten === 0) &&
      t('counts.tiles', { count: playedPlan.liveTileCount }),
    hasRisk && t('plans.discardRisk', { rate: formatRisk(playedPlan.discardRisk) }),
    ...listTagLabels(t, playedPlan),
  ]);
}

export function formatTurnName(t: TFunction, { situation }: PlayedTurn): string {
  return t('review.turn', { discardCount: situation.discardCount });
}

/** Everything that a turn's row shows, for screen readers. */
export function formatTurnLabel(t: TFunction, reviewedTurn: ReviewedTurn): string {
  const { turn, review } = reviewedTurn;
  const gradedReview = isDecision(turn) ? review : undefined;
  return joinFacts(
    [
      `${formatTurnName(t, turn)}: ${getTileName(t, turn.discard.tile)}`,
      review && formatTurnTitle(t, reviewedTurn),
      formatTurnFacts(t, reviewedTurn),
      gradedReview && formatGrade(t, gradedReview),
      gradedReview?.isBest === false && `${t('plans.best')}: ${formatPlanKey(t, gradedReview.bestPlan)}`,
    ],
    ', ',
  );
}
