import type { HandAdvice, HandPlan } from './hand-advice';
import type { PlanKey } from '../situation/situation';

/** The plan that `key` names, otherwise the best plan; `null` for an incomplete hand. */
export function findSelectedPlan({ plans }: HandAdvice, key: PlanKey | null): HandPlan | null {
  const selectedPlan = plans.find(
    ({ action, discardTile }) => action === key?.action && discardTile === key.discardTile,
  );
  return selectedPlan ?? plans[0] ?? null;
}
