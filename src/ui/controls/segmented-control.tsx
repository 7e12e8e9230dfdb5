import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from './pressable';
import { Text } from '../content/text';
import { ANIMATION_TIMING, RADII } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type SegmentedControlProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  /** For a control that shares a row: with growing segments, Yoga would give it the whole width. */
  isContentSized?: boolean;
  onChange: (value: Value) => void;
};

const INDICATOR_INSET = 3;

/** Segments are as wide as their labels need, and wrap to further rows at large text sizes. */
export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getValueLabel,
  isContentSized,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const [segmentLayouts, setSegmentLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = segmentLayouts[selectedValue];

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.track}>
      {selectedLayout && <Indicator layout={selectedLayout} />}
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            accessibilityRole="radio"
            accessibilityLabel={getValueLabel(value)}
            accessibilityState={{ checked: isSelected }}
            style={[styles.segment, isContentSized ? styles.contentSized : styles.growing]}
            onLayout={({ nativeEvent: { layout } }) =>
              setSegmentLayouts((layouts) => ({ ...layouts, [value]: layout }))
            }
            onPress={() => {
              if (!isSelected) onChange(value);
            }}
          >
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {getValueLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function Indicator({ layout: { x, y, width, height } }: { layout: LayoutRectangle }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, ANIMATION_TIMING),
    top: withTiming(y + INDICATOR_INSET, ANIMATION_TIMING),
    width: withTiming(width - 2 * INDICATOR_INSET, ANIMATION_TIMING),
    height: height - 2 * INDICATOR_INSET,
  }));
  return <Animated.View style={[styles.indicator, animatedStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    maxWidth: '100%',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  label: { minWidth: 24 },
  growing: { flexGrow: 1, paddingHorizontal: 10 },
  contentSized: { paddingHorizontal: 13 },
  indicator: {
    position: 'absolute',
    borderRadius: RADII.control - INDICATOR_INSET,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
}));
