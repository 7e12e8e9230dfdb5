/*
 * A target is a complete hand. Its distance from a hand is the number of its tiles that the hand lacks.
 * Every result of the analysis is read from the nearest targets:
 * - shanten is their distance minus 1;
 * - a draw lowers shanten if one of them is missing that tile;
 * - a discard keeps shanten if one of them leaves that tile unused.
 */

/** Copies of each kind, indexed by `tileIndex`. */
export type TileCounts = readonly number[];

/** The difference between a hand and a target, or a part of one, as one `tileIndex` for each copy. */
export type Target = { missingTiles: number[]; unusedTiles: number[] };

/** Interchangeable targets for one part of a hand, such as a suit. */
export type TargetPart = Target[];

/**
 * Any choice of one target from each part is a whole target. A scattered hand has tens of thousands of
 * nearest targets, which this product form describes without listing them.
 */
export type TargetProduct = TargetPart[];

/** The nearest targets of one or more winning forms. Listing them costs more than finding `distance`. */
export type NearestTargets = { distance: number; listProducts: () => TargetProduct[] };

/** Every whole target of `product`. */
export function expandProduct(product: TargetProduct): Target[] {
  return product.reduce((targets, part) =>
    targets.flatMap((target) =>
      part.map(({ missingTiles, unusedTiles }) => ({
        missingTiles: target.missingTiles.concat(missingTiles),
        unusedTiles: target.unusedTiles.concat(unusedTiles),
      })),
    ),
  );
}

/**
 * The target for the kinds from `startIndex` up to `endIndex`. `surplusCounts` is the hand's copies
 * minus the target's, so a negative count stands for missing tiles.
 */
export function createTarget(surplusCounts: TileCounts, startIndex: number, endIndex: number): Target {
  const missingTiles: number[] = [];
  const unusedTiles: number[] = [];
  for (let tileIndex = startIndex; tileIndex < endIndex; tileIndex += 1) {
    const surplusCount = surplusCounts[tileIndex] ?? 0;
    for (let count = surplusCount; count < 0; count += 1) missingTiles.push(tileIndex);
    for (let count = surplusCount; count > 0; count -= 1) unusedTiles.push(tileIndex);
  }
  return { missingTiles, unusedTiles };
}
