import { createSituation } from '@test/support/create-situation';
import { createMemoryStorage, createTestStores, startStores } from '@test/support/memory-storage';
import { playSampleRound } from '@test/support/played-round';
import { createSituationRecords } from '@test/support/stored-records';

const NEW_TEXT = { name: 'New', note: '' };
const SHORT_ROUND = playSampleRound(2);
const LONG_ROUND = playSampleRound(10);

/** Stores with the saved rounds "Short" and "Long". */
function startWithTwoRounds() {
  const stores = startStores();
  stores.savedSituations.addSituation({ name: 'Long', note: '' }, LONG_ROUND);
  stores.savedSituations.addSituation({ name: 'Short', note: '' }, SHORT_ROUND);
  return { ...stores, shortRecord: stores.savedSituations.situations[0] };
}

/** The name, situation and played turns of each record, as the next start reads them. */
function readRoundsAfterRestart(storage) {
  const { savedSituations } = startStores(storage);
  return savedSituations.situations.map((record) => ({
    name: record.name,
    situation: record.situation,
    playedTurns: savedSituations.readPlayedTurns(record),
  }));
}

const BOTH_ROUNDS = [
  { name: 'Short', ...SHORT_ROUND },
  { name: 'Long', ...LONG_ROUND },
];

describe('addSituation', () => {
  it('stores each round with its whole history', () => {
    expect(readRoundsAfterRestart(startWithTwoRounds().storage)).toEqual(BOTH_ROUNDS);
  });

  it('trims the name', () => {
    const { savedSituations } = startStores();

    savedSituations.addSituation({ name: '  East 3　', note: '' }, SHORT_ROUND);

    expect(savedSituations.situations).toMatchObject([{ name: 'East 3' }]);
  });

  it('rejects an invalid situation', () => {
    const { savedSituations, storage } = startStores();

    savedSituations.addSituation(NEW_TEXT, {
      situation: createSituation({ discardCount: -1 }),
      playedTurns: [],
    });

    expect(storage.getString('situations')).toBeUndefined();
  });

  it('leaves a full list unchanged', () => {
    const records = createSituationRecords(2000);
    const { savedSituations, storage } = startStores(createMemoryStorage({ situations: records }));

    savedSituations.addSituation(NEW_TEXT, SHORT_ROUND);

    expect(storage.getString('situations')).toBe(JSON.stringify(records));
  });

  it('keeps records that were not loaded yet', () => {
    const { storage } = startWithTwoRounds();

    createTestStores(storage).savedSituations.addSituation(NEW_TEXT, SHORT_ROUND);

    expect(readRoundsAfterRestart(storage).slice(1)).toEqual(BOTH_ROUNDS);
  });

  it('keeps a record of a later release', () => {
    const newerRecord = { schemaVersion: 3, id: 'newer', tags: ['final'] };
    const { savedSituations, storage } = startStores(createMemoryStorage({ situations: [newerRecord] }));

    savedSituations.addSituation(NEW_TEXT, SHORT_ROUND);

    expect(storage.getJson('situations')).toContainEqual(newerRecord);
  });
});

describe('changing one of two rounds', () => {
  let savedSituations, storage, shortRecord;
  beforeEach(() => {
    ({ savedSituations, storage, shortRecord } = startWithTwoRounds());
  });

  it('replaces its situation and history on an update', () => {
    const round = playSampleRound(5);

    savedSituations.updateSituation(shortRecord, NEW_TEXT, round);

    expect(readRoundsAfterRestart(storage)).toEqual([{ name: 'New', ...round }, BOTH_ROUNDS[1]]);
  });

  it('deletes its previous history on an update', () => {
    savedSituations.updateSituation(shortRecord, NEW_TEXT, LONG_ROUND);

    expect(storage.listHistoryKeys()).toHaveLength(2);
  });

  it('restores its situation and history when the update is reverted', () => {
    const revertUpdate = savedSituations.updateSituation(shortRecord, NEW_TEXT, LONG_ROUND);

    revertUpdate();

    expect(readRoundsAfterRestart(storage)).toEqual(BOTH_ROUNDS);
  });

  it('keeps its history on a rename', () => {
    savedSituations.updateText(shortRecord, NEW_TEXT);

    expect(readRoundsAfterRestart(storage)).toEqual([{ name: 'New', ...SHORT_ROUND }, BOTH_ROUNDS[1]]);
  });

  it('keeps the other on a deletion', () => {
    savedSituations.deleteSituation(shortRecord);

    expect(readRoundsAfterRestart(storage)).toEqual([BOTH_ROUNDS[1]]);
  });

  it('deletes its history on a deletion', () => {
    savedSituations.deleteSituation(shortRecord);

    expect(storage.listHistoryKeys()).toHaveLength(1);
  });
});

describe('histories', () => {
  it('are not read with the list', () => {
    const { storage } = startWithTwoRounds();
    const getString = jest.spyOn(storage, 'getString');

    startStores(storage);

    expect(getString.mock.calls.flat()).toEqual(['settings', 'draft', 'situations']);
  });

  it('are empty for a record without played turns', () => {
    const { savedSituations } = startStores(createMemoryStorage({ situations: createSituationRecords(1) }));

    expect(savedSituations.readPlayedTurns(savedSituations.situations[0])).toEqual([]);
  });

  it('are empty if their key is missing', () => {
    const { savedSituations, storage, shortRecord } = startWithTwoRounds();
    storage.remove(`history-${shortRecord.history.id}`);

    expect(savedSituations.readPlayedTurns(shortRecord)).toEqual([]);
  });

  it('report damage when they are read', () => {
    const { savedSituations, errors, storage, shortRecord } = startWithTwoRounds();
    storage.setString(`history-${shortRecord.history.id}`, '{"schemaVersion":2,"turns":[{');

    savedSituations.readPlayedTurns(shortRecord);

    expect(errors.pendingCodes).toEqual(['invalidHistory']);
  });

  it('leave the record unchanged if their write fails', () => {
    const { storage, shortRecord } = startWithTwoRounds();
    const { savedSituations } = createTestStores(storage, { createId: () => 'new' });
    storage.failingKeys.add('history-new');

    savedSituations.updateSituation(shortRecord, NEW_TEXT, LONG_ROUND);

    expect(readRoundsAfterRestart(storage)).toEqual(BOTH_ROUNDS);
  });
});

describe.each([
  ['a save', (store) => store.addSituation(NEW_TEXT, LONG_ROUND)],
  ['an update', (store, record) => store.updateSituation(record, NEW_TEXT, LONG_ROUND)],
  ['a rename', (store, record) => store.updateText(record, NEW_TEXT)],
  ['a deletion', (store, record) => store.deleteSituation(record)],
])('a failing list write during %s', (_operationName, runOperation) => {
  let stores;
  beforeEach(() => {
    stores = startWithTwoRounds();
    stores.storage.failingKeys.add('situations');
    runOperation(stores.savedSituations, stores.shortRecord);
    stores.storage.failingKeys.clear();
  });

  it('is reported', () => {
    expect(stores.errors.pendingCodes).toEqual(['writeFailed']);
  });

  it('leaves no additional history', () => {
    expect(stores.storage.listHistoryKeys()).toHaveLength(2);
  });

  it('is not applied by a later write', () => {
    stores.savedSituations.addSituation(NEW_TEXT, SHORT_ROUND);

    expect(readRoundsAfterRestart(stores.storage).slice(1)).toEqual(BOTH_ROUNDS);
  });
});
