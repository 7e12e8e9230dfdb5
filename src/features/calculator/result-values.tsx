import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultStat, ResultStatRow } from '@/components/result-panel';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { findZeroReason } from '@/domain/odds/find-zero-reason';
import { getTileRate } from '@/domain/situation/tile-counts';
import { formatPercent, formatPercentNumber } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { StackedBar } from '@/ui/chart/stacked-bar';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

const PLACEHOLDER = '–';

export const ResultHeadline = observer(function ResultHeadline() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { isCompact } = useWindowLayout();
  const { hasCalculated } = calculator;
  const { odds } = results;
  const title = t(`result.titles.${odds.mode}`, { required: calculator.fields.requiredTileCount });
  const probability = getPrimaryProbability(odds);

  return (
    <Row isSpread canWrap style={styles.headline}>
      <View
        accessible
        accessibilityLabel={`${title}: ${hasCalculated ? formatPercent(probability) : PLACEHOLDER}`}
        style={styles.primaryValue}
      >
        <Text size="caption" weight="semibold" color="resultMuted">
          {title}
        </Text>
        <Row gap={2} style={styles.baseline}>
          <Text
            size={isCompact ? 'title' : 'display'}
            weight="bold"
            color={hasCalculated ? 'resultText' : 'resultNeutral'}
          >
            {hasCalculated ? formatPercentNumber(probability) : '––.–'}
          </Text>
          <Text size={isCompact ? 'subtitle' : 'numeral'} weight="bold" color="resultText">
            %
          </Text>
        </Row>
      </View>
      <View
        accessible
        accessibilityLabel={`${t('result.drawsLeft')}: ${odds.drawCount}`}
        style={styles.drawCount}
      >
        <Text size="caption" weight="semibold" color="resultMuted">
          {t('result.drawsLeft')}
        </Text>
        <Text size="numeral" weight="bold" color="resultText">
          {odds.drawCount}
        </Text>
      </View>
    </Row>
  );
});

/** The bar, or in place of an empty bar the reason why the result is 0.0%. */
export const ResultBar = observer(function ResultBar() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { odds } = results;
  const probability = calculator.hasCalculated ? getPrimaryProbability(odds) : 0;

  if (calculator.hasCalculated && formatPercent(probability) === formatPercent(0)) {
    return (
      <Row gap={6}>
        <Icon icon={Info} size={16} color="resultAccent" />
        <Text size="label" weight="bold" color="resultAccent">
          {t(`hints.${findZeroReason(calculator.inputs) ?? 'belowDisplayPrecision'}`)}
        </Text>
      </Row>
    );
  }

  const lostProbability =
    calculator.hasCalculated && odds.mode === 'tenpai' ? odds.rawWinProbability - probability : 0;
  return (
    <StackedBar
      segments={[
        { color: 'resultAccent', fraction: probability },
        { color: 'resultAccentMuted', fraction: lostProbability },
      ]}
    />
  );
});

export const ResultStats = observer(function ResultStats() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { hasCalculated } = calculator;
  const { odds } = results;
  const formatRate = (probability: number) => (hasCalculated ? formatPercent(probability) : PLACEHOLDER);

  if (odds.mode !== 'tenpai') {
    const nextDrawRate = odds.drawCount === 0 ? PLACEHOLDER : formatRate(getTileRate(calculator.inputs));
    return (
      <ResultStatRow>
        <ResultStat label={t(`calculator.tileCounts.${odds.mode}`)} value={String(calculator.tileCount)} />
        <ResultStat label={t('calculator.unseenTiles')} value={String(odds.unseenTileCount)} />
        <ResultStat label={t('result.nextDraw')} value={nextDrawRate} />
      </ResultStatRow>
    );
  }
  return (
    <ResultStatRow>
      <ResultStat label={t('result.tsumo')} value={formatRate(odds.tsumoProbability)} />
      <ResultStat label={t('result.ron')} value={formatRate(odds.ronProbability)} />
      <ResultStat label={t('result.raw')} value={formatRate(odds.rawWinProbability)} />
      <ResultStat
        label={t('result.dealIn')}
        value={formatRate(odds.dealInProbability)}
        valueColor={hasCalculated ? 'resultDanger' : 'resultText'}
      />
    </ResultStatRow>
  );
});

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start', rowGap: 0 },
  primaryValue: { flexShrink: 1 },
  baseline: { alignItems: 'baseline' },
  drawCount: { alignItems: 'flex-end' },
});
