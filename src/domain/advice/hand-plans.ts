import { describeCandidate } from './describe-candidate';
import type { HandPlan } from './hand-advice';
import type { CandidateStart } from './search/candidate-starts';
import { createCandidate, listDistinctDiscards } from './search/candidates';
import type { HandSearch } from './search/hand-search';
import { listSafeTileIndexes } from '../danger/opponent-facts';
import { evaluateFold, evaluatePlan } from '../round-model/evaluate-plan';
import type { HandNode } from '../round-model/hand-graph';
import { getHandPhase } from '../situation/hand-phase';
import type { PlanAction } from '../situation/situation';
import { getTileIndex, type Tile } from '../tiles/tile';

function getAction({ isRiichi, wins }: HandNode): PlanAction {
  if (isRiichi) return 'riichi';
  return wins ? 'dama' : 'push';
}

export function createPushPlan(search: HandSearch, { candidate, node, risk }: CandidateStart): HandPlan {
  return {
    action: getAction(node),
    discardTile: candidate.discardTile,
    shanten: candidate.shanten,
    ...evaluatePlan(search.induction, { node, risk }),
    ...describeCandidate(search, candidate, node),
    safeTileCount: null,
  };
}

/** The first discard of a fold, or `null` while a threat has no entered discards to judge it by. */
function findFoldTile(search: HandSearch): Tile | null {
  const { situation, model, induction } = search;
  if (model.threatPositions.some((position) => situation.opponents[position].discards.length === 0))
    return null;
  return (
    listDistinctDiscards(search).find(
      (tile) => search.getRisk(getTileIndex(tile)) === induction.foldOrder[0],
    ) ?? null
  );
}

function countSafeTiles({ situation, model }: HandSearch): number {
  const safeIndexSets = model.threatPositions.map((position) =>
    listSafeTileIndexes(situation.opponents[position]),
  );
  const isSafe = (tile: Tile) => safeIndexSets.every((safeIndexes) => safeIndexes.has(getTileIndex(tile)));
  return safeIndexSets.length === 0 ? 0 : situation.hand.concealedTiles.filter(isSafe).length;
}

export function createFoldPlan(search: HandSearch): HandPlan {
  const discardTile = findFoldTile(search);
  return {
    action: 'fold',
    discardTile,
    shanten: discardTile ? createCandidate(search, discardTile).shanten : Math.max(0, search.shanten),
    ...evaluateFold(search.induction, { hasPresentDiscard: getHandPhase(search.situation) === 'discard' }),
    acceptedTiles: [],
    liveTileCount: 0,
    finalWaitTileCount: null,
    waits: [],
    tags: [],
    safeTileCount: countSafeTiles(search),
  };
}
