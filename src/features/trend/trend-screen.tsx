import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrendAdvice } from '@/domain/advice/counts/advise-trend';
import type { ModelInputs } from '@/domain/advice/model-inputs';
import { findFirstRowBelow } from '@/domain/odds/calculate-trend';
import { findZeroReason } from '@/domain/odds/find-zero-reason';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Notice } from '@/ui/feedback/notice';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { TrendChart } from './trend-chart';
import { TrendSummary } from './trend-summary';
import { TrendTable } from './trend-table';

export const TrendScreen = observer(function TrendScreen() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  if (!calculator.hasTrend) return <Redirect href="/" />;

  const { modelInputs, trend } = results;
  return (
    <Screen>
      <StackHeader title={t('trend.title')} />
      <ScreenScrollView>
        {modelInputs && trend ? (
          <TrendContent inputs={modelInputs} trend={trend} />
        ) : (
          <Notice message={t('result.pending')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
});

const TrendContent = observer(function TrendContent({
  inputs,
  trend,
}: {
  inputs: ModelInputs;
  trend: TrendAdvice;
}) {
  const { t } = useTranslation();
  const { calculator, settings } = useStores();
  const { mode, tileCount, requiredTileCount } = inputs;
  const { rows } = trend;
  const isBeyondIishanten = calculator.resultKind === 'shanten';
  const threshold = mode === 'tenpai' ? settings.values.foldThreshold : null;
  const markedRow = threshold === null ? undefined : findFirstRowBelow(rows, threshold);
  const rateLabel = isBeyondIishanten
    ? t('trend.advanceChance')
    : t(`result.shortTitles.${mode}`, { required: requiredTileCount });
  const zeroReason = findZeroReason(inputs);

  return (
    <>
      <TrendSummary trend={trend} rateLabel={rateLabel} threshold={threshold} />
      {zeroReason !== null && <Notice tone="warning" message={t(`hints.${zeroReason}`)} />}
      {rows.length > 1 && (
        <TrendChart rows={rows} rateLabel={rateLabel} markedRow={markedRow} threshold={threshold} />
      )}
      <Text size="caption" color="textMuted" style={styles.assumption}>
        {t(`trend.assumptions.${isBeyondIishanten ? 'iishanten' : mode}`, { tileCount })}
      </Text>
      <TrendTable rows={rows} rateLabel={rateLabel} markedRow={markedRow} />
    </>
  );
});

const styles = StyleSheet.create({ assumption: { paddingHorizontal: 2 } });
