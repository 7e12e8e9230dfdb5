import { convertToThousandths } from './coefficients';

describe('convertToThousandths', () => {
  it.each([
    [0, 0],
    [0.001, 1],
    [0.1 + 0.2, 300],
    [0.3 + 0.3 + 0.3, 900],
    [1, 1000],
  ])('converts %d to the integer %i', (coefficient, expected) => {
    expect(convertToThousandths(coefficient)).toBe(expected);
  });
});
