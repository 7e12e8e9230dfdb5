import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { isDecision } from '@/domain/advice/summarize-reviews';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { LineChart } from '@/ui/chart/line-chart';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';

/** The win rate after each discard; the discards that lost points are marked. The line appears once it is complete. */
export const WinRateChart = observer(function WinRateChart() {
  const { t } = useTranslation();
  const { turns } = useStores().review;

  const winProbabilities = turns.flatMap(({ review }) => review?.winProbability ?? []);
  const isComplete = winProbabilities.length === turns.length;
  const line = {
    percents: winProbabilities.map((probability) => 100 * probability),
    color: 'primary',
    markedIndexes: turns.flatMap(({ turn, review }, index) =>
      isDecision(turn) && !review?.isBest ? [index] : [],
    ),
  } as const;
  const title = t('result.winRateTitle');

  return (
    <Card isPadded>
      <Text size="label" weight="semibold" color="textMuted">
        {title}
      </Text>
      <LineChart
        summary={`${title}: ${isComplete ? winProbabilities.map(formatPercent).join(', ') : t('plans.pending')}`}
        labels={turns.map(({ turn }) => String(turn.situation.discardCount))}
        lines={isComplete ? [line] : []}
      />
    </Card>
  );
});
