import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { PlanTile } from '@/components/plans/plan-tile';
import { Tile } from '@/components/tile';
import type { TurnReview } from '@/domain/advice/review-turn';
import { isDecision } from '@/domain/advice/summarize-reviews';
import type { ReviewedTurn } from '@/stores/review-store';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { formatGrade, formatTurnFacts, formatTurnTitle } from './describe-turn';

const TILE_WIDTH = 27;
const BEST_TILE_WIDTH = 22;
const MIN_LARGE_LOSS_POINTS = 500;

/** The played tile, the kind of play and its grade, as children of a row. */
export function TurnSummary(reviewedTurn: ReviewedTurn) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const { turn, review } = reviewedTurn;
  return (
    <>
      <Tile tile={turn.discard.tile} width={TILE_WIDTH} />
      <View style={[styles.columns, isStacked && styles.stacked]}>
        <View style={!isStacked && styles.flexible}>
          <Text weight="bold">{formatTurnTitle(t, reviewedTurn)}</Text>
          <Text size="caption" weight="semibold" color="textMuted">
            {formatTurnFacts(t, reviewedTurn)}
          </Text>
        </View>
        {review && isDecision(turn) && <Grade review={review} />}
      </View>
    </>
  );
}

function Grade({ review }: { review: TurnReview }) {
  const { t } = useTranslation();
  const { isBest, lostPoints, playedPlan, bestPlan } = review;
  const otherActionName = bestPlan.action !== playedPlan.action && t(`plans.actions.${bestPlan.action}`);
  const lossTone = lostPoints >= MIN_LARGE_LOSS_POINTS ? 'danger' : 'warning';
  return (
    <View style={styles.grade}>
      {!isBest && (
        <>
          <Text size="caption" weight="semibold" color="textMuted" align="right">
            {joinFacts([t('plans.best'), otherActionName], '\n')}
          </Text>
          <PlanTile plan={bestPlan} width={BEST_TILE_WIDTH} iconColor="textMuted" />
        </>
      )}
      <Tag label={formatGrade(t, review)} tone={isBest ? 'secondary' : lossTone} isLarge />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  flexible: { flex: 1 },
  grade: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

export const TURN_ROW_STYLE = {
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 9,
  paddingHorizontal: 12,
  paddingVertical: 6,
} as const;
