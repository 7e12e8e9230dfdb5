import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_TIMING, type ColorName, RADII } from '../theme/theme';
import { createStylesHook, useColors } from '../theme/themed-styles';

type BarSegment = { color: ColorName; fraction: number };

/**
 * Fractions of a whole on the result card, hidden from screen readers.
 * The length of `segments` must not change while the bar is mounted.
 */
export function StackedBar({ segments }: { segments: readonly BarSegment[] }) {
  const styles = useStyles();
  // The segments read one shared value, so a change of `fraction` does not re-render them.
  const fractions = useSharedValue(segments.map(({ fraction }) => fraction));
  useEffect(() => {
    const targetFractions = segments.map(({ fraction }) => fraction);
    fractions.set(withTiming(targetFractions, ANIMATION_TIMING));
  }, [fractions, segments]);

  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ color }, index) => (
        <Segment key={color} color={color} index={index} fractions={fractions} />
      ))}
    </View>
  );
}

type SegmentProps = { color: ColorName; index: number; fractions: SharedValue<number[]> };

const Segment = memo(function Segment({ color, index, fractions }: SegmentProps) {
  const styles = useStyles();
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    width: `${(fractions.get()[index] ?? 0) * 100}%` as const,
  }));
  return (
    <Animated.View style={animatedStyle}>
      <View style={[styles.fill, { backgroundColor: colors[color] }]} />
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.resultTrack,
  },
  fill: { flex: 1, marginRight: 1.5 },
}));
