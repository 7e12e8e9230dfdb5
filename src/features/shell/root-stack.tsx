import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useStores } from '@/stores/stores-context';
import { useColors } from '@/ui/theme/themed-styles';

import { useErrorToasts, useReplacementToast } from './use-store-toasts';

/**
 * `activityEnabled` puts each covered screen in a hidden React `Activity`. That unsubscribes its observers, so
 * it neither renders nor keeps a computed value alive. The tabs do the same.
 */
export function RootStack() {
  const colors = useColors();
  useErrorToasts();
  useReplacementToast();
  useDeferredSituationLoad();
  return (
    <Stack
      activityEnabled={1}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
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
