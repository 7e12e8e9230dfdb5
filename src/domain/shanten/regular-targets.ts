import { SUIT_BLOCKS } from './blocks';
import { SuitSearch } from './suit-search';
import type { NearestTargets, TileCounts } from './target';
import { COPIES_PER_KIND } from '../tiles/tile';

/** The sets and the pair that a target has in one suit. */
type Allocation = { search: SuitSearch; setCount: number; pairCount: 0 | 1 };

/** The nearest targets of `totalSetCount` sets and a pair. Tries each division of these among the suits. */
export function findRegularTargets(
  concealedCounts: TileCounts,
  meldCounts: TileCounts,
  totalSetCount: number,
): NearestTargets {
  const drawableCounts = concealedCounts.map(
    (count, tileIndex) => COPIES_PER_KIND - count - (meldCounts[tileIndex] ?? 0),
  );
  const searches = SUIT_BLOCKS.map((suit) => new SuitSearch(suit, concealedCounts, drawableCounts));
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
        allocations.map(({ search, setCount, pairCount }) => search.listNearestTargets(setCount, pairCount)),
      ),
  };
}
