import { getPlanUtility, type Plan } from './plan';

/** Plans within this many points of the best are equally good. */
export const EQUAL_PLAN_MARGIN_POINTS = 100;

/** How much more `plan` is worth than `otherPlan`: in points, or with valid scores 1,000 × rank points. */
export function getMarginPoints(plan: Plan, otherPlan: Plan): number {
  return getPlanUtility(plan) - getPlanUtility(otherPlan);
}

export function isEquallyGood(plan: Plan, bestPlan: Plan): boolean {
  return getMarginPoints(bestPlan, plan) <= EQUAL_PLAN_MARGIN_POINTS;
}
