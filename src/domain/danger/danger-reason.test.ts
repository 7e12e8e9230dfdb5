import { parseTable } from '@test/support/create-situation';

import { listDangerReasons } from './danger-reason';
import { getTileIndex } from '../tiles/tile';

describe('listDangerReasons', () => {
  it.each([
    ['theirDiscard', '4m', 'left riichi 4m passed 4m'],
    ['passed', '4m', 'left riichi 9s passed 4m'],
    ['suji', '1m', 'left riichi 4m'],
    ['suji', '1m', 'left riichi 9s passed 4m'],
    ['suji', '4m', 'left riichi 17m'],
    ['halfSuji', '4m', 'left riichi 1m'],
    ['noSuji', '1m', 'left riichi 7m'],
    ['noChance', '1m', 'seen 2222m; left riichi 9s'],
    ['noChance', '4m', 'seen 3333m; left riichi 7m'],
    ['noSuji', '4m', 'seen 3333m; left riichi 9s'],
    ['oneChance', '1m', 'seen 333m; left riichi 9s'],
    ['liveHonor', '1z', 'left riichi 9s'],
    ['seenHonor', '1z', 'seen 1z; left riichi 9s'],
    ['noDiscardsEntered', '4m', 'left riichi'],
  ])('gives %s for %s with "%s"', (expected, tile, fields) => {
    const situation = parseTable(`14m234567p3456s11z; ${fields}`);

    expect(listDangerReasons(situation, 'left')[getTileIndex(tile)]).toBe(expected);
  });
});
