import { setDiscardCount, setSeat } from '@/domain/situation/commands/calculator';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { parseTable } from '@test/support/create-situation';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { playSampleRound } from '@test/support/played-round';
import { createDraftRecord } from '@test/support/stored-records';

const ROUND = playSampleRound(3);
const ROUND_RECORD = createDraftRecord(ROUND.situation, { playedTurns: ROUND.playedTurns });

describe('after a restart', () => {
  it('has the loaded round and its link', () => {
    const storage = createMemoryStorage();
    createTestStores(storage).draft.loadSavedSituation({ id: 'first', ...ROUND }, ROUND.playedTurns);

    expect(createTestStores(storage).draft).toMatchObject({ ...ROUND, savedSituationId: 'first' });
  });

  it('has no backup of a valid draft', () => {
    const storage = createMemoryStorage({ draft: ROUND_RECORD });

    createTestStores(storage);

    expect(storage.getBackupTexts()).toEqual([]);
  });

  it('has a pasted table with calls', () => {
    const storage = createMemoryStorage();
    const situation = parseTable('turn 9; calls extra kan 8');
    createTestStores(storage).draft.replaceSituation(situation, 'paste');

    expect(createTestStores(storage).draft.situation).toEqual(situation);
  });

  it('undoes a discard and its draw in two steps', () => {
    const storage = createMemoryStorage({ draft: ROUND_RECORD });
    const firstDraft = createTestStores(storage).draft;
    firstDraft.playDraw('6z');
    firstDraft.playDiscard({ tile: '9s', declaresRiichi: false });

    const { draft } = createTestStores(storage);
    draft.undo();
    draft.undo();

    expect(draft).toMatchObject(ROUND);
  });

  it('undoes a loaded round one played turn at a time', () => {
    const storage = createMemoryStorage();
    createTestStores(storage).draft.loadSavedSituation({ id: 'first', ...ROUND }, ROUND.playedTurns);

    const { draft } = createTestStores(storage);
    draft.undo();

    const [firstTurn, secondTurn, { situation }] = ROUND.playedTurns;
    expect(draft).toMatchObject({ situation, playedTurns: [firstTurn, secondTurn] });
  });

  it('has the last valid situation after an invalid replacement', () => {
    const storage = createMemoryStorage({ draft: ROUND_RECORD });
    createTestStores(storage).draft.replaceSituation({ ...DEFAULT_SITUATION, discardCount: 35 }, 'paste');

    expect(createTestStores(storage).draft.situation).toEqual(ROUND.situation);
  });

  it('has no undo step from before the last replacement', () => {
    const storage = createMemoryStorage();
    const { draft } = createTestStores(storage);
    draft.applyCommand(setSeat, 'east');
    draft.replaceSituation(ROUND.situation, 'paste');

    expect(createTestStores(storage).draft.canUndo).toBe(false);
  });
});

describe.each([
  ['a truncated draft', '{"schemaVersion":2,"situ'],
  ['a draft with a count out of range', JSON.stringify(createDraftRecord({ discardCount: 35 }))],
  ['a draft of a later release', '{"schemaVersion":3}'],
])('%s', (_description, text) => {
  let storage;
  let stores;
  beforeEach(() => {
    storage = createMemoryStorage({ draft: text });
    stores = createTestStores(storage);
  });

  it('is replaced by the default situation', () => {
    expect(stores.draft.situation).toEqual(DEFAULT_SITUATION);
  });

  it('is reported', () => {
    expect(stores.errors.pendingCodes).toEqual(['invalidDraft']);
  });

  it('is not reported at the next start', () => {
    expect(createTestStores(storage).errors.pendingCodes).toEqual([]);
  });

  it('is kept in the backup', () => {
    expect(storage.getBackupTexts()).toEqual([text]);
  });
});

describe('a damaged history', () => {
  it.each(['turns', 'editSteps'])('in %s keeps the situation', (field) => {
    const storage = createMemoryStorage({ draft: { ...ROUND_RECORD, [field]: [null] } });

    expect(createTestStores(storage)).toMatchObject({
      draft: { situation: ROUND.situation },
      errors: { pendingCodes: ['invalidHistory'] },
    });
  });

  it('is reported when an undo step gives an invalid situation', () => {
    const editSteps = [{ patch: { discardCount: 99 }, playedTurnCount: 3 }];
    const stores = createTestStores(createMemoryStorage({ draft: { ...ROUND_RECORD, editSteps } }));

    stores.draft.undo();

    expect(stores).toMatchObject({ draft: ROUND, errors: { pendingCodes: ['invalidHistory'] } });
  });
});

describe('a failing draft write', () => {
  let stores;
  beforeEach(() => {
    const storage = createMemoryStorage();
    storage.failingKeys.add('draft');
    stores = createTestStores(storage);
    stores.draft.applyCommand(setDiscardCount, 9);
  });

  it('does not block the edit', () => {
    expect(stores.draft.situation.discardCount).toBe(9);
  });

  it('is reported only the first time', () => {
    const firstCodes = stores.errors.takePendingCodes();

    stores.draft.applyCommand(setDiscardCount, 10);

    expect([firstCodes, stores.errors.pendingCodes]).toEqual([['draftWriteFailed'], []]);
  });
});
