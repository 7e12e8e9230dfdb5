import { SUIT_BLOCKS, type SuitBlocks } from './blocks';
import { SuitSearch } from './suit-search';
import type { NearestHands, TileCounts } from './complete-hand';
import { COPIES_PER_KIND, TILE_KINDS } from '../tiles/tile';

/** The sets and the pair that a complete hand has in one suit. */
type Allocation = { search: SuitSearch; setCount: number; pairCount: 0 | 1 };

/** The searches of earlier hands with the same melds, which similar hands reuse for their unchanged suits. */
export type SuitSearchCache = Map<number, SuitSearch>;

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
  cache: SuitSearchCache,
): NearestHands {
  const searches = SUIT_BLOCKS.map((suit) => getSuitSearch(suit, concealedCounts, meldCounts, cache));
  const division: Allocation[] = [];
  let bestDivisions: Allocation[][] = [];
  let minDistance = Infinity;

  function allocateBlocks(
    suitIndex: number,
    remainingSetCount: number,
    remainingPairCount: number,
    distance: number,
  ): void {
    const search = searches[suitIndex];
    if (search === undefined) {
      if (distance < minDistance) bestDivisions = [];
      minDistance = distance;
      bestDivisions.push(division.slice());
      return;
    }

    const isLastSuit = suitIndex === searches.length - 1;
    for (let pairs = isLastSuit ? remainingPairCount : 0; pairs <= remainingPairCount; pairs += 1) {
      const pairCount = pairs === 0 ? 0 : 1;
      for (let setCount = isLastSuit ? remainingSetCount : 0; setCount <= remainingSetCount; setCount += 1) {
        const nextDistance = distance + search.findDistance(setCount, pairCount);
        if (nextDistance > minDistance) break;
        division[suitIndex] = { search, setCount, pairCount };
        allocateBlocks(
          suitIndex + 1,
          remainingSetCount - setCount,
          remainingPairCount - pairCount,
          nextDistance,
        );
      }
    }
  }

  allocateBlocks(0, totalSetCount, 1, 0);
  return {
    distance: minDistance,
    listProducts: () =>
      bestDivisions.map((allocations) =>
        allocations.map(({ search, setCount, pairCount }) => search.listNearestHands(setCount, pairCount)),
      ),
  };
}
