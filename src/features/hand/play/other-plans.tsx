import { observer } from 'mobx-react-lite';

import { PlanList } from '@/components/plans/plan-list';
import { selectPlan } from '@/domain/situation/commands/hand-edits';
import { useStores } from '@/stores/stores-context';

import { useHandTab } from '../hand-tab-state';

/** The plans besides the best. With 13 tiles there is no discard to fold with, which leaves Riichi and Dama. */
export const OtherPlans = observer(function OtherPlans() {
  const { draft } = useStores();
  const { shownPlan, view } = useHandTab();
  if (shownPlan === null || view === 'win') return null;

  const { advice } = shownPlan;
  const plans = view === 'draw' ? advice.plans.filter(({ action }) => action !== 'fold') : advice.plans;
  return (
    <PlanList
      {...shownPlan}
      advice={{ ...advice, plans }}
      onSelect={(plan) => draft.applyCommand(selectPlan, plan)}
    />
  );
});
