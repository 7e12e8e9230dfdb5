import { range } from 'remeda';

import { TILES_PER_PAIR } from './blocks';
import type { NearestHands, CompleteHand, HandPart, HandProduct, TileCounts } from './complete-hand';

const PAIR_COUNT = 7;

/** Every way to pair up `pairCount` of `singleTiles` and leave the others unused. */
function choosePairs(singleTiles: number[], pairCount: number): HandPart {
  return listCombinations(singleTiles, pairCount).map((missingTiles) => ({
    missingTiles,
    unusedTiles: singleTiles.filter((tileIndex) => !missingTiles.includes(tileIndex)),
  }));
}

function listCombinations(tiles: number[], size: number): number[][] {
  const combinations: number[][] = [];
  const chosenTiles: number[] = [];
  function extendCombination(startIndex: number): void {
    if (chosenTiles.length === size) {
      combinations.push(chosenTiles.slice());
      return;
    }
    for (let index = startIndex; index + size - chosenTiles.length <= tiles.length; index += 1) {
      chosenTiles.push(tiles[index] ?? 0);
      extendCombination(index + 1);
      chosenTiles.pop();
    }
  }
  extendCombination(0);
  return combinations;
}

/** Choosing from each half of `singleTiles` separately describes up to 3,432 hands with 256 entries. */
function pairSomeSingles(singleTiles: number[], pairCount: number): HandProduct[] {
  const halfLength = Math.floor(singleTiles.length / 2);
  return range(0, pairCount + 1)
    .map((firstHalfPairCount) => [
      choosePairs(singleTiles.slice(0, halfLength), firstHalfPairCount),
      choosePairs(singleTiles.slice(halfLength), pairCount - firstHalfPairCount),
    ])
    .filter((product) => product.every((part) => part.length > 0));
}

/** With fewer than seven kinds in the hand, the last `pairCount` pairs come from `absentTiles`. */
function pairAbsentKinds(absentTiles: number[], pairCount: number): HandPart {
  return listCombinations(absentTiles, pairCount).map((tiles) => ({
    missingTiles: [...tiles, ...tiles],
    unusedTiles: [],
  }));
}

/** The nearest complete hands of seven different pairs, for a hand without melds. */
export function findSevenPairsHands(concealedCounts: TileCounts): NearestHands {
  const absentTiles: number[] = [];
  const singleTiles: number[] = [];
  const heldPairs: CompleteHand = { missingTiles: [], unusedTiles: [] };
  let missingPairCount = PAIR_COUNT;
  concealedCounts.forEach((count, tileIndex) => {
    if (count === 0) absentTiles.push(tileIndex);
    else if (count === 1) singleTiles.push(tileIndex);
    else missingPairCount -= 1;
    for (let copyCount = count; copyCount > TILES_PER_PAIR; copyCount -= 1)
      heldPairs.unusedTiles.push(tileIndex);
  });
  const singlePairCount = Math.min(missingPairCount, singleTiles.length);
  const absentPairCount = missingPairCount - singlePairCount;

  return {
    distance: singlePairCount + TILES_PER_PAIR * absentPairCount,
    listProducts: () => {
      const commonParts = [[heldPairs], pairAbsentKinds(absentTiles, absentPairCount)];
      return pairSomeSingles(singleTiles, singlePairCount).map((parts) => [...commonParts, ...parts]);
    },
  };
}
