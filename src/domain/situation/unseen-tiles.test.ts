import { parseTable } from '@test/support/create-situation';

import { countUnenteredTiles, countUnseenTiles, isUnseenOverrideImplausible } from './unseen-tiles';
import { listExhaustedTiles, listVisibleTiles } from './visible-tiles';

const SEEN_TILES = '11155566m1133779p112299s567z';

describe('countUnseenTiles', () => {
  it.each([
    ['the formula', 'turn 10', 82],
    ['4 fewer for a kan', 'turn 10; calls otherkan', 78],
    ['the manual count', 'turn 10; unseen 60', 60],
    ['at least 34 after many extra turns', 'turn 30', 34],
    ['the unentered tiles if they are fewer', `234m406p345568s11z; seen ${SEEN_TILES}`, 98],
  ])('gives %s', (_name, text, expected) => {
    expect(countUnseenTiles(parseTable(text))).toBe(expected);
  });

  it('counts the 8 discards and the kan of an entered hand', () => {
    const situation = parseTable(`234m46p345s11z (8888p); discards 789m2p678s2z; seen ${SEEN_TILES}`);

    expect(countUnseenTiles(situation)).toBe(122 - 4 * 8 - 4);
  });
});

it('leaves the tiles of a detached hand unentered', () => {
  const situation = { ...parseTable('1234m; left 19p'), source: 'counts', isHandDetached: true };

  expect(countUnenteredTiles(situation)).toBe(134);
});

it.each([
  [90, false],
  [91, true],
])('reports a manual count of %i against an automatic 82 as implausible: %s', (count, expected) => {
  expect(isUnseenOverrideImplausible(parseTable(`turn 10; unseen ${count}`))).toBe(expected);
});

describe('listVisibleTiles', () => {
  it('lists every area of the table', () => {
    const situation = parseTable('1m [222m]; discards 3m; seen 4m; left 5m; right [666m]; indicators 7m');

    expect(listVisibleTiles(situation).sort().join('')).toBe('1m2m2m2m3m4m5m6m6m6m7m');
  });

  it.each([
    ['a passed tile', 'left riichi passed 3m'],
    ["an opponent's called discard", 'left 3m^'],
    ["the player's called discard", 'discards 3m^'],
  ])('omits %s', (_name, text) => {
    expect(listVisibleTiles(parseTable(text))).toEqual([]);
  });
});

describe('listExhaustedTiles', () => {
  it.each([
    ['a kind with four copies', '11m222p; left 1m; indicators 1m', ['1m']],
    ['the red five of a kind with four copies', '5555p', ['5p', '0p']],
    ['no red five for two plain fives', '55s', []],
    ['a red five with two copies', '00s0m', ['0s']],
  ])('lists %s', (_name, text, expected) => {
    expect(listExhaustedTiles(parseTable(text))).toEqual(expected);
  });
});
