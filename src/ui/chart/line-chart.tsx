import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { buildLineChartProps, CHART_HEIGHT, type ChartData } from './line-chart-props';
import { useColors } from '../theme/themed-styles';

/** Screen readers get `summary` in place of the drawing. */
export function LineChart({ summary, ...chartData }: ChartData & { summary: string }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={summary}
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden>
        {width > 0 && <GiftedLineChart key={width} {...buildLineChartProps(chartData, width, colors)} />}
      </View>
    </View>
  );
}

const AXIS_HEIGHT = 34;

const styles = StyleSheet.create({ container: { minHeight: CHART_HEIGHT + AXIS_HEIGHT } });
