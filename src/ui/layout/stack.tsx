import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { GAP } from '../theme/theme';

type ColumnProps = ViewProps & {
  gap?: number;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & {
  justify?: ViewStyle['justifyContent'];
  /** Moves children that do not fit to the next line. */
  canWrap?: boolean;
};

export function Column({ gap = GAP, isFlexible, style, ...props }: ColumnProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = GAP, isFlexible, justify, canWrap, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap, justifyContent: justify },
        isFlexible && styles.flexible,
        canWrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
