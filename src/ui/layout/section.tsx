import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './stack';
import { Text } from '../content/text';
import { GAP } from '../theme/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column style={styles.section}>
      <Text accessibilityRole="header" size="label" weight="semibold" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: GAP }, title: { paddingHorizontal: 2 } });
