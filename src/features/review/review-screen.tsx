import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/button-row';
import { EmptyState } from '@/components/empty-state';
import { isDecision } from '@/domain/advice/summarize-reviews';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { formatRoundAndSeat } from './describe-turn';
import { SummaryCard } from './summary-card';
import { TurnList } from './turn-list';
import { WinRateChart } from './win-rate-chart';

export const ReviewScreen = observer(function ReviewScreen() {
  const { t } = useTranslation();
  const { situation, playedTurns } = useStores().draft;
  if (playedTurns.length === 0) return <EmptyReview />;

  return (
    <Screen>
      <StackHeader title={t('review.title')}>
        <Text size="label" weight="semibold" color="textMuted">
          {formatRoundAndSeat(t, situation)}
        </Text>
      </StackHeader>
      <ScreenScrollView>
        {playedTurns.some(isDecision) && <SummaryCard />}
        {playedTurns.length > 1 && <WinRateChart />}
        <TurnList />
        <Text size="caption" color="textMuted" align="center">
          {t('review.method')}
        </Text>
      </ScreenScrollView>
      <ButtonRow
        buttons={[
          { label: t('review.save'), tone: 'secondary', onPress: () => router.navigate('/save') },
          { label: t('common.done'), onPress: () => router.back() },
        ]}
      />
    </Screen>
  );
});

function EmptyReview() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('review.title')} />
      <ScreenScrollView>
        <EmptyState
          tiles={['9p', '3z', '1m']}
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        >
          <Button label={t('review.openHand')} onPress={() => router.dismissTo('/hand')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
