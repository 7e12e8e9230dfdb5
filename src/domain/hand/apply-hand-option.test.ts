import { createInputs } from '@test/support/create-inputs';
import { createHand } from '@test/support/hand-notation';

import { applyHandOption, hasEditedCounts } from './apply-hand-option';
import { listHandOptions } from './hand-option';
import { analyzeHand } from '../shanten/analyze-hand';

const TENPAI_HAND = createHand('23m123456p789s11z');
const ONE_SHANTEN_HAND = createHand('23m13p456789s115z');
const TWO_SHANTEN_HAND = createHand('23m23p45789s1156z');
/** Accepts 132 tiles. */
const SHORT_HAND = createHand('1111z');

function applyHand(hand, overrides = {}) {
  const [option] = listHandOptions(hand, analyzeHand(hand));
  return applyHandOption(createInputs(overrides), hand, option);
}

describe('applyHandOption', () => {
  it.each([
    [{ mode: 'tenpai', winningTileCount: 8, hand: TENPAI_HAND }],
    [{ mode: 'iishanten', acceptanceTileCount: 12, finalWaitTileCount: 5, hand: ONE_SHANTEN_HAND }],
    [{ mode: 'target', targetTileCount: 24, requiredTileCount: 1, hand: TWO_SHANTEN_HAND }],
  ])('fills the $mode inputs and changes no others', (expected) => {
    const overrides = { mode: 'target', discardCount: 7, requiredTileCount: 3, finalWaitTileCount: 9 };

    expect(applyHand(expected.hand, overrides)).toEqual(createInputs({ ...overrides, ...expected }));
  });

  it('limits the tile count to the range of the input', () => {
    expect(applyHand(SHORT_HAND).acceptanceTileCount).toBe(123);
  });

  it('keeps all 39 tiles of the thirteen-sided wait', () => {
    expect(applyHand(createHand('19m19p19s1234567z')).winningTileCount).toBe(39);
  });

  it('sets Tsumo only for a furiten hand', () => {
    expect(applyHand({ ...TENPAI_HAND, discardedTiles: ['1m'] }).isTsumoOnly).toBe(true);
  });

  it('clears Tsumo only for any other hand', () => {
    expect(applyHand(TENPAI_HAND, { isTsumoOnly: true }).isTsumoOnly).toBe(false);
  });

  it.each([
    ['23m456p789s11z [123p]', 'riichi', { handStatus: 'open', han: 2 }],
    ['23m456p789s11z (1111p)', 'riichi', { handStatus: 'riichi', han: 3 }],
    ['23m123456p789s11z', 'open', { handStatus: 'riichi', han: 4 }],
    ['23m123456p789s11z', 'dama', { handStatus: 'dama', han: 3 }],
  ])('takes %s from %s with 3 han to %j', (text, handStatus, expected) => {
    const inputs = applyHand(createHand(text), { pushFoldInputs: { handStatus, han: 3 } });

    expect(inputs.pushFoldInputs).toMatchObject(expected);
  });

  it('resets the discard class', () => {
    const inputs = applyHand(TENPAI_HAND, { pushFoldInputs: { discardClass: 'safe' } });

    expect(inputs.pushFoldInputs.discardClass).toBe('nonSuji2378');
  });
});

describe('hasEditedCounts', () => {
  it('is false without a hand', () => {
    expect(hasEditedCounts(createInputs())).toBe(false);
  });

  it.each([
    ['tenpai', TENPAI_HAND],
    ['one-shanten', ONE_SHANTEN_HAND],
    ['two-shanten', TWO_SHANTEN_HAND],
    ['short', SHORT_HAND],
  ])('is false after applying a %s hand', (_name, hand) => {
    expect(hasEditedCounts(applyHand(hand))).toBe(false);
  });

  it.each([4, 8])('is false for %i winning tiles, which one of the discards gives', (winningTileCount) => {
    expect(hasEditedCounts(createInputs({ hand: createHand('568m123456p789s11z'), winningTileCount }))).toBe(
      false,
    );
  });

  it('is true after the tile count changes', () => {
    expect(hasEditedCounts({ ...applyHand(TENPAI_HAND), winningTileCount: 7 })).toBe(true);
  });

  it('is true after the mode changes', () => {
    expect(hasEditedCounts({ ...applyHand(TENPAI_HAND), mode: 'iishanten', acceptanceTileCount: 8 })).toBe(
      true,
    );
  });

  it('is true for a hand that cannot be analyzed', () => {
    expect(hasEditedCounts(createInputs({ hand: createHand('123m') }))).toBe(true);
  });
});
