import { listTiles } from '@test/support/hand-notation';

import { calculateShanten, findAcceptedTiles, findBestDiscards } from './analyze-counts';
import { countCopies } from '../tiles/tile';

/** Frozen, so that any write to the counts fails the test. */
const createCounts = (text) => Object.freeze(countCopies(listTiles(text)));

it.each([
  ['123m456p789s11222z', -1],
  ['23m123456p789s11z', 0],
  ['147m258p369s1234z', 6],
])('calculates the shanten of %s', (text, expected) => {
  expect(calculateShanten(createCounts(text))).toBe(expected);
});

it('finds the winning tiles', () => {
  expect(findAcceptedTiles(createCounts('23m123456p789s11z'))).toEqual({
    shanten: 0,
    acceptedTileIndexes: [0, 3],
  });
});

it('does not accept a tile whose copies are all in melds', () => {
  const { acceptedTileIndexes } = findAcceptedTiles(createCounts('23m456p789s11z'), createCounts('1111m'));

  expect(acceptedTileIndexes).toEqual([3]);
});

it('finds the best discards with their accepted tiles', () => {
  expect(findBestDiscards(createCounts('245m123456p789s11z'))).toEqual({
    shanten: 0,
    discards: [
      { tileIndex: 1, acceptedTileIndexes: [2, 5] },
      { tileIndex: 4, acceptedTileIndexes: [2] },
    ],
  });
});

it('finds no discard in a complete hand', () => {
  expect(findBestDiscards(createCounts('123m456p789s11222z'))).toEqual({ shanten: -1, discards: [] });
});
