import { sumBy } from 'remeda';

import type { Target, TileCounts } from './target';

/** The targets that remain nearest after discarding `discardTile`. */
export function discardFromTargets(targets: Target[], discardTile: number): Target[] {
  return targets
    .filter(({ unusedTiles }) => unusedTiles.includes(discardTile))
    .map(({ missingTiles, unusedTiles }) => ({
      missingTiles,
      unusedTiles: [getOtherTile(unusedTiles, discardTile)],
    }));
}

/** The element of the two-element `tiles` that remains after removing one `tileIndex`. */
function getOtherTile(tiles: number[], tileIndex: number): number {
  return tiles[tiles[0] === tileIndex ? 1 : 0] ?? tileIndex;
}

/** The live winning tiles after drawing `drawnTile` and making the discard that leaves the most. */
function countWidestWait(targets: Target[], drawnTile: number, liveCounts: TileCounts): number {
  const waitsByDiscard = new Map<number | undefined, Set<number>>();
  for (const { missingTiles, unusedTiles } of targets) {
    if (!missingTiles.includes(drawnTile)) continue;
    const wait = waitsByDiscard.get(unusedTiles[0]) ?? new Set();
    waitsByDiscard.set(unusedTiles[0], wait.add(getOtherTile(missingTiles, drawnTile)));
  }

  let maxTileCount = 0;
  for (const wait of waitsByDiscard.values()) {
    let tileCount = wait.has(drawnTile) ? -1 : 0;
    for (const tileIndex of wait) tileCount += liveCounts[tileIndex] ?? 0;
    maxTileCount = Math.max(maxTileCount, tileCount);
  }
  return maxTileCount;
}

/**
 * The mean, weighted by live copies, of the widest wait after each of `acceptedTiles`; 0 if none is live.
 * `targets` are the nearest of a one-shanten hand of 3n + 1 tiles. Each lacks two tiles, a draw and its
 * winning tile in either order, and leaves one unused: the discard that reaches tenpai.
 */
export function calculateFinalWait(
  targets: Target[],
  acceptedTiles: number[],
  liveCounts: TileCounts,
): number {
  const getLiveCount = (tileIndex: number) => liveCounts[tileIndex] ?? 0;
  const liveTiles = acceptedTiles.filter((tileIndex) => getLiveCount(tileIndex) > 0);
  if (liveTiles.length === 0) return 0;
  const weightedSum = sumBy(
    liveTiles,
    (tileIndex) => getLiveCount(tileIndex) * countWidestWait(targets, tileIndex, liveCounts),
  );
  return weightedSum / sumBy(liveTiles, getLiveCount);
}
