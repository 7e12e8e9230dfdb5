import { mapToObj } from 'remeda';

/** The 34 tile kinds in `tileIndex` order: man, pin, sou, then 東南西北白發中. */
// prettier-ignore
export const TILE_KINDS = [
  '1m', '2m', '3m', '4m', '5m', '6m', '7m', '8m', '9m',
  '1p', '2p', '3p', '4p', '5p', '6p', '7p', '8p', '9p',
  '1s', '2s', '3s', '4s', '5s', '6s', '7s', '8s', '9s',
  '1z', '2z', '3z', '4z', '5z', '6z', '7z',
] as const;

export const RED_FIVES = ['0m', '0p', '0s'] as const;

export const ALL_TILES = [...TILE_KINDS, ...RED_FIVES] as const;

/** A tile in mpsz notation; rank 0 is a red five. */
export type Tile = (typeof ALL_TILES)[number];

/** Man, pin, sou and honors. */
export const SUITS = ['m', 'p', 's', 'z'] as const;
export type Suit = (typeof SUITS)[number];

export const COPIES_PER_KIND = 4;
export const RANKS_PER_SUIT = 9;
export const RED_FIVE_RANK = 5;

export function isRedFive(tile: Tile): boolean {
  return tile === '0m' || tile === '0p' || tile === '0s';
}

export function getTileSuit(tile: Tile): Suit {
  return tile.charAt(1) as Suit;
}

/** 1–9, or 1–7 for an honor. A red five has rank 5. */
export function getTileRank(tile: Tile): number {
  return isRedFive(tile) ? RED_FIVE_RANK : Number(tile.charAt(0));
}

const TILE_INDEXES = mapToObj(ALL_TILES, (tile) => [
  tile,
  SUITS.indexOf(getTileSuit(tile)) * RANKS_PER_SUIT + getTileRank(tile) - 1,
]);

export function isTile(text: string): text is Tile {
  return Object.hasOwn(TILE_INDEXES, text);
}

/** The index of `tile` in `TILE_KINDS`. A red five has the index of its suit's five. */
export function getTileIndex(tile: Tile): number {
  return TILE_INDEXES[tile];
}

export function getTileKind(tileIndex: number): Tile {
  const tile = TILE_KINDS[tileIndex];
  if (tile === undefined) {
    throw new RangeError(`tileIndex must be an integer from 0 to 33, received ${tileIndex}`);
  }
  return tile;
}

/** Whether both tiles have the same `tileIndex`, as a red five and a plain five do. */
export function isSameKind(first: Tile, second: Tile): boolean {
  return TILE_INDEXES[first] === TILE_INDEXES[second];
}

/** The red five of the same kind as `tile`, if there is one. */
export function findRedFive(tile: Tile): Tile | undefined {
  return RED_FIVES.find((redFive) => isSameKind(redFive, tile));
}

/** A copy of `tiles` in `tileIndex` order, with a red five before the plain fives. */
export function sortTiles(tiles: readonly Tile[]): Tile[] {
  return [...tiles].sort(
    (first, second) =>
      getTileIndex(first) - getTileIndex(second) || Number(isRedFive(second)) - Number(isRedFive(first)),
  );
}

/** The number of copies of each kind in all of `tileLists`, indexed by `tileIndex`. */
export function countCopies(...tileLists: (readonly Tile[])[]): number[] {
  const counts = new Array<number>(TILE_KINDS.length).fill(0);
  for (const tiles of tileLists) {
    for (const tile of tiles) {
      const tileIndex = TILE_INDEXES[tile];
      counts[tileIndex] = (counts[tileIndex] ?? 0) + 1;
    }
  }
  return counts;
}
