import { getPlanUtility, type Plan, type Verdict, type VerdictKind } from './plan';
import { POINTS_PER_RANK_POINT } from '../placement/evaluate-outcome';

/** Assumed: a difference in utility within this many points of 0 is too small to decide on. */
export const VERDICT_MARGIN_POINTS = 200;

type VerdictInputs = {
  /** The best plan other than Fold. */
  pushPlan: Plan;
  /** `null` for a player in riichi. */
  foldPlan: Plan | null;
  hasThreat: boolean;
  /** False for a 13-tile hand. */
  hasPresentDiscard?: boolean;
};

function selectKind(
  { pushPlan, hasThreat, hasPresentDiscard = true }: VerdictInputs,
  margin: number,
): VerdictKind {
  const canWin = pushPlan.winProbability > 0;
  const isTenpai = pushPlan.shanten === 0;
  if (margin > VERDICT_MARGIN_POINTS) return isTenpai && !canWin ? 'keepTenpai' : 'push';
  if (margin < -VERDICT_MARGIN_POINTS) return 'fold';
  // A hand that can neither win nor gain anything by reaching tenpai has nothing left to build.
  if (!isTenpai && !canWin && Math.round(margin) <= 0) return 'fold';
  if (hasPresentDiscard && pushPlan.discardRisk === 0) return 'safeDiscard';
  return hasThreat ? 'marginal' : 'noThreat';
}

export function selectVerdict(inputs: VerdictInputs): Verdict {
  const { pushPlan, foldPlan } = inputs;
  if (foldPlan === null) return { kind: 'inRiichi', marginPoints: 0, marginRankPoints: null };

  const margin = getPlanUtility(pushPlan) - getPlanUtility(foldPlan);
  return {
    kind: selectKind(inputs, margin),
    marginPoints: pushPlan.expectedPoints - foldPlan.expectedPoints,
    marginRankPoints: pushPlan.placement && margin / POINTS_PER_RANK_POINT,
  };
}
