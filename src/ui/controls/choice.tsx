import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Pressable } from './pressable';
import { RADII } from '../theme/theme';
import { createStylesHook } from '../theme/themed-styles';

type ChoiceProps = {
  accessibilityLabel: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
};

/** One option of a grid or list. When selected, its children need the `onPrimary` color. */
export function Choice({ isSelected, style, ...props }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityState={{ checked: isSelected }}
      style={[styles.choice, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
