import type { Tile } from './tile';

export const MELD_KINDS = ['chi', 'pon', 'openKan', 'closedKan'] as const;
export type MeldKind = (typeof MELD_KINDS)[number];

export type Meld = { kind: MeldKind; tiles: Tile[] };

export type Hand = {
  /** In entry order. */
  concealedTiles: Tile[];
  melds: Meld[];
  /** The player's own discards, which decide furiten. */
  discardedTiles: Tile[];
  /** Every other visible tile: opponents' discards and melds, and dora indicators. */
  seenTiles: Tile[];
};

export const EMPTY_HAND: Hand = { concealedTiles: [], melds: [], discardedTiles: [], seenTiles: [] };
