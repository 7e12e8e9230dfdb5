import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

/** Fills the available width, and scrolls sideways once `minWidth` times the text scale exceeds it. */
export function TableScrollView({ minWidth, children }: { minWidth: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grow}>
      <View style={[styles.grow, { width: minWidth * fontScale }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
