import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { isHandSituation } from '@/domain/situation/saved-situation';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { ConfirmationSheet } from '@/ui/sheet/confirmation-sheet';
import { Sheet } from '@/ui/sheet/sheet';
import { SheetButton } from '@/ui/sheet/sheet-button';
import { GAP, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { SavedRowContent, type SavedRowProps } from './saved-row-content';

/** At 100% text size, including the gap to the card. */
const DELETE_ACTION_WIDTH = 88;

export const SavedRow = memo(function SavedRow({ savedSituation, viewedIds }: SavedRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useWindowLayout();
  const { draft, savedSituations } = useStores();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A cancelled drag emits no closing event, so `wasDragged` only mounts the action and never blocks a press.
  const [wasDragged, setWasDragged] = useState(false);
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deleteConfirmation' | null>(null);
  const { id, name, note, situation } = savedSituation;

  function openSituation() {
    // The tap that closes an open row can also end as a press.
    if (isSwipedOpen) return;
    draft.loadSavedSituation(savedSituation, savedSituations.readPlayedTurns(savedSituation));
    router.navigate(isHandSituation(situation) ? '/hand' : '/');
  }

  function editSituation() {
    router.navigate({ pathname: '/edit/[id]', params: { id } });
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    setOpenSheet('deleteConfirmation');
  }

  return (
    <View testID={`saved-row-${id}`}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={DELETE_ACTION_WIDTH / 2}
        containerStyle={styles.swipeable}
        childrenContainerStyle={styles.foreground}
        renderRightActions={() => (
          <View aria-hidden={!isSwipedOpen} style={{ width: DELETE_ACTION_WIDTH * textScale }}>
            {(wasDragged || isSwipedOpen) && <DeleteAction onPress={requestDeletion} />}
          </View>
        )}
        onSwipeableOpenStartDrag={() => setWasDragged(true)}
        onSwipeableWillOpen={() => setIsSwipedOpen(true)}
        onSwipeableClose={() => setIsSwipedOpen(false)}
      >
        <SavedRowContent
          savedSituation={savedSituation}
          viewedIds={viewedIds}
          onOpen={openSituation}
          onEdit={editSituation}
          onDelete={requestDeletion}
        />
        <Pressable
          accessibilityLabel={`${t('saved.menu')}: ${name}`}
          style={styles.menuButton}
          onPress={() => setOpenSheet('menu')}
        >
          <Icon icon={EllipsisVertical} size={22} color="textMuted" />
        </Pressable>
      </ReanimatedSwipeable>
      {openSheet === 'menu' && (
        <Sheet title={name} closeAction="cancel" onDismiss={() => setOpenSheet(null)}>
          <SheetButton label={t('saved.edit')} icon={Pencil} tone="secondary" onPress={editSituation} />
          <SheetButton label={t('common.delete')} icon={Trash2} tone="danger" onPress={requestDeletion} />
          {note.trim() !== '' && (
            <Text color="textMuted" style={styles.note}>
              {note}
            </Text>
          )}
        </Sheet>
      )}
      {openSheet === 'deleteConfirmation' && (
        <ConfirmationSheet
          title={t('saved.deleteTitle')}
          message={`${name}\n${t('saved.deleteMessage')}`}
          confirmLabel={t('common.delete')}
          onConfirm={() => savedSituations.deleteSituation(savedSituation)}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
});

function DeleteAction({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable accessibilityLabel={t('common.delete')} style={styles.deleteAction} onPress={onPress}>
      <Icon icon={Trash2} color="onDanger" />
      <Text size="caption" weight="bold" color="onDanger">
        {t('common.delete')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  swipeable: { overflow: 'visible' },
  // A pressed card is translucent, and would otherwise show the action behind it.
  foreground: { borderRadius: RADII.card, backgroundColor: colors.background },
  menuButton: { position: 'absolute', top: GAP, right: 0, alignItems: 'center', justifyContent: 'center' },
  note: { marginVertical: GAP, paddingHorizontal: 2 },
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: GAP,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
