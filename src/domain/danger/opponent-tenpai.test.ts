import { parseTable } from '@test/support/create-situation';

import { estimateOpenHandTenpaiRate, isThreat } from './opponent-tenpai';

function createTable(discardCount, opponent) {
  return parseTable(`3456m2367p34599s1z; turn ${discardCount}; left ${opponent}`);
}

describe('estimateOpenHandTenpaiRate', () => {
  it.each([
    [1, 'normal [777z]', 0.04],
    [9, 'normal [777z]', 0.32],
    [4, 'normal [777z]', 0.08],
    [17, 'normal [777z]', 0.53],
    [3, 'normal 19m19p23z [777z]', 0.16],
    [6, 'normal [777z] [111m]', 0.41],
    [6, 'normal [777z] [111m] [111p] [111s]', 1],
    [6, 'suspected [777z]', 0.7],
    [9, 'suspected [777z] [111m] [111p]', 0.9],
  ])('at discard %i, gives "%s" a rate of %d', (discardCount, opponent, expected) => {
    expect(estimateOpenHandTenpaiRate(createTable(discardCount, opponent), 'left')).toBeCloseTo(expected, 12);
  });

  it.each(['normal', 'normal (7777z)', 'folded [777z]', 'riichi [777z]'])('is null for "%s"', (opponent) => {
    expect(estimateOpenHandTenpaiRate(createTable(9, opponent), 'left')).toBeNull();
  });
});

describe('isThreat', () => {
  it.each([
    [1, 'riichi', true],
    [1, 'suspected', true],
    [17, 'normal', false],
    [7, 'normal [777z] [111m]', false],
    [8, 'normal [777z] [111m]', true],
    [8, 'folded [777z] [111m]', false],
  ])('at discard %i, "%s" gives %s', (discardCount, opponent, expected) => {
    expect(isThreat(createTable(discardCount, opponent), 'left')).toBe(expected);
  });
});
