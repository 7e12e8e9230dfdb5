import { createHand } from '@test/support/hand-notation';

import { countHandTiles, countVisibleCopies, EMPTY_HAND, isEmptyHand, isOpenHand } from './hand';

it('counts a kan as three tiles, and no discard or seen tile', () => {
  expect(countHandTiles(createHand('11m [2222p]', { discarded: '1z', seen: '2z' }))).toBe(5);
});

it('counts the visible copies in all four areas', () => {
  const hand = createHand('15m [340m] (9999m)', { discarded: '5m', seen: '15m' });

  expect(countVisibleCopies(hand)).toEqual([2, 0, 1, 1, 4, 0, 0, 0, 4, ...new Array(25).fill(0)]);
});

it.each([
  ['1m', false],
  ['1m (2222p)', false],
  ['1m [2222p]', true],
  ['1m [222p]', true],
  ['1m (2222p) [345s]', true],
])('reports whether %s is open', (text, expected) => {
  expect(isOpenHand(createHand(text))).toBe(expected);
});

it.each([
  [{}, true],
  [{ concealedTiles: ['1m'] }, false],
  [{ melds: [{ kind: 'pon', tiles: ['1m', '1m', '1m'] }] }, false],
  [{ discardedTiles: ['1m'] }, false],
  [{ seenTiles: ['1m'] }, false],
])('reports whether a hand of %j is empty', (areas, expected) => {
  expect(isEmptyHand({ ...EMPTY_HAND, ...areas })).toBe(expected);
});
