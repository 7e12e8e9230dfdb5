import { formatMeld } from './format-hand';
import { countHandTiles, countVisibleCopies, type Hand, MAX_HAND_TILE_COUNT } from './hand';
import { isValidMeld } from './meld';
import { COPIES_PER_KIND, getTileKind, RED_FIVES, type Tile } from './tile';

export type HandError =
  /** `meld` is in notation, with its brackets. */
  | { code: 'invalidMeld'; meld: string }
  | { code: 'tooManyTiles'; tileCount: number }
  /** `tile` is never a red five: those count as fives. */
  | { code: 'fifthCopy'; tile: Tile };

/** The first reason why `hand` cannot occur in a game, or `null`. An incomplete hand is valid. */
export function findHandError(hand: Hand): HandError | null {
  const invalidMeld = hand.melds.find((meld) => !isValidMeld(meld));
  if (invalidMeld) return { code: 'invalidMeld', meld: formatMeld(invalidMeld) };

  const tileCount = countHandTiles(hand);
  if (tileCount > MAX_HAND_TILE_COUNT) return { code: 'tooManyTiles', tileCount };

  const tileIndex = countVisibleCopies(hand).findIndex((count) => count > COPIES_PER_KIND);
  return tileIndex === -1 ? null : { code: 'fifthCopy', tile: getTileKind(tileIndex) };
}

/** Some sets have two red fives of one suit; none has three. */
export const MAX_RED_FIVE_COUNT = 2;

/** The red fives of which `tiles` has more than `MAX_RED_FIVE_COUNT` copies, once for each excess copy. */
export function listExcessRedFives(tiles: readonly Tile[]): Tile[] {
  return RED_FIVES.flatMap((redFive) => tiles.filter((tile) => tile === redFive).slice(MAX_RED_FIVE_COUNT));
}
