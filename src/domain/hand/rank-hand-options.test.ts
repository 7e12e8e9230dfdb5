import { createInputs } from '@test/support/create-inputs';
import { createHand } from '@test/support/hand-notation';

import { rankHandOptions } from './rank-hand-options';
import { calculateOdds } from '../odds/calculate-odds';
import { DEFAULT_COEFFICIENTS } from '../odds/coefficients';
import { calculatePushFold } from '../push-fold/calculate-push-fold';
import { analyzeHand } from '../shanten/analyze-hand';

function rankHand(hand, overrides = {}) {
  const inputs = createInputs({ discardCount: 10, ...overrides });
  return rankHandOptions(hand, analyzeHand(hand), inputs, DEFAULT_COEFFICIENTS);
}

const listDiscardTiles = (options) => options.map((option) => option.discardTile);

it('ranks the widest furiten wait of a complete hand first', () => {
  const [bestOption] = rankHand(createHand('123m11z [123p] [456p] [789s]'));

  expect(bestOption).toMatchObject({ discardTile: '1m', shanten: 0, liveTileCount: 7, isFuriten: true });
});

it('has one option without a discard for 13 tiles', () => {
  expect(rankHand(createHand('13m123456p789s11z'))).toEqual([
    {
      shanten: 0,
      discardTile: null,
      acceptedTiles: [{ tileIndex: 1, liveCount: 4 }],
      liveTileCount: 4,
      isFuriten: false,
      finalWaitTileCount: null,
      winProbability: expect.closeTo(0.469, 3),
    },
  ]);
});

describe('at tenpai', () => {
  it('puts the wider wait first', () => {
    expect(listDiscardTiles(rankHand(createHand('568m123456p789s11z')))).toEqual(['8m', '5m']);
  });

  it('puts a narrower wait before a furiten one', () => {
    expect(rankHand(createHand('568m123456p789s11z', { discarded: '44m' }))).toMatchObject([
      { discardTile: '5m', liveTileCount: 4, isFuriten: false },
      { discardTile: '8m', liveTileCount: 6, isFuriten: true },
    ]);
  });

  it('counts only tsumo for a furiten option', () => {
    const tsumoInputs = createInputs({ discardCount: 10, winningTileCount: 7, isTsumoOnly: true });

    const [option] = rankHand(createHand('23m123456p789s11z', { discarded: '1m' }));

    expect(option.winProbability).toBe(calculateOdds(tsumoInputs, DEFAULT_COEFFICIENTS).netWinProbability);
  });

  it("ignores the calculator's mode and Tsumo only", () => {
    const [option] = rankHand(createHand('13m123456p789s11z'), { mode: 'target', isTsumoOnly: true });

    expect(option.winProbability).toBeCloseTo(0.469, 3);
  });

  it('orders by live tiles when no draw remains', () => {
    expect(rankHand(createHand('568m123456p789s11z'), { discardCount: 18 })).toMatchObject([
      { discardTile: '8m', winProbability: 0 },
      { discardTile: '5m', winProbability: 0 },
    ]);
  });
});

describe('at one-shanten', () => {
  it.each([
    ['riichi', '23m13p456789s115z'],
    ['open', '23m13p456s115z [789s]'],
  ])('runs the round model as %s, with a safe discard and the unrounded final wait', (handStatus, text) => {
    const opponents = ['riichi', 'normal', 'normal'];
    const expectedInputs = createInputs({
      mode: 'iishanten',
      discardCount: 10,
      acceptanceTileCount: 12,
      finalWaitTileCount: 64 / 12,
      opponents,
      pushFoldInputs: { handStatus, discardClass: 'safe' },
    });

    const [option] = rankHand(createHand(text), { opponents });

    expect(option.winProbability).toBeCloseTo(calculatePushFold(expectedInputs).winProbability, 12);
  });

  it('puts a better final wait before more accepted tiles', () => {
    expect(rankHand(createHand('3778999p1119s777z')).slice(0, 2)).toMatchObject([
      { discardTile: '9s', liveTileCount: 29, finalWaitTileCount: 7 },
      { discardTile: '7p', liveTileCount: 35, finalWaitTileCount: expect.closeTo(5.29) },
    ]);
  });
});

describe('beyond one-shanten', () => {
  it('has no win probability', () => {
    expect(rankHand(createHand('23m23p45789s1156z'))).toMatchObject([{ shanten: 2, winProbability: null }]);
  });

  it('puts more live tiles first', () => {
    // Discarding the single honor keeps all four shapes; the edge shape is worth 4 tiles, the others 8.
    const options = rankHand(createHand('23m1267p23s11122z5z'));

    expect(options.map((option) => option.liveTileCount)).toEqual([28, 24, 24, 20, 20, 20, 20, 20, 20]);
  });
});

describe('among equal options', () => {
  it('discards an honor, then a terminal, then a middle tile', () => {
    expect(listDiscardTiles(rankHand(createHand('239m237p23s111z225z')))).toEqual(['5z', '9m', '7p']);
  });

  it('discards a red five last', () => {
    expect(listDiscardTiles(rankHand(createHand('0m5p111222333444z')))).toEqual(['5p', '0m']);
  });

  it('discards the plain five when the hand also has a red one', () => {
    expect(rankHand(createHand('056m123456p789s11z'))[0].discardTile).toBe('5m');
  });
});
