import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { zip } from 'remeda';

import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import type { TrendRow } from '@/domain/odds/calculate-trend';
import type { Mode } from '@/domain/situation/manual-counts';
import { formatPercent } from '@/i18n/format';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { TableScrollView } from '@/ui/layout/table-scroll-view';
import { createStylesHook } from '@/ui/theme/themed-styles';

type TrendTableProps = {
  mode: Mode;
  primaryLabel: string;
  rows: TrendRow[];
  highlightedRow: TrendRow | undefined;
};

/** Every later column is a rate. */
const COUNT_COLUMN_STYLES = ['discardCell', 'drawCell'] as const;

/** The cells after the discard count. */
function formatCells(row: TrendRow): string[] {
  const partialRates = row.mode === 'tenpai' ? [row.tsumoProbability, row.ronProbability] : [];
  return [String(row.drawCount), ...[...partialRates, getPrimaryProbability(row)].map(formatPercent)];
}

export function TrendTable({ mode, primaryLabel, rows, highlightedRow }: TrendTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const partialRateLabels = mode === 'tenpai' ? [t('result.tsumo'), t('result.ron')] : [];
  const columnLabels = [t('result.drawsLeft'), ...partialRateLabels, primaryLabel];

  return (
    <Card>
      <TableScrollView minWidth={290}>
        <Row aria-hidden gap={0} style={styles.row}>
          {[t('trend.discards'), ...columnLabels].map((label, index) => (
            <Text
              key={label}
              size="footnote"
              weight="semibold"
              color="textMuted"
              align={index === 0 ? 'left' : 'right'}
              style={styles[COUNT_COLUMN_STYLES[index] ?? 'rateCell']}
            >
              {label}
            </Text>
          ))}
        </Row>
        {rows.map((row, index) => (
          <TableRow
            key={row.discardCount}
            row={row}
            columnLabels={columnLabels}
            isCurrent={index === 0}
            isHighlighted={row === highlightedRow}
          />
        ))}
      </TableScrollView>
    </Card>
  );
}

type TableRowProps = { row: TrendRow; columnLabels: string[]; isCurrent: boolean; isHighlighted: boolean };

function TableRow({ row, columnLabels, isCurrent, isHighlighted }: TableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cells = zip(columnLabels, formatCells(row));
  const color = isHighlighted ? 'danger' : 'text';
  const spokenParts = [
    t('counts.discards', { count: row.discardCount }),
    ...cells.map(([label, value]) => `${label} ${value}`),
    ...(isHighlighted ? [t('trend.firstBelow')] : []),
  ];

  return (
    <Row
      accessible
      accessibilityLabel={spokenParts.join(', ')}
      gap={0}
      style={[styles.row, styles.bodyRow, isHighlighted && styles.highlighted]}
    >
      <Row gap={4} style={styles.discardCell}>
        <Text weight="bold" color={color}>
          {row.discardCount}
        </Text>
        {isHighlighted && <Icon icon={Flag} size={15} color="danger" />}
        {isCurrent && !isHighlighted && (
          <Text size="caption" color="textMuted">
            {t('trend.now')}
          </Text>
        )}
      </Row>
      {cells.map(([label, value], index) => (
        <Text
          key={label}
          weight={index === cells.length - 1 ? 'bold' : 'medium'}
          color={color}
          align="right"
          style={index === 0 ? styles.drawCell : styles.rateCell}
        >
          {value}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 42, paddingHorizontal: 12 },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  highlighted: { backgroundColor: colors.dangerContainer },
  discardCell: { flex: 1.1 },
  drawCell: { flex: 1 },
  // Fits `100.0%` at the table's minimum width.
  rateCell: { width: '22%' },
}));
