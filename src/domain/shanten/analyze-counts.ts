/*
 * The analysis of `analyzeHand` on 34 counts indexed by `tileIndex`, without live counts or final waits,
 * for callers that analyze millions of hands. The counts are neither validated nor modified.
 */
import { type Discard, listAcceptedTiles, listDiscards } from './accepted-tiles';
import type { TileCounts } from './complete-hand';
import { findNearestHands } from './nearest-hands';
import { countCopies } from '../tiles/tile';

const NO_MELDS: TileCounts = countCopies();

/** The shanten of 3n + 1 or 3n + 2 concealed tiles: 0 at tenpai and −1 for a complete hand. */
export function calculateShanten(concealedCounts: TileCounts, meldCounts = NO_MELDS): number {
  return findNearestHands(concealedCounts, meldCounts).distance - 1;
}

/** The draws that lower the shanten of 3n + 1 concealed tiles. At tenpai these are the winning tiles. */
export function findAcceptedTiles(
  concealedCounts: TileCounts,
  meldCounts = NO_MELDS,
): { shanten: number; acceptedTileIndexes: number[] } {
  const { distance, listProducts } = findNearestHands(concealedCounts, meldCounts);
  return { shanten: distance - 1, acceptedTileIndexes: listAcceptedTiles(listProducts()) };
}

/** The discards that keep the shanten of 3n + 2 concealed tiles. A complete hand has none. */
export function findBestDiscards(
  concealedCounts: TileCounts,
  meldCounts = NO_MELDS,
): { shanten: number; discards: Discard[] } {
  const { distance, listProducts } = findNearestHands(concealedCounts, meldCounts);
  return { shanten: distance - 1, discards: listDiscards(listProducts()) };
}
