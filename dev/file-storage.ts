import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '@/storage/key-value-storage';

function getFile(key: string): File {
  return new File(Paths.document, `${key}.json`);
}

/** Stand-in for MMKV in Expo Go: one file for each key. */
export function createFileStorage(): KeyValueStorage {
  return {
    getString(key) {
      const file = getFile(key);
      return file.exists ? file.textSync() : undefined;
    },
    setString: (key, value) => getFile(key).writeSync(value),
    remove(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
  };
}
