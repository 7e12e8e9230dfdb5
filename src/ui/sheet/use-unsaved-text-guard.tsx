import { usePreventRemove } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './confirmation-sheet';

type UnsavedTextGuard = {
  /** Render this in the screen. */
  confirmationSheet: ReactNode;
  /** Runs `submit` and, if it returns true, `navigate` without asking. Later calls do nothing. */
  submitAndLeave: (submit: () => boolean, navigate: () => void) => void;
};

/** Asks before the user leaves a screen while `hasUnsavedText` is true. */
export function useUnsavedTextGuard(hasUnsavedText: boolean): UnsavedTextGuard {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  // Both taps of a double tap can arrive before the next render, so state cannot tell them apart.
  const hasSubmittedRef = useRef(false);
  const disablePrevention = usePreventRemove(hasUnsavedText && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigate: () => void) {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  }

  return {
    confirmationSheet: blockedNavigation && (
      <ConfirmationSheet
        title={t('unsavedText.title')}
        message={t('unsavedText.message')}
        confirmLabel={t('unsavedText.confirm')}
        onConfirm={() => leaveScreen(blockedNavigation.repeat)}
        onDismiss={() => setBlockedNavigation(null)}
      />
    ),
    submitAndLeave(submit, navigate) {
      if (hasSubmittedRef.current || !submit()) return;
      hasSubmittedRef.current = true;
      leaveScreen(navigate);
    },
  };
}
