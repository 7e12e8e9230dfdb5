import { parseTable } from '@test/support/create-situation';

import {
  addOpponentDiscard,
  addOpponentMeld,
  addPassedTile,
  removeFromOpponent,
  setOpponentState,
  setRiichiDiscard,
  toggleOpponentDiscardCalled,
} from './opponents';

const PON = { kind: 'pon', tile: '7z', hasRedFive: false };
const CHI = { kind: 'chi', tile: '1m', hasRedFive: false };
const CLOSED_KAN = { kind: 'closedKan', tile: '7z', hasRedFive: false };

describe('setOpponentState', () => {
  it('changes one opponent only', () => {
    expect(setOpponentState(parseTable('left folded; right suspected'), 'across', 'riichi')).toEqual(
      parseTable('left folded; across riichi; right suspected'),
    );
  });

  it('keeps the riichi tile and the passed tiles when riichi is set again', () => {
    const situation = parseTable('left riichi 1m*2m passed 3m');

    expect(setOpponentState(situation, 'left', 'riichi')).toBe(situation);
  });

  it('keeps the passed tiles of an opponent who was not in riichi', () => {
    expect(setOpponentState(parseTable('left passed 3m'), 'left', 'suspected')).toEqual(
      parseTable('left suspected passed 3m'),
    );
  });

  it('removes the riichi tile and the passed tiles with the riichi', () => {
    expect(setOpponentState(parseTable('left riichi 1m*2m passed 3m'), 'left', 'normal')).toEqual(
      parseTable('left 1m2m'),
    );
  });
});

it.each([
  ['appends a discard', addOpponentDiscard, 'left 1m', '2m', 'left 1m2m'],
  ['rejects a discard that is a fifth copy', addOpponentDiscard, 'seen 1111m', '1m', 'seen 1111m'],
  ['marks the riichi tile and sets the state', setRiichiDiscard, 'left 123m', 1, 'left riichi 1m2m*3m'],
  ['rejects a riichi tile beyond the pile', setRiichiDiscard, 'left 123m', 3, 'left 123m'],
  ['marks one discard as called', toggleOpponentDiscardCalled, 'left 1m^2m3m', 1, 'left 1m^2m^3m'],
  ['removes one called mark', toggleOpponentDiscardCalled, 'left 1m^2m^3m', 0, 'left 1m2m^3m'],
  [
    'passes a tile whose four copies are seen',
    addPassedTile,
    'seen 1111m',
    '1m',
    'seen 1111m; left passed 1m',
  ],
  ['passes each kind once', addPassedTile, 'left passed 5m', '0m', 'left passed 5m'],
])('%s', (_name, command, text, argument, expected) => {
  expect(command(parseTable(text), 'left', argument)).toEqual(parseTable(expected));
});

describe('addOpponentMeld', () => {
  it.each([
    ["marks an opponent's last discard as called", 'left 127z', PON, 'left 1z2z7z^; right [777z]'],
    ["marks the player's last discard as called", '7z; discards 7z', PON, '7z; discards 7z^; right [777z]'],
    ['marks no earlier discard', 'left 71z', PON, 'left 71z; right [777z]'],
    ["marks no discard of the caller's own pile", 'right 7z', PON, 'right 7z [777z]'],
    ['keeps the mark of a discard that is already called', 'discards 7z^', PON, 'discards 7z^; right [777z]'],
    ["marks no discard of the player's outside the meld", 'discards 1z', PON, 'discards 1z; right [777z]'],
    ['rejects a closed kan of a discarded kind', 'left 7z', CLOSED_KAN, 'left 7z'],
    ['takes a chi from the preceding player', 'discards 2m', CHI, 'discards 2m^; right [123m]'],
    ['takes no chi from another player', 'left 2m', CHI, 'left 2m; right [123m]'],
  ])('%s', (_name, text, meld, expected) => {
    expect(addOpponentMeld(parseTable(text), 'right', meld)).toEqual(parseTable(expected));
  });
});

describe('removeFromOpponent', () => {
  it.each([
    ['a discard before the riichi tile', '1m2m*3m', 'discards', 0, '2m*3m'],
    ['a discard before a default riichi tile', '123m', 'discards', 0, '23m'],
    ['the riichi tile', '1m2m*3m', 'discards', 1, '1m3m'],
    ['a discard after the riichi tile', '1m2m*3m', 'discards', 2, '1m2m*'],
    ['a passed tile', '1m* passed 123p', 'passedTiles', 0, '1m* passed 23p'],
    ['a meld', '(1111z) (2222z)', 'melds', 1, '(1111z)'],
  ])('removes %s', (_name, tiles, area, index, expected) => {
    expect(removeFromOpponent(parseTable(`left riichi ${tiles}`), 'left', area, index)).toEqual(
      parseTable(`left riichi ${expected}`),
    );
  });
});
