import { getTileKind } from '@/domain/tiles/tile';
import { createDiscards, createTable } from '@test/support/simulated-table';

import { listWinningKinds } from './win-rules';

const NO_YAKU_HAND = '111456m789p2399s';

function listWinningTiles(notation, winType, playerOverrides = {}) {
  const table = createTable(notation);
  return listWinningKinds(table, { ...table.players.east, ...playerOverrides }, winType).map(getTileKind);
}

describe('listWinningKinds', () => {
  it('allows ron on the whole wait of a riichi', () => {
    expect(listWinningTiles(NO_YAKU_HAND, 'ron', { status: 'riichi' })).toEqual(['1s', '4s']);
  });

  it('allows ron without riichi for a hand with pinfu', () => {
    expect(listWinningTiles('123456m789p2399s', 'ron')).toEqual(['1s', '4s']);
  });

  it.each([
    ['discarded', { discards: createDiscards('1s') }],
    ['passed', { passedTiles: ['1s'] }],
  ])('allows no ron after one winning tile was %s', (_title, overrides) => {
    expect(listWinningTiles(NO_YAKU_HAND, 'ron', { status: 'riichi', ...overrides })).toEqual([]);
  });

  it('allows no ron without a yaku', () => {
    expect(listWinningTiles(NO_YAKU_HAND, 'ron')).toEqual([]);
  });

  it('allows tsumo for any closed hand', () => {
    expect(listWinningTiles(NO_YAKU_HAND, 'tsumo')).toEqual(['1s', '4s']);
  });
});
