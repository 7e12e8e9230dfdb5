import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { formatAssumptions } from '@/components/format-assumptions';
import { joinFacts } from '@/components/plans/format-plan';
import { ResultFooterMessage, ResultPanel } from '@/components/result-panel';
import { formatVerdict, VERDICT_COLORS } from '@/components/verdict-badge';
import type { PushLimit, TrendAdvice } from '@/domain/advice/counts/advise-trend';
import type { Verdict } from '@/domain/advice/plan';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { findFirstRowBelow, findLastingDropRow, type TrendRow } from '@/domain/odds/calculate-trend';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Column } from '@/ui/layout/stack';
import type { ColorName } from '@/ui/theme/theme';

function formatPushLimit(t: TFunction, verdict: Verdict, pushLimit: PushLimit | null): string {
  if (pushLimit === null) return formatVerdict(t, verdict);
  if (pushLimit.kind === 'through') return t('trend.pushThrough', { discardCount: pushLimit.discardCount });
  if (pushLimit.kind === 'toEnd') return t('trend.pushToEnd');
  return t(verdict.kind === 'fold' ? 'trend.foldNow' : 'trend.notClearlyBetter');
}

function formatLastChance(t: TFunction, rows: TrendRow[]): string {
  const lastPositiveRow = rows.findLast((row) => getPrimaryProbability(row) > 0);
  if (lastPositiveRow === undefined) return t('trend.noChance');
  return t('trend.lastChance', { discardCount: lastPositiveRow.discardCount });
}

function formatThresholdCrossing(t: TFunction, rows: TrendRow[], threshold: number): string {
  const firstRow = findFirstRowBelow(rows, threshold);
  if (firstRow === undefined) return t('trend.neverBelow', { threshold });

  const crossing =
    firstRow === rows[0]
      ? t('trend.alreadyBelow', { threshold })
      : t('trend.belowFrom', { threshold, discardCount: firstRow.discardCount });
  const lastingRow = findLastingDropRow(rows, threshold) ?? firstRow;
  return lastingRow === firstRow
    ? crossing
    : t('trend.lastingDrop', { crossing, discardCount: lastingRow.discardCount });
}

type TrendSummaryProps = { trend: TrendAdvice; rateLabel: string; threshold: number | null };

/** The verdict in points, with the player's threshold or the last chance as a neutral footer. */
export const TrendSummary = observer(function TrendSummary({
  trend: { rows, pushLimit },
  rateLabel,
  threshold,
}: TrendSummaryProps) {
  const { t } = useTranslation();
  const { calculator, draft, results } = useStores();
  const { verdict } = results;
  if (verdict === null) {
    return (
      <ResultPanel>
        <Headline
          title={t('result.titles.target', { required: draft.fields.counts.requiredTileCount })}
          headline={formatLastChance(t, rows)}
          color="resultText"
          caption={t('result.captions.target')}
        />
      </ResultPanel>
    );
  }

  const countsAdvice = calculator.handLink === 'linked' ? null : results.countsAdvice;
  const basis = countsAdvice
    ? formatAssumptions(t, countsAdvice, draft.fields.assumptions)
    : t('calculator.fromHand');
  const footer =
    threshold === null ? (
      <ResultFooterMessage message={formatLastChance(t, rows)} caption={rateLabel} />
    ) : (
      <ResultFooterMessage message={formatThresholdCrossing(t, rows, threshold)} caption={t('trend.rule')} />
    );
  return (
    <ResultPanel footer={footer}>
      <Headline
        title={t(verdict.marginRankPoints === null ? 'trend.inPoints' : 'trend.inRankPoints')}
        headline={formatPushLimit(t, verdict, pushLimit)}
        color={VERDICT_COLORS[verdict.kind]}
        caption={joinFacts([
          pushLimit && t('trend.verdictNow', { verdict: formatVerdict(t, verdict) }),
          basis,
        ])}
      />
    </ResultPanel>
  );
});

type HeadlineProps = { title: string; headline: string; color: ColorName; caption: string };

function Headline({ title, headline, color, caption }: HeadlineProps) {
  return (
    <Column gap={2}>
      <Text size="caption" weight="semibold" color="resultMuted">
        {title}
      </Text>
      <Text accessibilityRole="header" size="headline" weight="bold" color={color}>
        {headline}
      </Text>
      <Text size="caption" weight="semibold" color="resultMuted">
        {caption}
      </Text>
    </Column>
  );
}
