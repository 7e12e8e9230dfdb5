import { reaction } from 'mobx';
import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/stores/stores-context';

/** Calls `listener` when Calculate is pressed while the result is already shown. */
export function useCalculateListener(listener: () => void): void {
  const { calculator } = useStores();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      reaction(
        () => calculator.recalculationCount,
        () => notifyListener(),
      ),
    [calculator],
  );
}
