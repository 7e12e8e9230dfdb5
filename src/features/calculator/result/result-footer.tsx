import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAssumptions } from '@/components/format-assumptions';
import { formatPlanTitle, formatShanten, joinFacts } from '@/components/plans/format-plan';
import { formatRisk } from '@/components/plans/format-risk';
import { ResultFooterButton, ResultFooterMessage } from '@/components/result-panel';
import { getTileName, Tile } from '@/components/tile';
import { formatVerdict } from '@/components/verdict-badge';
import { VerdictFooter } from '@/components/verdict-footer';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

const TILE_WIDTH = 23;

function openHandTab() {
  router.navigate('/hand');
}

export const ResultFooter = observer(function ResultFooter() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  if (!calculator.isResultShown) {
    return <ResultFooterMessage message={t('result.prompt')} caption={t('result.promptCaption')} />;
  }
  if (calculator.resultKind === 'win') return <WinFooter />;
  return calculator.handLink === 'linked' ? <HandFooter /> : <CountsFooter />;
});

const CountsFooter = observer(function CountsFooter() {
  const { t } = useTranslation();
  const { draft, results } = useStores();
  const advice = results.countsAdvice;
  if (advice === null) return <ResultFooterMessage message={t('result.targetNote')} />;

  const message = t('result.discardRisk');
  const risk = formatPercent(advice.pushPlan.discardRisk);
  const caption = formatAssumptions(t, advice, draft.fields.assumptions);
  return (
    <VerdictFooter
      verdict={advice.verdict}
      icon={ChevronRight}
      accessibilityLabel={`${t('pushFold.title')}: ${formatVerdict(t, advice.verdict)}. ${message} ${risk}. ${caption}`}
      onPress={() => router.navigate('/push-fold')}
    >
      <FooterText message={message} risk={risk} caption={caption} />
    </VerdictFooter>
  );
});

const HandFooter = observer(function HandFooter() {
  const { t } = useTranslation();
  const { draft, results } = useStores();
  const { handAdvice: advice, handPushPlan: plan, verdict } = results;
  if (!advice || !plan || !verdict) return <ResultFooterMessage message={t('result.pending')} />;

  const tile = plan.discardTile;
  const message = t(tile ? 'result.tileRisk' : 'result.awaitingDraw');
  const risk = tile && formatRisk(plan.discardRisk);
  const planTitle =
    plan.action === 'push'
      ? formatShanten(t, plan.shanten)
      : formatPlanTitle(t, { situation: draft.situation, advice, plan });
  const discardText = joinFacts([tile && getTileName(t, tile), message, risk], ' ');
  return (
    <VerdictFooter
      verdict={verdict}
      icon={ChevronRight}
      accessibilityLabel={`${t('calculator.fromHand')}: ${formatVerdict(t, verdict)}. ${planTitle}. ${discardText}`}
      onPress={openHandTab}
    >
      <Row gap={6}>
        {tile && <Tile tile={tile} width={TILE_WIDTH} />}
        <Column gap={0} isFlexible>
          <FooterText
            message={message}
            risk={risk}
            caption={joinFacts([t('calculator.fromHand'), planTitle])}
          />
        </Column>
      </Row>
    </VerdictFooter>
  );
});

function WinFooter() {
  const { t } = useTranslation();
  return (
    <ResultFooterButton
      accessibilityLabel={`${t('calculator.fromHand')}: ${t('result.openHand')}`}
      onPress={openHandTab}
    >
      <Column gap={0} isFlexible>
        <FooterText message={t('calculator.fromHand')} risk={null} caption={t('result.openHand')} />
      </Column>
      <Icon icon={ChevronRight} size={18} color="resultText" />
    </ResultFooterButton>
  );
}

type FooterTextProps = { message: string; risk: string | null; caption: string };

const FooterText = memo(function FooterText({ message, risk, caption }: FooterTextProps) {
  const { isCompact } = useWindowLayout();
  const messageSize = isCompact ? 'caption' : 'label';
  return (
    <>
      <Text size={messageSize} weight="bold" color="resultText">
        {message}
        {risk !== null && (
          <Text size={messageSize} weight="bold" color="resultDanger">
            {` ${risk}`}
          </Text>
        )}
      </Text>
      <Text size={isCompact ? 'footnote' : 'caption'} weight="semibold" color="resultMuted">
        {caption}
      </Text>
    </>
  );
});
