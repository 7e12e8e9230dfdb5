import { createNotenNode } from './build-graph';
import type { Candidate } from './candidates';
import type { HandSearch } from './hand-search';
import { type BeamLimits, MIN_BEAM_MARGIN_POINTS } from './search-limits';
import { calculatePlanUtility } from '../../round-model/evaluate-plan';
import type { HandNode, PlanStart } from '../../round-model/hand-graph';
import { getTileIndex } from '../../tiles/tile';

export type CandidateStart = PlanStart & { candidate: Candidate; utility: number };

/** Utilities that differ by less than this differ only by floating-point error. */
export const UTILITY_TOLERANCE = 1e-6;

export function createStart(search: HandSearch, candidate: Candidate, node: HandNode): CandidateStart {
  const risk = candidate.discardTile && search.getRisk(getTileIndex(candidate.discardTile));
  return { candidate, node, risk, utility: calculatePlanUtility(search.induction, { node, risk }) };
}

/** Those of `starts` that could, if searched further, beat the best of `referenceStarts`. Ties are all included. */
export function selectBeam(
  search: HandSearch,
  starts: CandidateStart[],
  referenceStarts: CandidateStart[],
  { maxCount, maxGainShortfall }: BeamLimits,
): CandidateStart[] {
  const bestUtility = Math.max(...referenceStarts.map(({ utility }) => utility));
  const baselineUtility = calculatePlanUtility(search.induction, { node: createNotenNode([]), risk: null });
  const margin = MIN_BEAM_MARGIN_POINTS + maxGainShortfall * Math.max(0, bestUtility - baselineUtility);
  const utilities = starts.map(({ utility }) => utility).sort((first, second) => second - first);
  const minUtility = Math.max(bestUtility - margin, utilities[maxCount - 1] ?? -Infinity);
  return starts.filter(({ utility }) => utility >= minUtility - UTILITY_TOLERANCE);
}
