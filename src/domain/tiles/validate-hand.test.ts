import { createHand, listTiles } from '@test/support/hand-notation';

import { EMPTY_HAND } from './hand';
import { findHandError } from './validate-hand';

const createMeldHand = (kind, text) => ({ ...EMPTY_HAND, melds: [{ kind, tiles: listTiles(text) }] });

it('accepts an empty hand', () => {
  expect(findHandError(EMPTY_HAND)).toBeNull();
});

it("accepts a meld's tiles in any order", () => {
  expect(findHandError(createMeldHand('chi', '604p'))).toBeNull();
});

it('reports a fifth copy across all areas, naming the plain five', () => {
  const hand = createHand('05p [345p]', { discarded: '5p', seen: '0p' });

  expect(findHandError(hand)).toEqual({ code: 'fifthCopy', tile: '5p' });
});

it('reports more than 14 tiles', () => {
  const hand = { ...createMeldHand('openKan', '1111z'), concealedTiles: listTiles('123456789m123p') };

  expect(findHandError(hand)).toEqual({ code: 'tooManyTiles', tileCount: 15 });
});

it.each([
  ['chi', '[135m]'],
  ['chi', '[89m1p]'],
  ['chi', '[123z]'],
  ['chi', '[111m]'],
  ['pon', '[123m]'],
  ['pon', '[1111m]'],
  ['pon', '[]'],
  ['openKan', '[111m]'],
  ['closedKan', '(1112m)'],
])('reports the %s %s as invalid', (kind, meld) => {
  expect(findHandError(createMeldHand(kind, meld))).toEqual({ code: 'invalidMeld', meld });
});
