import type { Hand } from './hand';
import { createMeld, type MeldDescription } from './meld';
import type { Tile } from './tile';
import { findHandError } from './validate-hand';

export type TileArea = 'concealedTiles' | 'discardedTiles' | 'seenTiles';

function keepValidHand(hand: Hand): Hand | null {
  return findHandError(hand) === null ? hand : null;
}

/** Appends `tile` to `area`. Returns `null` for a fifth copy or a 15th tile of the hand. */
export function addTile(hand: Hand, area: TileArea, tile: Tile): Hand | null {
  return keepValidHand({ ...hand, [area]: [...hand[area], tile] });
}

/** Appends a meld. Returns `null` if there is no such meld, or it needs a fifth copy or exceeds 14 tiles. */
export function addMeld(hand: Hand, description: MeldDescription): Hand | null {
  const meld = createMeld(description);
  return meld && keepValidHand({ ...hand, melds: [...hand.melds, meld] });
}

/** Removes the tile or meld at `index` of `hand[area]`. */
export function removeHandEntry(hand: Hand, area: keyof Hand, index: number): Hand {
  return { ...hand, [area]: hand[area].filter((_entry, otherIndex) => otherIndex !== index) };
}
