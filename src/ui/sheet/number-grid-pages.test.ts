import * as fc from 'fast-check';

import { splitIntoPages } from './number-grid-pages';

const rangeArbitrary = fc.tuple(fc.nat(140), fc.nat(140)).map(([min, width]) => ({ min, max: min + width }));

describe('splitIntoPages', () => {
  it.each([
    [0, 35, ['0–35']],
    [0, 36, ['0–29', '30–36']],
    [4, 123, ['4–29', '30–59', '60–89', '90–123']],
  ])('splits %i to %i into %j', (min, max, expectedPages) => {
    expect(splitIntoPages({ min, max }).map((page) => `${page[0]}–${page.at(-1)}`)).toEqual(expectedPages);
  });

  it('lists every number once, in order', () => {
    fc.assert(
      fc.property(rangeArbitrary, ({ min, max }) => {
        const expectedNumbers = Array.from({ length: max - min + 1 }, (_, index) => min + index);

        expect(splitIntoPages({ min, max }).flat()).toEqual(expectedNumbers);
      }),
      { seed: 1 },
    );
  });

  it('puts at most 36 numbers on a page', () => {
    fc.assert(
      fc.property(rangeArbitrary, (range) => {
        expect(Math.max(...splitIntoPages(range).map((page) => page.length))).toBeLessThanOrEqual(36);
      }),
      { seed: 1 },
    );
  });
});
