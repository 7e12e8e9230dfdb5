import { createCall, createInputs } from '@test/support/create-inputs';

import {
  advanceTurns,
  countAutoUnseenTiles,
  countUnseenTiles,
  getModeTileCount,
  getTileRate,
  hasTileCountConflict,
} from './tile-counts';

describe('getModeTileCount', () => {
  it.each([
    ['tenpai', 5],
    ['iishanten', 20],
    ['target', 3],
  ])('reads the tile count of %s mode', (mode, expected) => {
    const inputs = createInputs({ mode, winningTileCount: 5, acceptanceTileCount: 20, targetTileCount: 3 });

    expect(getModeTileCount(inputs)).toBe(expected);
  });
});

describe('countAutoUnseenTiles', () => {
  it.each([
    [122, 0, []],
    [82, 10, []],
    [82, 10, ['skippedTurn']],
    [74, 10, ['ownKan', 'opponentKan']],
    [34, 18, ['ownKan', 'ownKan', 'ownKan', 'ownKan']],
  ])('is %i after %i discards and the calls %j', (expected, discardCount, callKinds) => {
    const inputs = createInputs({ discardCount, calls: callKinds.map(createCall) });

    expect(countAutoUnseenTiles(inputs)).toBe(expected);
  });

  it('ignores the override', () => {
    expect(countAutoUnseenTiles(createInputs({ unseenOverride: 50 }))).toBe(122);
  });
});

describe('countUnseenTiles', () => {
  it('is the automatic count without an override', () => {
    expect(countUnseenTiles(createInputs({ discardCount: 10 }))).toBe(82);
  });

  it('prefers the override', () => {
    expect(countUnseenTiles(createInputs({ discardCount: 10, unseenOverride: 50 }))).toBe(50);
  });
});

describe('getTileRate', () => {
  it.each([
    ['is 0 without tiles', 0, 0],
    ['divides the tile count by the unseen count', 5, 0.25],
    ['is at most 1', 30, 1],
  ])('%s', (_title, winningTileCount, expected) => {
    expect(getTileRate(createInputs({ winningTileCount, unseenOverride: 20 }))).toBe(expected);
  });
});

describe('hasTileCountConflict', () => {
  it.each([
    ['accepts a tile count equal to the unseen count', { winningTileCount: 6 }, false],
    ['detects a tile count above the unseen count', { winningTileCount: 7 }, true],
    ['ignores the tile count of another mode', { acceptanceTileCount: 7 }, false],
  ])('%s', (_title, tileCounts, expected) => {
    expect(hasTileCountConflict(createInputs({ ...tileCounts, unseenOverride: 6 }))).toBe(expected);
  });
});

describe('advanceTurns', () => {
  it('adds one discard per turn', () => {
    expect(advanceTurns(createInputs({ discardCount: 5 }), 3).discardCount).toBe(8);
  });

  it.each([
    ['reveals 4 tiles per turn', { discardCount: 5 }, 90],
    ['continues from a manual unseen count', { unseenOverride: 60 }, 48],
    ['stops at 34 unseen tiles', { unseenOverride: 40 }, 34],
    ['keeps a manual unseen count below 34', { unseenOverride: 20 }, 20],
    ["stops at the mode's tile count", { unseenOverride: 45, winningTileCount: 39 }, 39],
    ['rounds a fractional tile count up', { unseenOverride: 45, winningTileCount: 36.2 }, 37],
  ])('%s', (_title, overrides, expected) => {
    expect(advanceTurns(createInputs(overrides), 3).unseenOverride).toBe(expected);
  });
});
