import { findRegularTargets } from './regular-targets';
import { findSevenPairsTargets } from './seven-pairs-targets';
import type { NearestTargets, TileCounts } from './target';
import { findThirteenOrphansTargets } from './thirteen-orphans-targets';
import { TILES_PER_SET } from '../tiles/hand';

const SETS_PER_HAND = 4;

/** The nearest targets of all winning forms. The sets that a short hand lacks are taken to be melds. */
export function findNearestTargets(concealedCounts: TileCounts, meldCounts: TileCounts): NearestTargets {
  const tileCount = concealedCounts.reduce((sum, count) => sum + count, 0);
  const setCount = Math.floor(tileCount / TILES_PER_SET);
  const regularTargets = findRegularTargets(concealedCounts, meldCounts, setCount);
  if (setCount < SETS_PER_HAND) return regularTargets;

  const forms = [
    regularTargets,
    findSevenPairsTargets(concealedCounts),
    findThirteenOrphansTargets(concealedCounts),
  ];
  const distance = Math.min(...forms.map((form) => form.distance));
  return {
    distance,
    listProducts: () => forms.flatMap((form) => (form.distance === distance ? form.listProducts() : [])),
  };
}
