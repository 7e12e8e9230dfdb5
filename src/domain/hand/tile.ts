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
