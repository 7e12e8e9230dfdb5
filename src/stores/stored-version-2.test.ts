import { times } from 'remeda';

import storedRecords from '@test/fixtures/storage-version-2.json';
import { parseTable } from '@test/support/create-situation';
import { createMemoryStorage, startStores } from '@test/support/memory-storage';

const FIRST_TABLE = parseTable(`23468m35p2340s77z
  round S2; seat W; turn 2; indicators 4s; honba 1; sticks 1; wall 60; discards 9p6z; seen 22z
  left riichi 4z9m*1s passed 3m; right suspected 9p1s^ [666z]; scores 22400 25700 37100 12800`);

// The fixture is what users have on their phones: a format change adds a migration and never edits it.
describe('data stored with schemaVersion 2', () => {
  let stores;
  beforeEach(() => {
    stores = startStores(createMemoryStorage(storedRecords));
  });

  it('opens without an error', () => {
    expect(stores.errors.pendingCodes).toEqual([]);
  });

  it('restores every setting', () => {
    expect({ schemaVersion: 2, ...stores.settings.values }).toEqual(storedRecords.settings);
  });

  it('restores every field of a saved count', () => {
    const { situation } = stores.savedSituations.findSituation('situation-1');

    expect(situation).toMatchObject(storedRecords.situations[0].situation);
  });

  it('restores the call, the called discards and the plan of a saved round', () => {
    expect(stores.savedSituations.findSituation('situation-2').situation).toMatchObject({
      hand: { melds: [{ kind: 'pon', calledFrom: 'across' }], calledDiscardIndexes: [1] },
      pendingStep: { kind: 'discardAfterCall', calledTile: '7z' },
      opponents: {
        right: {
          discards: [
            { tile: '9p', isCalled: false },
            { tile: '1s', isCalled: true },
          ],
        },
      },
      selectedPlan: { action: 'dama', discardTile: '5p' },
    });
  });

  it('restores the history of a saved round', () => {
    const { savedSituations } = stores;

    expect(savedSituations.readPlayedTurns(savedSituations.findSituation('situation-2'))).toMatchObject([
      { situation: { discardCount: 3, seat: 'west' }, discard: { tile: '1z' } },
      { situation: { discardCount: 4, seat: 'west' }, discard: { tile: '3p' } },
    ]);
  });

  it('restores the draft with the undo steps back to its first table', () => {
    times(7, () => stores.draft.undo());

    expect(stores.draft.situation).toEqual(FIRST_TABLE);
  });
});
