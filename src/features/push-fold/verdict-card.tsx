import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResultFooterButton, ResultPanel, ResultStat, ResultStatRow } from '@/components/result-panel';
import { formatVerdict, VERDICT_COLORS } from '@/components/verdict-badge';
import { findZeroReason } from '@/domain/odds/find-zero-reason';
import type { PushFoldResult } from '@/domain/push-fold/calculate-push-fold';
import type { SituationInputs } from '@/domain/situation/situation-inputs';
import { formatPercent, formatPoints, formatSignedPoints } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { StackedBar } from '@/ui/chart/stacked-bar';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { TEXT_SIZES } from '@/ui/theme/theme';

import { InfoSheet } from './info-sheet';

function formatFooterMessage(t: TFunction, inputs: SituationInputs, result: PushFoldResult): string {
  if (result.winProbability === 0) {
    // Without a zero reason, the cause is an iishanten hand whose final wait has 0 tiles.
    const hint = t(`hints.${findZeroReason(inputs) ?? 'noWinningTiles'}`);
    return inputs.mode === 'tenpai' ? `${hint} ${t('pushFold.drawPaymentNote')}` : hint;
  }
  return result.minPushHan === null
    ? t('pushFold.noPushHan')
    : t('pushFold.minPushHan', { han: result.minPushHan });
}

export const VerdictCard = observer(function VerdictCard({ result }: { result: PushFoldResult }) {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const footerMessage = formatFooterMessage(t, calculator.inputs, result);
  useDebouncedAnnouncement(formatVerdict(t, { kind: result.verdict, marginPoints: result.marginPoints }));

  const footer = (
    <ResultFooterButton
      accessibilityLabel={`${t('pushFoldInfo.title')}. ${footerMessage}`}
      onPress={() => setIsInfoOpen(true)}
    >
      <Text size="label" weight="semibold" color="resultText" style={styles.footerMessage}>
        {footerMessage}
      </Text>
      <Icon icon={Info} color="resultText" />
    </ResultFooterButton>
  );
  return (
    <ResultPanel footer={footer}>
      <VerdictHeadline result={result} />
      <OutcomeBreakdown result={result} />
      {isInfoOpen && <InfoSheet onDismiss={() => setIsInfoOpen(false)} />}
    </ResultPanel>
  );
});

/** At the largest size, 4 Latin letters or 2 CJK characters fit beside the expected points. */
const SHORT_NAME_PATTERN = /^(\w{1,4}|.{1,2})$/;

function VerdictHeadline({ result }: { result: PushFoldResult }) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const verdictKey = result.verdict === 'push' && result.winProbability === 0 ? 'keepTenpai' : result.verdict;
  const verdictName = t(`verdicts.${verdictKey}`);
  const [shortNameSize, longNameSize] = isCompact
    ? (['title', 'headline'] as const)
    : (['display', 'numeral'] as const);
  return (
    <Column gap={0}>
      <Text size="caption" weight="semibold" color="resultMuted">
        {t(`pushFold.captions.${verdictKey}`, { points: formatPoints(result.marginPoints) })}
      </Text>
      {/* The minimum height keeps the controls below from moving when the verdict changes. */}
      <Row isSpread canWrap style={[styles.headlineRow, { minHeight: TEXT_SIZES[shortNameSize].lineHeight }]}>
        <Text
          accessibilityRole="header"
          size={SHORT_NAME_PATTERN.test(verdictName) ? shortNameSize : longNameSize}
          weight="bold"
          color={VERDICT_COLORS[result.verdict]}
        >
          {verdictName}
        </Text>
        <Row gap={12}>
          <ResultStat
            label={t('verdicts.push')}
            value={formatSignedPoints(result.pushPoints)}
            align="right"
          />
          <ResultStat
            label={t('verdicts.fold')}
            value={formatSignedPoints(result.foldPoints)}
            align="right"
          />
        </Row>
      </Row>
    </Column>
  );
}

function OutcomeBreakdown({ result: { outcomes, winProbability } }: { result: PushFoldResult }) {
  const { t } = useTranslation();
  const segments = [
    { name: 'win', color: 'resultAccent', fraction: winProbability },
    { name: 'dealIn', color: 'resultDanger', fraction: outcomes.dealIn },
    { name: 'otherWin', color: 'resultMuted', fraction: outcomes.opponentTsumo + outcomes.otherRon },
    { name: 'draw', color: 'resultNeutral', fraction: outcomes.exhaustiveDraw },
  ] as const;
  return (
    <>
      <Text size="caption" weight="semibold" color="resultMuted">
        {t('pushFold.outcomesTitle')}
      </Text>
      <StackedBar segments={segments} />
      <ResultStatRow>
        {segments.map(({ name, color, fraction }) => (
          <ResultStat
            key={name}
            label={t(`pushFold.outcomes.${name}`)}
            value={formatPercent(fraction)}
            legendColor={color}
          />
        ))}
      </ResultStatRow>
    </>
  );
}

const styles = StyleSheet.create({
  footerMessage: { flex: 1 },
  headlineRow: { alignContent: 'center', rowGap: 0 },
});
