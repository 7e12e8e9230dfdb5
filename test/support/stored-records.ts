import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { encodeRecord } from '@/storage/encode-record';
import { createSituationPatch } from '@/storage/situation-patch';
import { encodeTurns } from '@/storage/turn-codec';

import { createSituation } from './create-situation';

/** A stored draft whose result is already shown. `situation` is whole, or overrides for `createSituation`. */
export function createDraftRecord(situation = {}, { playedTurns = [], ...overrides } = {}) {
  return {
    schemaVersion: 2,
    situation: createSituationPatch(createSituation(situation)),
    turns: encodeTurns(playedTurns),
    hasCalculated: true,
    savedSituationId: null,
    editSteps: [],
    migratedSituation: null,
    ...overrides,
  };
}

export function createSettingsRecord(overrides = {}) {
  return { schemaVersion: 2, ...DEFAULT_SETTINGS, ...overrides };
}

/** A stored saved situation. `situation` is whole, or overrides for `createSituation`. */
export function createSituationRecord({ situation = {}, ...overrides } = {}) {
  return encodeRecord({
    id: 'situation-1',
    name: 'Test A',
    note: '',
    situation: createSituation(situation),
    history: null,
    createdAt: '2027-01-08T12:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  });
}

export function createSituationRecords(recordCount, situation = {}) {
  const record = createSituationRecord({ situation });
  return Array.from({ length: recordCount }, (_, index) => ({
    ...record,
    id: `situation-${index}`,
    name: `Situation ${index}`,
  }));
}

/** Storage entries for `records`; a string is kept as the raw stored text. */
export function serializeRecords(records) {
  return Object.entries(records).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}
