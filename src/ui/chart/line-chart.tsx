import { useState } from 'react';
import { View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import {
  calculatePointSpacing,
  createPercentScale,
  PLOT_HEIGHT,
  PLOT_INSET,
  selectLabelIndexes,
  X_LABEL_WIDTH,
} from './chart-layout';
import { type ChartLine, getLineStyle } from './chart-line';
import { Text } from '../content/text';
import { type ColorName, TEXT_SIZES } from '../theme/theme';
import { createStylesHook, useColors } from '../theme/themed-styles';

/** Later `lines` are drawn over earlier ones. */
type ChartData = { labels: readonly string[]; lines: readonly ChartLine[]; markColor?: ColorName };

const Y_LABEL_WIDTH = 34;
const LABEL_HEIGHT = TEXT_SIZES.footnote.lineHeight;
const MARKED_POINT_RADIUS = 6;

/** Percentages over at least one label. Screen readers get `summary` instead of the drawing. */
export function LineChart({ summary, ...chartData }: ChartData & { summary: string }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot key={width} {...chartData} plotWidth={width - Y_LABEL_WIDTH} />}
    </View>
  );
}

/** The library clips points on its own x axis, so it draws only the lines, over axes that are inset. */
function Plot({ labels, lines, markColor = 'danger', plotWidth }: ChartData & { plotWidth: number }) {
  const styles = useStyles();
  const colors = useColors();
  const { tickPercents, getHeight } = createPercentScale(lines.flatMap((line) => line.percents));
  const pointSpacing = calculatePointSpacing(plotWidth, labels.length);
  const markedIndexes = lines.flatMap((line) => line.markedIndexes ?? []);

  const dataSet = lines.map((line) => {
    const { thickness, pointRadius, dashPattern } = getLineStyle(line);
    const data = line.percents.map((percent, index) => {
      const isMarked = line.markedIndexes?.includes(index);
      return {
        value: getHeight(percent),
        hideDataPoint: !isMarked && pointRadius === 0,
        dataPointColor: colors[isMarked ? markColor : line.color],
        dataPointRadius: isMarked ? MARKED_POINT_RADIUS : pointRadius,
      };
    });
    return { data, color: colors[line.color], thickness, strokeDashArray: dashPattern };
  });

  return (
    <View aria-hidden style={styles.chart}>
      {tickPercents.map((percent) => (
        <View
          key={percent}
          style={[styles.tick, { top: PLOT_HEIGHT - getHeight(percent) - LABEL_HEIGHT / 2 }]}
        >
          <AxisLabel text={`${percent}%`} />
          <View style={[styles.gridLine, { width: plotWidth }]} />
        </View>
      ))}
      {selectLabelIndexes({ pointCount: labels.length, pointSpacing, markedIndexes }).map((index) => (
        <View key={index} style={[styles.xLabel, { left: index * pointSpacing }]}>
          <AxisLabel text={labels[index]} markColor={markedIndexes.includes(index) ? markColor : undefined} />
        </View>
      ))}
      <View style={styles.lines}>
        {/* The library never draws lines that arrive after it has mounted with none. */}
        {lines.length > 0 && (
          <GiftedLineChart
            dataSet={dataSet}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={PLOT_INSET}
            endSpacing={0}
            disableScroll
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
          />
        )}
      </View>
    </View>
  );
}

/** Has a fixed size; a table or list beside the chart shows the values at the user's text size. */
function AxisLabel({ text, markColor }: { text: string | undefined; markColor?: ColorName }) {
  return (
    <Text
      allowFontScaling={false}
      size="footnote"
      weight={markColor ? 'bold' : 'medium'}
      color={markColor ?? 'textMuted'}
    >
      {text}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { height: PLOT_HEIGHT + LABEL_HEIGHT, overflow: 'hidden' },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.border },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: X_LABEL_WIDTH,
    alignItems: 'center',
    marginLeft: Y_LABEL_WIDTH + PLOT_INSET - X_LABEL_WIDTH / 2,
  },
  // The library places `maxValue` 1 point above its container.
  lines: { position: 'absolute', top: 1, left: Y_LABEL_WIDTH, right: 0 },
}));
