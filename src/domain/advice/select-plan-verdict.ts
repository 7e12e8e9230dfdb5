import type { HandAdvice, HandPlan } from './hand-advice';
import type { Verdict } from './plan';
import { selectVerdict } from './select-verdict';

/** The verdict of `pushPlan` against Fold. `advice.verdict` is that of the best plan only. */
export function selectPlanVerdict({ plans, threatPositions }: HandAdvice, pushPlan: HandPlan): Verdict {
  return selectVerdict({
    pushPlan,
    foldPlan: plans.find(({ action }) => action === 'fold') ?? null,
    hasThreat: threatPositions.length > 0,
    hasPresentDiscard: pushPlan.discardTile !== null,
  });
}
