import { countDoraByKind, getDoraTile } from './dora';

describe('getDoraTile', () => {
  it.each([
    ['1m', '2m'],
    ['0p', '6p'],
    ['9p', '1p'],
    ['9s', '1s'],
    ['1z', '2z'],
    ['4z', '1z'],
    ['5z', '6z'],
    ['7z', '5z'],
  ])('follows %s with %s', (indicator, expected) => {
    expect(getDoraTile(indicator)).toBe(expected);
  });
});

describe('countDoraByKind', () => {
  it('counts a repeated indicator twice', () => {
    expect(countDoraByKind(['1m', '1m', '3m']).slice(0, 5)).toEqual([0, 2, 0, 1, 0]);
  });
});
