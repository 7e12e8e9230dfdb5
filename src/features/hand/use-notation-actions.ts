import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { formatParseError } from '@/components/format-parse-error';
import { formatSituation } from '@/domain/notation/format-situation';
import { importNotation } from '@/domain/notation/import-notation';
import { useStores } from '@/stores/stores-context';
import { useShowToast } from '@/ui/feedback/toast';

import { useHandTab } from './hand-tab-state';

/** Paste, Copy and Share of the situation as text. Each reports its failure in a toast and never rejects. */
export function useNotationActions() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tab = useHandTab();
  const showToast = useShowToast();
  const showError = (message: string) => showToast({ kind: 'error', message });

  async function pasteSituation(): Promise<void> {
    // iOS returns an empty string if pasting is denied, so one message covers that and an empty clipboard.
    const text = await getStringAsync().catch(() => '');
    const result = importNotation(draft.situation, text);
    if (!result.ok) {
      showError(
        result.error.code === 'empty' ? t('hand.menu.pasteFailed') : formatParseError(t, result.error),
      );
    } else if (result.scope === 'table') {
      draft.replaceSituation(result.situation, 'paste');
    } else {
      draft.applyCommand(() => result.situation);
      if (result.hasOtherTiles) tab.showSheet('clearOtherTiles');
    }
  }

  async function copySituation(): Promise<void> {
    const isCopied = await setStringAsync(formatSituation(tab.situation)).catch(() => false);
    if (isCopied) showToast({ kind: 'success', message: t('hand.menu.copied') });
    else showError(t('hand.menu.copyFailed'));
  }

  async function shareSituation(): Promise<void> {
    await Share.share({ message: formatSituation(tab.situation) }).catch(() =>
      showError(t('hand.menu.shareFailed')),
    );
  }

  return { pasteSituation, copySituation, shareSituation };
}
