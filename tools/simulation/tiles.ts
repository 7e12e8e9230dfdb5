import { range, times } from 'remeda';

import { getRank, isHonor } from '@/domain/scoring/tile-classes';
import { COPIES_PER_KIND, findRedFive, RANKS_PER_SUIT, type Tile, TILE_KINDS } from '@/domain/tiles/tile';

export const ALL_KINDS = range(0, TILE_KINDS.length);
export const STARTING_HAND_SIZE = 13;
export const LIVE_WALL_SIZE = 70;

/** All 136 tiles, sorted, with one red five in each suit. */
export function createTileSet(): Tile[] {
  return TILE_KINDS.flatMap((tile) => [findRedFive(tile) ?? tile, ...times(COPIES_PER_KIND - 1, () => tile)]);
}

/** The kind `rankOffset` ranks above `tileIndex` in its suit, or `null` if there is none. */
function findNeighbor(tileIndex: number, rankOffset: number): number | null {
  const rank = getRank(tileIndex) + rankOffset;
  return isHonor(tileIndex) || rank < 1 || rank > RANKS_PER_SUIT ? null : tileIndex + rankOffset;
}

/** Two kinds that lack one tile of a sequence. A two-sided shape is also completed by `otherWaitIndex`. */
type SequenceShape = { tileIndexes: readonly [number, number]; otherWaitIndex: number | null };

function createSequenceShapes(tileIndex: number): SequenceShape[] {
  const candidates = [
    {
      first: findNeighbor(tileIndex, -2),
      second: findNeighbor(tileIndex, -1),
      otherWaitIndex: findNeighbor(tileIndex, -3),
    },
    { first: findNeighbor(tileIndex, -1), second: findNeighbor(tileIndex, 1), otherWaitIndex: null },
    {
      first: findNeighbor(tileIndex, 1),
      second: findNeighbor(tileIndex, 2),
      otherWaitIndex: findNeighbor(tileIndex, 3),
    },
  ];
  return candidates.flatMap(({ first, second, otherWaitIndex }) =>
    first === null || second === null ? [] : [{ tileIndexes: [first, second], otherWaitIndex }],
  );
}

const SEQUENCE_SHAPES = ALL_KINDS.map(createSequenceShapes);

/** The shapes that `tileIndex` completes to a sequence. */
export function getSequenceShapes(tileIndex: number): SequenceShape[] {
  return SEQUENCE_SHAPES[tileIndex] ?? [];
}

export function getCount(counts: readonly number[], tileIndex: number): number {
  return counts[tileIndex] ?? 0;
}

export function addCount(counts: number[], tileIndex: number, change: number): void {
  counts[tileIndex] = getCount(counts, tileIndex) + change;
}
