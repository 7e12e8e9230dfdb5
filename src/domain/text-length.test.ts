import { countCodePoints, exceedsLength } from './text-length';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🀄東')).toBe(3);
  });
});

describe('exceedsLength', () => {
  it.each([
    ['ab', false],
    ['abc', true],
    ['🀄🀄', false],
    ['🀄🀄a', true],
  ])('reports whether %s exceeds 2 code points: %s', (text, expected) => {
    expect(exceedsLength(text, 2)).toBe(expected);
  });
});
