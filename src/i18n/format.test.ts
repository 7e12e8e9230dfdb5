import { formatDate, formatPercent, formatSignedPoints } from './format';

describe('formatPercent', () => {
  it.each([
    [0, '0.0%'],
    [0.46949, '46.9%'],
    [0.0625, '6.3%'],
    [1, '100.0%'],
  ])('formats %d as %s', (probability, expectedText) => {
    expect(formatPercent(probability)).toBe(expectedText);
  });
});

describe('formatSignedPoints', () => {
  it.each([
    [1793.6, '+1,800'],
    [-1153, '−1,150'],
    [-20, '0'],
  ])('formats %d as %s', (points, expectedText) => {
    expect(formatSignedPoints(points)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it('uses the order and units of the language', () => {
    expect(formatDate(new Date(2027, 0, 8).toISOString(), 'ja')).toBe('2027年1月8日');
  });
});
