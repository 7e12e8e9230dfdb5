import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSignedPoints } from '@/i18n/format';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { Sheet } from '@/ui/sheet/sheet';

import { DiscardRisks } from './discard-risks';
import {
  type AdvisedPlan,
  formatFoldFacts,
  formatPlanRank,
  formatPlanTitle,
  formatPlanValue,
  listTagLabels,
} from './format-plan';
import { PlaceChances } from './place-chances';
import { WaitList, type WaitListActions } from './wait-list';
import { OutcomeBar, OutcomeLegend } from '../outcome-bar';
import { ResultFooterMessage, ResultPanel, ResultStat } from '../result-panel';
import { Skeleton } from '../skeleton';

type PlanDetailsSheetProps = AdvisedPlan &
  WaitListActions & {
    /** The plan is being recalculated. Its content is hidden but keeps its size, so the sheet does not move. */
    isPending?: boolean;
    titleAccessory?: ReactNode;
    onDismiss: () => void;
  };

/** A plan's outcomes, its waits or accepted tiles, and the risk of its discard against each opponent. */
export function PlanDetailsSheet({
  isPending = false,
  titleAccessory,
  onMarkSeen,
  onDismiss,
  ...advisedPlan
}: PlanDetailsSheetProps) {
  const { t } = useTranslation();
  const { situation, advice, plan } = advisedPlan;
  const risk = advice.tileRisks.find(({ tile }) => tile === plan.discardTile);
  return (
    <Sheet title={formatPlanTitle(t, advisedPlan)} titleAccessory={titleAccessory} onDismiss={onDismiss}>
      <Column aria-busy={isPending}>
        <Skeleton isShown={isPending} variant="result">
          <PlanOutcomes {...advisedPlan} />
        </Skeleton>
        {plan.action !== 'fold' && (
          <Skeleton isShown={isPending}>
            <WaitList plan={plan} onMarkSeen={onMarkSeen} />
          </Skeleton>
        )}
        {risk && (
          <Skeleton isShown={isPending}>
            <DiscardRisks risk={risk} opponents={situation.opponents} />
          </Skeleton>
        )}
      </Column>
    </Sheet>
  );
}

function PlanOutcomes(advisedPlan: AdvisedPlan) {
  const { t } = useTranslation();
  const { situation, advice, plan } = advisedPlan;
  const isFold = plan.action === 'fold';
  return (
    <ResultPanel footer={isFold && <ResultFooterMessage message={formatFoldFacts(t, advisedPlan)} />}>
      <Row canWrap justify="space-between">
        <View accessible style={styles.value}>
          <Text size="caption" weight="semibold" color="resultMuted">
            {t(plan.placement ? 'plans.expectedRankPoints' : 'plans.expectedPoints')}
          </Text>
          <Text size="numeral" weight="bold" color="resultText">
            {formatPlanValue(t, plan)}
          </Text>
        </View>
        {plan.placement && (
          <ResultStat label={t('plans.expectedPoints')} value={formatSignedPoints(plan.expectedPoints)} />
        )}
        <Row canWrap gap={4} style={styles.value}>
          {listTagLabels(t, plan).map((label) => (
            <Tag key={label} label={label} tone="resultDanger" />
          ))}
          {advice.isValueAssumed && (
            <Tag label={t('plans.assumedHan', { han: situation.assumptions.han })} tone="resultMuted" />
          )}
          {advice.plans.length > 1 && (
            <Tag
              label={formatPlanRank(t, advisedPlan)}
              tone={plan === advice.plans[0] ? 'resultAccent' : 'resultMuted'}
            />
          )}
        </Row>
      </Row>
      {plan.placement && <PlaceChances placement={plan.placement} />}
      <Text size="caption" weight="semibold" color="resultMuted">
        {t(isFold ? 'plans.details.foldOutcomes' : 'plans.details.outcomes')}
      </Text>
      <OutcomeBar outcomes={plan.outcomes} />
      <OutcomeLegend outcomes={plan.outcomes} />
    </ResultPanel>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
