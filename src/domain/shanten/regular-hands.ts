import { SUIT_BLOCKS, type SuitBlocks, TILES_PER_PAIR } from './blocks';
import type { NearestHands, TileCounts } from './complete-hand';
import { SuitSearch } from './suit-search';
import { TILES_PER_SET } from '../tiles/hand';
import { COPIES_PER_KIND, TILE_KINDS } from '../tiles/tile';

/** The sets and the pair that a complete hand has in one suit. */
type Allocation = { search: SuitSearch; setCount: number; pairCount: 0 | 1 };

/** The searches of earlier hands with the same melds, which similar hands reuse for their unchanged suits. */
export type SuitSearchCache = Map<number, SuitSearch>;

/** Optional knowledge that speeds up a search. The hand's true distance must not exceed `maxDistance`. */
export type SearchHints = { cache?: SuitSearchCache; maxDistance?: number };

function getSuitSearch(
  suit: SuitBlocks,
  concealedCounts: TileCounts,
  meldCounts: TileCounts,
  cache: SuitSearchCache,
): SuitSearch {
  let countDigits = 0;
  for (let tileIndex = suit.startIndex; tileIndex < suit.endIndex; tileIndex += 1) {
    countDigits = countDigits * (COPIES_PER_KIND + 1) + (concealedCounts[tileIndex] ?? 0);
  }
  const key = countDigits * TILE_KINDS.length + suit.startIndex;
  const search = cache.get(key) ?? new SuitSearch(suit, concealedCounts, meldCounts);
  cache.set(key, search);
  return search;
}

/** The nearest hands of `totalSetCount` sets and a pair. Tries each division of these among the suits. */
export function findRegularHands(
  concealedCounts: TileCounts,
  meldCounts: TileCounts,
  totalSetCount: number,
  { cache = new Map(), maxDistance = Infinity }: SearchHints,
): NearestHands {
  const searches = SUIT_BLOCKS.map((suit) => getSuitSearch(suit, concealedCounts, meldCounts, cache));
  const division: Allocation[] = [];
  let bestDivisions: Allocation[][] = [];
  let minDistance = maxDistance;

  function allocateBlocks(
    suitIndex: number,
    remainingSetCount: number,
    remainingPairCount: number,
    remainingTileCount: number,
    distance: number,
  ): void {
    const search = searches[suitIndex];
    if (search === undefined) {
      if (distance < minDistance) bestDivisions = [];
      minDistance = distance;
      bestDivisions.push(division.slice());
      return;
    }

    const laterTileCount = remainingTileCount - search.tileCount;
    const isLastSuit = suitIndex === searches.length - 1;
    for (let pairs = isLastSuit ? remainingPairCount : 0; pairs <= remainingPairCount; pairs += 1) {
      const pairCount = pairs === 0 ? 0 : 1;
      for (let setCount = isLastSuit ? remainingSetCount : 0; setCount <= remainingSetCount; setCount += 1) {
        // Suits must draw at least the tiles by which their blocks outnumber their held tiles.
        const blockSize = TILES_PER_SET * setCount + TILES_PER_PAIR * pairCount;
        if (distance + blockSize - search.tileCount > minDistance) break;
        const laterBlockSize =
          TILES_PER_SET * (remainingSetCount - setCount) + TILES_PER_PAIR * (remainingPairCount - pairCount);
        const minLaterDistance = laterBlockSize > laterTileCount ? laterBlockSize - laterTileCount : 0;
        if (distance + minLaterDistance > minDistance) continue;
        const nextDistance = distance + search.findDistance(setCount, pairCount);
        if (nextDistance > minDistance) break;
        if (nextDistance + minLaterDistance > minDistance) continue;
        division[suitIndex] = { search, setCount, pairCount };
        allocateBlocks(
          suitIndex + 1,
          remainingSetCount - setCount,
          remainingPairCount - pairCount,
          laterTileCount,
          nextDistance,
        );
      }
    }
  }

  allocateBlocks(
    0,
    totalSetCount,
    1,
    searches.reduce((total, search) => total + search.tileCount, 0),
    0,
  );
  return {
    distance: minDistance,
    listProducts: () =>
      bestDivisions.map((allocations) =>
        allocations.map(({ search, setCount, pairCount }) => search.listNearestHands(setCount, pairCount)),
      ),
  };
}
