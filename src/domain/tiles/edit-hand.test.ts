import { createHand, listTiles } from '@test/support/hand-notation';

import { addMeld, addTile, removeHandEntry } from './edit-hand';
import { EMPTY_HAND } from './hand';

describe.each(['concealedTiles', 'discardedTiles', 'seenTiles'])('editing %s', (area) => {
  const hand = Object.freeze({ ...EMPTY_HAND, [area]: Object.freeze(['9s', '1m', '9s']) });

  it('appends a tile', () => {
    expect(addTile(hand, area, '0p')).toEqual({ ...EMPTY_HAND, [area]: ['9s', '1m', '9s', '0p'] });
  });

  it('removes only the tile at the index', () => {
    expect(removeHandEntry(hand, area, 2)).toEqual({ ...EMPTY_HAND, [area]: ['9s', '1m'] });
  });

  it('refuses a fifth copy across all areas', () => {
    expect(addTile(createHand('5m [345m]', { discarded: '5m', seen: '5m' }), area, '0m')).toBeNull();
  });
});

describe('a hand of 14 tiles', () => {
  const hand = createHand('123456789m11p [777z]');

  it('refuses another concealed tile', () => {
    expect(addTile(hand, 'concealedTiles', '1z')).toBeNull();
  });

  it('still takes a seen tile', () => {
    expect(addTile(hand, 'seenTiles', '1z').seenTiles).toEqual(['1z']);
  });
});

describe('addMeld', () => {
  it.each([
    ['chi', '7s', false, '789s'],
    ['pon', '5p', false, '555p'],
    ['openKan', '1z', false, '1111z'],
    ['closedKan', '5m', true, '0555m'],
    ['chi', '4p', true, '406p'],
    ['chi', '1p', true, '123p'],
    ['pon', '5z', true, '555z'],
    ['pon', '0s', false, '055s'],
  ])('builds a %s from %s with hasRedFive %s as %s', (kind, tile, hasRedFive, expected) => {
    expect(addMeld(EMPTY_HAND, { kind, tile, hasRedFive }).melds).toEqual([
      { kind, tiles: listTiles(expected) },
    ]);
  });

  it.each(['8m', '9s', '1z'])('refuses a chi from %s', (tile) => {
    expect(addMeld(EMPTY_HAND, { kind: 'chi', tile, hasRedFive: false })).toBeNull();
  });

  it('refuses a meld that needs a fifth copy', () => {
    expect(addMeld(createHand('11m'), { kind: 'pon', tile: '1m', hasRedFive: false })).toBeNull();
  });

  it('refuses a meld beside 12 tiles', () => {
    expect(addMeld(createHand('123456789m123p'), { kind: 'pon', tile: '1z', hasRedFive: false })).toBeNull();
  });

  it('takes a kan beside 11 tiles', () => {
    const hand = addMeld(createHand('123456789m11p'), { kind: 'openKan', tile: '1z', hasRedFive: false });

    expect(hand.melds).toHaveLength(1);
  });
});

it('removes only the meld at the index', () => {
  expect(removeHandEntry(createHand('1m [123p] [777z]'), 'melds', 0)).toEqual(createHand('1m [777z]'));
});
