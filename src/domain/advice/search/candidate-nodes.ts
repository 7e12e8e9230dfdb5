import { listAcceptedDraws } from './build-graph';
import type { Candidate } from './candidates';
import { createDistantNode } from './distant-hand';
import type { HandSearch } from './hand-search';
import { listImprovingDraws } from './improving-draws';
import { createTenpaiNodes } from './tenpai-nodes';
import type { HandNode } from '../../round-model/hand-graph';
import { expandProduct } from '../../shanten/complete-hand';

const MAX_SEARCHED_SHANTEN = 2;

/** The root of the hand graph of `candidate`; at tenpai, one for dama and one for riichi. */
export function createCandidateNodes(search: HandSearch, candidate: Candidate): HandNode[] {
  const { state, shanten, products, acceptedIndexes } = candidate;
  if (shanten > MAX_SEARCHED_SHANTEN) return [createDistantNode(search, candidate)];

  const canImprove = shanten <= Math.min(1, Math.max(0, search.shanten)) && !search.model.inputs.isInRiichi;
  const improvingDraws = canImprove ? listImprovingDraws(search, candidate) : [];
  if (shanten === 0) {
    const nodes = createTenpaiNodes(search, { state, waitIndexes: acceptedIndexes, liveShare: 1 });
    return nodes.map((node) => (node.isRiichi ? node : { ...node, draws: improvingDraws }));
  }
  const acceptedDraws = listAcceptedDraws(search, state, products.flatMap(expandProduct));
  return [{ isRiichi: false, wins: null, draws: acceptedDraws.concat(improvingDraws) }];
}
