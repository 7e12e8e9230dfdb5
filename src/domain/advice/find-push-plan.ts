import { findSelectedPlan } from './find-selected-plan';
import type { HandAdvice, HandPlan } from './hand-advice';
import type { PlanKey } from '../situation/situation';

/** The selected plan, or the best other plan if that is Fold. The Calculator shows what pushing gives. */
export function findPushPlan(advice: HandAdvice, key: PlanKey | null): HandPlan | null {
  return findSelectedPlan({ ...advice, plans: advice.plans.filter(({ action }) => action !== 'fold') }, key);
}
