import { setDiscardCount } from '@/domain/situation/commands/calculator';
import { createMemoryStorage, startStores } from '@test/support/memory-storage';
import {
  createDraftRecord,
  createSettingsRecord,
  createSituationRecords,
} from '@test/support/stored-records';

const RECORDS = {
  settings: createSettingsRecord({ language: 'ja' }),
  draft: createDraftRecord({ discardCount: 9 }),
  situations: createSituationRecords(2),
};

function startWithUnreadableKeys(...keys) {
  const storage = createMemoryStorage(RECORDS);
  for (const key of keys) storage.unreadableKeys.add(key);
  return startStores(storage);
}

describe('a read that throws', () => {
  it.each(['settings', 'draft', 'situations'])('is reported for %s', (key) => {
    expect(startWithUnreadableKeys(key).errors.pendingCodes).toEqual(['readFailed']);
  });

  it('is reported once for several keys', () => {
    expect(startWithUnreadableKeys('settings', 'draft').errors.pendingCodes).toEqual(['readFailed']);
  });

  it.each([
    ['settings', ({ settings }) => settings.updateSettings({ haptics: false })],
    ['draft', ({ draft }) => draft.applyCommand(setDiscardCount, 3)],
    [
      'situations',
      ({ savedSituations, draft }) => savedSituations.addSituation({ name: 'A', note: '' }, draft),
    ],
  ])('prevents overwriting %s', (key, writeValue) => {
    const stores = startWithUnreadableKeys(key);

    writeValue(stores);

    expect(stores.storage.getJson(key)).toEqual(RECORDS[key]);
  });

  it('makes a later save fail', () => {
    const { savedSituations, draft } = startWithUnreadableKeys('situations');

    expect(savedSituations.addSituation({ name: 'A', note: '' }, draft)).toBeNull();
  });

  it('can be retried for the saved list', () => {
    const { savedSituations, storage } = startWithUnreadableKeys('situations');
    storage.unreadableKeys.clear();

    savedSituations.loadSituations();

    expect(savedSituations.situations).toHaveLength(2);
  });
});
