import { getTileIndex } from '@/domain/tiles/tile';
import { listTiles } from '@test/support/hand-notation';
import { createDiscards, createTable } from '@test/support/simulated-table';

import { estimateDanger } from './estimate-danger';
import { NEVER_FOLD_STRATEGY, RULE_BASED_STRATEGY } from './strategy';
import { drawTile } from './table';

const TENPAI_HAND = '123456m789p2399s';
const RIICHI_OPPONENT = { status: 'riichi', discards: createDiscards('2m') };

function drawAndDiscard(table, drawnTile, strategy = RULE_BASED_STRATEGY) {
  table.liveWall.push(drawnTile);
  drawTile(table, table.players.east);
  const { tile, status } = strategy.chooseDiscard(table, table.players.east);
  return { tile, status };
}

function offerTile(table, tile, position = 'left') {
  return RULE_BASED_STRATEGY.chooseCall(table, table.players.east, { tile, position });
}

describe('the rule-based discard', () => {
  it('keeps the widest acceptance', () => {
    expect(drawAndDiscard(createTable('123456m78p2399s1z'), '7p')).toEqual({ tile: '1z', status: 'pushing' });
  });

  it('declares riichi on the wider wait', () => {
    expect(drawAndDiscard(createTable('123456m789p3599s'), '2s')).toEqual({ tile: '5s', status: 'riichi' });
  });

  it('declares no riichi without a draw left', () => {
    const table = { ...createTable(TENPAI_HAND), liveWall: listTiles('123z') };

    expect(drawAndDiscard(table, '4z').status).toBe('pushing');
  });

  it('keeps a red five in preference to a plain one', () => {
    expect(drawAndDiscard(createTable(TENPAI_HAND), '0m').tile).toBe('5m');
  });

  it('keeps the dora among equal discards', () => {
    const table = { ...createTable('123456m78p2399s2z'), doraIndicators: ['1z'] };

    expect(drawAndDiscard(table, '3z').tile).toBe('3z');
  });

  it('breaks a set for a safe tile when far from tenpai against a riichi', () => {
    expect(drawAndDiscard(createTable('123m58m147p258s12z', RIICHI_OPPONENT), '9p')).toEqual({
      tile: '2m',
      status: 'folded',
    });
  });

  it('folds a narrow iishanten against a riichi', () => {
    expect(drawAndDiscard(createTable('123456m89p1299s1z', RIICHI_OPPONENT), '2z').status).toBe('folded');
  });

  it('pushes a wide iishanten against a riichi', () => {
    expect(drawAndDiscard(createTable('123456m78p2399s1z', RIICHI_OPPONENT), '2z').status).toBe('pushing');
  });
});

describe('the control', () => {
  it('pushes a hand far from tenpai against a riichi', () => {
    const table = createTable('123m58m147p258s12z', RIICHI_OPPONENT);

    expect(drawAndDiscard(table, '9p', NEVER_FOLD_STRATEGY).status).toBe('pushing');
  });
});

describe('the rule-based call', () => {
  it.each([
    ['a yakuhai pon', '123m468p1399s155z', '5z', '55z'],
    ['a chi for all simples', '234m4688p3467s19m', '5p', '46p'],
    ['a chi with a terminal beside a yakuhai triplet', '12m4688p346s1555z', '3m', '12m'],
  ])('makes %s', (_title, notation, tile, expectedTiles) => {
    expect(offerTile(createTable(notation), tile).handTiles).toEqual(listTiles(expectedTiles));
  });

  it.each([
    ['a pon of a wind that is not yakuhai', '123m468p1399s133z', '3z', 'left'],
    ['a chi that leaves no yaku', '12m4688p3467s123z', '3m', 'left'],
    ['a chi that does not lower shanten', '234m4688p3467s19p', '5m', 'left'],
    ['a chi from across', '234m4688p3467s19m', '5p', 'across'],
  ])('declines %s', (_title, notation, tile, position) => {
    expect(offerTile(createTable(notation), tile, position)).toBeNull();
  });
});

describe('estimateDanger', () => {
  const { east, south } = createTable(TENPAI_HAND, { discards: createDiscards('4p') }).players;
  const estimateTile = (tile) => estimateDanger(east, [south], getTileIndex(tile));

  it("is 0 for a tile in the opponent's discards", () => {
    expect(estimateTile('4p')).toBe(0);
  });

  it('counts only single and pair waits for a suji terminal', () => {
    expect(estimateTile('1p')).toBe(4 + 6);
  });
});
