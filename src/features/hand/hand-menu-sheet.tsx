import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clearTiles } from '@/domain/situation/commands/hand-edits';
import { listVisibleTiles } from '@/domain/situation/visible-tiles';
import { formatHand } from '@/domain/tiles/format-hand';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card, Divider } from '@/ui/layout/card';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';
import { useCloseSheet } from '@/ui/sheet/sheet-context';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { useHandTab } from './hand-tab-state';
import { useNotationActions } from './use-notation-actions';

export const HandMenuSheet = observer(function HandMenuSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tab = useHandTab();
  const { pasteSituation, copySituation, shareSituation } = useNotationActions();
  const isInToolbar = !useWindowLayout().isStacked;
  const notation = formatHand(draft.situation.hand);
  return (
    <Sheet
      title={t('hand.menu.title')}
      titleAccessory={
        <Text size="label" weight="semibold" color="textMuted">
          {notation}
        </Text>
      }
      closeAction="cancel"
      onDismiss={onDismiss}
    >
      <Card style={isInToolbar && styles.toolbar}>
        <MenuItem
          icon={Keyboard}
          label={t('hand.menu.type')}
          isInToolbar={isInToolbar}
          onPress={() => router.navigate('/hand-notation')}
        />
        <MenuItem
          icon={ClipboardPaste}
          label={t('hand.menu.paste')}
          isInToolbar={isInToolbar}
          onPress={() => void pasteSituation()}
        />
        <MenuItem
          icon={Copy}
          label={t('hand.menu.copy')}
          isInToolbar={isInToolbar}
          isDisabled={notation === ''}
          onPress={() => void copySituation()}
        />
        <MenuItem
          icon={Share}
          label={t('hand.menu.share')}
          isInToolbar={isInToolbar}
          isDisabled={notation === ''}
          onPress={() => void shareSituation()}
        />
      </Card>
      <Card>
        <MenuItem
          icon={ListChecks}
          label={t('hand.review.title')}
          onPress={() => router.navigate('/review')}
        />
        <Divider />
        <MenuItem
          icon={SkipForward}
          label={t('round.next.title')}
          onPress={() => tab.showSheet('nextRound')}
        />
        <Divider />
        <MenuItem
          icon={Eraser}
          label={t('hand.menu.clear')}
          isDestructive
          isDisabled={listVisibleTiles(draft.situation).length === 0}
          onPress={() => draft.replaceSituation(clearTiles(draft.situation), 'clear')}
        />
      </Card>
    </Sheet>
  );
});

type MenuItemProps = {
  icon: LucideIcon;
  label: string;
  /** Shares a row with other items, with its label below its icon. */
  isInToolbar?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs once the sheet has closed. */
  onPress: () => void;
};

function MenuItem({ icon, label, isInToolbar, isDestructive, isDisabled, onPress }: MenuItemProps) {
  const closeSheet = useCloseSheet();
  return (
    <Pressable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      isRepeatable={false}
      style={isInToolbar ? styles.toolbarItem : styles.listItem}
      onPress={() => closeSheet(onPress)}
    >
      <Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
      <Text size={isInToolbar ? 'label' : 'body'} weight="semibold" color={isDestructive ? 'danger' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  toolbarItem: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SCREEN_PADDING },
  listItem: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
  },
});
