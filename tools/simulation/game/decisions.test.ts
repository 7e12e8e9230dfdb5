import { getTileIndex, TILE_KINDS } from '@/domain/tiles/tile';
import { parseTileIndexes } from '@test/support/parse-tile-indexes';

import { chooseCall, listChiCalls, listPonCalls } from './choose-call';
import { chooseDiscard } from './choose-discard';
import { estimateDanger } from './estimate-danger';
import { createPlayer } from './player';
import { dealTable, drawTile } from './table';
import { listRonTiles, listTsumoTiles } from './win-rules';
import { createGenerator } from '../random';

/** A table with `notation` as East's hand and `southOverrides` applied to South. */
function createTable(notation, southOverrides = {}) {
  const table = dealTable(createGenerator(1));
  table.players.east = createPlayer('east', parseTileIndexes(notation));
  Object.assign(table.players.south, southOverrides);
  return table;
}

function drawAndDiscard(table, tileName) {
  const player = table.players.east;
  table.liveWall.push(getTileIndex(tileName));
  const { tile, status } = chooseDiscard(table, player, drawTile(table, player));
  return { tile: TILE_KINDS[tile], status };
}

function offerTile(table, tileName) {
  const player = table.players.east;
  const tile = getTileIndex(tileName);
  return chooseCall(table, player, [...listPonCalls(player, tile), ...listChiCalls(player, tile)]);
}

const TENPAI_HAND = '123456m789p2399s';

describe('chooseDiscard', () => {
  const riichiOpponent = { status: 'riichi', discardedTiles: parseTileIndexes('2m') };

  it('discards for the widest acceptance', () => {
    expect(drawAndDiscard(createTable('123456m78p2399s1z'), '7p')).toEqual({ tile: '1z', status: 'pushing' });
  });

  it('declares riichi on the wider wait', () => {
    expect(drawAndDiscard(createTable('123456m789p3599s'), '2s')).toEqual({ tile: '5s', status: 'riichi' });
  });

  it('declares no riichi without a draw left', () => {
    const table = { ...createTable(TENPAI_HAND), liveWall: parseTileIndexes('123z') };

    expect(drawAndDiscard(table, '4z').status).toBe('pushing');
  });

  it('breaks a set for a safe tile when far from tenpai against a riichi', () => {
    const table = createTable('123m58m147p258s12z', riichiOpponent);

    expect(drawAndDiscard(table, '9p')).toEqual({ tile: '2m', status: 'folded' });
  });

  it('folds a narrow iishanten against a riichi', () => {
    expect(drawAndDiscard(createTable('123456m89p1299s1z', riichiOpponent), '2z').status).toBe('folded');
  });

  it('pushes a wide iishanten against a riichi', () => {
    expect(drawAndDiscard(createTable('123456m78p2399s1z', riichiOpponent), '2z').status).toBe('pushing');
  });
});

describe('chooseCall', () => {
  it.each([
    ['a yakuhai pon', '123m468p1399s155z', '5z', '55z'],
    ['a chi for all simples', '234m4688p3467s19m', '5p', '46p'],
    ['a chi with a terminal beside a yakuhai triplet', '12m4688p346s1555z', '3m', '12m'],
  ])('makes %s', (_title, notation, tileName, ownTiles) => {
    expect(offerTile(createTable(notation), tileName).ownTiles).toEqual(parseTileIndexes(ownTiles));
  });

  it.each([
    ['a pon of a wind that is not yakuhai', '123m468p1399s133z', '3z'],
    ['a chi that leaves no yaku', '12m4688p3467s123z', '3m'],
    ['a chi that does not lower shanten', '234m4688p3467s19p', '5m'],
  ])('declines %s', (_title, notation, tileName) => {
    expect(offerTile(createTable(notation), tileName)).toBeNull();
  });
});

describe('estimateDanger', () => {
  const { east, south } = createTable(TENPAI_HAND, { discardedTiles: parseTileIndexes('4p') }).players;
  const estimateTile = (tileName) => estimateDanger(east, [south], getTileIndex(tileName));

  it("is 0 for a tile in the opponent's discards", () => {
    expect(estimateTile('4p')).toBe(0);
  });

  it('counts only single and pair waits for a suji terminal', () => {
    expect(estimateTile('1p')).toBe(4 + 6);
  });
});

describe('winning tiles', () => {
  const damaPlayer = createPlayer('east', parseTileIndexes(TENPAI_HAND));
  const riichiPlayer = { ...damaPlayer, status: 'riichi' };

  it('allows ron on the whole wait of a riichi', () => {
    expect(listRonTiles(riichiPlayer)).toEqual(parseTileIndexes('14s'));
  });

  it.each(['discardedTiles', 'passedTiles'])('allows no ron with one winning tile in %s', (field) => {
    expect(listRonTiles({ ...riichiPlayer, [field]: parseTileIndexes('1s') })).toEqual([]);
  });

  it('allows no ron without a yaku', () => {
    expect(listRonTiles(damaPlayer)).toEqual([]);
  });

  it('allows tsumo for any closed hand', () => {
    expect(listTsumoTiles(damaPlayer)).toEqual(parseTileIndexes('14s'));
  });
});
