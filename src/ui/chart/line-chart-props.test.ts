import { buildLineChartProps } from './line-chart-props';
import { COLOR_SCHEMES } from '../theme/theme';

// The font module imports font files, which only the platform presets can load.
jest.mock('../theme/fonts', () => ({ FONT_FAMILIES: {} }));

function buildProps(percents, thresholdPercent = null) {
  const points = percents.map((percent, index) => ({ label: String(index), percent, isHighlighted: false }));
  return buildLineChartProps({ points, thresholdPercent }, 300, COLOR_SCHEMES.light);
}

describe('buildLineChartProps', () => {
  it.each([
    ['the highest point', [49.7, 0], null, 60],
    ['a threshold above every point', [5, 0], 90, 100],
    ['a positive range when every point is 0', [0, 0], 0, 1],
  ])('scales the axis to %s', (_description, percents, thresholdPercent, expectedMaxValue) => {
    expect(buildProps(percents, thresholdPercent).maxValue).toBe(expectedMaxValue);
  });

  it('fits the plot and its axis labels into the width', () => {
    const { width, yAxisLabelWidth } = buildProps([10, 0]);

    expect(width + yAxisLabelWidth).toBe(300);
  });

  it('leaves room after the last point', () => {
    const { width, initialSpacing, spacing } = buildProps([20, 10, 0]);

    expect(width - (initialSpacing + 2 * spacing)).toBe(10);
  });

  it('skips labels that would overlap', () => {
    const labels = buildProps(Array(19).fill(10)).data.map((point) => point.label);

    expect(labels.slice(0, 4)).toEqual(['0', '', '2', '']);
  });

  it('does not animate, because the library throws when animated data changes', () => {
    expect(buildProps([10, 0])).not.toHaveProperty('isAnimated');
  });
});
