import handCases from '@test/fixtures/hand-cases.json';
import { createHand, getLiveCounts, listTiles } from '@test/support/hand-notation';

import { analyzeHand } from './analyze-hand';
import { EMPTY_HAND } from '../tiles/hand';
import { TILE_KINDS } from '../tiles/tile';

function analyzeText(text, visibleTiles = {}) {
  return analyzeHand(createHand(text, visibleTiles));
}

function mapDiscards({ discardOptions }, getValue) {
  return Object.fromEntries(discardOptions.map((option) => [TILE_KINDS[option.tileIndex], getValue(option)]));
}

describe('cases from an independent implementation', () => {
  it.each(handCases)('finds the shanten: $behavior', ({ text, shanten }) => {
    expect(analyzeText(text).shanten).toBe(shanten);
  });

  it.each(handCases.filter((handCase) => handCase.acceptedTiles))(
    'finds the accepted tiles: $behavior',
    ({ text, acceptedTiles }) => {
      expect(getLiveCounts(analyzeText(text))).toEqual(acceptedTiles);
    },
  );
});

describe('hand sizes', () => {
  it.each(['123m456p789s11222z', '1133m5577p99s1122z', '19m19p19s12345677z', '55m'])(
    'reports %s as complete',
    (text) => {
      expect(analyzeText(text)).toMatchObject({ kind: 'complete', shanten: -1 });
    },
  );

  it('lists only the discards that keep the best shanten', () => {
    expect(mapDiscards(analyzeText('123m456p11z789s245s'), getLiveCounts)).toEqual({
      '2s': { '3s': 4, '6s': 4 },
      '5s': { '3s': 4 },
    });
  });

  it.each([
    [0, ''],
    [12, '123456789m123p'],
    [16, '123456789m1234567p'],
  ])('rejects %i tiles', (tileCount, text) => {
    const hand = { ...EMPTY_HAND, concealedTiles: listTiles(text) };

    expect(() => analyzeHand(hand)).toThrow(
      new RangeError(`hand must have 3n + 1 or 3n + 2 tiles, up to 14, received ${tileCount}`),
    );
  });
});

describe('a wait on a fifth copy', () => {
  it.each([
    ['concealed', '1111m234p567p789s'],
    ['concealed, one of them red', '0555m234p567p789s'],
    ['in a pon and the hand', '1m234p567p789s [111m]'],
    ['in a closed kan', '12m234p567p99s (3333m)'],
  ])('is not tenpai when the four copies are %s', (_location, text) => {
    expect(analyzeText(text).shanten).toBe(1);
  });

  it('is left out of a wait that has other tiles', () => {
    expect(getLiveCounts(analyzeText('23m456p789s11z (1111m)'))).toEqual({ '4m': 4 });
  });
});

describe('live counts', () => {
  it.each([
    ['concealed tiles', '23m111m456p789s22z', {}, { '1m': 1, '4m': 4, '2z': 2 }],
    ['meld tiles', '23m456p789s11z [444m]', {}, { '1m': 4, '4m': 1 }],
    ['a red five in a meld', '34m456p789s11z [067m]', {}, { '2m': 4, '5m': 3 }],
    ['own discards', '23m123456p789s11z', { discarded: '11m' }, { '1m': 2, '4m': 4 }],
    ['seen tiles, a red five as a five', '34m123456p789s11z', { seen: '205m' }, { '2m': 3, '5m': 2 }],
  ])('subtracts %s', (_area, text, visibleTiles, expected) => {
    expect(getLiveCounts(analyzeText(text, visibleTiles))).toEqual(expected);
  });

  it('subtracts otherVisibleTiles', () => {
    const analysis = analyzeHand(createHand('23m123456p789s11z'), { otherVisibleTiles: listTiles('144m') });

    expect(getLiveCounts(analysis)).toEqual({ '1m': 3, '4m': 2 });
  });

  it('keeps tenpai when every winning tile is visible', () => {
    expect(analyzeText('13m123456p789s11z', { seen: '2222m' })).toMatchObject({
      shanten: 0,
      acceptedTiles: [{ tileIndex: 1, liveCount: 0 }],
      liveTileCount: 0,
    });
  });
});

describe('seven pairs and thirteen orphans', () => {
  it('waits on the single tile of seven pairs', () => {
    expect(getLiveCounts(analyzeText('1133m5577p99s112z'))).toEqual({ '2z': 3 });
  });

  it.each([
    ['seven pairs after a pon', '1144m77p1122z [999s]', 2],
    ['seven pairs after a closed kan', '1144m77p1122z (9999s)', 2],
    ['seven pairs for a short hand', '1144m77p1122z', 2],
    ['thirteen orphans after a closed kan', '19m19p19s1234z (5555z)', 6],
  ])('rules out %s', (_behavior, text, expected) => {
    expect(analyzeText(text).shanten).toBe(expected);
  });
});

describe('furiten', () => {
  it.each(['1m', '4m', '7m'])('applies to the whole wait after discarding only %s', (discarded) => {
    expect(analyzeText('23456m456p789s11z', { discarded })).toMatchObject({
      isFuriten: true,
      liveTileCount: 10,
    });
  });

  it('applies through a winning tile with no live copy', () => {
    expect(analyzeText('23m123456p789s11z', { discarded: '1m', seen: '111m' }).isFuriten).toBe(true);
  });

  it('applies through a discarded red five', () => {
    expect(analyzeText('34m123456p789s11z', { discarded: '0m' }).isFuriten).toBe(true);
  });

  it('follows from the discard itself when it breaks up a complete hand', () => {
    const analysis = analyzeText('123m11z [123p] [456p] [789s]');

    expect(mapDiscards(analysis, (option) => option.isFuriten)).toEqual({
      '1m': true,
      '2m': true,
      '3m': true,
      '1z': true,
    });
  });

  it('is decided for each discard', () => {
    const analysis = analyzeText('123m456p11z789s245s', { discarded: '6s' });

    expect(mapDiscards(analysis, (option) => option.isFuriten)).toEqual({ '2s': true, '5s': false });
  });

  it("ignores other players' discards", () => {
    expect(analyzeText('23m123456p789s11z', { seen: '14m' }).isFuriten).toBe(false);
  });

  it('does not apply before tenpai', () => {
    expect(analyzeText('23m23p456789s115z', { discarded: '1m' }).isFuriten).toBe(false);
  });
});

describe('the final wait', () => {
  it('is 8 tiles for two two-sided shapes', () => {
    expect(analyzeText('23m23p456789s115z').finalWaitTileCount).toBe(8);
  });

  it('is weighted by the live copies of each draw', () => {
    // Eight draws leave the closed wait of 4 tiles, and four leave the two-sided wait of 8.
    expect(analyzeText('23m13p456789s115z').finalWaitTileCount).toBeCloseTo(64 / 12);
  });

  it('does not count the drawn tile as live', () => {
    // Any draw leaves a single wait on the other three copies of that tile.
    expect(analyzeText('1111z').finalWaitTileCount).toBe(3);
  });

  it('is 0 when no accepted tile is live', () => {
    expect(analyzeText('13m13p456789s115z', { seen: '2222m2222p' }).finalWaitTileCount).toBe(0);
  });

  it.each(['23m123456p789s11z', '23m23p45789s1156z'])('is null for %s, which is not one-shanten', (text) => {
    expect(analyzeText(text).finalWaitTileCount).toBeNull();
  });

  it('is null when skipped', () => {
    const hand = createHand('23m23p456789s115z');

    expect(analyzeHand(hand, { skipFinalWaits: true }).finalWaitTileCount).toBeNull();
  });
});
