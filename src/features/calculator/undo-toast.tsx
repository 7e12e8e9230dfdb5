import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@/stores/stores-context';
import { IconButton } from '@/ui/controls/icon-button';
import { Toast } from '@/ui/feedback/toast';
import { Row } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

/** Offers Undo after a reset or load. It covers the action row, so that the inputs stay usable. */
export const UndoToast = observer(function UndoToast() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  if (calculator.undoEntry === null) return null;

  const { action } = calculator.undoEntry;
  return (
    <View style={styles.overlay}>
      <Toast
        // Another load restarts the timeout.
        key={calculator.loadedSituationId}
        kind="undo"
        message={t(`calculator.undoMessages.${action}`)}
        onTimeout={() => calculator.clearUndoEntry()}
      >
        <Row gap={2}>
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            labelPosition="beside"
            color="inversePrimary"
            onPress={() => calculator.undoReplacement()}
          />
          <IconButton
            icon={X}
            label={t('common.dismiss')}
            color="inverseText"
            onPress={() => calculator.clearUndoEntry()}
          />
        </Row>
      </Toast>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, bottom: GAP },
});
