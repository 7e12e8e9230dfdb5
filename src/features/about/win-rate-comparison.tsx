import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { OutcomeBar, OutcomeLegend } from '@/components/outcome-bar';
import { ResultPanel } from '@/components/result-panel';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';

/** The win rate beside Net for the current situation. Only Tenpai has both. */
export const WinRateComparison = observer(function WinRateComparison() {
  const { t } = useTranslation();
  const { results } = useStores();
  const { odds, hasConflict, modelInputs } = results;
  const plan = modelInputs?.handPlan ?? results.countsAdvice?.pushPlan;
  if (odds?.mode !== 'tenpai' || hasConflict || !plan) return null;

  return (
    <ResultPanel>
      <Row justify="space-between" canWrap>
        <Rate label={t('result.winRateTitle')} probability={plan.winProbability} color="resultAccent" />
        <Rate label={t('result.titles.tenpai')} probability={odds.netWinProbability} color="resultText" />
      </Row>
      <OutcomeBar outcomes={plan.outcomes} />
      <OutcomeLegend outcomes={plan.outcomes} />
    </ResultPanel>
  );
});

type RateProps = { label: string; probability: number; color: 'resultAccent' | 'resultText' };

function Rate({ label, probability, color }: RateProps) {
  return (
    <Column accessible gap={0}>
      <Text size="label" color="resultMuted">
        {label}
      </Text>
      <Text size="title" weight="bold" color={color}>
        {formatPercent(probability)}
      </Text>
    </Column>
  );
}
