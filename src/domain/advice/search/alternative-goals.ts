/* The goal of a search is a set of complete hands. An alternative goal is more distant than the nearest set. */
import { sum, unique } from 'remeda';

import { addAcceptance, type Candidate, needsYaku } from './candidates';
import type { HandSearch } from './hand-search';
import type { HandState } from './hand-state';
import { MAX_SEARCHED_SHANTEN } from './search-limits';
import { isHonor, isSimple } from '../../scoring/tile-classes';
import { createCompleteHand, type NearestHands } from '../../shanten/complete-hand';
import { findRegularHands } from '../../shanten/regular-hands';
import { TILES_PER_SET } from '../../tiles/hand';
import { COPIES_PER_KIND, RANKS_PER_SUIT, TILE_KINDS } from '../../tiles/tile';

type KindFilter = (tileIndex: number) => boolean;

const FLUSH_FILTERS: KindFilter[] = [0, 1, 2].map(
  (suitIndex) => (tileIndex) => isHonor(tileIndex) || Math.floor(tileIndex / RANKS_PER_SUIT) === suitIndex,
);

/** The nearest complete hands that use only kinds that pass `isAllowed`, plus a triplet of `tripletIndex`. */
function findRestrictedHands(
  { meldCounts }: HandSearch,
  { concealedCounts }: HandState,
  isAllowed: KindFilter,
  tripletIndex: number | null = null,
): NearestHands {
  const otherSurplusCounts = concealedCounts.map((count, tileIndex) => {
    if (tileIndex === tripletIndex) return count - TILES_PER_SET;
    return isAllowed(tileIndex) ? 0 : count;
  });
  const otherPart = createCompleteHand(otherSurplusCounts, 0, TILE_KINDS.length);
  // A kind whose copies all count as melded cannot be drawn.
  const { distance, listProducts } = findRegularHands(
    concealedCounts.map((count, tileIndex) => (isAllowed(tileIndex) ? count : 0)),
    meldCounts.map((count, tileIndex) => (isAllowed(tileIndex) ? count : COPIES_PER_KIND)),
    Math.floor(sum(concealedCounts) / TILES_PER_SET) - (tripletIndex === null ? 0 : 1),
    {},
  );
  return {
    distance: distance + otherPart.missingTiles.length,
    listProducts: () => listProducts().map((product) => [...product, [otherPart]]),
  };
}

/** `candidate` as measured against the complete hands with tanyao, a flush or a value honor, if it has any. */
function findYakuGoal(search: HandSearch, { discardTile, state }: Candidate): Candidate | null {
  const filters = (search.rules.allowsOpenTanyao ? [isSimple, ...FLUSH_FILTERS] : FLUSH_FILTERS).filter(
    (isAllowed) => search.meldCounts.every((count, tileIndex) => count === 0 || isAllowed(tileIndex)),
  );
  const canFormSet = sum(state.concealedCounts) > TILES_PER_SET;
  const tripletIndexes = unique(search.valueHonorIndexes).filter((tileIndex) => {
    const heldCount = state.concealedCounts[tileIndex] ?? 0;
    return canFormSet && heldCount > 0 && heldCount + (state.liveCounts[tileIndex] ?? 0) >= TILES_PER_SET;
  });
  const goals = [
    ...filters.map((isAllowed) => findRestrictedHands(search, state, isAllowed)),
    ...tripletIndexes.map((tripletIndex) =>
      findRestrictedHands(search, state, (tileIndex) => tileIndex !== tripletIndex, tripletIndex),
    ),
  ];
  const distance = Math.min(...goals.map((goal) => goal.distance));
  if (distance === Infinity) return null;
  const listProducts = () => goals.flatMap((goal) => (goal.distance === distance ? goal.listProducts() : []));
  return addAcceptance({ discardTile, state, shanten: distance - 1, listProducts });
}

/** An open hand may need a yaku. A distant hand that is nearest to a special form may prefer the regular one. */
export function findAlternativeGoal(search: HandSearch, candidate: Candidate): Candidate | null {
  if (needsYaku(search, candidate)) return findYakuGoal(search, candidate);
  if (candidate.shanten < MAX_SEARCHED_SHANTEN) return null;
  const { distance, listProducts } = search.findRegularHands(candidate.state.concealedCounts);
  const shanten = distance - 1;
  return shanten > candidate.shanten ? addAcceptance({ ...candidate, shanten, listProducts }) : null;
}
