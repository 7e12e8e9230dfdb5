import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from './pressable';
import { LabelWithCaption } from '../content/label-with-caption';
import { ANIMATION_TIMING, GAP, RADII } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type SwitchRowProps = {
  label: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_TRANSLATE_X = 20;

export function SwitchRow({ label, caption, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRANSLATE_X : 0, ANIMATION_TIMING) }],
  }));
  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={caption}
      accessibilityState={{ checked: isOn }}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <LabelWithCaption label={label} caption={caption} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
  track: { width: 50, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
