import type { LineChartPropsType } from 'react-native-gifted-charts';

import { FONT_FAMILIES } from '../theme/fonts';
import { type Colors, TEXT_SIZES } from '../theme/theme';

export type ChartData = {
  /** At least 2. */
  points: { label: string; percent: number; isHighlighted: boolean }[];
  thresholdPercent: number | null;
};

export const CHART_HEIGHT = 132;
const Y_AXIS_WIDTH = 40;
/** Keeps the first and last point and label from being clipped. */
const EDGE_SPACING = 10;
const MIN_LABEL_SPACING = 22;
const HIGHLIGHTED_POINT_RADIUS = 6;
const MAX_SECTION_COUNT = 4;
const SECTION_SIZES = [1, 2, 5, 10, 20];
const MAX_SECTION_SIZE = 25;

/** The library's own scale ignores the reference line and its default width overflows, so both are set here. */
export function buildLineChartProps(
  { points, thresholdPercent }: ChartData,
  width: number,
  colors: Colors,
): LineChartPropsType {
  const maxPercent = Math.max(1, thresholdPercent ?? 0, ...points.map((point) => point.percent));
  const sectionSize =
    SECTION_SIZES.find((size) => size * MAX_SECTION_COUNT >= maxPercent) ?? MAX_SECTION_SIZE;
  const sectionCount = Math.ceil(maxPercent / sectionSize);
  const plotWidth = width - Y_AXIS_WIDTH;
  const spacing = (plotWidth - 2 * EDGE_SPACING) / (points.length - 1);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / spacing);
  const axisTextStyle = {
    color: colors.textMuted,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_SIZES.footnote.fontSize,
  };

  return {
    data: points.map((point, index) => ({
      value: point.percent,
      label: index % labelInterval === 0 ? point.label : '',
      dataPointColor: point.isHighlighted ? colors.danger : colors.primary,
      dataPointRadius: point.isHighlighted ? HIGHLIGHTED_POINT_RADIUS : 3.5,
    })),
    width: plotWidth,
    height: CHART_HEIGHT,
    spacing,
    initialSpacing: EDGE_SPACING,
    endSpacing: 0,
    overflowBottom: HIGHLIGHTED_POINT_RADIUS + 2,
    disableScroll: true,
    // Axis labels have fixed boxes; the table below the chart has the values at the user's text size.
    allowFontScaling: false,
    maxValue: sectionSize * sectionCount,
    noOfSections: sectionCount,
    color: colors.primary,
    thickness: 2.5,
    areaChart: true,
    startFillColor: colors.primary,
    endFillColor: colors.primary,
    startOpacity: 0.2,
    endOpacity: 0.04,
    rulesType: 'solid',
    rulesColor: colors.border,
    xAxisColor: colors.border,
    // A label's own box is only as wide as the point spacing.
    xAxisLabelTextStyle: { ...axisTextStyle, minWidth: MIN_LABEL_SPACING, alignSelf: 'center' },
    yAxisThickness: 0,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisLabelSuffix: '%',
    yAxisTextStyle: axisTextStyle,
    showFractionalValues: false,
    showReferenceLine1: thresholdPercent !== null,
    referenceLine1Position: thresholdPercent ?? 0,
    referenceLine1Config: {
      type: 'dashed',
      color: colors.danger,
      thickness: 1.5,
      dashWidth: 4,
      dashGap: 4,
      width: plotWidth,
    },
  };
}
