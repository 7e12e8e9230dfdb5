import { StyleSheet, View } from 'react-native';

import { Text } from './text';

export function LabelWithCaption({ label, caption }: { label: string; caption?: string }) {
  return (
    <View style={styles.container}>
      <Text weight="semibold">{label}</Text>
      {caption !== undefined && (
        <Text size="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
