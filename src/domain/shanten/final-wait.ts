import { sumBy } from 'remeda';

import type { CompleteHand, TileCounts } from './complete-hand';

/** The complete hands that remain nearest after discarding `discardTileIndex`. */
export function discardFromHands(completeHands: CompleteHand[], discardTileIndex: number): CompleteHand[] {
  return completeHands
    .filter(({ unusedTiles }) => unusedTiles.includes(discardTileIndex))
    .map(({ missingTiles, unusedTiles }) => ({
      missingTiles,
      unusedTiles: [getOtherTile(unusedTiles, discardTileIndex)],
    }));
}

/** The element of the two-element `tiles` that remains after removing one `tileIndex`. */
function getOtherTile(tiles: number[], tileIndex: number): number {
  return tiles[tiles[0] === tileIndex ? 1 : 0] ?? tileIndex;
}

/** The live winning tiles after drawing `drawnTileIndex` and making the discard that leaves the most. */
function countWidestWait(
  completeHands: CompleteHand[],
  drawnTileIndex: number,
  liveCounts: TileCounts,
): number {
  const waitsByDiscard = new Map<number | undefined, Set<number>>();
  for (const { missingTiles, unusedTiles } of completeHands) {
    if (!missingTiles.includes(drawnTileIndex)) continue;
    const wait = waitsByDiscard.get(unusedTiles[0]) ?? new Set();
    waitsByDiscard.set(unusedTiles[0], wait.add(getOtherTile(missingTiles, drawnTileIndex)));
  }

  let maxTileCount = 0;
  for (const wait of waitsByDiscard.values()) {
    let tileCount = wait.has(drawnTileIndex) ? -1 : 0;
    for (const tileIndex of wait) tileCount += liveCounts[tileIndex] ?? 0;
    maxTileCount = Math.max(maxTileCount, tileCount);
  }
  return maxTileCount;
}

/**
 * The mean, weighted by live copies, of the widest wait after each of `acceptedTiles`; 0 if none is live.
 * `completeHands` are the nearest of a one-shanten hand of 3n + 1 tiles. Each lacks two tiles, a draw and
 * its winning tile in either order, and leaves one unused: the discard that reaches tenpai.
 */
export function calculateFinalWait(
  completeHands: CompleteHand[],
  acceptedTiles: number[],
  liveCounts: TileCounts,
): number {
  const getLiveCount = (tileIndex: number) => liveCounts[tileIndex] ?? 0;
  const liveTiles = acceptedTiles.filter((tileIndex) => getLiveCount(tileIndex) > 0);
  if (liveTiles.length === 0) return 0;
  const weightedSum = sumBy(
    liveTiles,
    (tileIndex) => getLiveCount(tileIndex) * countWidestWait(completeHands, tileIndex, liveCounts),
  );
  return weightedSum / sumBy(liveTiles, getLiveCount);
}
