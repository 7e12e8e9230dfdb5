import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/button-row';
import { DiscardTiles } from '@/components/plans/discard-tiles';
import { AdviceCard, PlanPlaceholder, PlanSummary } from '@/components/plans/plan-card';
import { PlanDetailsSheet } from '@/components/plans/plan-details-sheet';
import { PlanList } from '@/components/plans/plan-list';
import type { HandPlan } from '@/domain/advice/hand-advice';
import type { PlayedTurn } from '@/domain/situation/turn-history';
import { useResults, useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';

import { formatRoundAndSeat, formatTurnLabel, formatTurnName } from './describe-turn';
import { KnownTable } from './known-table';
import { TURN_ROW_STYLE, TurnSummary } from './turn-summary';

/** The position of one played turn. Nothing here changes the draft, so the later turns stay. */
export const TurnScreen = observer(function TurnScreen() {
  const { t } = useTranslation();
  const { playedTurns } = useStores().draft;
  const turnIndex = Number(useLocalSearchParams<{ turnIndex: string }>().turnIndex);
  const turn = playedTurns[turnIndex];
  if (turn === undefined) return <Redirect href="/review" />;

  function createStepButton(label: string, targetIndex: number) {
    const onPress = () => router.setParams({ turnIndex: targetIndex });
    return { label, tone: 'secondary', isDisabled: !(targetIndex in playedTurns), onPress } as const;
  }

  return (
    <Screen>
      <StackHeader title={formatTurnName(t, turn)}>
        <Text size="label" weight="semibold" color="textMuted">
          {formatRoundAndSeat(t, turn.situation)}
        </Text>
      </StackHeader>
      <TurnPosition key={turnIndex} turn={turn} />
      <ButtonRow
        buttons={[
          createStepButton(t('review.previous'), turnIndex - 1),
          createStepButton(t('review.next'), turnIndex + 1),
        ]}
      />
    </Screen>
  );
});

const TurnPosition = observer(function TurnPosition({ turn }: { turn: PlayedTurn }) {
  const { t } = useTranslation();
  const { situation, discard } = turn;
  const advice = useResults(situation).handAdvice;
  const review = useStores().review.getReview(turn);
  const [detailedPlan, setDetailedPlan] = useState<HandPlan | null>(null);

  const plan = advice?.plans[0];
  const advisedPlan = advice && plan && { situation, advice, plan };
  return (
    <ScreenScrollView>
      <AdviceCard>
        {advisedPlan ? (
          <PlanSummary {...advisedPlan} onPress={() => setDetailedPlan(advisedPlan.plan)} />
        ) : (
          <PlanPlaceholder />
        )}
      </AdviceCard>
      <Section title={t('review.played')}>
        <Card accessible accessibilityLabel={formatTurnLabel(t, { turn, review })} style={TURN_ROW_STYLE}>
          <TurnSummary turn={turn} review={review} />
        </Card>
      </Section>
      <Section title={t('review.handRisks')}>
        <DiscardTiles hand={situation.hand} advice={advice} selectedTile={discard.tile} />
      </Section>
      {advisedPlan && advisedPlan.advice.plans.length > 1 && (
        <Section title={t('review.otherPlans')}>
          <PlanList {...advisedPlan} onSelect={setDetailedPlan} />
        </Section>
      )}
      <KnownTable situation={situation} />
      {advisedPlan && detailedPlan && (
        <PlanDetailsSheet {...advisedPlan} plan={detailedPlan} onDismiss={() => setDetailedPlan(null)} />
      )}
    </ScreenScrollView>
  );
});
