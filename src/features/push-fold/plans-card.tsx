import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDeepEqual } from 'remeda';

import { OutcomeBar, OutcomeLegend } from '@/components/outcome-bar';
import { formatPlanRates, formatPlanValue } from '@/components/plans/format-plan';
import { ResultPanel } from '@/components/result-panel';
import { VERDICT_COLORS } from '@/components/verdict-badge';
import type { Plan } from '@/domain/advice/plan';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { type ColorName, GAP } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { PlansFooter } from './plans-footer';

/** The heights of a card with three plans. Tenpai keeps them, so that a tapped control does not move. */
const TENPAI_HEIGHT = 232;
const COMPACT_TENPAI_HEIGHT = 188;

/** Every plan with its outcomes, best first. */
export const PlansCard = observer(function PlansCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const { draft, results } = useStores();
  const advice = results.countsAdvice;
  const [bestPlan, ...otherPlans] = advice?.plans ?? [];
  if (advice === null || bestPlan === undefined) return null;

  const isInRiichi = advice.verdict.kind === 'inRiichi';
  // With fewer than three plans, the legend has room for the best plan's percentages.
  const hasAllPlans = otherPlans.length > 1;
  const minHeight = isCompact ? COMPACT_TENPAI_HEIGHT : TENPAI_HEIGHT;

  function getPlanName({ action }: Plan): string {
    if (isInRiichi) return t('verdicts.inRiichi');
    return t(`plans.actions.${action === 'dama' && draft.fields.assumptions.isOpen ? 'push' : action}`);
  }

  const footer = (
    <View style={styles.footer}>
      {!isInRiichi && (
        <View style={[styles.otherPlans, isCompact && styles.compactOtherPlans]}>
          {otherPlans.map((plan, rank) => (
            <PlanRow key={rank} name={getPlanName(plan)} plan={plan} />
          ))}
          {hasAllPlans && <OutcomeLegend />}
        </View>
      )}
      <PlansFooter advice={advice} />
    </View>
  );
  return (
    <ResultPanel footer={footer} style={bestPlan.shanten === 0 && { minHeight }}>
      {isInRiichi && (
        <Text size="caption" weight="semibold" color="resultMuted">
          {t('pushFold.riichiOutcomesTitle')}
        </Text>
      )}
      <PlanRow name={getPlanName(bestPlan)} plan={bestPlan} bestColor={VERDICT_COLORS[advice.verdict.kind]} />
      {!hasAllPlans && <OutcomeLegend outcomes={bestPlan.outcomes} />}
    </ResultPanel>
  );
});

type PlanRowProps = {
  name: string;
  plan: Plan;
  /** Shows the plan as the best one, with its name in this color. */
  bestColor?: ColorName;
};

// Compared by value, because most inputs leave Fold unchanged.
const PlanRow = memo(function PlanRow({ name, plan, bestColor }: PlanRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isStacked } = useWindowLayout();
  const rates = formatPlanRates(t, plan);
  const value = formatPlanValue(t, plan);
  const [bestNameSize, bestValueSize] = isCompact
    ? (['headline', 'subtitle'] as const)
    : (['title', 'headline'] as const);

  const ratesText = (
    <Text
      size={isCompact ? 'footnote' : 'caption'}
      weight="semibold"
      color="resultMuted"
      style={!isStacked && styles.rates}
    >
      {rates}
    </Text>
  );
  return (
    <View accessible accessibilityLabel={`${name}: ${value}. ${rates}`} style={styles.plan}>
      <View style={[styles.titleRow, isStacked && styles.wrap]}>
        <Text size={bestColor ? bestNameSize : 'body'} weight="bold" color={bestColor ?? 'resultText'}>
          {name}
        </Text>
        {!isStacked && ratesText}
        <Text size={bestColor ? bestValueSize : 'body'} weight="bold" color="resultText">
          {value}
        </Text>
      </View>
      {isStacked && ratesText}
      <OutcomeBar outcomes={plan.outcomes} />
    </View>
  );
}, isDeepEqual);

const useStyles = createStylesHook((colors) => ({
  footer: { backgroundColor: colors.resultFooter },
  otherPlans: { gap: GAP, paddingHorizontal: 16, paddingTop: 10 },
  compactOtherPlans: { gap: 4, paddingHorizontal: 14, paddingTop: 4 },
  plan: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: GAP },
  wrap: { flexWrap: 'wrap' },
  rates: { flex: 1 },
}));
