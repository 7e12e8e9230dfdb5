import { type ReactNode, use, useRef } from 'react';
import {
  type AccessibilityProps,
  type HostInstance,
  Pressable as NativePressable,
  type StyleProp,
  StyleSheet,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { Touchable } from 'react-native-gesture-handler';

import { acceptTap } from './double-tap-guard';
import { useHaptic } from './haptics';
import { measureFrame } from '../layout/measure-frame';
import { SheetContext } from '../sheet/sheet-context';
import { MIN_TOUCH_SIZE } from '../theme/theme';

type PressableProps = AccessibilityProps &
  Pick<ViewProps, 'onAccessibilityAction' | 'onLayout' | 'needsOffscreenAlphaCompositing' | 'testID'> & {
    accessibilityLabel: string;
    isDisabled?: boolean;
    /** The control lies on a draggable surface, whose drag must cancel the press. */
    isInsideGesture?: boolean;
    /**
     * Whether both taps of a double tap act, as on a stepper or key. Pass false if a press changes what the
     * next press would do, for example by removing the list item that the control shows.
     */
    isRepeatable?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
    onLongPress?: () => void;
    onPressOut?: () => void;
    children: ReactNode;
  };

const LONG_PRESS_DELAY_MS = 350;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.38;

/** The base of every control: touch size, label, haptic, double-tap guard, and pressed and disabled states. */
export function Pressable({
  isDisabled = false,
  isInsideGesture = false,
  isRepeatable = true,
  accessibilityState,
  style,
  onPress,
  ...props
}: PressableProps) {
  const playHaptic = useHaptic();
  const viewRef = useRef<HostInstance>(null);
  const isInsideSheet = use(SheetContext) !== null;

  function handlePress() {
    // `viewRef` is detached while the screen is hidden.
    const view = viewRef.current;
    if (view === null || isDisabled) return;
    if (!acceptTap({ control: view, frame: measureFrame(view), isRepeatable })) return;
    playHaptic();
    onPress();
  }

  const sharedProps = {
    accessibilityRole: 'button',
    accessibilityState: { ...accessibilityState, disabled: isDisabled },
    disabled: isDisabled,
    delayLongPress: LONG_PRESS_DELAY_MS,
    onPress: handlePress,
    ...props,
  } as const;

  // Core touchables can miss taps inside a bottom sheet on Android. Gesture Handler's `Pressable` is no
  // alternative: it drops the press at x = y = 0 by which TalkBack activates a control.
  if (isInsideSheet || isInsideGesture) {
    return (
      <Touchable
        {...sharedProps}
        ref={viewRef}
        accessible
        activeOpacity={PRESSED_OPACITY}
        defaultOpacity={isDisabled ? DISABLED_OPACITY : 1}
        // Android applies a changed `defaultOpacity` only after the next press, so `style` sets it too.
        style={[styles.touchTarget, style, isDisabled && styles.disabled]}
      />
    );
  }
  return (
    <NativePressable
      {...sharedProps}
      ref={viewRef}
      style={({ pressed }) => [
        styles.touchTarget,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
