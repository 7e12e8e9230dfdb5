import { firstBy, sortBy } from 'remeda';

import type { CountsStart } from './counts-graph';
import { evaluateFold, evaluatePlan } from '../../round-model/evaluate-plan';
import type { Induction } from '../../round-model/induction';
import { getPlanUtility, type Plan, type Verdict } from '../plan';
import { selectVerdict } from '../select-verdict';

export type RankedPlans = {
  /** Best first. In riichi there is only one. */
  plans: Plan[];
  /** The best plan other than Fold. */
  pushPlan: Plan;
  verdict: Verdict;
};

/** Evaluates each of `starts`, and Fold unless the player is in riichi. */
export function rankCountsPlans(induction: Induction, starts: CountsStart[]): RankedPlans {
  const { inputs, threatPositions } = induction.model;
  const pushPlans = starts.map((start): Plan => ({
    action: start.action,
    discardTile: null,
    shanten: start.shanten,
    ...evaluatePlan(induction, start),
  }));
  const pushPlan = firstBy(pushPlans, [getPlanUtility, 'desc']);
  if (pushPlan === undefined) throw new RangeError('starts must not be empty');

  const foldPlan: Plan | null = inputs.isInRiichi
    ? null
    : { ...pushPlan, action: 'fold', ...evaluateFold(induction, { hasPresentDiscard: true }) };
  return {
    plans: sortBy(foldPlan ? [...pushPlans, foldPlan] : pushPlans, [getPlanUtility, 'desc']),
    pushPlan,
    verdict: selectVerdict({ pushPlan, foldPlan, hasThreat: threatPositions.length > 0 }),
  };
}
