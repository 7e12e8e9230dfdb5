import { StyleSheet, View, type ViewProps } from 'react-native';

import { GAP } from '../theme/theme';

type ColumnProps = ViewProps & {
  gap?: number;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & {
  /** Moves the first and last child to the edges. */
  isSpread?: boolean;
  /** Moves children that do not fit to the next line. */
  canWrap?: boolean;
};

export function Column({ gap = GAP, isFlexible, style, ...props }: ColumnProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isSpread, canWrap, style, ...props }: RowProps) {
  return <Column style={[styles.row, isSpread && styles.spread, canWrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
