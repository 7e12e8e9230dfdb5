/** In the simulation a tile is its `tileIndex`. There are no red fives. */
import { range } from 'remeda';

import { COPIES_PER_KIND, getTileIndex, RANKS_PER_SUIT, TILE_KINDS } from '@/domain/tiles/tile';

export const ALL_KINDS = range(0, TILE_KINDS.length);
export const STARTING_HAND_SIZE = 13;
export const LIVE_WALL_SIZE = 70;

const EAST_WIND = getTileIndex('1z');
const FIRST_DRAGON = getTileIndex('5z');

/** All 136 tiles, sorted. */
export function createTileSet(): number[] {
  return ALL_KINDS.flatMap((tile) => new Array<number>(COPIES_PER_KIND).fill(tile));
}

function isHonor(tile: number): boolean {
  return tile >= EAST_WIND;
}

/** The tile `rankOffset` ranks above `tile` in its suit, or `null` if there is none. */
function findNeighbor(tile: number, rankOffset: number): number | null {
  const rankIndex = (tile % RANKS_PER_SUIT) + rankOffset;
  return isHonor(tile) || rankIndex < 0 || rankIndex >= RANKS_PER_SUIT ? null : tile + rankOffset;
}

/** Simples are the suit tiles of ranks 2–8. */
export function isSimple(tile: number): boolean {
  return findNeighbor(tile, -1) !== null && findNeighbor(tile, 1) !== null;
}

/** A triplet of yakuhai is a yaku: a dragon, the round wind (always East) or the seat wind. */
export function isYakuhai(tile: number, seatIndex: number): boolean {
  return tile >= FIRST_DRAGON || tile === EAST_WIND || tile === EAST_WIND + seatIndex;
}

export type TilePair = readonly [number, number];

/** Two tiles that lack one tile of a sequence. A two-sided shape is also completed by `otherWait`. */
type SequenceShape = { tiles: TilePair; otherWait: number | null };

function createSequenceShapes(tile: number): SequenceShape[] {
  const candidates = [
    { first: findNeighbor(tile, -2), second: findNeighbor(tile, -1), otherWait: findNeighbor(tile, -3) },
    { first: findNeighbor(tile, -1), second: findNeighbor(tile, 1), otherWait: null },
    { first: findNeighbor(tile, 1), second: findNeighbor(tile, 2), otherWait: findNeighbor(tile, 3) },
  ];
  return candidates.flatMap(({ first, second, otherWait }) =>
    first === null || second === null ? [] : [{ tiles: [first, second], otherWait }],
  );
}

const SEQUENCE_SHAPES = ALL_KINDS.map(createSequenceShapes);

/** The shapes that `tile` completes to a sequence. */
export function getSequenceShapes(tile: number): SequenceShape[] {
  return SEQUENCE_SHAPES[tile] ?? [];
}

export function getCount(counts: readonly number[], tile: number): number {
  return counts[tile] ?? 0;
}

export function addCount(counts: number[], tile: number, change: number): void {
  counts[tile] = getCount(counts, tile) + change;
}
