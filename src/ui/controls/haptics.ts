import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { doNothing } from 'remeda';

import { usePreferences } from '../theme/preferences';

const skipHaptic = doNothing();

function playHaptic(): void {
  // On Android `selectionAsync` needs the VIBRATE permission, and most other constants throw on older versions.
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}

/** Returns a function that plays the selection haptic if haptics are on. */
export function useHaptic(): () => void {
  return usePreferences().hasHaptics ? playHaptic : skipHaptic;
}
