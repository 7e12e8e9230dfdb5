import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/text';

/** The title of `Section` with less space around it, so that the screen fits a phone. */
export function SectionTitle({ title }: { title: string }) {
  return (
    <Text accessibilityRole="header" size="label" weight="semibold" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 0, marginBottom: -3, paddingHorizontal: 2 } });
