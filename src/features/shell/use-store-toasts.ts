import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';
import { useHideUndoToast, useShowToast } from '@/ui/feedback/toast';

export function useErrorToasts(): void {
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

/** Offers Undo after the situation is replaced, for as long as `draft.undo` would revert that replacement. */
export function useReplacementToast(): void {
  const { t } = useTranslation();
  const { draft } = useStores();
  const showToast = useShowToast();
  const hideUndoToast = useHideUndoToast();
  useEffect(
    () =>
      reaction(
        () => draft.lastReplacement,
        (replacement) => {
          if (replacement === null) hideUndoToast();
          else
            showToast({
              kind: 'undo',
              message: t(`replacements.${replacement.reason}`),
              onUndo: () => draft.undo(),
            });
        },
      ),
    [draft, hideUndoToast, showToast, t],
  );
}
