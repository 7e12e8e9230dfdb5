import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { useShowToast } from '../feedback/toast';
import { FONT_FAMILY, FONT_WEIGHTS, RADII, TEXT_SIZES } from '../theme/theme';
import { createStylesHook, useColors } from '../theme/themed-styles';

/** Always uncontrolled: `value`, and typing up to a `maxLength`, break CJK composition on iOS. */
type TextFieldProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  accessibilityLabel: string;
  hasError: boolean;
};

/** Above the limit of every form, which reports its own. Laying out a much longer text blocks the screen. */
const MAX_TEXT_LENGTH = 10_000;

/** `defaultValue` is read on mount only; change the `key` to replace the text. */
export function TextField({
  defaultValue = '',
  hasError,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const showToast = useShowToast();

  // React Native would send a changed `defaultValue` to the native field and overwrite the typed text.
  const [mountedInput, setMountedInput] = useState({ key: 0, initialText: defaultValue });
  const acceptedTextRef = useRef(defaultValue);
  const [isFocused, setIsFocused] = useState(false);

  function handleTextChange(text: string) {
    if (text.length > MAX_TEXT_LENGTH) {
      setMountedInput({ key: mountedInput.key + 1, initialText: acceptedTextRef.current });
      setIsFocused(false);
      showToast({ kind: 'error', message: t('textField.tooLong') });
      return;
    }
    acceptedTextRef.current = text;
    onChangeText?.(text);
  }

  return (
    <TextInput
      key={mountedInput.key}
      defaultValue={mountedInput.initialText}
      // eslint-disable-next-line no-restricted-syntax -- Only a paste reaches it, and is cut before its layout.
      maxLength={2 * MAX_TEXT_LENGTH}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        styles.field,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      onChangeText={handleTextChange}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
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
    fontFamily: FONT_FAMILY,
    fontWeight: FONT_WEIGHTS.semibold,
    fontSize: TEXT_SIZES.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
