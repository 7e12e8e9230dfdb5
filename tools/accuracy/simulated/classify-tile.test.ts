import { getTileIndex } from '@/domain/tiles/tile';
import { createDiscards, createTable } from '@test/support/simulated-table';

import { classifyTile } from './classify-tile';

describe('classifyTile', () => {
  const { east, south } = createTable('1456m1457p6s2233z', { discards: createDiscards('123m4p39s') }).players;

  it.each([
    ['1m', 'safe'],
    ['4m', 'halfSuji46Outer'],
    ['5m', 'halfSuji5'],
    ['6m', 'halfSuji46Inner'],
    ['1p', 'suji19'],
    ['7p', 'suji37'],
    ['5p', 'noSuji5'],
    ['6s', 'doubleSuji46'],
    ['2z', 'yakuhaiUnseen2'],
    ['3z', 'guestWindUnseen2'],
  ])('classifies %s as %s', (tile, expected) => {
    expect(classifyTile(east, south, getTileIndex(tile))).toBe(expected);
  });
});
