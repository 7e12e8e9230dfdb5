import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@/stores/stores-context';
import { Screen } from '@/ui/layout/screen';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { TileEditor } from './edit/tile-editor';
import { HandActionRow } from './hand-action-row';
import { HandHeader } from './hand-header';
import { HandKeyboard } from './hand-keyboard';
import { HandSheets } from './hand-sheets';
import { HandTabContext, HandTabState, useHandTab } from './hand-tab-state';
import { PlayArea } from './play/play-area';

export function HandScreen() {
  const stores = useStores();
  const [state] = useState(() => new HandTabState(stores));
  // The cleanup also runs when the tab is hidden, so that a situation loaded meanwhile opens on its result.
  useEffect(() => () => state.setEditTarget(null), [state]);
  return (
    <HandTabContext value={state}>
      <Screen isTab>
        <HandContent />
        <HandKeyboard />
        <HandActionRow />
        <HandSheets />
      </Screen>
    </HandTabContext>
  );
}

const HandContent = observer(function HandContent() {
  const { editTarget } = useHandTab();
  const { isCompact, canPinPanels } = useWindowLayout();
  const isHeaderPinned = editTarget === null ? canPinPanels : !isCompact;
  return (
    <View style={styles.content}>
      {isHeaderPinned && <HandHeader isPinned />}
      {editTarget === null ? <PlayArea /> : <TileEditor target={editTarget} />}
    </View>
  );
});

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: 4 } });
