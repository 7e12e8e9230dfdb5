import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, FONT_FAMILY, FONT_WEIGHTS, TEXT_SIZES } from '../theme/theme';
import { useColors } from '../theme/themed-styles';

type TextSize = keyof typeof TEXT_SIZES;

type TextProps = NativeTextProps & {
  size?: TextSize;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

/** Only the sizes that are already large limit the system's text scale. */
const MAX_FONT_SCALES: Partial<Record<TextSize, number>> = { display: 1.1, title: 1.3, numeral: 1.3 };

/** Tabular digits keep a changing value from shifting, but leave gaps inside a sentence. */
function isNumericValue(children: ReactNode): boolean {
  return typeof children === 'number' || (typeof children === 'string' && /^[+−]?[\d.,]+%?$/.test(children));
}

export const Text = memo(function Text({
  size = 'body',
  weight = 'medium',
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      style={[
        styles.text,
        isNumericValue(props.children) && styles.numeric,
        TEXT_SIZES[size],
        { fontWeight: FONT_WEIGHTS[weight], color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // `flexShrink` makes text in a row wrap instead of overflowing.
  text: { flexShrink: 1, fontFamily: FONT_FAMILY },
  numeric: { fontVariant: ['tabular-nums'] },
});
