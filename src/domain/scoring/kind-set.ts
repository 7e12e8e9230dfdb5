import { FIRST_HONOR_INDEX } from './tile-classes';
import { getTileIndex, RANKS_PER_SUIT, type Tile } from '../tiles/tile';

/**
 * A set of either suit kinds or honor kinds, with one bit for each. The empty set is 0, and `|` is the union.
 * Without a JIT, testing these takes half the time of searching arrays.
 */
export type KindSet = number;

export function getSingletonSet(tileIndex: number): KindSet {
  return 1 << (tileIndex % FIRST_HONOR_INDEX);
}

export function createKindSet(...tiles: Tile[]): KindSet {
  return tiles.reduce((set, tile) => set | getSingletonSet(getTileIndex(tile)), 0);
}

export const DRAGONS = createKindSet('5z', '6z', '7z');

export function hasAny(set: KindSet, kinds: KindSet): boolean {
  return (set & kinds) !== 0;
}

export function hasAll(set: KindSet, kinds: KindSet): boolean {
  return (set & kinds) === kinds;
}

export function hasOnly(set: KindSet, kinds: KindSet): boolean {
  return (set & kinds) === set;
}

export function hasRankInEverySuit(set: KindSet): boolean {
  return (set & (set >> RANKS_PER_SUIT) & (set >> (2 * RANKS_PER_SUIT))) !== 0;
}
