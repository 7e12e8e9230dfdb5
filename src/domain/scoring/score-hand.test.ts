import { createHand } from '@test/support/hand-notation';

import { scoreHand } from './score-hand';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

/** A ron by South in an East round, without riichi or dora, unless `overrides` say otherwise. */
function scoreNotation(notation, winningTile, overrides = {}) {
  const win = { winType: 'ron', isRiichi: false, roundWind: 'east', seatWind: 'south', doraIndicators: [] };
  return scoreHand({ ...win, hand: createHand(notation), winningTile, ...overrides });
}

function listYakuIds(...parameters) {
  return scoreNotation(...parameters).yaku.map(({ id }) => id);
}

const PINFU_HAND = '123456m789p2399s';
const NO_YAKU_HAND = '234m78p99s [123s] [456p]';
const NO_SCORE = { han: 0, fu: 0, yaku: [], limit: null, payments: [], totalPoints: 0 };

describe('scoreHand', () => {
  it('itemizes the yaku and the payments', () => {
    expect(
      scoreNotation('234406m678p2355s', '4s', { winType: 'tsumo', isRiichi: true, doraIndicators: ['4s'] }),
    ).toEqual({
      han: 7,
      fu: 20,
      yaku: [
        { id: 'riichi', han: 1 },
        { id: 'menzenTsumo', han: 1 },
        { id: 'pinfu', han: 1 },
        { id: 'tanyao', han: 1 },
        { id: 'dora', han: 2 },
        { id: 'redFive', han: 1 },
      ],
      limit: 'haneman',
      payments: [
        { payer: 'nonDealer', points: 3000 },
        { payer: 'dealer', points: 6000 },
      ],
      totalPoints: 12000,
    });
  });

  it('accepts a hand that already holds the winning tile', () => {
    expect(scoreNotation('123456m789p23499s', '4s').totalPoints).toBe(1000);
  });

  it('gives nothing for dora without a yaku', () => {
    expect(scoreNotation(NO_YAKU_HAND, '9p', { doraIndicators: ['8s'] })).toEqual(NO_SCORE);
  });

  it.each([
    ['a tile that does not complete the hand', PINFU_HAND, '5s'],
    ['a sequence across two suits', '12345689m1p23s11z', '4s'],
    ['a sequence of honors', '123456m78p99s123z', '9p'],
    ['four copies as two of seven pairs', '1111m2255p3377s1z', '1z'],
    ['a hand with melds left out', '234m46p22s', '5p'],
  ])('gives nothing for %s', (_title, notation, winningTile) => {
    expect(scoreNotation(notation, winningTile, { isRiichi: true })).toEqual(NO_SCORE);
  });

  it('gives an open hand no riichi', () => {
    expect(scoreNotation(NO_YAKU_HAND, '9p', { isRiichi: true })).toEqual(NO_SCORE);
  });

  it('gives no seat wind for an unknown seat', () => {
    expect(listYakuIds('123456m78p99s333z', '9p', { seatWind: null })).toEqual([]);
  });

  it('counts a dora once for each of its indicators', () => {
    expect(scoreNotation('234m78p99s [555z] [456p]', '9p', { doraIndicators: ['7z', '7z', '1m'] }).han).toBe(
      1 + 6 + 1,
    );
  });
});

describe('the best interpretation', () => {
  it.each([
    ['ryanpeikou over seven pairs', '223344m667788p1z', '1z', ['ryanpeikou']],
    ['three triplets over iipeikou', '222333444m789p1z', '1z', ['sanankou']],
    ['three sequences over three triplets', '111222333m78p99s', '9p', ['pinfu', 'iipeikou', 'junchan']],
    ['a two-sided wait over an edge wait', '12345m456789p99s', '3m', ['pinfu']],
  ])('takes %s', (_title, notation, winningTile, expected) => {
    expect(listYakuIds(notation, winningTile)).toEqual(expected);
  });
});

describe('fu', () => {
  it.each([
    ['a pinfu ron', 30, PINFU_HAND, '4s', {}],
    ['a pinfu tsumo', 20, PINFU_HAND, '4s', { winType: 'tsumo' }],
    ['seven pairs', 25, '1144m2255p3377s1z', '1z', { winType: 'tsumo' }],
    ['an open hand that earns none', 30, '234m67p88s [234s] [456p]', '8p', {}],
    ['a pair of the round wind', 40, '111m456p23789s11z', '4s', { isRiichi: true }],
    ['a pair of a double wind', 50, '111m456p23789s11z', '4s', { isRiichi: true, seatWind: 'east' }],
    ['a terminal triplet completed by ron', 40, '11444m456p78999s', '1m', { isRiichi: true }],
  ])('of %s is %i', (_title, expected, notation, winningTile, overrides) => {
    expect(scoreNotation(notation, winningTile, overrides).fu).toBe(expected);
  });
});

describe('game rules', () => {
  it.each([
    ['an open hand', '234m67p88s [234s] [456p]', []],
    ['a hand with a closed kan', '234m67p23488s (2222p)', ['tanyao']],
  ])('without open tanyao, decide the tanyao of %s', (_title, notation, expected) => {
    expect(
      listYakuIds(notation, '8p', { rules: { ...DEFAULT_GAME_RULES, allowsOpenTanyao: false } }),
    ).toEqual(expected);
  });

  it('without red fives, give a red five no han', () => {
    expect(
      listYakuIds('123406m789p2399s', '4s', { rules: { ...DEFAULT_GAME_RULES, hasRedFives: false } }),
    ).toEqual(['pinfu']);
  });
});

describe('timing', () => {
  it.each([
    [['doubleRiichi'], { isRiichi: true, timing: { isDoubleRiichi: true } }],
    [['riichi', 'ippatsu'], { isRiichi: true, timing: { isIppatsu: true } }],
    [['houtei'], { timing: { tileSource: 'lastTile' } }],
    [['haitei', 'menzenTsumo'], { winType: 'tsumo', timing: { tileSource: 'lastTile' } }],
    [['chankan'], { timing: { tileSource: 'kan' } }],
    [['rinshan', 'menzenTsumo'], { winType: 'tsumo', timing: { tileSource: 'kan' } }],
    [['chiihou'], { winType: 'tsumo', timing: { tileSource: 'firstDraw' } }],
    [['tenhou'], { winType: 'tsumo', seatWind: 'east', timing: { tileSource: 'firstDraw' } }],
    [[], { timing: { isIppatsu: true } }],
  ])('gives %j', (expected, overrides) => {
    expect(listYakuIds('111456m789p2399s', '4s', overrides)).toEqual(expected);
  });

  it('pays 7,700 for double riichi, ippatsu and pinfu', () => {
    const timing = { isDoubleRiichi: true, isIppatsu: true };

    expect(scoreNotation(PINFU_HAND, '4s', { isRiichi: true, timing }).totalPoints).toBe(7700);
  });

  it.each([
    ['ron', 'lastTile', 1000],
    ['tsumo', 'lastTile', 1100],
    ['ron', 'kan', 1000],
    ['tsumo', 'kan', 1100],
  ])(
    'pays an open hand whose only yaku is a %s from the source %s %i points',
    (winType, tileSource, expected) => {
      expect(scoreNotation(NO_YAKU_HAND, '9p', { winType, timing: { tileSource } }).totalPoints).toBe(
        expected,
      );
    },
  );
});

describe('yakuman', () => {
  it('stack', () => {
    expect(scoreNotation('1222z [555z] [666z] [777z]', '1z')).toMatchObject({ han: 26, totalPoints: 64000 });
  });

  it('count a thirteen-sided wait as a single one', () => {
    expect(scoreNotation('19m19p19s1234567z', '1m').totalPoints).toBe(32000);
  });

  it('exclude four triplets of which a ron completes one', () => {
    expect(listYakuIds('111444m777p2299s', '9s')).toEqual(['sanankou', 'toitoi']);
  });
});
