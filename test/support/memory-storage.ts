import { randomUUID } from 'node:crypto';

import { createStores } from '@/stores/create-stores';

import { serializeRecords } from './stored-records';

/** A `KeyValueStorage` that starts with `records`. Writes to a key in `failingKeys` throw. */
export function createMemoryStorage(records = {}) {
  const textsByKey = new Map(serializeRecords(records));
  const failingKeys = new Set();
  return {
    failingKeys,
    getString: (key) => textsByKey.get(key),
    setString(key, text) {
      if (failingKeys.has(key)) throw new Error(`Write to key "${key}" failed`);
      textsByKey.set(key, text);
    },
    getJson: (key) => JSON.parse(textsByKey.get(key)),
    getBackupTexts: () =>
      (textsByKey.get('invalidRecords')?.split('\n') ?? []).map((line) => JSON.parse(line).text),
  };
}

export function createTestStores(storage = createMemoryStorage()) {
  return createStores({ storage, createId: randomUUID });
}
