import type { HandAdvice, HandPlan } from '@/domain/advice/hand-advice';

const MAX_FOLD_INDEX = 2;

/** The plans best first, except that Fold is among the first three under a threat. */
export function orderPlans({
  plans,
  threatPositions,
}: Pick<HandAdvice, 'plans' | 'threatPositions'>): HandPlan[] {
  const foldPlan = plans.slice(MAX_FOLD_INDEX).find(({ action }) => action === 'fold');
  if (threatPositions.length === 0 || foldPlan === undefined) return plans;

  const otherPlans = plans.filter((plan) => plan !== foldPlan);
  return [...otherPlans.slice(0, MAX_FOLD_INDEX), foldPlan, ...otherPlans.slice(MAX_FOLD_INDEX)];
}
