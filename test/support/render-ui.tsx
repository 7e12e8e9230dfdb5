import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n/create-i18n';
import { ToastProvider } from '@/ui/feedback/toast';
import { SheetProvider } from '@/ui/sheet/sheet';
import { PreferencesContext } from '@/ui/theme/preferences';

/** Renders `element` with the design system's providers and fake timers, but without the router and stores. */
export function renderUi(element, { hasHaptics = true } = {}) {
  jest.useFakeTimers();
  return render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <I18nextProvider i18n={createI18n('en')}>
          <PreferencesContext value={{ colorScheme: 'light', hasHaptics, showTileLabels: true }}>
            <ToastProvider>
              <SheetProvider>{element}</SheetProvider>
            </ToastProvider>
          </PreferencesContext>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
}
