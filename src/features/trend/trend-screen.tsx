import { Redirect } from 'expo-router';
import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPushInputs } from '@/components/format-push-inputs';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { findFirstRowBelow, type TrendRow } from '@/domain/odds/calculate-trend';
import { findZeroReason } from '@/domain/odds/find-zero-reason';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Notice } from '@/ui/feedback/notice';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { Column } from '@/ui/layout/stack';

import { TrendChart } from './trend-chart';
import { TrendTable } from './trend-table';

function formatThresholdHeadline(t: TFunction, rows: TrendRow[], threshold: number): string {
  const firstRowBelow = findFirstRowBelow(rows, threshold);
  if (firstRowBelow === undefined) return t('trend.neverBelow', { threshold });
  if (firstRowBelow === rows[0]) return t('trend.alreadyBelow', { threshold });
  return t('trend.belowFrom', { threshold, discardCount: firstRowBelow.discardCount });
}

function formatLastChanceHeadline(t: TFunction, rows: TrendRow[]): string {
  const lastPositiveRow = rows.findLast((row) => getPrimaryProbability(row) > 0);
  if (lastPositiveRow === undefined) return t('trend.noChance');
  return t('trend.lastChance', { discardCount: lastPositiveRow.discardCount });
}

export const TrendScreen = observer(function TrendScreen() {
  const { t } = useTranslation();
  const { calculator, results, settings } = useStores();
  if (results.hasConflict) return <Redirect href="/" />;

  const { mode, requiredTileCount } = calculator.fields;
  const rows = results.trendRows;
  const threshold = mode === 'tenpai' ? settings.values.foldThreshold : null;
  const highlightedRow = threshold === null ? undefined : findFirstRowBelow(rows, threshold);
  const headline =
    threshold === null ? formatLastChanceHeadline(t, rows) : formatThresholdHeadline(t, rows, threshold);
  const zeroReason = findZeroReason(calculator.inputs);

  return (
    <Screen>
      <StackHeader title={t('trend.title')} />
      <ScreenScrollView>
        <Column gap={4} style={styles.summary}>
          <Text accessibilityRole="header" size="headline" weight="bold">
            {headline}
          </Text>
          <Text size="label" color="textMuted">
            {t(`trend.assumptions.${mode}`, { tileCount: calculator.tileCount })}
          </Text>
          <PushLimitSentence />
        </Column>
        {zeroReason !== null && <Notice tone="warning" message={t(`hints.${zeroReason}`)} />}
        {rows.length > 1 && (
          <TrendChart
            title={t(`result.titles.${mode}`, { required: requiredTileCount })}
            rows={rows}
            highlightedRow={highlightedRow}
            threshold={threshold}
          />
        )}
        <TrendTable
          mode={mode}
          primaryLabel={t(`result.shortTitles.${mode}`, { required: requiredTileCount })}
          rows={rows}
          highlightedRow={highlightedRow}
        />
      </ScreenScrollView>
    </Screen>
  );
});

const PushLimitSentence = observer(function PushLimitSentence() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { pushLimit, pushFold } = results;
  if (pushLimit === null || pushFold === null) return null;

  const sentence =
    pushLimit.kind === 'through'
      ? t('trend.pushLimits.through', { discardCount: pushLimit.discardCount })
      : t(`trend.pushLimits.${pushLimit.kind}`);
  return (
    <Column accessible gap={0} style={styles.pushLimit}>
      <Text size="label" weight="bold" color="primary">
        {sentence}
      </Text>
      <Text size="caption" color="textMuted">
        {formatPushInputs(t, calculator.fields.pushFoldInputs, pushFold)}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 2, paddingBottom: 4 },
  pushLimit: { marginTop: 4 },
});
