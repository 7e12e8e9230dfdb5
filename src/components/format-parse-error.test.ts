import { parseHand } from '@/domain/notation/parse-hand';
import { createI18n } from '@/i18n/create-i18n';

import { formatParseError } from './format-parse-error';

describe('formatParseError', () => {
  it.each([
    ['Type a hand, such as 234m406p77z.', ' '],
    ['That’s too long for a hand. The limit is 500 characters.', '1'.repeat(501)],
    ['Can’t read “<” at position 3.', '1m<b>'],
    ['“123” has no suit. Add m, p, s or z.', '123'],
    ['“p” has no digits with it.', '1mp'],
    ['That makes a fifth 5m, counting melds, discards and seen tiles.', '44405555m123p678s'],
    ['That’s 15 tiles. A hand has at most 14.', '123456789m123456p'],
    ['“[135m]” isn’t a chi, pon or kan.', '1z[135m]'],
    ['A meld is missing its closing bracket.', '1z[123m'],
    ['Tools disagree on what “r5” means. Write 0m for a red five.', 'r5m'],
  ])('says: %s', (expectedMessage, text) => {
    expect(formatParseError(createI18n('en').t, parseHand(text).error)).toBe(expectedMessage);
  });
});
