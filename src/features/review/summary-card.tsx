import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultPanel } from '@/components/result-panel';
import { isDecision } from '@/domain/advice/summarize-reviews';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { formatLoss } from './describe-turn';

const PENDING_VALUE = '–';

export const SummaryCard = observer(function SummaryCard() {
  const { t } = useTranslation();
  const { isCompact, isStacked } = useWindowLayout();
  const { draft, review } = useStores();
  const { summary } = review;

  const decisionCount = draft.playedTurns.filter(isDecision).length;
  const lossLabel = t(summary?.hasScores ? 'review.lostRankPoints' : 'review.lostPoints');
  const loss = summary ? formatLoss(t, summary.mistakes, summary.hasScores) : PENDING_VALUE;
  const accessibilityLabel = summary
    ? `${t('review.summary', { bestCount: summary.bestCount, decisionCount })}, ${lossLabel}: ${loss}`
    : t('review.pending');

  return (
    <ResultPanel>
      <Row accessible accessibilityLabel={accessibilityLabel} justify="space-between" canWrap>
        <View style={styles.stat}>
          <Text size="label" weight="semibold" color="resultMuted">
            {t(summary ? 'review.bestDiscards' : 'review.pending')}
          </Text>
          <Text size={isCompact ? 'title' : 'display'} weight="bold" color="resultText">
            {summary?.bestCount ?? PENDING_VALUE}
            <Text
              size="headline"
              weight="bold"
              color="resultText"
              maxFontSizeMultiplier={1.3}
              style={styles.total}
            >
              {` ${t('review.ofTotal', { decisionCount })}`}
            </Text>
          </Text>
        </View>
        <View style={[styles.stat, !isStacked && styles.rightAligned]}>
          <Text size="label" weight="semibold" color="resultMuted">
            {lossLabel}
          </Text>
          <Text size="numeral" weight="bold" color={summary?.mistakes.length ? 'resultDanger' : 'resultText'}>
            {loss}
          </Text>
        </View>
      </Row>
    </ResultPanel>
  );
});

const styles = StyleSheet.create({
  stat: { maxWidth: '100%' },
  rightAligned: { alignItems: 'flex-end' },
  // A nested `lineHeight` would replace that of the whole line on Android.
  total: { lineHeight: undefined, letterSpacing: 0 },
});
