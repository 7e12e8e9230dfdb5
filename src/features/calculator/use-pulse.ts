import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const PULSE_SCALE = 1.02;
const PULSE_TIMING = { duration: 100 };

/** `startPulse` briefly enlarges the animated view that has `pulseStyle`. */
export function usePulse() {
  const scale = useSharedValue(1);
  return {
    pulseStyle: useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] })),
    startPulse: () =>
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING))),
  };
}
