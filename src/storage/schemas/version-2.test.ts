import { DISCARD_CLASSES } from '@/domain/situation/hand-assumptions';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { createCalls } from '@test/support/create-situation';
import { createSituationRecord } from '@test/support/stored-records';

import { situationRecordSchema } from './version-2';
import { applySituationPatch } from '../situation-patch';

const RECORD = createSituationRecord();
const THIRTEEN_TILES = ['1m', '2m', '3m', '4m', '5m', '6m', '7m', '8m', '9m', '1p', '2p', '3p', '1z'];
const DRAGON_PON = { kind: 'pon', tiles: ['7z', '7z', '7z'] };

describe('situationRecordSchema', () => {
  it.each([
    ['an empty id', { id: '' }],
    ['a blank name', { name: ' ' }],
    ['a name of 41 code points', { name: '🀄'.repeat(41) }],
    ['a note of 501 code points', { note: 'a'.repeat(501) }],
    ['an impossible date', { createdAt: '2027-13-40T00:00:00.000Z' }],
    ['a history without turns', { history: { id: 'a', turnCount: 0 } }],
  ])('rejects %s', (_description, changes) => {
    expect(situationRecordSchema.allows({ ...RECORD, ...changes })).toBe(false);
  });

  it('counts the length of a name in code points', () => {
    expect(situationRecordSchema.allows({ ...RECORD, name: '🀄'.repeat(40) })).toBe(true);
  });
});

describe('a stored situation', () => {
  it.each(['8z', '0z', '10m', '1M', '', 'constructor', 5, null, ['1m']].map((tile) => [tile]))(
    'is rejected with the tile %j',
    (tile) => {
      expect(applySituationPatch({ hand: { seenTiles: ['1m', tile] } })).toBeNull();
    },
  );

  it.each([
    ['an unknown field', { constructor: {} }],
    ['a section that is not an object', { round: [] }],
    ['a discard count of 35', { discardCount: 35 }],
    ['a fractional count', { counts: { winningTileCount: 1.5 } }],
    ['an unknown mode', { counts: { mode: 'sanma' } }],
    ['17 calls', { calls: createCalls(Array(17).fill('extraTurn')) }],
    ['5 kan calls', { calls: createCalls(['ownKan', ...Array(4).fill('opponentKan')]) }],
    ['15 hand tiles', { hand: { concealedTiles: [...THIRTEEN_TILES, '2z', '3z'] } }],
    ['an implied meld beside 13 tiles', { hand: { concealedTiles: THIRTEEN_TILES }, impliedMeldCount: 1 }],
    ['a chi across two suits', { hand: { melds: [{ kind: 'chi', tiles: ['8m', '9m', '1p'] }] } }],
    ['a chi of honors', { hand: { melds: [{ kind: 'chi', tiles: ['1z', '2z', '3z'] }] } }],
    ['a pon of two kinds', { opponents: { left: { melds: [{ kind: 'pon', tiles: ['1m', '1m', '2m'] }] } } }],
    [
      'a fifth copy across areas',
      { hand: { seenTiles: ['5m', '5m', '5m', '5m'] }, round: { doraIndicators: ['0m'] } },
    ],
    ['an invalid passed tile', { opponents: { right: { passedTiles: ['8z'] } } }],
    ['a riichi tile outside the pile', { opponents: { left: { riichiDiscardIndex: 0 } } }],
    ['a called discard outside the pile', { opponents: { across: { calledDiscardIndexes: [0] } } }],
    ['the hand source without a whole hand', { source: 'hand' }],
    ['a replacement draw without a whole hand', { pendingStep: { kind: 'replacementDraw' } }],
    ['a call of an unknown kind', { calls: createCalls(['pon']) }],
    ['a riichi after discard 35', { riichi: { discardCount: 35 } }],
    ['a meld without tiles', { hand: { melds: [{ kind: 'pon' }] } }],
    [
      'a pending discard after a call that no meld holds',
      {
        hand: { concealedTiles: [...THIRTEEN_TILES, '7z'] },
        pendingStep: { kind: 'discardAfterCall', calledTile: '7z' },
      },
    ],
    [
      'a pending discard without a whole hand',
      { hand: { melds: [DRAGON_PON] }, pendingStep: { kind: 'discardAfterCall', calledTile: '7z' } },
    ],
    ['a plan with an invalid tile', { selectedPlan: { action: 'dama', discardTile: '8z' } }],
  ])('is rejected with %s', (_description, changes) => {
    expect(applySituationPatch(changes)).toBeNull();
  });

  it.each([
    ['16 calls', { calls: createCalls(Array(16).fill('extraTurn')) }],
    ['4 kan calls', { calls: createCalls(['ownKan', 'ownKan', 'opponentKan', 'opponentKan']) }],
    [
      'a pending replacement draw',
      { hand: { concealedTiles: THIRTEEN_TILES }, pendingStep: { kind: 'replacementDraw' } },
    ],
    ['an unsorted chi', { hand: { melds: [{ kind: 'chi', tiles: ['0m', '4m', '6m'] }] } }],
  ])('is accepted with %s', (_description, changes) => {
    expect(applySituationPatch(changes)).toMatchObject(changes);
  });

  it.each(DISCARD_CLASSES)('is accepted with the discard class %s', (discardClass) => {
    expect(applySituationPatch({ assumptions: { discardClass } })).not.toBeNull();
  });

  // After a change to the app's defaults, state the previous ones here: the stored defaults are frozen.
  it('has the default of each field that it omits', () => {
    expect(applySituationPatch({})).toEqual(DEFAULT_SITUATION);
  });

  it('does not count a called discard as a copy', () => {
    const hand = { melds: [{ kind: 'openKan', tiles: ['7z', '7z', '7z', '7z'] }] };
    const left = { discardedTiles: ['7z'], calledDiscardIndexes: [0] };

    expect(applySituationPatch({ hand, opponents: { left } })).not.toBeNull();
  });
});
