import { type OutcomePlacement, POINTS_PER_RANK_POINT } from '../placement/evaluate-outcome';
import type { PlanResult } from '../round-model/evaluate-plan';
import type { PlanKey } from '../situation/situation';

export type PlanPlacement = OutcomePlacement;

/** One way to play the rest of the round. `shanten` is that after the discard. */
export type Plan = PlanKey & PlanResult & { shanten: number };

export type VerdictKind =
  'push' | 'keepTenpai' | 'fold' | 'safeDiscard' | 'noThreat' | 'marginal' | 'inRiichi';

/** Each margin is the pushing plan's value minus Fold's. `inRiichi` has 0 and `null`. */
export type Verdict = {
  kind: VerdictKind;
  marginPoints: number;
  /** `null` without valid scores. Otherwise `kind` follows this margin, whose sign may differ. */
  marginRankPoints: number | null;
};

/** The quantity that ranks plans: expected points, or with valid scores 1,000 × the expected rank points. */
export function getPlanUtility({ expectedPoints, placement }: PlanResult): number {
  return placement ? POINTS_PER_RANK_POINT * placement.expectedRankPoints : expectedPoints;
}

/** The margin in the unit of `getPlanUtility`. */
export function getMarginUtility({ marginPoints, marginRankPoints }: Verdict): number {
  return marginRankPoints === null ? marginPoints : POINTS_PER_RANK_POINT * marginRankPoints;
}
