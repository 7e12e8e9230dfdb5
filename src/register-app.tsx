import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import type { KeyValueStorage } from '@/storage/key-value-storage';
import { createStores } from '@/stores/create-stores';
import { StoresContext } from '@/stores/stores-context';
import { FONT_SOURCES } from '@/ui/theme/fonts';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app over `storage`. The production and development entries differ only in that argument. */
export function registerApp({ storage }: { storage: KeyValueStorage }): void {
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores({ storage, createId: randomUUID });

  function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    // After a font error the app starts with the system font.
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routeContext} />
      </StoresContext>
    );
  }

  registerRootComponent(App);
}
