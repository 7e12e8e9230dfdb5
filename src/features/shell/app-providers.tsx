import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n/create-i18n';
import { selectSystemLanguage, usesHanCharacters } from '@/i18n/languages';
import { useStores } from '@/stores/stores-context';
import { ToastProvider } from '@/ui/feedback/toast';
import { SheetProvider } from '@/ui/sheet/sheet';
import { PreferencesContext } from '@/ui/theme/preferences';
import { COLOR_SCHEMES, type ColorScheme } from '@/ui/theme/theme';

/** Turns the settings into the contexts that views read. */
export const AppProviders = observer(function AppProviders({ children }: { children: ReactNode }) {
  const settings = useStores().settings.values;
  const { theme, haptics } = settings;
  const systemLanguage = selectSystemLanguage(useLocales());
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const language = settings.language === 'system' ? systemLanguage : settings.language;
  const colorScheme: ColorScheme = theme === 'system' ? systemColorScheme : theme;
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';
  const showTileLabels = settings.showTileLabels ?? !usesHanCharacters(language);
  const i18n = useMemo(() => createI18n(language), [language]);
  const preferences = useMemo(
    () => ({ colorScheme, hasHaptics: haptics, showTileLabels }),
    [colorScheme, haptics, showTileLabels],
  );

  // Native parts follow the theme setting too: the keyboard, text menus and the window behind transitions.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  }, [theme]);
  useEffect(() => {
    void setBackgroundColorAsync(COLOR_SCHEMES[colorScheme].background);
  }, [colorScheme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Preloading can flash the iOS keyboard at launch. */}
        <KeyboardProvider preload={false}>
          <I18nextProvider i18n={i18n}>
            <PreferencesContext value={preferences}>
              <StatusBar style={barContentStyle} />
              <NavigationBar style={barContentStyle} />
              <ToastProvider>
                {/* Innermost: a sheet renders here and sees no context that is declared below. */}
                <SheetProvider>{children}</SheetProvider>
              </ToastProvider>
            </PreferencesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
