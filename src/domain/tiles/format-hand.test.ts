import { createHand } from '@test/support/hand-notation';

import { formatHand } from './format-hand';
import { EMPTY_HAND } from './hand';

it.each([
  ['sorted tiles with one letter for each suit', '7z6p4m0p7z32m4p', '234m406p77z'],
  ['melds after the concealed tiles, in their order', '[777z] 1m [534p]', '1m [777z] [345p]'],
  ['a closed kan in parentheses', '(2222m)[3333m]', '(2222m) [3333m]'],
])('writes %s', (_behavior, text, expected) => {
  expect(formatHand(createHand(text))).toBe(expected);
});

it('omits discards and seen tiles', () => {
  expect(formatHand(createHand('1m', { discarded: '2m', seen: '3m' }))).toBe('1m');
});

it('writes an empty hand as empty text', () => {
  expect(formatHand(EMPTY_HAND)).toBe('');
});
