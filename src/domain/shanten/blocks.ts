import { range, sortBy } from 'remeda';

import { TILES_PER_SET } from '../tiles/hand';
import { RANKS_PER_SUIT, type Suit, SUITS, TILE_KINDS } from '../tiles/tile';

/** A sequence, a triplet or a pair: `copyCount` copies of each kind from `firstIndex` to `lastIndex`. */
export type Block = {
  firstIndex: number;
  lastIndex: number;
  copyCount: number;
  /** The block's index among those of its suit, which are sorted by `firstIndex`. */
  order: number;
};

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
  const shapes = [
    ...sequenceStartIndexes.map((index) => ({ firstIndex: index, lastIndex: index + 2, copyCount: 1 })),
    ...tileIndexes.map((index) => ({ firstIndex: index, lastIndex: index, copyCount: TILES_PER_SET })),
    ...tileIndexes.map((index) => ({ firstIndex: index, lastIndex: index, copyCount: TILES_PER_PAIR })),
  ];
  const allBlocks = sortBy(shapes, (shape) => shape.firstIndex).map((shape, order) => ({ ...shape, order }));
  const blocksByKind = tileIndexes.map((index) =>
    allBlocks.filter(({ firstIndex, lastIndex }) => firstIndex <= index && index <= lastIndex),
  );
  return { startIndex, endIndex, allBlocks, blocksByKind };
}

export const SUIT_BLOCKS = SUITS.map(createSuitBlocks);
