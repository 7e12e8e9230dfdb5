import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { formatPushInputs } from '@/components/format-push-inputs';
import { ResultFooterButton, ResultFooterMessage } from '@/components/result-panel';
import { formatVerdict, VerdictBadge } from '@/components/verdict-badge';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

export const ResultFooter = observer(function ResultFooter() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { isCompact, isStacked } = useWindowLayout();

  if (results.hasConflict) return <ResultFooterMessage message={t('result.conflictAdvice')} />;
  if (!calculator.hasCalculated)
    return <ResultFooterMessage message={t('result.prompt')} caption={t('result.promptCaption')} />;
  const result = results.pushFold;
  if (result === null) return <ResultFooterMessage message={t('result.targetNote')} />;

  const rates = t('result.pushRates', {
    win: formatPercent(result.winProbability),
    dealIn: formatPercent(result.outcomes.dealIn),
  });
  const pushInputs = formatPushInputs(t, calculator.fields.pushFoldInputs, result);
  const Container = isStacked ? Column : Row;
  return (
    <ResultFooterButton
      accessibilityLabel={`${t('pushFold.title')}: ${formatVerdict(t, { kind: result.verdict, marginPoints: result.marginPoints })}. ${rates}. ${pushInputs}`}
      onPress={() => router.navigate('/push-fold')}
    >
      <Container isFlexible>
        <Row>
          <VerdictBadge
            verdict={{ kind: result.verdict, marginPoints: result.marginPoints }}
            isLarge={!isCompact}
          />
        </Row>
        <Column gap={0} isFlexible={!isStacked}>
          <Text size={isCompact ? 'caption' : 'label'} weight="semibold" color="resultText">
            {rates}
          </Text>
          <Text size="footnote" color="resultMuted">
            {pushInputs}
          </Text>
        </Column>
      </Container>
      <Icon icon={ChevronRight} size={18} color="resultText" />
    </ResultFooterButton>
  );
});
