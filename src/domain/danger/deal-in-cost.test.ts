import { parseTable } from '@test/support/create-situation';

import { estimateDealInCost } from './deal-in-cost';

function createTable(fields) {
  return parseTable(`3456m2367p34599s1z; turn 9; ${fields}`);
}

describe('estimateDealInCost', () => {
  it.each([
    ['a riichi of unknown turn', 'seat W; left riichi', 5800],
    ['a riichi on its ippatsu turn', 'seat W; left riichi 19m*', 7600],
    ['a riichi that has discarded since', 'seat W; left riichi 1m*9m', 5300],
    ['a riichi that a tile has passed', 'seat W; left riichi 19m* passed 2s', 5300],
    ["the dealer's riichi on its ippatsu turn", 'seat S; left riichi 19m*', 11000],
    ['a riichi that may be the dealer', 'left riichi', (8300 + 2 * 5800) / 3],
    ['a Normal opponent', 'seat W', 4800],
    ['a Suspected opponent', 'seat W; left suspected', 4000],
    ['an open hand without dora', 'seat W; left normal [777z]', 3640],
    ['an open hand with a red five', 'seat W; left normal [406p]', 4680],
    ['an open hand with a pon of dora', 'seat W; indicators 6z; left normal [777z]', 9240],
    ["the dealer's open hand with six dora", 'seat S; indicators 66z; left normal [777z]', 18600],
  ])('values %s', (_title, fields, expected) => {
    expect(estimateDealInCost(createTable(fields), 'left')).toBeCloseTo(expected, 6);
  });

  it.each([
    ['the discards of the two players in between', 'right riichi 19m* passed 12s', 7600],
    ["the player's own last discard", 'discards 1s; right riichi 19m* passed 1s', 5300],
  ])('decides the ippatsu turn of Right after %s', (_title, fields, expected) => {
    expect(estimateDealInCost(createTable(`seat W; ${fields}`), 'right')).toBe(expected);
  });

  it('excludes ippatsu from later discards', () => {
    expect(estimateDealInCost(createTable('seat W; left riichi 19m*'), 'left', 'ron')).toBe(5300);
  });
});
