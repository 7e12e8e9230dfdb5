import { type Block, type SuitBlocks, TILES_PER_PAIR } from './blocks';
import { createTarget, type Target, type TileCounts } from './target';
import { TILES_PER_SET } from '../hand';
import { COPIES_PER_KIND } from '../tile';

/** Finds the nearest targets within one suit, for any number of sets and pairs. */
export class SuitSearch {
  /** The hand's copies minus those of the blocks placed so far; negative for missing tiles. */
  private readonly surplusCounts: number[];
  private readonly tileCount: number = 0;
  /** Results so far, indexed by `pairCount`, then `setCount`. */
  private readonly distances: [number[], number[]] = [[], []];
  private readonly nearestTargets: [Target[][], Target[][]] = [[], []];

  private foundTargets: Target[] = [];
  private maxTargetCount = 0;

  constructor(
    private readonly suit: SuitBlocks,
    private readonly concealedCounts: TileCounts,
    private readonly meldCounts: TileCounts,
  ) {
    this.surplusCounts = concealedCounts.slice();
    for (let tileIndex = suit.startIndex; tileIndex < suit.endIndex; tileIndex += 1) {
      this.tileCount += concealedCounts[tileIndex] ?? 0;
    }
  }

  /** The fewest tiles to draw for `setCount` sets and `pairCount` pairs in this suit. */
  findDistance(setCount: number, pairCount: 0 | 1): number {
    return (this.distances[pairCount][setCount] ??= this.searchDistance(setCount, pairCount));
  }

  /** Every target at the distance of `findDistance`. The list may contain duplicates. */
  listNearestTargets(setCount: number, pairCount: 0 | 1): Target[] {
    const distance = this.findDistance(setCount, pairCount);
    return (this.nearestTargets[pairCount][setCount] ??= this.searchTargets(
      setCount,
      pairCount,
      distance,
      Infinity,
    ));
  }

  /** Iterative deepening. One more set never lowers the distance, and raises it by at most its size. */
  private searchDistance(setCount: number, pairCount: 0 | 1): number {
    const targetTileCount = TILES_PER_SET * setCount + TILES_PER_PAIR * pairCount;
    const previousDistance = setCount === 0 ? 0 : this.findDistance(setCount - 1, pairCount);
    const maxDistance = Math.min(targetTileCount, previousDistance + TILES_PER_SET);
    let distance = Math.max(previousDistance, targetTileCount - this.tileCount);
    while (distance < maxDistance && this.searchTargets(setCount, pairCount, distance, 1).length === 0) {
      distance += 1;
    }
    return distance;
  }

  private searchTargets(
    setCount: number,
    pairCount: number,
    distance: number,
    maxTargetCount: number,
  ): Target[] {
    const keptTileCount = TILES_PER_SET * setCount + TILES_PER_PAIR * pairCount - distance;
    this.foundTargets = [];
    this.maxTargetCount = maxTargetCount;
    this.placeBlocks(this.suit.startIndex, 0, setCount, pairCount, distance, this.tileCount - keptTileCount);
    return this.foundTargets;
  }

  /**
   * Places `setCount` sets and `pairCount` pairs that lack at most `missingBudget` tiles and leave at most
   * `unusedBudget` tiles unused. The lowest tile from `startTileIndex` that is in no block yet either joins
   * one or stays unused. Blocks on one kind are placed in list order, from `startBlockIndex`, which skips
   * their permutations.
   */
  private placeBlocks(
    startTileIndex: number,
    startBlockIndex: number,
    setCount: number,
    pairCount: number,
    missingBudget: number,
    unusedBudget: number,
  ): void {
    const { suit, surplusCounts } = this;
    if (setCount + pairCount === 0) {
      this.foundTargets.push(createTarget(surplusCounts, suit.startIndex, suit.endIndex));
      return;
    }

    let tileIndex = startTileIndex;
    while (tileIndex < suit.endIndex && (surplusCounts[tileIndex] ?? 0) <= 0) tileIndex += 1;
    // With no tile left, the remaining blocks consist of drawn tiles only and may be anywhere.
    const blocks = suit.blocksByKind[tileIndex - suit.startIndex] ?? suit.allBlocks;

    for (
      let blockIndex = tileIndex === startTileIndex ? startBlockIndex : 0;
      blockIndex < blocks.length;
      blockIndex += 1
    ) {
      const block = blocks[blockIndex] ?? [];
      const isPair = block.length === TILES_PER_PAIR;
      if ((isPair ? pairCount : setCount) === 0) continue;

      const missingCount = this.addBlock(block);
      if (missingCount <= missingBudget) {
        const nextSetCount = isPair ? setCount : setCount - 1;
        const nextPairCount = isPair ? pairCount - 1 : pairCount;
        this.placeBlocks(
          tileIndex,
          blockIndex,
          nextSetCount,
          nextPairCount,
          missingBudget - missingCount,
          unusedBudget,
        );
      }
      this.removeBlock(block);
      if (this.foundTargets.length >= this.maxTargetCount) return;
    }

    if (tileIndex === suit.endIndex) return;
    const unusedCount = surplusCounts[tileIndex] ?? 0;
    if (unusedCount <= unusedBudget) {
      this.placeBlocks(tileIndex + 1, 0, setCount, pairCount, missingBudget, unusedBudget - unusedCount);
    }
  }

  /** Returns how many tiles of `block` must be drawn, or `Infinity` if one would be a fifth copy. */
  private addBlock(block: Block): number {
    const { surplusCounts } = this;
    let missingCount = 0;
    for (let position = 0; position < block.length; position += 1) {
      const tileIndex = block[position] ?? 0;
      const surplusCount = (surplusCounts[tileIndex] ?? 0) - 1;
      surplusCounts[tileIndex] = surplusCount;
      if (surplusCount < 0) {
        const ownCount = (this.concealedCounts[tileIndex] ?? 0) + (this.meldCounts[tileIndex] ?? 0);
        missingCount += ownCount - surplusCount > COPIES_PER_KIND ? Infinity : 1;
      }
    }
    return missingCount;
  }

  private removeBlock(block: Block): void {
    const { surplusCounts } = this;
    for (let position = 0; position < block.length; position += 1) {
      const tileIndex = block[position] ?? 0;
      surplusCounts[tileIndex] = (surplusCounts[tileIndex] ?? 0) + 1;
    }
  }
}
