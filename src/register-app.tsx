import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import type { KeyValueStorage } from '@/storage/key-value-storage';
import { createStores, type Stores } from '@/stores/create-stores';
import { StoresContext } from '@/stores/stores-context';
import { FONT_SOURCES } from '@/ui/theme/fonts';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createAppStores(storage: KeyValueStorage): Stores {
  return createStores({ storage, createId: randomUUID });
}

/** Starts the app over `stores`. The production and development entries differ only in that argument. */
export function registerApp(stores: Stores): void {
  void SplashScreen.preventAutoHideAsync();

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
