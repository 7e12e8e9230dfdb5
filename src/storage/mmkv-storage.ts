import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './key-value-storage';

/** Expo Go has no MMKV module, so only the production entry may import this file. */
export function createMmkvStorage(): KeyValueStorage {
  // The default strategy discards every key after a checksum error.
  const mmkv = createMMKV({ id: 'mahjong-odds-calculator', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
  };
}
