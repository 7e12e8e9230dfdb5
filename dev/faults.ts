import type { KeyValueStorage } from '@/storage/key-value-storage';
import type { Stores } from '@/stores/create-stores';

/** Failures to simulate, stored as JSON under the key `faults`. */
export type Faults = { failingReadKeys?: string[]; failingWriteKeys?: string[]; hasRenderError?: boolean };

export function readFaults(storage: KeyValueStorage): Faults {
  return JSON.parse(storage.getString('faults') ?? '{}') as Faults;
}

export function injectStorageFaults(storage: KeyValueStorage, faults: Faults): KeyValueStorage {
  return {
    ...storage,
    getString(key) {
      if (faults.failingReadKeys?.includes(key)) throw new Error(`Simulated read failure of key "${key}"`);
      return storage.getString(key);
    },
    setString(key, value) {
      if (faults.failingWriteKeys?.includes(key)) throw new Error(`Simulated write failure of key "${key}"`);
      storage.setString(key, value);
    },
  };
}

/** With `faults.hasRenderError`, every screen that reads a result throws, which shows the error screen. */
export function injectRenderFault(stores: Stores, faults: Faults): Stores {
  if (!faults.hasRenderError) return stores;
  return {
    ...stores,
    get results(): never {
      throw new Error('Simulated render error');
    },
  };
}
