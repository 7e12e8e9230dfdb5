import { parseSituation } from '@/domain/notation/parse-situation';
import { createI18n } from '@/i18n/create-i18n';

import { formatParseError } from './format-parse-error';

describe('formatParseError', () => {
  it.each([
    ['Type a hand, such as 234m406p77z.', ' '],
    ['That’s too long. The limit is 2,000 characters.', '1'.repeat(2001)],
    ['Can’t read “<” at position 3.', '1m<b>'],
    ['“123” has no suit. Add m, p, s or z.', '123'],
    ['“p” has no digits with it.', '1mp'],
    ['That makes a fifth 5m, counting melds, discards and seen tiles.', '44405555m123p678s'],
    ['That’s 15 tiles. A hand has at most 14.', '123456789m123456p'],
    ['“[135m]” isn’t a chi, pon or kan.', '1z[135m]'],
    ['A meld is missing its closing bracket.', '1z[123m'],
    ['Tools disagree on what “r5” means. Write 0m for a red five.', 'r5m'],
    ['That makes a third 0m. A suit has at most two red fives.', '000m'],
    ['Too many dora indicators. The limit is 5.', 'dora 123456m'],
    ['“wall” needs a whole number from 0 to 70.', 'wall many'],
    ['Can’t read the “round” field. Write it like “round E2”.', 'round 7'],
    ['Can’t read “trun 9”. Write the hand first, then fields such as “turn 9”.', '1m; trun 9'],
  ])('says: %s', (expectedMessage, text) => {
    expect(formatParseError(createI18n('en').t, parseSituation(text).error)).toBe(expectedMessage);
  });
});
