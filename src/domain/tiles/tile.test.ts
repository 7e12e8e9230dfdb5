import { getTileIndex, getTileKind, getTileRank, sortTiles } from './tile';

it.each([
  ['1m', 0],
  ['0m', 4],
  ['1p', 9],
  ['9s', 26],
  ['7z', 33],
])('gives %s the index %i', (tile, expected) => {
  expect(getTileIndex(tile)).toBe(expected);
});

it('gives a red five the rank 5', () => {
  expect(getTileRank('0s')).toBe(5);
});

it('gives the plain five as the kind at its index', () => {
  expect(getTileKind(13)).toBe('5p');
});

it.each([-1, 34, 1.5])('rejects the index %d', (tileIndex) => {
  expect(() => getTileKind(tileIndex)).toThrow(RangeError);
});

it('sorts a copy by suit and rank, with a red five before the plain fives', () => {
  const tiles = Object.freeze(['1z', '5p', '0p', '1s', '4p', '9m']);

  expect(sortTiles(tiles)).toEqual(['9m', '4p', '0p', '5p', '1s', '1z']);
});
