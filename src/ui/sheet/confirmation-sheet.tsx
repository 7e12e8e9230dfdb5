import { StyleSheet } from 'react-native';

import { Sheet } from './sheet';
import { SheetButton } from './sheet-button';
import { Text } from '../content/text';
import { GAP } from '../theme/theme';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onDismiss,
}: ConfirmationSheetProps) {
  return (
    <Sheet title={title} closeAction="cancel" onDismiss={onDismiss}>
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
      <SheetButton label={confirmLabel} tone="destructive" onPress={onConfirm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: GAP, paddingHorizontal: 2 } });
