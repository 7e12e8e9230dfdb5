import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './stack';
import { Text } from '../content/text';
import { GAP } from '../theme/theme';

type SectionProps = {
  title: string;
  /** Shown below `children`. */
  caption?: string;
  children: ReactNode;
};

export function Section({ title, caption, children }: SectionProps) {
  return (
    <Column style={styles.section}>
      <Text accessibilityRole="header" size="label" weight="semibold" color="textMuted" style={styles.text}>
        {title}
      </Text>
      {children}
      {caption !== undefined && (
        <Text size="caption" color="textMuted" style={styles.text}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: GAP }, text: { paddingHorizontal: 2 } });
