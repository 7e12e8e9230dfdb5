import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { DiscardTiles } from '@/components/plans/discard-tiles';
import { AdviceCard, PlanPlaceholder, PlanSummary } from '@/components/plans/plan-card';
import { listLegalDiscards } from '@/domain/situation/legal-discards';
import { useStores } from '@/stores/stores-context';
import { Notice } from '@/ui/feedback/notice';

import { CardLink, InputRequest } from './input-requests';
import { useHandTab } from '../hand-tab-state';

/** The selected plan of a 14-tile hand. */
export const DiscardCard = observer(function DiscardCard() {
  const { t } = useTranslation();
  const tab = useHandTab();
  const { shownPlan } = tab;
  return (
    <>
      {tab.isComplete && !tab.canWin && <Notice tone="warning" message={t('hand.win.noYaku')} />}
      <AdviceCard>
        {shownPlan === null ? (
          <PlanPlaceholder hasPlacement={tab.hasPlacement} />
        ) : (
          <PlanSummary {...shownPlan} onPress={() => tab.showSheet('details')} />
        )}
        {tab.canWin ? (
          <CardLink label={t('hand.win.show')} onPress={() => tab.setIsWinDeclined(false)} />
        ) : (
          <InputRequest />
        )}
      </AdviceCard>
    </>
  );
});

/** A press on a tile discards it without riichi; only the main button declares one. */
export const DiscardPicker = observer(function DiscardPicker() {
  const { draft } = useStores();
  const { situation, shownPlan } = useHandTab();
  return (
    <DiscardTiles
      hand={situation.hand}
      advice={shownPlan?.advice ?? null}
      selectedTile={shownPlan?.plan.discardTile ?? null}
      legalTiles={listLegalDiscards(situation)}
      onDiscard={(tile) => draft.playDiscard({ tile, declaresRiichi: false })}
    />
  );
});
