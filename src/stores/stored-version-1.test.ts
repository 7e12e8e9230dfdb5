import storedRecords from '@test/fixtures/storage-version-1.json';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';

// The fixture is what users have on their phones: a format change adds a migration and never edits it.
describe('data stored with schemaVersion 1', () => {
  let stores;

  beforeEach(() => {
    stores = createTestStores(createMemoryStorage(storedRecords));
    stores.savedSituations.loadSituations();
  });

  it('restores every setting', () => {
    expect({ schemaVersion: 1, ...stores.settings.values }).toMatchObject(storedRecords.settings);
  });

  it('restores every situation', () => {
    expect(stores.savedSituations.situations).toEqual([...storedRecords.situations].reverse());
  });

  it('restores the working inputs', () => {
    expect(stores.calculator.inputs).toEqual(storedRecords.draft.inputs);
  });

  it('restores the hand editor', () => {
    const { hand, impliedMeldCount } = stores.handEditor;

    expect({ hand, impliedMeldCount }).toEqual(storedRecords.draft.handEditor);
  });
});
