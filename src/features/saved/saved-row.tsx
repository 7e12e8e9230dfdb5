import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedSituation } from '@/domain/situation/saved-situation';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/icon-button';
import { Pressable } from '@/ui/controls/pressable';
import { Card } from '@/ui/layout/card';
import { ConfirmationSheet } from '@/ui/sheet/confirmation-sheet';
import { Sheet } from '@/ui/sheet/sheet';
import { SheetButton } from '@/ui/sheet/sheet-button';
import { GAP, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { SituationSummary, useSituationSummary } from './situation-summary';

export const SavedRow = observer(function SavedRow({ situation }: { situation: SavedSituation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calculator, savedSituations, settings } = useStores();
  const summary = useSituationSummary(situation, settings.values.coefficients);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deleteConfirmation' | null>(null);

  function loadSituation() {
    // The touch that swipes the row, or closes it, can also end as a press.
    if (isSwiped) return;
    calculator.loadSituation(situation);
    router.navigate('/');
  }

  function editSituation() {
    router.navigate({ pathname: '/edit/[id]', params: { id: situation.id } });
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    setOpenSheet('deleteConfirmation');
  }

  return (
    <View testID={`saved-row-${situation.id}`}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={() => <DeleteAction isRevealed={isSwiped} onPress={requestDeletion} />}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillOpen={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <Card>
          <Pressable
            accessibilityLabel={summary.spokenLabel}
            accessibilityHint={t('saved.rowHint')}
            accessibilityActions={[
              { name: 'edit', label: t('saved.edit') },
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'edit') editSituation();
              if (actionName === 'delete') requestDeletion();
            }}
            onPress={loadSituation}
          >
            <SituationSummary situation={situation} summary={summary} />
          </Pressable>
          <View style={styles.menuButton}>
            <IconButton
              icon={EllipsisVertical}
              label={`${t('saved.menu')}: ${situation.name}`}
              color="textMuted"
              onPress={() => setOpenSheet('menu')}
            />
          </View>
        </Card>
      </ReanimatedSwipeable>
      {openSheet === 'menu' && (
        <Sheet title={situation.name} closeAction="cancel" onDismiss={() => setOpenSheet(null)}>
          {situation.note !== '' && (
            <Text color="textMuted" style={styles.note}>
              {situation.note}
            </Text>
          )}
          <SheetButton label={t('saved.edit')} icon={Pencil} tone="secondary" onPress={editSituation} />
          <SheetButton label={t('common.delete')} icon={Trash2} tone="danger" onPress={requestDeletion} />
        </Sheet>
      )}
      {openSheet === 'deleteConfirmation' && (
        <ConfirmationSheet
          title={t('saved.deleteTitle')}
          message={`${situation.name}\n${t('saved.deleteMessage')}`}
          confirmLabel={t('common.delete')}
          onConfirm={() => savedSituations.deleteSituation(situation.id)}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
});

function DeleteAction({ isRevealed, onPress }: { isRevealed: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden={!isRevealed}>
      <Pressable accessibilityLabel={t('common.delete')} style={styles.deleteAction} onPress={onPress}>
        <Icon icon={Trash2} color="onDanger" />
        <Text size="caption" weight="bold" color="onDanger">
          {t('common.delete')}
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  swipeable: { overflow: 'visible' },
  menuButton: { position: 'absolute', top: 12, right: 0 },
  note: { marginBottom: GAP, paddingHorizontal: 2 },
  deleteAction: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: GAP,
    paddingHorizontal: GAP,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
