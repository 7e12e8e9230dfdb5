import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isEquallyGood } from '@/domain/advice/compare-plans';
import type { HandPlan } from '@/domain/advice/hand-advice';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

import {
  type AdvisedPlan,
  formatFoldFacts,
  formatPlanFacts,
  formatPlanLabel,
  formatPlanRank,
  formatPlanTitle,
  formatPlanValue,
  listTagLabels,
} from './format-plan';
import { orderPlans } from './order-plans';
import { PlanTile } from './plan-tile';

const INITIAL_ROW_COUNTS = { phone: 4, tablet: 8 };
const TILE_WIDTH = 27;

type PlanListProps = AdvisedPlan & {
  /** Receives `null` for a press on the selected row, which returns to the best plan. */
  onSelect: (plan: HandPlan | null) => void;
};

/** The alternatives to the best plan, of which `plan` is highlighted. Selecting one moves no row. */
export function PlanList({ situation, advice, plan: selectedPlan, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const [bestPlan, ...otherPlans] = orderPlans(advice);
  const initialRowCount = INITIAL_ROW_COUNTS[isTablet ? 'tablet' : 'phone'];
  const [isExpanded, setIsExpanded] = useState(otherPlans.indexOf(selectedPlan) >= initialRowCount);
  if (bestPlan === undefined || otherPlans.length === 0) return null;

  const shownPlans = isExpanded ? otherPlans : otherPlans.slice(0, initialRowCount);
  const expandLabel = t('plans.showMore', { count: otherPlans.length - shownPlans.length });
  return (
    <Card testID="plan-list">
      {shownPlans.map((plan, index) => (
        <PlanRow
          key={`${plan.action} ${plan.discardTile ?? ''}`}
          situation={situation}
          advice={advice}
          plan={plan}
          isFirst={index === 0}
          isEquallyGood={isEquallyGood(plan, bestPlan)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan === selectedPlan ? null : plan)}
        />
      ))}
      {shownPlans.length < otherPlans.length && (
        <Pressable
          accessibilityLabel={expandLabel}
          style={[styles.expandButton, styles.divided]}
          onPress={() => setIsExpanded(true)}
        >
          <Text size="label" weight="bold" color="primary" align="center">
            {expandLabel}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}

type PlanRowProps = AdvisedPlan & {
  isFirst: boolean;
  isEquallyGood: boolean;
  isSelected: boolean;
  onPress: () => void;
};

function PlanRow({ isFirst, isEquallyGood, isSelected, onPress, ...advisedPlan }: PlanRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  const { advice, plan } = advisedPlan;
  const { action, shanten } = plan;

  const title =
    action === 'push'
      ? t(shanten > advice.shanten ? 'plans.backToShanten' : 'plans.shanten', { shanten })
      : formatPlanTitle(t, advisedPlan);
  const facts = action === 'fold' ? formatFoldFacts(t, advisedPlan) : formatPlanFacts(t, plan);
  return (
    <Pressable
      accessibilityLabel={formatPlanLabel(t, advisedPlan)}
      accessibilityState={{ selected: isSelected }}
      isRepeatable={false}
      style={[styles.row, !isFirst && styles.divided, isSelected && styles.selected]}
      onPress={onPress}
    >
      <PlanTile plan={plan} width={TILE_WIDTH} iconColor="textMuted" />
      <View style={[styles.columns, isStacked && styles.stacked]}>
        <View style={!isStacked && styles.flexible}>
          <View style={styles.titleLine}>
            <Text weight="bold">{title}</Text>
            {listTagLabels(t, plan).map((label) => (
              <Tag key={label} label={label} tone="danger" />
            ))}
          </View>
          <Text size="caption" weight="semibold" color={isSelected ? 'primary' : 'textMuted'}>
            {isSelected ? t('plans.selectedHint') : facts}
          </Text>
        </View>
        <View style={!isStacked && styles.values}>
          <Text weight="bold">{formatPlanValue(t, plan)}</Text>
          <Text size="caption" weight="semibold" color={isEquallyGood ? 'primary' : 'textMuted'}>
            {formatPlanRank(t, advisedPlan)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.primaryContainer },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  flexible: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  values: { alignItems: 'flex-end' },
  expandButton: { justifyContent: 'center' },
}));
