import { type ReactNode, use } from 'react';
import {
  type AccessibilityProps,
  Pressable as NativePressable,
  type StyleProp,
  StyleSheet,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

import { useHaptic } from './haptics';
import { SheetContext } from '../sheet/sheet-context';
import { MIN_TOUCH_SIZE } from '../theme/theme';

type PressableProps = AccessibilityProps &
  Pick<ViewProps, 'onAccessibilityAction' | 'onLayout' | 'needsOffscreenAlphaCompositing'> & {
    accessibilityLabel: string;
    isDisabled?: boolean;
    /** The control lies on a draggable surface, whose drag must cancel the press. */
    isInsideGesture?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
    onLongPress?: () => void;
    onPressOut?: () => void;
    children: ReactNode;
  };

const LONG_PRESS_DELAY_MS = 350;

/** The base of every control: minimum touch size, label, haptic, and pressed and disabled states. */
export function Pressable({
  isDisabled = false,
  isInsideGesture = false,
  accessibilityState,
  style,
  onPress,
  ...props
}: PressableProps) {
  const playHaptic = useHaptic();
  // Core touchables can miss taps inside a bottom sheet on Android.
  const isInsideSheet = use(SheetContext) !== null;
  const PressableComponent = isInsideSheet || isInsideGesture ? GesturePressable : NativePressable;
  return (
    <PressableComponent
      accessibilityRole="button"
      accessibilityState={{ ...accessibilityState, disabled: isDisabled }}
      disabled={isDisabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }: { pressed: boolean }) => [
        styles.touchTarget,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
