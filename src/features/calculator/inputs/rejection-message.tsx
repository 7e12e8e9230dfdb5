import { useState } from 'react';

import type { Situation } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { useAnnouncement } from '@/ui/feedback/announcements';

/** The reason why an input was rejected. The next change of the situation clears it. Call it in an observer. */
export function useRejection(): [message: string | null, setMessage: (message: string) => void] {
  const { draft } = useStores();
  const [rejection, setRejection] = useState<{ message: string; situation: Situation } | null>(null);
  // `draft.situation` is read only after a rejection, so that other inputs do not re-render the caller.
  if (rejection !== null && rejection.situation !== draft.situation) setRejection(null);
  return [rejection?.message ?? null, (message) => setRejection({ message, situation: draft.situation })];
}

/** Replaces a stepper's label and caption, so that the stepper's buttons do not move. */
export function RejectionMessage({ label, message }: { label: string; message: string }) {
  useAnnouncement(message);
  return (
    <>
      <Text weight="semibold">{label}</Text>
      <Text accessibilityRole="alert" size="caption" weight="bold" color="danger">
        {message}
      </Text>
    </>
  );
}
