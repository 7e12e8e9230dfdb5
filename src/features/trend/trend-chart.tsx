import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import type { TrendRow } from '@/domain/odds/calculate-trend';
import { type ChartLine, LineChart } from '@/ui/chart/line-chart';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

type TrendChartProps = {
  title: string;
  rows: TrendRow[];
  highlightedRow: TrendRow | undefined;
  threshold: number | null;
};

export function TrendChart({ title, rows, highlightedRow, threshold }: TrendChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines: ChartLine[] = [
    {
      percents: rows.map((row) => getPrimaryProbability(row) * 100),
      color: 'primary',
      markedIndexes: highlightedRow && [rows.indexOf(highlightedRow)],
    },
  ];
  if (threshold !== null)
    lines.unshift({ percents: rows.map(() => threshold), color: 'danger', isReference: true });
  return (
    <Card style={styles.card}>
      <Row isSpread canWrap style={styles.legend}>
        <Text size="caption" weight="semibold" color="textMuted">
          {title}
        </Text>
        {threshold !== null && (
          <Row gap={3} style={styles.thresholdLegend}>
            <View style={styles.dash} />
            <View style={styles.dash} />
            <Text size="caption" weight="semibold" color="danger">
              {`${t('settings.foldThreshold')} ${threshold}%`}
            </Text>
          </Row>
        )}
      </Row>
      <LineChart
        summary={t('trend.chartSummary', { title })}
        labels={rows.map((row) => String(row.discardCount))}
        lines={lines}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 6, paddingTop: 12, paddingBottom: 4, paddingLeft: 6, paddingRight: SCREEN_PADDING },
  legend: { paddingLeft: 8, rowGap: 0 },
  thresholdLegend: { flexShrink: 1 },
  dash: { width: 5, height: 1.5, backgroundColor: colors.danger },
}));
