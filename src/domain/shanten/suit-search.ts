import { type Block, type SuitBlocks, TILES_PER_PAIR } from './blocks';
import { createCompleteHand, type CompleteHand, type TileCounts } from './complete-hand';
import { MAX_HAND_TILE_COUNT, TILES_PER_SET } from '../tiles/hand';
import { COPIES_PER_KIND } from '../tiles/tile';

const UNREACHABLE_DISTANCE = MAX_HAND_TILE_COUNT + 1;

/** Finds the nearest complete hands within one suit, for any number of sets and pairs. */
export class SuitSearch {
  /** The hand's copies minus those of the blocks placed so far; negative for missing tiles. */
  private readonly surplusCounts: number[];
  /** The copies of each of the suit's kinds outside the hand and its melds. */
  private readonly drawableCounts: number[];
  /** The held tiles of the suit. */
  readonly tileCount: number = 0;
  /** Results so far, indexed by `pairCount`, then `setCount`. */
  private readonly distances: [number[], number[]] = [[], []];
  private readonly nearestHands: [CompleteHand[][], CompleteHand[][]] = [[], []];

  private foundHands: CompleteHand[] = [];
  private stopsAtFirstHand = false;

  constructor(
    private readonly suit: SuitBlocks,
    concealedCounts: TileCounts,
    meldCounts: TileCounts,
  ) {
    this.surplusCounts = concealedCounts.slice();
    this.drawableCounts = concealedCounts.slice();
    for (let tileIndex = suit.startIndex; tileIndex < suit.endIndex; tileIndex += 1) {
      const heldCount = concealedCounts[tileIndex] ?? 0;
      this.tileCount += heldCount;
      this.drawableCounts[tileIndex] = COPIES_PER_KIND - heldCount - (meldCounts[tileIndex] ?? 0);
    }
  }

  /** The fewest tiles to draw for `setCount` sets and `pairCount` pairs in this suit. */
  findDistance(setCount: number, pairCount: 0 | 1): number {
    return (this.distances[pairCount][setCount] ??= this.searchDistance(setCount, pairCount));
  }

  /** Every complete hand at the distance of `findDistance`. The list may contain duplicates. */
  listNearestHands(setCount: number, pairCount: 0 | 1): CompleteHand[] {
    const distance = this.findDistance(setCount, pairCount);
    const handsBySetCount = this.nearestHands[pairCount];
    return (handsBySetCount[setCount] ??= this.searchHands('all', setCount, pairCount, distance));
  }

  /** Iterative deepening. One more block never lowers the distance, and raises it by at most its size. */
  private searchDistance(setCount: number, pairCount: 0 | 1): number {
    let maxDistance = TILES_PER_SET * setCount + TILES_PER_PAIR * pairCount;
    let distance = Math.max(0, maxDistance - this.tileCount);
    if (setCount > 0) {
      const distanceWithoutSet = this.findDistance(setCount - 1, pairCount);
      distance = Math.max(distance, distanceWithoutSet);
      maxDistance = Math.min(maxDistance, distanceWithoutSet + TILES_PER_SET);
    }
    if (pairCount > 0) {
      const distanceWithoutPair = this.findDistance(setCount, 0);
      distance = Math.max(distance, distanceWithoutPair);
      maxDistance = Math.min(maxDistance, distanceWithoutPair + TILES_PER_PAIR);
    }
    while (distance < maxDistance && this.searchHands('first', setCount, pairCount, distance).length === 0) {
      distance += 1;
    }
    return distance;
  }

  private searchHands(
    extent: 'first' | 'all',
    setCount: number,
    pairCount: number,
    distance: number,
  ): CompleteHand[] {
    const keptTileCount = TILES_PER_SET * setCount + TILES_PER_PAIR * pairCount - distance;
    this.foundHands = [];
    this.stopsAtFirstHand = extent === 'first';
    this.placeBlocks(this.suit.startIndex, 0, setCount, pairCount, distance, this.tileCount - keptTileCount);
    return this.foundHands;
  }

  /**
   * Places `setCount` sets and `pairCount` pairs that lack at most `missingBudget` tiles and leave at most
   * `unusedBudget` tiles unused. The lowest tile from `startTileIndex` that is in no block yet either joins
   * one or stays unused. Blocks are placed in ascending `order` from `startOrder`, which skips permutations.
   */
  private placeBlocks(
    startTileIndex: number,
    startOrder: number,
    setCount: number,
    pairCount: number,
    missingBudget: number,
    unusedBudget: number,
  ): void {
    const { suit, surplusCounts } = this;
    if (setCount + pairCount === 0) {
      this.foundHands.push(createCompleteHand(surplusCounts, suit.startIndex, suit.endIndex));
      return;
    }

    let tileIndex = startTileIndex;
    while (tileIndex < suit.endIndex && (surplusCounts[tileIndex] ?? 0) <= 0) tileIndex += 1;
    // With no tile left, the remaining blocks consist of drawn tiles only and may be anywhere.
    const blocks = suit.blocksByKind[tileIndex - suit.startIndex] ?? suit.allBlocks;
    const minOrder = tileIndex === suit.endIndex ? 0 : startOrder;

    // Without a JIT, an indexed loop is faster than `for...of`.
    for (let blockIndex = 0; blockIndex < blocks.length; blockIndex += 1) {
      const block = blocks[blockIndex];
      if (block === undefined || block.order < minOrder) continue;
      const isPair = block.copyCount === TILES_PER_PAIR;
      if ((isPair ? pairCount : setCount) === 0) continue;
      const missingCount = this.countMissingTiles(block);
      if (missingCount > missingBudget) continue;

      this.addToSurplus(block, -block.copyCount);
      this.placeBlocks(
        tileIndex,
        block.order,
        isPair ? setCount : setCount - 1,
        isPair ? pairCount - 1 : pairCount,
        missingBudget - missingCount,
        unusedBudget,
      );
      this.addToSurplus(block, block.copyCount);
      if (this.stopsAtFirstHand && this.foundHands.length > 0) return;
    }

    if (tileIndex === suit.endIndex) return;
    const unusedCount = surplusCounts[tileIndex] ?? 0;
    if (unusedCount <= unusedBudget) {
      // Continue after the last block that contains the unused tile.
      const nextOrder = (blocks.at(-1)?.order ?? 0) + 1;
      this.placeBlocks(
        tileIndex + 1,
        nextOrder,
        setCount,
        pairCount,
        missingBudget,
        unusedBudget - unusedCount,
      );
    }
  }

  /** How many tiles of `block` must be drawn, or `UNREACHABLE_DISTANCE` if one would be a fifth copy. */
  private countMissingTiles({ firstIndex, lastIndex, copyCount }: Block): number {
    let missingCount = 0;
    for (let tileIndex = firstIndex; tileIndex <= lastIndex; tileIndex += 1) {
      const drawCount = copyCount - (this.surplusCounts[tileIndex] ?? 0);
      if (drawCount <= 0) continue;
      if (drawCount > (this.drawableCounts[tileIndex] ?? 0)) return UNREACHABLE_DISTANCE;
      // `drawCount` includes the copies that earlier blocks draw.
      missingCount += drawCount < copyCount ? drawCount : copyCount;
    }
    return missingCount;
  }

  private addToSurplus({ firstIndex, lastIndex }: Block, change: number): void {
    const { surplusCounts } = this;
    for (let tileIndex = firstIndex; tileIndex <= lastIndex; tileIndex += 1) {
      surplusCounts[tileIndex] = (surplusCounts[tileIndex] ?? 0) + change;
    }
  }
}
