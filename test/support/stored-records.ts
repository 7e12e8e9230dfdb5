import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { EMPTY_HAND } from '@/domain/tiles/hand';

import { createInputs } from './create-inputs';

/** A stored draft whose result is already shown. */
export function createDraftRecord(inputOverrides = {}, overrides = {}) {
  return {
    schemaVersion: 1,
    inputs: createInputs(inputOverrides),
    hasCalculated: true,
    loadedSituationId: null,
    handEditor: { hand: EMPTY_HAND, impliedMeldCount: 0 },
    ...overrides,
  };
}

/** A stored draft with `hand` in the hand editor. */
export function createEditorDraftRecord(hand, inputOverrides = {}) {
  return createDraftRecord(inputOverrides, { handEditor: { hand, impliedMeldCount: 0 } });
}

export function createSettingsRecord(overrides = {}) {
  return { schemaVersion: 1, ...DEFAULT_SETTINGS, ...overrides };
}

export function createSituationRecord({ inputs = {}, ...overrides } = {}) {
  return {
    schemaVersion: 1,
    id: 'situation-1',
    name: 'Test A',
    note: '',
    inputs: createInputs(inputs),
    createdAt: '2027-01-08T12:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function createSituationRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) =>
    createSituationRecord({ id: `situation-${index}`, name: `Situation ${index}` }),
  );
}

/** Storage entries for `records`; a string is kept as the raw stored text. */
export function serializeRecords(records) {
  return Object.entries(records).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}
