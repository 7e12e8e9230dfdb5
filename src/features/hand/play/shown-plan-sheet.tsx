import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDetailsSheet } from '@/components/plans/plan-details-sheet';
import { findSelectedPlan } from '@/domain/advice/find-selected-plan';
import { addHandTile } from '@/domain/situation/commands/hand-edits';
import type { Tile } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { IconButton } from '@/ui/controls/icon-button';

import { useHandTab } from '../hand-tab-state';

/** The details of the plan on the card. It stays on that plan if a seen tile makes another one the best. */
export const ShownPlanSheet = observer(function ShownPlanSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { shownPlan } = useHandTab();
  const [details, setDetails] = useState(shownPlan);
  const [markedTileCount, setMarkedTileCount] = useState(0);

  if (shownPlan !== null && shownPlan.advice !== details?.advice) {
    const samePlan = details && findSelectedPlan(shownPlan.advice, details.plan);
    setDetails({ ...shownPlan, plan: samePlan ?? shownPlan.plan });
  }
  if (details === null) return null;

  function markSeen(tile: Tile) {
    if (draft.applyCommand(addHandTile, 'seenTiles', tile)) setMarkedTileCount(markedTileCount + 1);
  }

  function undoMark() {
    draft.undo();
    setMarkedTileCount(markedTileCount - 1);
  }

  return (
    <PlanDetailsSheet
      {...details}
      isPending={shownPlan === null}
      titleAccessory={
        details.plan.action !== 'fold' && (
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            labelPosition="beside"
            color="primary"
            isDisabled={markedTileCount === 0}
            onPress={undoMark}
          />
        )
      }
      onMarkSeen={markSeen}
      onDismiss={onDismiss}
    />
  );
});
