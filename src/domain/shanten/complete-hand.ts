/*
 * The distance from a hand to a complete hand is the number of the complete hand's tiles that it lacks.
 * Every result of the analysis is read from the nearest complete hands:
 * - shanten is their distance minus 1;
 * - a draw lowers shanten if one of them is missing that tile;
 * - a discard keeps shanten if one of them leaves that tile unused.
 */

/** Copies of each kind, indexed by `tileIndex`. */
export type TileCounts = readonly number[];

/** A complete hand, or a part of one, as its difference from the held tiles: one `tileIndex` for each copy. */
export type CompleteHand = { missingTiles: number[]; unusedTiles: number[] };

/** Interchangeable ways to complete one part of a hand, such as a suit. */
export type HandPart = CompleteHand[];

/**
 * Any choice of one element from each part is a complete hand. A scattered hand has tens of thousands of
 * nearest complete hands, which this product form describes without listing them.
 */
export type HandProduct = HandPart[];

/** The nearest complete hands of one or more winning forms. Listing them costs more than finding `distance`. */
export type NearestHands = { distance: number; listProducts: () => HandProduct[] };

/** Most lists are empty, and then the other one is reused. */
function joinTiles(first: number[], second: number[]): number[] {
  if (first.length === 0) return second;
  return second.length === 0 ? first : first.concat(second);
}

/** Every complete hand of `product`. */
export function expandProduct(product: HandProduct): CompleteHand[] {
  return product.reduce((firstPart, secondPart) => {
    const combinedPart: HandPart = [];
    firstPart.forEach((first) => {
      secondPart.forEach((second) => {
        combinedPart.push({
          missingTiles: joinTiles(first.missingTiles, second.missingTiles),
          unusedTiles: joinTiles(first.unusedTiles, second.unusedTiles),
        });
      });
    });
    return combinedPart;
  });
}

/**
 * The part for the kinds from `startIndex` up to `endIndex`. `surplusCounts` is the held copies
 * minus the complete hand's, so a negative count stands for missing tiles.
 */
export function createCompleteHand(
  surplusCounts: TileCounts,
  startIndex: number,
  endIndex: number,
): CompleteHand {
  const missingTiles: number[] = [];
  const unusedTiles: number[] = [];
  for (let tileIndex = startIndex; tileIndex < endIndex; tileIndex += 1) {
    const surplusCount = surplusCounts[tileIndex] ?? 0;
    for (let count = surplusCount; count < 0; count += 1) missingTiles.push(tileIndex);
    for (let count = surplusCount; count > 0; count -= 1) unusedTiles.push(tileIndex);
  }
  return { missingTiles, unusedTiles };
}
