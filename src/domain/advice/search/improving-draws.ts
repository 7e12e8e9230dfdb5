import { listDiscardOptions, listKinds } from './build-graph';
import type { Candidate } from './candidates';
import type { HandSearch } from './hand-search';
import { applyDraw } from './hand-state';
import type { Draw } from '../../round-model/hand-graph';
import { expandProduct } from '../../shanten/complete-hand';

/** The draws that leave the shanten of `candidate` as it is, but give it other nearest complete hands. */
export function listImprovingDraws(search: HandSearch, { state, acceptedIndexes }: Candidate): Draw[] {
  return state.liveCounts.flatMap((liveCount, tileIndex) => {
    if (liveCount === 0 || acceptedIndexes.includes(tileIndex)) return [];
    const nextState = applyDraw(state, tileIndex);
    const completeHands = search
      .findNearestHands(nextState.concealedCounts)
      .listProducts()
      .flatMap(expandProduct);
    const newHands = completeHands.filter(({ unusedTiles }) => !unusedTiles.includes(tileIndex));
    if (newHands.length === 0) return [];
    const options = listDiscardOptions(search, nextState, completeHands, listKinds(newHands, 'unusedTiles'));
    return [{ copyCount: liveCount * search.liveShare, options }];
  });
}
