import { type ComponentProps, useRef, useState } from 'react';

import type { DecimalError, DecimalResult } from '@/domain/settings/parse-decimal';
import { TextField } from '@/ui/controls/text-field';

type NumberFieldProps = Pick<
  ComponentProps<typeof TextField>,
  'accessibilityLabel' | 'hasError' | 'keyboardType' | 'style'
> & {
  /** Read on mount; change the `key` after changing it by other means than typing. */
  value: number;
  formatValue: (value: number) => string;
  parseText: (text: string) => DecimalResult;
  onChange: (value: number) => void;
  onErrorChange: (error: DecimalError | null) => void;
};

/** An empty field, or a sign or separator that its digits have yet to follow. */
const INCOMPLETE_TEXT_PATTERN = /^\s*[-−+]?[.,]?$/;

/**
 * Reports valid text as it is typed, so that leaving the field in any way loses nothing. Any other text
 * restores the committed value: the one that the field had when it last lost the focus.
 */
export function NumberField({
  value,
  formatValue,
  parseText,
  onChange,
  onErrorChange,
  ...props
}: NumberFieldProps) {
  const committedValueRef = useRef(value);
  const isIncompleteRef = useRef(false);
  const [fieldKey, setFieldKey] = useState(0);

  function handleTextChange(text: string) {
    const result = parseText(text);
    isIncompleteRef.current = INCOMPLETE_TEXT_PATTERN.test(text);
    onErrorChange(result.ok || isIncompleteRef.current ? null : result.error);
    // Typing an invalid `150` passes through a valid `15`, which must not stay stored.
    onChange(result.ok ? result.value : committedValueRef.current);
  }

  function commitValue() {
    committedValueRef.current = value;
    if (isIncompleteRef.current) setFieldKey(fieldKey + 1);
    isIncompleteRef.current = false;
  }

  return (
    <TextField
      key={fieldKey}
      defaultValue={formatValue(value)}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={handleTextChange}
      onBlur={commitValue}
      {...props}
    />
  );
}
