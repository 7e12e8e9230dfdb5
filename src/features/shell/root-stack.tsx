import { Stack } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';
import { useShowToast } from '@/ui/feedback/toast';
import { useColors } from '@/ui/theme/themed-styles';

/**
 * `activityEnabled` puts each covered screen in a hidden React `Activity`. That unsubscribes its observers, so
 * it neither renders nor keeps a computed value alive. The tabs do the same.
 */
export function RootStack() {
  const colors = useColors();
  useErrorToasts();
  useDeferredSituationLoad();
  return (
    <Stack
      activityEnabled={1}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}

function useErrorToasts(): void {
  const { t } = useTranslation();
  const { errors } = useStores();
  const showToast = useShowToast();
  useEffect(
    () =>
      reaction(
        () => errors.pendingCodes.length,
        (codeCount) => {
          if (codeCount === 0) return;
          for (const code of errors.takePendingCodes())
            showToast({ kind: 'error', message: t(`errors.${code}`) });
        },
        { fireImmediately: true },
      ),
    [errors, showToast, t],
  );
}

/** Reads the saved list in a later task than the first render. */
function useDeferredSituationLoad(): void {
  const { savedSituations } = useStores();
  useEffect(() => {
    const timeoutId = setTimeout(() => savedSituations.loadSituations(), 0);
    return () => clearTimeout(timeoutId);
  }, [savedSituations]);
}
