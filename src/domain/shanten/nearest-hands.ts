import type { NearestHands, TileCounts } from './complete-hand';
import { findRegularHands, type SearchHints } from './regular-hands';
import { findSevenPairsHands } from './seven-pairs-hands';
import { findThirteenOrphansHands } from './thirteen-orphans-hands';
import { TILES_PER_SET } from '../tiles/hand';

const SETS_PER_HAND = 4;

/** The nearest complete hands of all winning forms. The sets that a short hand lacks are taken to be melds. */
export function findNearestHands(
  concealedCounts: TileCounts,
  meldCounts: TileCounts,
  hints: SearchHints = {},
): NearestHands {
  const tileCount = concealedCounts.reduce((sum, count) => sum + count, 0);
  const setCount = Math.floor(tileCount / TILES_PER_SET);
  const regularHands = findRegularHands(concealedCounts, meldCounts, setCount, hints);
  if (setCount < SETS_PER_HAND) return regularHands;

  const forms = [
    regularHands,
    findSevenPairsHands(concealedCounts),
    findThirteenOrphansHands(concealedCounts),
  ];
  const distance = Math.min(...forms.map((form) => form.distance));
  return {
    distance,
    listProducts: () => forms.flatMap((form) => (form.distance === distance ? form.listProducts() : [])),
  };
}
