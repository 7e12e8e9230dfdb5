import { countCopies, type Tile } from './tile';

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

/** The size of a hand after a draw. */
export const MAX_HAND_TILE_COUNT = 14;
export const TILES_PER_SET = 3;

/** The size of the hand. A meld counts as three tiles, because a kan's fourth is replaced by a draw. */
export function countHandTiles(hand: Hand, impliedMeldCount = 0): number {
  return hand.concealedTiles.length + TILES_PER_SET * (hand.melds.length + impliedMeldCount);
}

/** The copies of each kind in all four areas, indexed by `tileIndex`. */
export function countVisibleCopies(hand: Hand): number[] {
  const meldTileLists = hand.melds.map((meld) => meld.tiles);
  return countCopies(hand.concealedTiles, hand.discardedTiles, hand.seenTiles, ...meldTileLists);
}

/** Whether the player has called a tile. A closed kan keeps the hand closed. */
export function isOpenHand(hand: Hand): boolean {
  return hand.melds.some((meld) => meld.kind !== 'closedKan');
}

/** Whether all four areas are empty. */
export function isEmptyHand({ concealedTiles, melds, discardedTiles, seenTiles }: Hand): boolean {
  return [concealedTiles, melds, discardedTiles, seenTiles].every((area) => area.length === 0);
}
