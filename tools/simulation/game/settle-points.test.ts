import { sum, times } from 'remeda';

import { listTiles } from '@test/support/hand-notation';
import { createScriptedTable } from '@test/support/simulated-table';

import { playRound } from './play-round';
import { createPlayer } from './player';
import { settlePoints } from './settle-points';
import { dealTable } from './table';
import { createGenerator } from '../random';

function playAndSettle(table) {
  return settlePoints(table, playRound(table));
}

/** The four score changes plus the sticks that a draw leaves on the table. */
function sumPointsAndSticks(table) {
  const win = playRound(table);
  const riichiCount = Object.values(table.players).filter(({ status }) => status === 'riichi').length;
  return sum(Object.values(settlePoints(table, win))) + (win === null ? 1000 * riichiCount : 0);
}

describe('settlePoints', () => {
  it('sums to zero with the sticks included', () => {
    const totals = times(100, (seed) => sumPointsAndSticks(dealTable(createGenerator(seed))));

    expect(new Set(totals)).toEqual(new Set([0]));
  });

  it('pays the dealer 2,600 all for riichi, ippatsu, tsumo and pinfu, and returns the stick', () => {
    expect(playAndSettle(createScriptedTable('1z1s55z4s7s'))).toEqual({
      east: 7800,
      south: -2600,
      west: -2600,
      north: -2600,
    });
  });

  it('counts the ura dora of a riichi', () => {
    expect(playAndSettle(createScriptedTable('1z1s55z4s7s', { uraDoraIndicators: ['8s'] })).east).toBe(18000);
  });

  it('adds haitei on the last draw', () => {
    expect(playAndSettle(createScriptedTable('1z1s55z4s')).east).toBe(12000);
  });

  it('leaves the stick on the table after a draw', () => {
    expect(playAndSettle(createScriptedTable('1z1s55z7s'))).toEqual({
      east: 2000,
      south: -1000,
      west: -1000,
      north: -1000,
    });
  });

  it('takes no stick for a declaration that deals in', () => {
    const table = createScriptedTable('5z7777s');
    table.players.south = createPlayer('south', listTiles('789m12345699p55z'));

    expect(playAndSettle(table)).toEqual({ east: -1300, south: 1300, west: 0, north: 0 });
  });
});
