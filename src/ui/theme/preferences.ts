import { createContext, use } from 'react';

import type { ColorScheme } from './theme';

type Preferences = { colorScheme: ColorScheme; hasHaptics: boolean; showTileLabels: boolean };

/** The settings that views need. The root layout provides them, because views import no store. */
export const PreferencesContext = createContext<Preferences>({
  colorScheme: 'light',
  hasHaptics: false,
  showTileLabels: false,
});

export function usePreferences(): Preferences {
  return use(PreferencesContext);
}
