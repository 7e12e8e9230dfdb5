import type { KeyValueStorage } from '@/storage/key-value-storage';

/** Stand-in for MMKV in the browser preview. */
export function createBrowserStorage(): KeyValueStorage {
  return {
    getString: (key) => localStorage.getItem(key) ?? undefined,
    setString: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
  };
}
