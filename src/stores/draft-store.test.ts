import { autorun } from 'mobx';
import { times } from 'remeda';

import { setDiscardCount, setSeat, setUnseenOverride } from '@/domain/situation/commands/calculator';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { createSituation, parseTable } from '@test/support/create-situation';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { playSampleRound } from '@test/support/played-round';
import { createDraftRecord } from '@test/support/stored-records';

const TENPAI = parseTable('234678m35p23455s; turn 8');
const IN_RIICHI = parseTable('222678m35p23455s; turn 8; riichi');
const ROUND = playSampleRound(3);

function createDraft(situation = {}, overrides = {}) {
  return createTestStores(createMemoryStorage({ draft: createDraftRecord(situation, overrides) })).draft;
}

function createLinkedRoundDraft() {
  return createDraft(ROUND.situation, { playedTurns: ROUND.playedTurns, savedSituationId: 'first' });
}

describe('applyCommand', () => {
  it('passes its arguments to the command', () => {
    const draft = createDraft();

    draft.applyCommand(setDiscardCount, 9);

    expect(draft.situation.discardCount).toBe(9);
  });

  it('returns false for a rejected command', () => {
    expect(createDraft().applyCommand(setDiscardCount, -1)).toBe(false);
  });

  it('adds no undo step for a rejected command', () => {
    const draft = createDraft();

    draft.applyCommand(setDiscardCount, -1);

    expect(draft.canUndo).toBe(false);
  });

  it('does not notify the observers of other fields, nor does its undo', () => {
    const draft = createDraft();
    const readOtherFields = jest.fn(() => [draft.fields.opponents, draft.fields.hand]);
    autorun(readOtherFields);

    draft.applyCommand(setSeat, 'east');
    draft.undo();

    expect(readOtherFields).toHaveBeenCalledTimes(1);
  });
});

describe('playing a turn', () => {
  it('records the discard with the situation before it', () => {
    const draft = createDraft(TENPAI);

    draft.playDraw('7z');
    const { situation } = draft;
    draft.playDiscard({ tile: '7z', declaresRiichi: true });

    expect(draft.playedTurns).toEqual([{ situation, discard: { tile: '7z', declaresRiichi: true } }]);
  });

  it('returns false for a draw into a hand of 14 tiles', () => {
    expect(createDraft(parseTable('222678m35p23455s+7z; riichi')).playDraw('1z')).toBe(false);
  });

  it('records nothing for a tile that is not in the hand', () => {
    const draft = createDraft(TENPAI);

    draft.playDraw('7z');
    draft.playDiscard({ tile: '1z', declaresRiichi: false });

    expect(draft.playedTurns).toEqual([]);
  });

  it.each([
    ['discards a tile that does not win', '7z', ['7z']],
    ['keeps a winning tile', '4p', []],
    ['keeps a tile that allows a kan', '2m', []],
  ])('in riichi %s', (_title, tile, expectedDiscards) => {
    const draft = createDraft(IN_RIICHI);

    draft.playDraw(tile);

    expect(draft.situation.hand.discardedTiles).toEqual(expectedDiscards);
  });
});

describe('undo', () => {
  it('reverts only the last of several edits', () => {
    const draft = createDraft();
    draft.applyCommand(setDiscardCount, 9);
    draft.applyCommand(setSeat, 'east');

    draft.undo();

    expect(draft.situation).toEqual(createSituation({ discardCount: 9 }));
  });

  it('is available for played turns without edit steps', () => {
    expect(createLinkedRoundDraft().canUndo).toBe(true);
  });

  it('reverts a draw and its forced discard together', () => {
    const draft = createDraft(IN_RIICHI);
    draft.playDraw('7z');

    draft.undo();

    expect(draft).toMatchObject({ situation: IN_RIICHI, playedTurns: [] });
  });

  it('removes only the last played turn', () => {
    const draft = createLinkedRoundDraft();
    draft.playDraw('6z');
    draft.playDiscard({ tile: '6z', declaresRiichi: false });

    draft.undo();

    expect(draft.playedTurns).toEqual(ROUND.playedTurns);
  });

  it('keeps the last 300 steps', () => {
    const draft = createDraft();
    times(310, (index) => draft.applyCommand(setUnseenOverride, 10 + (index % 100)));

    times(310, () => draft.undo());

    expect(draft.situation.unseenOverride).toBe(19);
  });

  it('keeps the link of a later save when it reverts an edit', () => {
    const draft = createDraft();
    draft.applyCommand(setDiscardCount, 9);
    draft.linkSavedSituation('first');

    draft.undo();

    expect(draft.savedSituationId).toBe('first');
  });
});

describe('a replacement', () => {
  it('clears the played turns and the link', () => {
    const draft = createLinkedRoundDraft();

    draft.replaceSituation(TENPAI, 'paste');

    expect(draft).toMatchObject({ situation: TENPAI, playedTurns: [], savedSituationId: null });
  });

  it.each([
    ['reset', (draft) => draft.replaceSituation(DEFAULT_SITUATION, 'reset')],
    ['load', (draft) => draft.loadSavedSituation({ id: 'second', situation: TENPAI }, [])],
  ])('by a repeated %s is reverted by one undo, with the turns and the link', (_reason, replace) => {
    const draft = createLinkedRoundDraft();
    replace(draft);
    replace(draft);

    draft.undo();

    expect(draft).toMatchObject({ ...ROUND, savedSituationId: 'first' });
  });

  it('is reported with its reason', () => {
    const draft = createDraft();

    draft.replaceSituation(TENPAI, 'paste');

    expect(draft.lastReplacement).toEqual({ reason: 'paste' });
  });

  it('is no longer reported after an edit', () => {
    const draft = createDraft();
    draft.replaceSituation(TENPAI, 'paste');

    draft.playDraw('7z');

    expect(draft.lastReplacement).toBeNull();
  });

  it('by a saved situation shows its result without Calculate', () => {
    const { draft } = createTestStores();

    draft.loadSavedSituation({ id: 'first', situation: TENPAI }, []);

    expect(draft.hasCalculated).toBe(true);
  });
});
