import { parseTable } from '@test/support/create-situation';

import { deriveModelInputs } from './derive-model-inputs';
import { DEFAULT_SETTINGS } from '../settings/settings';

const PINFU_TABLE = '234678m23p23455s1z; turn 8';

function deriveInputs(text, overrides = {}) {
  return deriveModelInputs({ ...parseTable(text), ...overrides }, DEFAULT_SETTINGS);
}

describe('deriveModelInputs', () => {
  it.each([
    [PINFU_TABLE, { mode: 'tenpai', shanten: 0, tileCount: 8, isTsumoOnly: false }],
    ['234678m23p5578s1z', { mode: 'iishanten', shanten: 1, tileCount: 16, finalWaitTileCount: 8 }],
    ['234678m23p23455s; turn 8; riichi', { round: { isInRiichi: true } }],
    ['234678m23p55s [777z]', { assumptions: { isOpen: true, hasYaku: true } }],
    ['23478m23p5578s12z', { mode: 'target', shanten: 2, tileCount: 24 }],
  ])('takes the counts from the hand %s', (text, expected) => {
    expect(deriveInputs(text)).toMatchObject({ source: 'hand', ...expected });
  });

  it('uses the typed counts while they are the source', () => {
    expect(deriveInputs(PINFU_TABLE, { source: 'counts' })).toMatchObject({
      source: 'counts',
      tileCount: 4,
      handPlan: null,
    });
  });

  it('uses the best pushing plan while Fold is selected', () => {
    const selectedPlan = { action: 'fold', discardTile: null };

    expect(deriveInputs(`${PINFU_TABLE}; left riichi`, { selectedPlan }).tileCount).toBe(8);
  });

  it('marks a furiten hand as tsumo only', () => {
    expect(deriveInputs('234678m23p23455s; turn 8; discards 1p').isTsumoOnly).toBe(true);
  });

  it('marks a dama without a yaku as tsumo only', () => {
    const selectedPlan = { action: 'dama', discardTile: '5m' };

    expect(deriveInputs('1235789m13p56799s; turn 8', { selectedPlan })).toMatchObject({
      tileCount: 4,
      isTsumoOnly: true,
    });
  });

  it('gives an open hand without a yaku no winning tiles', () => {
    expect(deriveInputs('234m78p99s [123s] [456p]; turn 8').tileCount).toBe(0);
  });
});
