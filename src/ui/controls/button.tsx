import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Pressable } from './pressable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { useWindowLayout } from '../layout/use-window-layout';
import { GAP, RADII, type Tone, TONES } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

export const MIN_BUTTON_HEIGHT = 52;

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Shown after `label`. */
  children?: ReactNode;
};

/** Acts once on a double tap. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'primary',
  style,
  children,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { isStacked } = useWindowLayout();
  const { background, text } = TONES[tone];
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      isRepeatable={false}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={text} />}
      <Text
        size={tone === 'primary' && !isStacked ? 'subtitle' : 'body'}
        weight="bold"
        color={text}
        align="center"
      >
        {label}
      </Text>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADII.card,
  },
});
