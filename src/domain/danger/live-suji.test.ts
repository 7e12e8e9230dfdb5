import { parseTable } from '@test/support/create-situation';

import { countLiveSuji } from './live-suji';

describe('countLiveSuji', () => {
  it.each([
    ['2z', 18],
    ['1m', 17],
    ['4m', 16],
    ['147m', 16],
    ['4m passed 0p', 14],
  ])('leaves after %s a count of %i', (discards, expected) => {
    expect(countLiveSuji(parseTable(`3456m2367p34599s1z; left riichi ${discards}`).opponents.left)).toBe(
      expected,
    );
  });
});
