import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { DoraIndicatorPicker } from '@/components/dora-indicators';
import { NextRoundSheet } from '@/components/next-round-sheet';
import { setDiscardCount } from '@/domain/situation/commands/calculator';
import { clearOtherTiles, linkHand } from '@/domain/situation/commands/hand-edits';
import { addDoraIndicator, removeDoraIndicator, startNextRound } from '@/domain/situation/commands/round';
import { getDiscardCountRange } from '@/domain/situation/wall';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { NumberGridSheet } from '@/ui/sheet/number-grid-sheet';
import { Sheet } from '@/ui/sheet/sheet';
import { SheetButton } from '@/ui/sheet/sheet-button';

import { CallOrPassSheet } from './calls/call-or-pass-sheet';
import { HandMenuSheet } from './hand-menu-sheet';
import { useHandTab } from './hand-tab-state';
import { ShownPlanSheet } from './play/shown-plan-sheet';

export const HandSheets = observer(function HandSheets() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const tab = useHandTab();
  const hideSheet = () => tab.hideSheet();

  switch (tab.openSheet) {
    case null:
      return null;
    case 'menu':
      return <HandMenuSheet onDismiss={hideSheet} />;
    case 'details':
      return <ShownPlanSheet onDismiss={hideSheet} />;
    case 'calls':
      return <CallOrPassSheet isOpen onClose={hideSheet} />;
    case 'dora':
      return (
        <Sheet title={t('round.dora.title')} onDismiss={hideSheet}>
          <DoraIndicatorPicker
            situation={draft.situation}
            onAdd={(tile) => draft.applyCommand(addDoraIndicator, tile)}
            onRemove={(index) => draft.applyCommand(removeDoraIndicator, index)}
          />
        </Sheet>
      );
    case 'discardCount':
      return (
        <NumberGridSheet
          title={t('calculator.discards')}
          value={tab.discardCount}
          range={getDiscardCountRange(linkHand(draft.situation))}
          onSelect={(count) => draft.applyCommand((situation) => setDiscardCount(linkHand(situation), count))}
          onDismiss={hideSheet}
        />
      );
    case 'nextRound':
      return (
        <NextRoundSheet
          onSelect={(result) => draft.replaceSituation(startNextRound(draft.situation, result), 'nextRound')}
          onDismiss={hideSheet}
        />
      );
    case 'clearOtherTiles':
      return (
        <Sheet
          title={t('hand.menu.pasted')}
          closeAction="cancel"
          closeLabel={t('hand.menu.keepOthers')}
          onDismiss={hideSheet}
        >
          <Text color="textMuted">{t('hand.menu.pastedText')}</Text>
          <SheetButton
            label={t('notation.clearOthers')}
            tone="secondary"
            onPress={() => draft.applyCommand(clearOtherTiles)}
          />
        </Sheet>
      );
  }
});
