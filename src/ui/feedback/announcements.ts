import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_DELAY_MS = 800;

/** Speaks `message` when it appears or changes. Live regions would do so on Android only. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Speaks a changed `message` once it has stopped changing. `null` suspends the announcements. */
export function useDebouncedAnnouncement(message: string | null): void {
  const lastMessageRef = useRef(message);
  useEffect(() => {
    if (message === null || message === lastMessageRef.current) return;
    const timeoutId = setTimeout(() => {
      lastMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);
}
