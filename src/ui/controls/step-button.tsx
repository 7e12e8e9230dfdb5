import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHaptic } from './haptics';
import { Pressable } from './pressable';
import { Icon } from '../content/icon';
import { RADII } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type StepButtonProps = {
  direction: 'decrease' | 'increase';
  /** The name of the value that the button changes. */
  valueLabel: string;
  /** Without it, the button shares the free width of its row. */
  width?: number;
  isDisabled: boolean;
  onStep: (delta: 1 | -1) => void;
};

/** Counted from the long press, so that a slow tap still steps only once. */
const REPEAT_DELAY_MS = 200;
const REPEAT_INTERVAL_MS = 90;

/** Steps once on a tap and repeatedly while held. */
export const StepButton = memo(function StepButton({
  direction,
  valueLabel,
  width,
  isDisabled,
  onStep,
}: StepButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptic();
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled while held may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);
  const delta = direction === 'increase' ? 1 : -1;

  function stepWithHaptic() {
    playHaptic();
    onStep(delta);
  }

  const handleRepeat = useEffectEvent(stepWithHaptic);
  useEffect(() => {
    if (!isHeld) return;
    let timeoutId = setTimeout(function repeatStep() {
      timeoutId = setTimeout(repeatStep, REPEAT_INTERVAL_MS);
      handleRepeat();
    }, REPEAT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isHeld]);

  return (
    <Pressable
      accessibilityLabel={t(`stepper.${direction}`, { label: valueLabel })}
      isDisabled={isDisabled}
      style={[styles.button, width === undefined ? styles.flexible : { width }]}
      onPress={() => onStep(delta)}
      onLongPress={() => {
        // A long press cancels `onPress`.
        stepWithHaptic();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    >
      <Icon icon={direction === 'increase' ? Plus : Minus} size={24} color="primary" />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  flexible: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
