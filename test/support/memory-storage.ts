import { randomUUID } from 'node:crypto';

import { createStores } from '@/stores/create-stores';

import { serializeRecords } from './stored-records';

/**
 * A `KeyValueStorage` that starts with `records`. Writes to a key in `failingKeys` throw, and so do reads of a
 * key in `unreadableKeys`.
 */
export function createMemoryStorage(records = {}) {
  const textsByKey = new Map(serializeRecords(records));
  const failingKeys = new Set();
  const unreadableKeys = new Set();
  return {
    failingKeys,
    unreadableKeys,
    getString(key) {
      if (unreadableKeys.has(key)) throw new Error(`Read of key "${key}" failed`);
      return textsByKey.get(key);
    },
    setString(key, text) {
      if (failingKeys.has(key)) throw new Error(`Write to key "${key}" failed`);
      textsByKey.set(key, text);
    },
    remove: (key) => textsByKey.delete(key),
    getJson: (key) => JSON.parse(textsByKey.get(key)),
    getBackupTexts: () =>
      (textsByKey.get('invalidRecords')?.split('\n') ?? []).map((line) => JSON.parse(line).text),
    listHistoryKeys: () => [...textsByKey.keys()].filter((key) => key.startsWith('history-')),
  };
}

/** `dependencies` overrides `createId` or `scheduleTask`. */
export function createTestStores(storage = createMemoryStorage(), dependencies = {}) {
  return createStores({ storage, createId: randomUUID, ...dependencies });
}

/** Stores as they are after a start: the saved list is loaded. */
export function startStores(storage = createMemoryStorage()) {
  const stores = createTestStores(storage);
  stores.savedSituations.loadSituations();
  return { ...stores, storage };
}
