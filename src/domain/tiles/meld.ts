import type { Meld, MeldKind } from './hand';
import { getTileIndex, getTileRank, getTileSuit, isRedFive, isTile, RED_FIVE_RANK, type Tile } from './tile';

/** The ranks of each kind of meld, relative to its lowest tile. */
const RANK_OFFSETS: Record<MeldKind, number[]> = {
  chi: [0, 1, 2],
  pon: [0, 0, 0],
  openKan: [0, 0, 0, 0],
  closedKan: [0, 0, 0, 0],
};

/** For a chi, `tile` is the lowest. With `hasRedFive`, one five of the meld, if it has any, is red. */
export type MeldDescription = { kind: MeldKind; tile: Tile; hasRedFive: boolean };

/** Returns `null` for a chi that starts at an honor, an eight or a nine. */
export function createMeld({ kind, tile, hasRedFive }: MeldDescription): Meld | null {
  const suit = getTileSuit(tile);
  if (kind === 'chi' && suit === 'z') return null;

  const ranks = RANK_OFFSETS[kind].map((offset) => getTileRank(tile) + offset);
  const redFiveIndex = suit !== 'z' && (hasRedFive || isRedFive(tile)) ? ranks.indexOf(RED_FIVE_RANK) : -1;
  const tiles = ranks.map((rank, index) => `${index === redFiveIndex ? 0 : rank}${suit}`);
  return tiles.every(isTile) ? { kind, tiles } : null;
}

/** Whether `tiles`, in any order, form a meld of `kind`. */
export function isValidMeld({ kind, tiles }: Meld): boolean {
  const offsets = RANK_OFFSETS[kind];
  const [firstTile] = tiles;
  if (firstTile === undefined || tiles.length !== offsets.length) return false;

  const suit = getTileSuit(firstTile);
  if ((kind === 'chi' && suit === 'z') || tiles.some((tile) => getTileSuit(tile) !== suit)) return false;

  const tileIndexes = tiles.map(getTileIndex).sort((first, second) => first - second);
  const lowestIndex = Math.min(...tileIndexes);
  return tileIndexes.every((tileIndex, index) => tileIndex - lowestIndex === offsets[index]);
}
