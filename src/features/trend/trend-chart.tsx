import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNonNull } from 'remeda';

import type { AdvisedTrendRow } from '@/domain/advice/counts/advise-trend';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { ChartLegend, type LabelledLine } from '@/ui/chart/chart-legend';
import { LineChart } from '@/ui/chart/line-chart';
import { Card } from '@/ui/layout/card';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

type TrendChartProps = {
  rows: AdvisedTrendRow[];
  /** The name of the specification's rate in `rows`. */
  rateLabel: string;
  markedRow: AdvisedTrendRow | undefined;
  threshold: number | null;
};

export function TrendChart({ rows, rateLabel, markedRow, threshold }: TrendChartProps) {
  const { t } = useTranslation();
  const winProbabilities = rows.map((row) => row.winProbability).filter(isNonNull);
  const hasWinRate = winProbabilities.length > 0;

  const lines: LabelledLine[] = [];
  if (hasWinRate) {
    lines.push({
      label: t('result.winRate'),
      percents: winProbabilities.map((probability) => probability * 100),
      color: 'primary',
    });
  }
  lines.push({
    label: rateLabel,
    percents: rows.map((row) => getPrimaryProbability(row) * 100),
    color: hasWinRate ? 'textMuted' : 'primary',
    variant: hasWinRate ? 'secondary' : 'primary',
    markedIndexes: markedRow && [rows.indexOf(markedRow)],
  });
  if (threshold !== null) {
    lines.push({
      label: t('trend.ruleLegend', { threshold }),
      percents: rows.map(() => threshold),
      color: 'warning',
      variant: 'reference',
    });
  }

  return (
    <Card style={styles.card}>
      <ChartLegend lines={lines} />
      <LineChart
        summary={t('trend.chartSummary', { title: lines.map(({ label }) => label).join(', ') })}
        labels={rows.map((row) => String(row.discardCount))}
        lines={lines}
        markColor="warning"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12, paddingBottom: GAP, paddingHorizontal: SCREEN_PADDING },
});
