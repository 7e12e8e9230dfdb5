import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Pressable } from './pressable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import type { ColorName } from '../theme/theme';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  labelPosition?: 'hidden' | 'below' | 'beside';
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
};

export function IconButton({
  icon,
  label,
  accessibilityLabel = label,
  labelPosition = 'hidden',
  color,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, styles[labelPosition]]}
      {...props}
    >
      <Icon icon={icon} color={color} size={ICON_SIZES[labelPosition]} />
      {labelPosition === 'below' && (
        <Text size="footnote" weight="semibold" color={color}>
          {label}
        </Text>
      )}
      {labelPosition === 'beside' && (
        <Text weight="bold" color={color}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const ICON_SIZES = { hidden: 22, below: 21, beside: 18 };

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  hidden: {},
  below: { minWidth: 52, gap: 3, paddingHorizontal: 2 },
  beside: { flexDirection: 'row', gap: 6 },
});
