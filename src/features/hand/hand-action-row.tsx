import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HandOption } from '@/domain/hand/rank-hand-options';
import { EMPTY_HAND, isEmptyHand } from '@/domain/tiles/hand';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Row } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

function formatUseLabel(t: TFunction, option: HandOption | undefined): string {
  if (option === undefined) return t('hand.use');
  return t(option.shanten === 0 ? 'hand.useWinningTiles' : 'hand.useTiles', { count: option.liveTileCount });
}

export const HandActionRow = observer(function HandActionRow() {
  const { t } = useTranslation();
  const { handEditor } = useStores();

  function applyOption() {
    handEditor.applySelectedOption();
    router.dismissTo('/');
  }

  return (
    <Row canWrap gap={4} style={styles.row}>
      <IconButton
        icon={Eraser}
        label={t('hand.clear')}
        labelPosition="below"
        isDisabled={isEmptyHand(handEditor.hand)}
        onPress={() => handEditor.setHand(EMPTY_HAND)}
      />
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        labelPosition="below"
        isDisabled={!handEditor.canUndo}
        onPress={() => handEditor.undoEdit()}
      />
      <Button
        label={formatUseLabel(t, handEditor.selectedOption)}
        isDisabled={handEditor.selectedOption === undefined}
        style={styles.useButton}
        onPress={applyOption}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-around',
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 6,
    paddingBottom: GAP,
  },
  useButton: { flexGrow: 1, flexBasis: 176 },
});
