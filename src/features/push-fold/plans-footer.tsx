import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/components/plans/format-plan';
import { formatVerdict } from '@/components/verdict-badge';
import { VerdictFooter } from '@/components/verdict-footer';
import type { CountsAdvice } from '@/domain/advice/counts/advise-counts';
import type { ResultHint } from '@/stores/calculator-store';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';

import { InfoSheet } from './info-sheet';

function formatAdvice(
  t: TFunction,
  { verdict: { kind }, pushPlan, minPushHan }: CountsAdvice,
  hint: ResultHint | null,
): string {
  if (pushPlan.winProbability === 0 && hint !== null) {
    return joinFacts([t(`hints.${hint}`), pushPlan.shanten === 0 && t('pushFold.drawPaymentNote')], ' ');
  }
  if (kind === 'inRiichi' || kind === 'safeDiscard' || kind === 'noThreat')
    return t(`pushFold.advice.${kind}`);
  if (minPushHan === null) return t('pushFold.noPushHan');
  return minPushHan === 0 ? t('pushFold.anyPushHan') : t('pushFold.minPushHan', { han: minPushHan });
}

/** The verdict with one sentence of advice. It opens the info sheet. */
export const PlansFooter = observer(function PlansFooter({ advice }: { advice: CountsAdvice }) {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const verdictText = formatVerdict(t, advice.verdict);
  const message = formatAdvice(t, advice, calculator.hint);
  useDebouncedAnnouncement(verdictText);

  return (
    <>
      <VerdictFooter
        verdict={advice.verdict}
        icon={Info}
        accessibilityLabel={`${t('pushFoldInfo.title')}: ${verdictText}. ${message}`}
        onPress={() => setIsInfoOpen(true)}
      >
        <Text size="caption" weight="semibold" color="resultText">
          {message}
        </Text>
      </VerdictFooter>
      {isInfoOpen && <InfoSheet onDismiss={() => setIsInfoOpen(false)} />}
    </>
  );
});
