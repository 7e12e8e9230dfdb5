// The tile rules of versions 1 and 2. They are frozen with those versions, so they do not use the domain's
// validation, which a later release may make stricter.
import { type } from './shared';

// prettier-ignore
const KIND_INDEXES = {
  '1m': 0, '2m': 1, '3m': 2, '4m': 3, '5m': 4, '0m': 4, '6m': 5, '7m': 6, '8m': 7, '9m': 8,
  '1p': 9, '2p': 10, '3p': 11, '4p': 12, '5p': 13, '0p': 13, '6p': 14, '7p': 15, '8p': 16, '9p': 17,
  '1s': 18, '2s': 19, '3s': 20, '4s': 21, '5s': 22, '0s': 22, '6s': 23, '7s': 24, '8s': 25, '9s': 26,
  '1z': 27, '2z': 28, '3z': 29, '4z': 30, '5z': 31, '6z': 32, '7z': 33,
};
const NO_COPIES: readonly number[] = new Array<number>(34).fill(0);

export type StoredTile = keyof typeof KIND_INDEXES;

// A record can hold over 100 tiles, and a Set checks them faster than a union of 37 literals.
const STORED_TILES = new Set<unknown>(Object.keys(KIND_INDEXES));

function isStoredTile(value: unknown): value is StoredTile {
  return STORED_TILES.has(value);
}

export const tileSchema = type('unknown').narrow(isStoredTile);
export const tilesSchema = type('unknown[]').narrow((tiles): tiles is StoredTile[] =>
  tiles.every(isStoredTile),
);

/** The kind indexes of a meld's tiles, relative to the lowest. */
const MELD_OFFSETS = { chi: '0,1,2', pon: '0,0,0', openKan: '0,0,0,0', closedKan: '0,0,0,0' };

export const meldFieldSchemas = { kind: type("'chi' | 'pon' | 'openKan' | 'closedKan'"), tiles: tilesSchema };

export function isMeldShapeValid({
  kind,
  tiles,
}: {
  kind: keyof typeof MELD_OFFSETS;
  tiles: StoredTile[];
}): boolean {
  const suits = new Set(tiles.map((tile) => tile.charAt(1)));
  if (suits.size !== 1 || (kind === 'chi' && suits.has('z'))) return false;

  const kindIndexes = tiles.map((tile) => KIND_INDEXES[tile]).sort((first, second) => first - second);
  const [lowestIndex = 0] = kindIndexes;
  return kindIndexes.map((kindIndex) => kindIndex - lowestIndex).join() === MELD_OFFSETS[kind];
}

/** A meld counts as three tiles. */
export function countStoredHandTiles(
  hand: { concealedTiles: unknown[]; melds: unknown[] },
  impliedMeldCount = 0,
): number {
  return hand.concealedTiles.length + 3 * (hand.melds.length + impliedMeldCount);
}

export function hasFifthCopy(areas: StoredTile[][]): boolean {
  const copyCounts = NO_COPIES.slice();
  const isFifthCopy = (tile: StoredTile) => {
    const kindIndex = KIND_INDEXES[tile];
    const copyCount = (copyCounts[kindIndex] ?? 0) + 1;
    copyCounts[kindIndex] = copyCount;
    return copyCount > 4;
  };
  return areas.some((tiles) => tiles.some(isFifthCopy));
}
