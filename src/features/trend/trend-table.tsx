import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/components/plans/format-plan';
import type { AdvisedTrendRow } from '@/domain/advice/counts/advise-trend';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { formatPercent } from '@/i18n/format';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { TableScrollView } from '@/ui/layout/table-scroll-view';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

/** The inner width of the card in a window 320 points wide. */
const MIN_TABLE_WIDTH = 290;
/** Below this content width, rates of the `label` size leave no gaps between the columns. */
const MIN_WIDTH_FOR_LABEL_SIZE = 320;

type RateCell = { label: string; probability: number };

/** The specification's rates of `row`, followed by its win rate if it has one. */
function listRateCells(t: TFunction, row: AdvisedTrendRow, rateLabel: string): RateCell[] {
  const cells = [{ label: rateLabel, probability: getPrimaryProbability(row) }];
  if (row.mode === 'tenpai') {
    cells.unshift(
      { label: t('result.tsumo'), probability: row.tsumoProbability },
      { label: t('result.ron'), probability: row.ronProbability },
    );
  }
  if (row.winProbability !== null)
    cells.push({ label: t('result.winRate'), probability: row.winProbability });
  return cells;
}

type TrendTableProps = { rows: AdvisedTrendRow[]; rateLabel: string; markedRow: AdvisedTrendRow | undefined };

export function TrendTable({ rows, rateLabel, markedRow }: TrendTableProps) {
  const { t } = useTranslation();
  const [currentRow] = rows;
  return (
    <Card>
      <TableScrollView minWidth={MIN_TABLE_WIDTH}>
        {currentRow && <HeaderRow rateCells={listRateCells(t, currentRow, rateLabel)} />}
        {rows.map((row) => (
          <BodyRow
            key={row.discardCount}
            row={row}
            rateCells={listRateCells(t, row, rateLabel)}
            isCurrent={row === currentRow}
            isMarked={row === markedRow}
          />
        ))}
      </TableScrollView>
    </Card>
  );
}

function HeaderRow({ rateCells }: { rateCells: RateCell[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { size: 'footnote', weight: 'semibold', color: 'textMuted' } as const;
  return (
    <Row aria-hidden testID="trend-table-header" gap={0} style={styles.row}>
      <Text {...textProps} style={styles.discardCell}>
        {t('trend.discards')}
      </Text>
      {/* The text has its own line break, because CJK text would wrap inside a word. */}
      <Text {...textProps} align="right" style={styles.drawCell}>
        {t('trend.drawsLeft')}
      </Text>
      {rateCells.map(({ label }) => (
        <Text key={label} {...textProps} align="right" style={styles.rateCell}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

type BodyRowProps = { row: AdvisedTrendRow; rateCells: RateCell[]; isCurrent: boolean; isMarked: boolean };

function BodyRow({ row, rateCells, isCurrent, isMarked }: BodyRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useWindowLayout().contentWidth < MIN_WIDTH_FOR_LABEL_SIZE ? 'caption' : 'label';
  const textProps = { size, color: isMarked ? 'warning' : 'text' } as const;
  const labelParts = [
    t('counts.discards', { count: row.discardCount }),
    `${t('result.drawsLeft')} ${row.drawCount}`,
    ...rateCells.map(({ label, probability }) => `${label} ${formatPercent(probability)}`),
    isMarked && t('trend.firstBelow'),
  ];

  return (
    <Row
      accessible
      accessibilityLabel={joinFacts(labelParts, ', ')}
      gap={0}
      style={[styles.row, styles.bodyRow, isMarked && styles.marked]}
    >
      <Row gap={4} style={styles.discardCell}>
        <Text {...textProps} weight="bold">
          {row.discardCount}
        </Text>
        {isMarked && <Icon icon={Flag} size={14} color="warning" />}
        {isCurrent && !isMarked && (
          <Text size="footnote" color="textMuted">
            {t('trend.now')}
          </Text>
        )}
      </Row>
      <Text {...textProps} align="right" style={styles.drawCell}>
        {row.drawCount}
      </Text>
      {rateCells.map(({ label, probability }, index) => (
        <Text
          key={label}
          {...textProps}
          weight={index === rateCells.length - 1 ? 'bold' : 'medium'}
          align="right"
          style={styles.rateCell}
        >
          {formatPercent(probability)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 40, paddingHorizontal: '3%' },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  marked: { backgroundColor: colors.warningContainer },
  // The flex values are the widths in points of six columns at `MIN_TABLE_WIDTH`.
  discardCell: { flex: 47 },
  drawCell: { flex: 34 },
  rateCell: { flex: 48 },
}));
