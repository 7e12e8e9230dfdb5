import { createSituation, parseTable } from '@test/support/create-situation';

import {
  addCall,
  findAddCallLimit,
  getHandStatus,
  markDealer,
  removeCall,
  setAssumptions,
  setDiscardCount,
  setHandStatus,
  setMode,
  setTileCount,
  setUnseenOverride,
} from './calculator';
import { isOpponentDealer, OPPONENT_POSITIONS } from '../../rules/seats';
import { DEFAULT_SITUATION } from '../situation';
import { countRemainingDraws } from '../wall';

const createCall = (kind) => ({ id: kind, kind, createdAt: '2027-01-08T12:00:00.000Z' });

describe('setDiscardCount', () => {
  it.each([
    [15, 62],
    [5, 102],
  ])('moves a manual unseen count of 98 from discard 6 to %i, giving %i', (discardCount, expected) => {
    expect(setDiscardCount(parseTable('turn 6; unseen 98'), discardCount).unseenOverride).toBe(expected);
  });

  it('stops a manual unseen count at the winning tiles', () => {
    expect(setDiscardCount(parseTable('turn 6; unseen 10'), 15).unseenOverride).toBe(4);
  });

  it.each([
    [10, 31],
    [18, 0],
  ])('moves a manual wall count of 35 from discard 9 to %i, giving %i', (discardCount, expected) => {
    expect(setDiscardCount(parseTable('turn 9; wall 35'), discardCount).round.wallOverride).toBe(expected);
  });

  it('moves a manual unseen count below the winning tiles if a hand is linked', () => {
    expect(setDiscardCount(parseTable('1z; turn 6; unseen 6'), 7).unseenOverride).toBe(2);
  });

  it('passes 18 with an extra turn', () => {
    expect(setDiscardCount(parseTable('seat E; calls extra'), 19).discardCount).toBe(19);
  });

  it('rejects 19 without an extra turn', () => {
    expect(setDiscardCount(DEFAULT_SITUATION, 19)).toBe(DEFAULT_SITUATION);
  });

  it('rejects a count below the pile of a linked hand', () => {
    expect(setDiscardCount(parseTable('1z; discards 123m'), 2).discardCount).toBe(3);
  });

  it('detaches an unlinked hand at a count below its pile', () => {
    const situation = setMode(parseTable('1z; discards 123m'), 'tenpai');

    expect(setDiscardCount(situation, 2)).toMatchObject({ discardCount: 2, isHandDetached: true });
  });

  it('keeps an unlinked hand attached at the count of its pile', () => {
    const situation = setMode(parseTable('1z; turn 5; discards 123m'), 'tenpai');

    expect(setDiscardCount(situation, 3)).toMatchObject({ discardCount: 3, isHandDetached: false });
  });

  it('keeps the turn of a riichi that is at the new count', () => {
    expect(setDiscardCount(parseTable('turn 9; riichi 8'), 8).riichi).toEqual({ discardCount: 8 });
  });

  it('resets the discard class', () => {
    const situation = createSituation({ assumptions: { discardClass: 'safe' } });

    expect(setDiscardCount(situation, 1).assumptions.discardClass).toBe('nonSuji2378');
  });

  it('clears the turn of a riichi that is after the new count', () => {
    expect(setDiscardCount(parseTable('turn 9; riichi 8'), 7).riichi).toEqual({ discardCount: null });
  });
});

describe('an own kan at discard 8', () => {
  const situation = addCall(createSituation({ discardCount: 8 }), createCall('ownKan'));

  it('adds its replacement draw', () => {
    expect(countRemainingDraws(situation)).toBe(10);
  });

  it('gives no draw at discard 17', () => {
    expect(countRemainingDraws(setDiscardCount(situation, 17))).toBe(0);
  });
});

it('removes one call and keeps the others', () => {
  const situation = ['skippedTurn', 'extraTurn', 'ownKan'].map(createCall).reduce(addCall, DEFAULT_SITUATION);

  expect(removeCall(situation, 'extraTurn').calls.map(({ kind }) => kind)).toEqual(['skippedTurn', 'ownKan']);
});

it.each([
  ['ownKan', 'left [1111z] [2222z] [3333z] [4444z]', 'kanCount'],
  ['extraTurn', 'left [1111z] [2222z] [3333z] [4444z]', null],
  ['extraTurn', `calls ${'extra '.repeat(16)}`, 'callCount'],
])('limits a new %s in "%s" by %s', (kind, text, expected) => {
  expect(findAddCallLimit(parseTable(text), kind)).toBe(expected);
});

describe('setMode', () => {
  it.each([
    ['an open hand', true, '123456789m1p [777z]'],
    ['a closed hand', false, '123456789m2399p'],
  ])('unlinks %s with isOpen %s', (_name, isOpen, text) => {
    expect(setMode(parseTable(text), 'iishanten')).toMatchObject({
      counts: { mode: 'iishanten' },
      assumptions: { isOpen },
    });
  });

  it('unlinks a closed hand as closed after an earlier open one', () => {
    const situation = setHandStatus(createSituation(), 'open');
    const linkedSituation = { ...parseTable('123456789m2399p'), assumptions: situation.assumptions };

    expect(setMode(linkedSituation, 'iishanten').assumptions.isOpen).toBe(false);
  });
});

describe('tile counts', () => {
  it('selects the counts source and keeps the tiles', () => {
    expect(setTileCount(parseTable('1234m'), 'iishanten', 12)).toMatchObject({
      source: 'counts',
      counts: { mode: 'iishanten', acceptanceTileCount: 12, winningTileCount: 4 },
      hand: { concealedTiles: ['1m', '2m', '3m', '4m'] },
    });
  });

  it.each([
    ['accepts an increase to the unseen tiles', 9, 10, 10],
    ['rejects an increase above the unseen tiles', 10, 11, 10],
    ['accepts a decrease that leaves a conflict', 20, 19, 19],
  ])('%s', (_name, winningTileCount, newCount, expected) => {
    const situation = createSituation({ unseenOverride: 10, counts: { winningTileCount } });

    expect(setTileCount(situation, 'tenpai', newCount).counts.winningTileCount).toBe(expected);
  });

  it.each([
    ['accepts an unseen count equal to the winning tiles', 5, 4, 4],
    ['rejects an unseen count below the winning tiles', 4, 3, 4],
    ['accepts a higher unseen count that leaves a conflict', 2, 3, 3],
    ['returns the unseen count to Auto', 4, null, null],
  ])('%s', (_name, unseenOverride, newCount, expected) => {
    expect(setUnseenOverride(createSituation({ unseenOverride }), newCount).unseenOverride).toBe(expected);
  });
});

describe('the dealer', () => {
  it.each(OPPONENT_POSITIONS)('is not %s by default', (position) => {
    expect(isOpponentDealer(DEFAULT_SITUATION.seat, position)).toBe(false);
  });

  it.each([
    ['left', 'south'],
    ['across', 'west'],
    ['right', 'north'],
  ])('at %s makes the player %s', (position, expected) => {
    expect(markDealer(DEFAULT_SITUATION, position).seat).toBe(expected);
  });
});

it.each([
  ['open', 'riichi'],
  ['riichi', 'open'],
  ['riichi', 'closed'],
  ['open', 'closed'],
])('changes the hand status from %s to %s', (firstStatus, secondStatus) => {
  const situation = setHandStatus(DEFAULT_SITUATION, firstStatus);

  expect(getHandStatus(setHandStatus(situation, secondStatus))).toBe(secondStatus);
});

it('rejects a riichi for a linked hand with a called meld', () => {
  expect(setHandStatus(parseTable('123456789m1p [777z]'), 'riichi').riichi).toBeNull();
});

it.each([
  ['a linked closed hand in tenpai', parseTable('123456789m2399p')],
  ['manual counts beside an open hand', setMode(parseTable('123456789m1p [777z]'), 'tenpai')],
])('accepts a riichi for %s', (_name, situation) => {
  expect(setHandStatus(situation, 'riichi').riichi).toEqual({ discardCount: null });
});

it('changes one assumption and keeps the others', () => {
  const situation = createSituation({ assumptions: { fu: 40, discardClass: 'safe' } });

  expect(setAssumptions(situation, { han: 5 }).assumptions).toMatchObject({
    han: 5,
    fu: 40,
    discardClass: 'safe',
  });
});
