import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../theme/fonts';
import { RADII, TEXT_SIZES } from '../theme/theme';
import { createStylesHook, useColors } from '../theme/themed-styles';

/** Always uncontrolled: `value` and `maxLength` break CJK composition on iOS. */
type TextFieldProps = Omit<TextInputProps, 'value' | 'maxLength' | 'onFocus' | 'onBlur'> & {
  accessibilityLabel: string;
  hasError: boolean;
};

/** `defaultValue` is read on mount only; change the `key` to replace the text. */
export function TextField({ defaultValue, hasError, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();

  // React Native would send a changed `defaultValue` to the native field and overwrite the typed text.
  const [initialText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      defaultValue={initialText}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        styles.field,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_SIZES.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
