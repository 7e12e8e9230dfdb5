import { range } from 'remeda';

import { RANKS_PER_SUIT, type Suit, SUITS, TILE_KINDS } from '../tile';

/** The tile indexes of a set (a sequence or a triplet) or of a pair. */
export type Block = readonly number[];

export const TILES_PER_PAIR = 2;

export type SuitBlocks = {
  /** The suit's tile indexes run from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
  allBlocks: Block[];
  /** The blocks that contain each kind, indexed by `tileIndex − startIndex`. */
  blocksByKind: Block[][];
};

function createSuitBlocks(suit: Suit, suitIndex: number): SuitBlocks {
  const startIndex = suitIndex * RANKS_PER_SUIT;
  const endIndex = Math.min(startIndex + RANKS_PER_SUIT, TILE_KINDS.length);
  const tileIndexes = range(startIndex, endIndex);
  const sequenceStartIndexes = suit === 'z' ? [] : tileIndexes.slice(0, -2);
  const allBlocks = [
    ...sequenceStartIndexes.map((tileIndex) => [tileIndex, tileIndex + 1, tileIndex + 2]),
    ...tileIndexes.map((tileIndex) => [tileIndex, tileIndex, tileIndex]),
    ...tileIndexes.map((tileIndex) => [tileIndex, tileIndex]),
  ];
  const blocksByKind = tileIndexes.map((tileIndex) => allBlocks.filter((block) => block.includes(tileIndex)));
  return { startIndex, endIndex, allBlocks, blocksByKind };
}

export const SUIT_BLOCKS = SUITS.map(createSuitBlocks);
