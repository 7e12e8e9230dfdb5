import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { type ChartLine, getLineStyle } from './chart-line';
import { Text } from '../content/text';
import { Row } from '../layout/stack';
import { useColors } from '../theme/themed-styles';

export type LabelledLine = ChartLine & { label: string };

const SAMPLE_WIDTH = 20;
const SAMPLE_HEIGHT = 8;

/** Hidden from screen readers, which get the chart's summary. */
export function ChartLegend({ lines }: { lines: readonly LabelledLine[] }) {
  return (
    <Row aria-hidden canWrap gap={12} style={styles.legend}>
      {lines.map((line) => (
        <Row key={line.label} gap={5} style={styles.entry}>
          <LineSample line={line} />
          <Text size="caption" weight="semibold" color={line.color}>
            {line.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function LineSample({ line }: { line: ChartLine }) {
  const color = useColors()[line.color];
  const { thickness, pointRadius, dashPattern } = getLineStyle(line);
  const centerY = SAMPLE_HEIGHT / 2;
  return (
    <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
      <Line
        x2={SAMPLE_WIDTH}
        y1={centerY}
        y2={centerY}
        stroke={color}
        strokeWidth={thickness}
        strokeDasharray={dashPattern}
      />
      <Circle cx={SAMPLE_WIDTH / 2} cy={centerY} r={pointRadius} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 0 }, entry: { maxWidth: '100%' } });
