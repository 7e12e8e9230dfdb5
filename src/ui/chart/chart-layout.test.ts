import { calculatePointSpacing, createPercentScale, selectLabelIndexes } from './chart-layout';

describe('createPercentScale', () => {
  it.each([
    [
      [49.7, 0],
      [0, 20, 40, 60],
    ],
    [
      [5, 90],
      [0, 25, 50, 75, 100],
    ],
    [
      [0, 0],
      [0, 1],
    ],
  ])('covers %j with the ticks %j', (percents, expectedTicks) => {
    expect(createPercentScale(percents).tickPercents).toEqual(expectedTicks);
  });

  it.each([
    [0, 10],
    [40, 130],
  ])('keeps a point at %i%% inside the plot, at a height of %i', (percent, expectedHeight) => {
    expect(createPercentScale([40, 0]).getHeight(percent)).toBe(expectedHeight);
  });
});

describe('calculatePointSpacing', () => {
  it('leaves an inset before the first point and after the last', () => {
    expect(calculatePointSpacing(260, 3)).toBe(120);
  });

  it('is finite for one point', () => {
    expect(calculatePointSpacing(260, 1)).toBe(240);
  });
});

describe('selectLabelIndexes', () => {
  it.each([
    ['every point if all labels fit', 30, [], [0, 1, 2, 3, 4, 5]],
    ['every second point if adjacent labels would overlap', 12, [], [0, 2, 4]],
    ['the marked point and every second point from it', 12, [3], [1, 3, 5]],
    ['every marked point that fits', 12, [1, 4], [1, 4]],
  ])('labels %s', (_description, pointSpacing, markedIndexes, expectedIndexes) => {
    expect(selectLabelIndexes({ pointCount: 6, pointSpacing, markedIndexes })).toEqual(expectedIndexes);
  });
});
