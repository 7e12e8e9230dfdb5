import { memo, useCallback, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { isDeepEqual } from 'remeda';

import { Pressable } from './pressable';
import { useStableCallback } from './use-stable-callback';
import { Text } from '../content/text';
import { ANIMATION_TIMING, MIN_TOUCH_SIZE, RADII } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type SegmentedControlProps<Value> = {
  label: string;
  values: readonly Value[];
  /** `null` selects no segment. */
  selectedValue: Value | null;
  getValueLabel: (value: Value) => string;
  /** For a control that shares a row: with growing segments, Yoga would give it the whole width. */
  isContentSized?: boolean;
  onChange: (value: Value) => void;
};

const INDICATOR_INSET = 3;
const GROWING_SEGMENT_PADDING = 6;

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
  const [layoutsByKey, setLayoutsByKey] = useState<Record<SegmentKey, LayoutRectangle>>({});
  const selectedLayout = selectedValue === null ? undefined : layoutsByKey[selectedValue];

  const storeLayout = useCallback((key: SegmentKey, { x, y, width, height }: LayoutRectangle) => {
    const layout = { x, y, width, height };
    setLayoutsByKey((layouts) =>
      isDeepEqual(layouts[key], layout) ? layouts : { ...layouts, [key]: layout },
    );
  }, []);
  const selectSegment = useStableCallback((key: SegmentKey) => {
    const value = values.find((candidate) => candidate === key);
    if (value !== undefined && value !== selectedValue) onChange(value);
  });

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.track}>
      {selectedLayout && <Indicator {...selectedLayout} />}
      {values.map((value) => (
        <Segment
          key={value}
          segmentKey={value}
          label={getValueLabel(value)}
          isSelected={value === selectedValue}
          isContentSized={isContentSized}
          onLayout={storeLayout}
          onSelect={selectSegment}
        />
      ))}
    </View>
  );
}

type SegmentKey = string | number;

type SegmentProps = {
  segmentKey: SegmentKey;
  label: string;
  isSelected: boolean;
  isContentSized?: boolean;
  onLayout: (key: SegmentKey, layout: LayoutRectangle) => void;
  onSelect: (key: SegmentKey) => void;
};

const Segment = memo(function Segment({
  segmentKey,
  label,
  isSelected,
  isContentSized,
  onLayout,
  onSelect,
}: SegmentProps) {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={label}
      accessibilityState={{ checked: isSelected }}
      style={[styles.segment, isContentSized ? styles.contentSized : styles.growing]}
      onLayout={({ nativeEvent }) => onLayout(segmentKey, nativeEvent.layout)}
      onPress={() => onSelect(segmentKey)}
    >
      <Text
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'text' : 'textMuted'}
        align="center"
        style={!isContentSized && styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
});

const Indicator = memo(function Indicator({ x, y, width, height }: LayoutRectangle) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, ANIMATION_TIMING),
    top: withTiming(y + INDICATOR_INSET, ANIMATION_TIMING),
    width: withTiming(width - 2 * INDICATOR_INSET, ANIMATION_TIMING),
    height: height - 2 * INDICATOR_INSET,
  }));
  return <Animated.View style={[styles.indicator, animatedStyle]} />;
});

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
  // The label gives the segment its minimum width: Yoga adds free space to a `minWidth`, and CSS does not.
  label: { minWidth: MIN_TOUCH_SIZE - 2 * GROWING_SEGMENT_PADDING },
  growing: { flexGrow: 1, paddingHorizontal: GROWING_SEGMENT_PADDING },
  contentSized: { paddingHorizontal: 13 },
  indicator: {
    position: 'absolute',
    borderRadius: RADII.control - INDICATOR_INSET,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
}));
