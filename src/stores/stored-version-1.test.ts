import { mergeDeep, omit } from 'remeda';

import { setDiscardCount } from '@/domain/situation/commands/calculator';
import storedRecords from '@test/fixtures/storage-version-1.json';
import { createHand } from '@test/support/hand-notation';
import { createMemoryStorage, startStores } from '@test/support/memory-storage';

// The fixture is what users have on their phones: a format change adds a migration and never edits it.
describe('data stored with schemaVersion 1', () => {
  let stores;
  beforeEach(() => {
    stores = startStores(createMemoryStorage(storedRecords));
  });

  it('opens without an error', () => {
    expect(stores.errors.pendingCodes).toEqual([]);
  });

  it('restores every setting', () => {
    expect(stores.settings.values).toMatchObject(omit(storedRecords.settings, ['schemaVersion']));
  });

  it('restores every saved situation', () => {
    const expectedRecords = storedRecords.situations.map((record) =>
      omit(record, ['schemaVersion', 'inputs']),
    );

    expect(stores.savedSituations.situations).toMatchObject(expectedRecords.reverse());
  });

  it('restores the draft with its edited hand', () => {
    expect(stores.draft).toMatchObject({
      situation: { discardCount: 9, unseenOverride: 80, ...storedRecords.draft.handEditor },
      hasCalculated: true,
      savedSituationId: 'situation-1',
    });
  });

  it('has the same situations after one is rewritten as version 2', () => {
    const { savedSituations, storage } = stores;
    const expectedSituations = savedSituations.situations.map(({ situation }) => situation);

    savedSituations.updateText(savedSituations.findSituation('situation-1'), { name: 'Renamed', note: '' });

    const { situations } = startStores(storage).savedSituations;
    expect(situations.map(({ situation }) => situation)).toEqual(expectedSituations);
  });
});

describe('a version 1 draft with an edited hand of 14 tiles', () => {
  const hand = createHand('123456789m12345s');

  function startWithUsedHand(usedHand) {
    const draft = mergeDeep(storedRecords.draft, {
      inputs: { hand: usedHand },
      handEditor: { hand, impliedMeldCount: 0 },
    });
    return startStores(createMemoryStorage({ draft }));
  }

  it('keeps the edited hand', () => {
    expect(startWithUsedHand(null).draft.situation.hand).toEqual(hand);
  });

  it.each([
    ['no hand', null],
    ['the edited hand', hand],
  ])('saves nothing if %s was used', (_description, usedHand) => {
    expect(startWithUsedHand(usedHand).savedSituations.situations).toEqual([]);
  });
});

describe('a version 1 draft whose used hand is neither the edited one nor saved', () => {
  const draft = mergeDeep(storedRecords.draft, { inputs: { hand: { seenTiles: ['9m'] } } });
  const usedHandRecord = { name: '23m406p11z [789s] (2222p)', situation: { hand: draft.inputs.hand } };
  const expectedRecords = [usedHandRecord, { name: 'Dora' }, { name: 'One-away' }, { name: '南二局 🀄' }];
  let storage;
  beforeEach(() => {
    storage = createMemoryStorage({ ...storedRecords, draft });
  });

  it('saves the used hand once over two starts', () => {
    startStores(storage);

    expect(startStores(storage).savedSituations.situations).toMatchObject(expectedRecords);
  });

  it('does not save the used hand again after its deletion', () => {
    const { savedSituations } = startStores(storage);

    savedSituations.deleteSituation(savedSituations.situations[0]);

    expect(startStores(storage).savedSituations.situations).toHaveLength(3);
  });

  it.each(['situations', 'draft'])('loses neither hand if writes to %s fail at the first start', (key) => {
    storage.failingKeys.add(key);
    startStores(storage).draft.applyCommand(setDiscardCount, 10);
    storage.failingKeys.clear();

    expect(startStores(storage)).toMatchObject({
      draft: { situation: draft.handEditor },
      savedSituations: { situations: expectedRecords },
    });
  });
});
