import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { formatVerdict } from '@/components/verdict-badge';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';

import { useCalculateListener } from './use-calculate-listener';

/** Speaks the result on Calculate, and after other input has settled. */
export const ResultAnnouncer = observer(function ResultAnnouncer() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const isFocused = useIsFocused();

  const { odds, pushFold, hasConflict } = results;
  const rate = `${t(`result.titles.${odds.mode}`, { required: calculator.fields.requiredTileCount })}: ${formatPercent(getPrimaryProbability(odds))}`;
  const result =
    pushFold === null
      ? rate
      : `${rate}. ${formatVerdict(t, { kind: pushFold.verdict, marginPoints: pushFold.marginPoints })}`;
  const message = hasConflict ? t('result.conflictTitle') : result;

  useDebouncedAnnouncement(isFocused && calculator.hasCalculated ? message : null);
  useCalculateListener(() => AccessibilityInfo.announceForAccessibility(message));
  return null;
});
