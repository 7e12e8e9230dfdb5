import { createCompleteHand, type NearestHands, type CompleteHand, type TileCounts } from './complete-hand';
import { getTileIndex, getTileRank, getTileSuit, RANKS_PER_SUIT, TILE_KINDS } from '../tiles/tile';

/** The terminals (ones and nines) and the honors. */
const ORPHAN_TILES = TILE_KINDS.filter(
  (tile) => getTileSuit(tile) === 'z' || getTileRank(tile) === 1 || getTileRank(tile) === RANKS_PER_SUIT,
).map(getTileIndex);

function createOrphansHand(concealedCounts: TileCounts, pairTileIndex: number): CompleteHand {
  const surplusCounts = concealedCounts.slice();
  for (const tileIndex of [...ORPHAN_TILES, pairTileIndex]) {
    surplusCounts[tileIndex] = (surplusCounts[tileIndex] ?? 0) - 1;
  }
  return createCompleteHand(surplusCounts, 0, TILE_KINDS.length);
}

/** The nearest complete hands of one of each orphan and a second copy of any, for a hand without melds. */
export function findThirteenOrphansHands(concealedCounts: TileCounts): NearestHands {
  const heldTiles = ORPHAN_TILES.filter((tileIndex) => concealedCounts[tileIndex] !== 0);
  const pairedTiles = heldTiles.filter((tileIndex) => concealedCounts[tileIndex] !== 1);
  const hasPair = pairedTiles.length > 0;
  const pairTiles = hasPair ? pairedTiles : ORPHAN_TILES;
  return {
    distance: ORPHAN_TILES.length - heldTiles.length + (hasPair ? 0 : 1),
    listProducts: () => [
      [pairTiles.map((pairTileIndex) => createOrphansHand(concealedCounts, pairTileIndex))],
    ],
  };
}
