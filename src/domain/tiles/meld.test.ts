import { listTiles } from '@test/support/hand-notation';

import { createMeld } from './meld';

it.each([
  ['chi', '7s', false, '789s'],
  ['pon', '5p', false, '555p'],
  ['openKan', '1z', false, '1111z'],
  ['closedKan', '5m', true, '0555m'],
  ['chi', '4p', true, '406p'],
  ['chi', '1p', true, '123p'],
  ['pon', '5z', true, '555z'],
  ['pon', '0s', false, '055s'],
])('creates a %s from %s with hasRedFive %s as %s', (kind, tile, hasRedFive, expected) => {
  expect(createMeld({ kind, tile, hasRedFive })).toEqual({ kind, tiles: listTiles(expected) });
});

it.each(['8m', '9s', '1z'])('rejects a chi from %s', (tile) => {
  expect(createMeld({ kind: 'chi', tile, hasRedFive: false })).toBeNull();
});
