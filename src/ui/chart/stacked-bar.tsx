import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_TIMING, type ColorName, RADII } from '../theme/theme';
import { createStylesHook, useColors } from '../theme/themed-styles';

type BarSegment = { color: ColorName; fraction: number };

/** Shares of a whole on the result card. Decorative: the same values stand beside it as text. */
export function StackedBar({ segments }: { segments: readonly BarSegment[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {segments.map((segment) => (
        <Segment key={segment.color} {...segment} />
      ))}
    </View>
  );
}

function Segment({ color, fraction }: BarSegment) {
  const styles = useStyles();
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, ANIMATION_TIMING),
  }));
  return (
    <Animated.View style={animatedStyle}>
      <View style={[styles.fill, { backgroundColor: colors[color] }]} />
    </Animated.View>
  );
}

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
