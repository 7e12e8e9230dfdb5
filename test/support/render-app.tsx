import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';

import { StoresContext } from '@/stores/stores-context';

import { finishAnimations } from './gestures';
import { createMemoryStorage, createTestStores } from './memory-storage';
import { createDraftRecord } from './stored-records';

/** Starts the whole app over `storage`, or over new storage that holds `records`. */
export async function renderApp({
  path = '/',
  records,
  storage = createMemoryStorage(records),
  languageTag = 'en-US',
} = {}) {
  jest.mocked(useLocales).mockReturnValue([{ languageTag }]);
  const stores = createTestStores(storage);
  await renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  await finishAnimations();
  return { storage, stores };
}

/** Starts the app at `path` with a calculated result for `situation`, which may be partial. */
export function renderWithSituation(situation, path = '/') {
  return renderApp({ path, records: { draft: createDraftRecord(situation) } });
}

/** A restart is new stores over the same storage. */
export async function restartApp(storage, path = '/') {
  await screen.unmount();
  return renderApp({ storage, path });
}
