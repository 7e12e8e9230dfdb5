import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

type LabelWithCaptionProps = { label: string; caption?: string };

export const LabelWithCaption = memo(function LabelWithCaption({ label, caption }: LabelWithCaptionProps) {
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
});

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
