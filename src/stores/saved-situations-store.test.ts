import * as fc from 'fast-check';

import { inputsArbitrary } from '@test/support/arbitraries';
import { createInputs } from '@test/support/create-inputs';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { createSituationRecord, createSituationRecords } from '@test/support/stored-records';

const RECORD = createSituationRecord();
const NEW_TEXT = { name: 'Test B', note: '' };

function loadStores(storage) {
  const stores = createTestStores(storage);
  stores.savedSituations.loadSituations();
  return { ...stores, storage };
}

function loadSituations(situations) {
  return loadStores(createMemoryStorage({ situations }));
}

function getNames(savedSituations) {
  return savedSituations.situations.map((situation) => situation.name);
}

describe('loading', () => {
  it('does not read the list when the stores are created', () => {
    const storage = createMemoryStorage({ situations: [RECORD] });
    const getString = jest.spyOn(storage, 'getString');

    createTestStores(storage);

    expect(getString).not.toHaveBeenCalledWith('situations');
  });

  it('orders by creation time, newest first', () => {
    const olderRecord = createSituationRecord({
      id: 'older',
      name: 'Older',
      createdAt: '2026-01-01T00:00:00.000Z',
      updatedAt: '2028-01-01T00:00:00.000Z',
    });

    expect(getNames(loadSituations([RECORD, olderRecord]).savedSituations)).toEqual(['Test A', 'Older']);
  });

  it('reports a corrupt record on the first start only', () => {
    const { storage, errors } = loadSituations([null, RECORD]);

    expect(errors.pendingCodes).toEqual(['invalidSituations']);
    expect(loadStores(storage).errors.pendingCodes).toEqual([]);
  });

  it.each([
    ['a count out of range', { id: 'other', inputs: { discardCount: 19 } }],
    ['an unknown mode', { id: 'other', inputs: { mode: 'sanma' } }],
    [
      'a fifth copy in its hand',
      {
        id: 'other',
        inputs: {
          hand: { concealedTiles: Array(5).fill('1m'), melds: [], discardedTiles: [], seenTiles: [] },
        },
      },
    ],

    ['an impossible date', { id: 'other', createdAt: '2027-13-40T00:00:00.000Z' }],
    ['an empty name', { id: 'other', name: '' }],
    ['a duplicate id', { name: 'Duplicate' }],
  ])('moves a record with %s to the backup and keeps the others', (_description, overrides) => {
    const corruptRecord = createSituationRecord(overrides);

    const { savedSituations, storage } = loadSituations([RECORD, corruptRecord]);

    expect(savedSituations.situations).toEqual([RECORD]);
    expect(storage.getBackupTexts()).toEqual([JSON.stringify(corruptRecord)]);
  });

  it('never throws on arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.json(), (text) => {
        expect(loadSituations(text).savedSituations.situations).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('saving', () => {
  it('trims the name', () => {
    const { savedSituations } = loadSituations([]);

    savedSituations.addSituation({ name: '  East 3　', note: '' }, createInputs());

    expect(getNames(savedSituations)).toEqual(['East 3']);
  });

  it('counts the length of a name in code points', () => {
    const { savedSituations } = loadSituations([]);

    savedSituations.addSituation({ name: '🀄'.repeat(40), note: '' }, createInputs());

    expect(savedSituations.situations).toHaveLength(1);
  });

  it('refuses invalid inputs', () => {
    const { savedSituations, storage } = loadSituations([]);

    savedSituations.addSituation(NEW_TEXT, createInputs({ discardCount: -1 }));

    expect(storage.getJson('situations')).toEqual([]);
  });

  it('evicts nothing from a full list', () => {
    const records = createSituationRecords(2000);
    const { savedSituations, storage } = loadSituations(records);

    savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getString('situations')).toBe(JSON.stringify(records));
  });

  it('keeps records that had not been loaded yet', () => {
    const storage = createMemoryStorage({ situations: [RECORD] });

    createTestStores(storage).savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getJson('situations')).toMatchObject([RECORD, NEW_TEXT]);
  });

  it('preserves a record with a newer schemaVersion', () => {
    const newerRecord = { schemaVersion: 2, id: 'newer', tags: ['final'] };
    const { savedSituations, storage } = loadSituations([newerRecord]);

    savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getJson('situations')).toContainEqual(newerRecord);
  });

  it.each([
    ['a truncated value', JSON.stringify([RECORD]).slice(0, -20)],
    ['a wrong top-level type', JSON.stringify({ records: [RECORD] })],
  ])('keeps %s in the backup', (_description, text) => {
    const { savedSituations, storage } = loadSituations(text);

    savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getBackupTexts()).toEqual([text]);
  });

  it('does not overwrite an unreadable value whose backup failed', () => {
    const storage = createMemoryStorage({ situations: '[{"name":' });
    storage.failingKeys.add('invalidRecords');

    loadStores(storage).savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getString('situations')).toBe('[{"name":');
  });

  it('restores any valid inputs and note after a restart', () => {
    fc.assert(
      fc.property(inputsArbitrary, fc.string({ unit: 'binary', maxLength: 500 }), (inputs, note) => {
        const { savedSituations, storage } = loadSituations([]);

        savedSituations.addSituation({ name: 'Test A', note }, inputs);

        expect(loadStores(storage).savedSituations.situations).toMatchObject([{ inputs, note }]);
      }),
      { seed: 2 },
    );
  });
});

describe('a throwing write', () => {
  it.each([
    ['save', (store) => store.addSituation(NEW_TEXT, createInputs())],
    [
      'update',
      (store) => store.updateSituation(RECORD, { ...NEW_TEXT, inputs: createInputs({ discardCount: 3 }) }),
    ],
    ['rename', (store) => store.updateSituation(RECORD, NEW_TEXT)],
    ['delete', (store) => store.deleteSituation(RECORD.id)],
  ])('during %s is reported and changes nothing', (_operationName, runOperation) => {
    const { savedSituations, errors, storage } = loadSituations([RECORD]);
    storage.failingKeys.add('situations');

    runOperation(savedSituations);

    expect(errors.pendingCodes).toEqual(['writeFailed']);
    expect(savedSituations.situations).toEqual([RECORD]);
    expect(storage.getJson('situations')).toEqual([RECORD]);
  });

  it('is not applied by a later write', () => {
    const { savedSituations, storage } = loadSituations([RECORD]);
    storage.failingKeys.add('situations');
    savedSituations.deleteSituation(RECORD.id);
    storage.failingKeys.clear();

    savedSituations.addSituation(NEW_TEXT, createInputs());

    expect(storage.getJson('situations')).toMatchObject([RECORD, NEW_TEXT]);
  });
});
