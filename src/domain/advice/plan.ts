import type { Outcomes } from '../round-model/outcomes';
import type { PlanKey } from '../situation/situation';

export type PlanPlacement = {
  expectedRankPoints: number;
  /** From first place to fourth. */
  placeProbabilities: [number, number, number, number];
};

/** One way to play the rest of the round. */
export type Plan = PlanKey & {
  /** After the discard. */
  shanten: number;
  /** Includes the option to fold later. */
  expectedPoints: number;
  /** For a pushing plan, `winProbability` and `outcomes` are those of pushing to the end. */
  winProbability: number;
  outcomes: Outcomes;
  /** Probability that the present discard deals in; 0 if there is none. */
  discardRisk: number;
  /** `null` without valid scores. */
  placement: PlanPlacement | null;
};

export type VerdictKind =
  'push' | 'keepTenpai' | 'fold' | 'safeDiscard' | 'noThreat' | 'marginal' | 'inRiichi';

/** `marginPoints` is the pushing plan's expected points minus Fold's; 0 for `inRiichi`. */
export type Verdict = { kind: VerdictKind; marginPoints: number };
