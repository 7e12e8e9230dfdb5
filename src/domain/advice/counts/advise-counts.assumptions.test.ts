import { createModelInputs } from '@test/support/model-inputs';

import { adviseCounts } from './advise-counts';
import { DEFAULT_SETTINGS } from '../../settings/settings';

function getAdvice(overrides) {
  return adviseCounts(createModelInputs({ discardCount: 9, ...overrides }), DEFAULT_SETTINGS);
}

function getRiichiWinRate(waitKind) {
  return getAdvice({ winningTileCount: 6, isInRiichi: true, assumptions: { waitKind } }).pushPlan
    .winProbability;
}

describe('with the same number of winning tiles', () => {
  it.each(['middle', 'twoSided'])('a terminal wait wins more often than a %s one', (waitKind) => {
    expect(getRiichiWinRate('terminal')).toBeGreaterThan(getRiichiWinRate(waitKind));
  });

  it('a two-sided wait wins about as often as a middle one', () => {
    expect(getRiichiWinRate('twoSided')).toBeCloseTo(getRiichiWinRate('middle'), 1);
  });
});

it('gives a hand without a yaku points only in riichi', () => {
  expect(getAdvice({ assumptions: { han: 1, fu: 40, hasYaku: false } }).handPoints).toEqual({
    dama: 0,
    riichi: 2600,
  });
});

it('offers Fold for Iishanten, even if a riichi is still set', () => {
  expect(getAdvice({ mode: 'iishanten', isInRiichi: true }).plans.map(({ action }) => action)).toContain(
    'fold',
  );
});
