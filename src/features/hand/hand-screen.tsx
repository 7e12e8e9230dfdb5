import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';
import { IconButton } from '@/ui/controls/icon-button';
import { useShowToast } from '@/ui/feedback/toast';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { formatParseError } from '../../components/format-parse-error';
import { HandActionRow } from './hand-action-row';
import { HandCard } from './hand-card';
import { HandResults } from './hand-results';
import { type HandArea, TileInputPanel } from './tile-input-panel';

export function HandScreen() {
  const { t } = useTranslation();
  const { handEditor } = useStores();
  const showToast = useShowToast();
  const { canPinPanels, isStacked } = useWindowLayout();
  const [area, setArea] = useState<HandArea>('concealedTiles');
  const labelPosition = isStacked ? 'hidden' : 'beside';
  const inputPanel = <TileInputPanel area={area} isPinned={canPinPanels} onAreaChange={setArea} />;

  async function pasteHand() {
    const error = handEditor.importNotation(await getStringAsync());
    if (error === null) return;
    showToast({
      kind: 'error',
      message: error.code === 'empty' ? t('hand.emptyClipboard') : formatParseError(t, error),
    });
  }

  return (
    <Screen>
      <StackHeader title={t('hand.title')}>
        <Row gap={14}>
          <IconButton
            icon={Keyboard}
            label={t('hand.type')}
            labelPosition={labelPosition}
            color="primary"
            onPress={() => router.navigate('/hand-notation')}
          />
          <IconButton
            icon={ClipboardPaste}
            label={t('hand.paste')}
            labelPosition={labelPosition}
            color="primary"
            onPress={() => void pasteHand()}
          />
        </Row>
      </StackHeader>
      <ScreenScrollView>
        <HandCard selectedArea={area} />
        {!canPinPanels && inputPanel}
        <HandResults />
      </ScreenScrollView>
      {canPinPanels && inputPanel}
      <HandActionRow />
    </Screen>
  );
}
