import { countCopies, type Tile } from './tile';

export const MELD_KINDS = ['chi', 'pon', 'openKan', 'closedKan'] as const;
export type MeldKind = (typeof MELD_KINDS)[number];

export type Meld = {
  kind: MeldKind;
  tiles: Tile[];
  /** The discarder, for a call that was played as a turn. A meld that was only entered has none. */
  calledFrom?: 'left' | 'across' | 'right';
};

export type Hand = {
  /** In entry order. */
  concealedTiles: Tile[];
  melds: Meld[];
  /** The player's own discards, which decide furiten. */
  discardedTiles: Tile[];
  /** Ascending indexes in `discardedTiles` of the tiles that lie in an opponent's meld. Absent if none does. */
  calledDiscardIndexes?: number[];
  /** Visible tiles that belong to no other area of the table. */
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

/** The tiles of all four areas, without the called discards. */
export function listHandAreaTiles(hand: Hand): Tile[] {
  const pileTiles = hand.discardedTiles.filter((_tile, index) => !hand.calledDiscardIndexes?.includes(index));
  return hand.concealedTiles.concat(pileTiles, hand.seenTiles, ...hand.melds.map((meld) => meld.tiles));
}

/** The copies of each kind in all four areas, indexed by `tileIndex`. */
export function countVisibleCopies(hand: Hand): number[] {
  return countCopies(listHandAreaTiles(hand));
}

/** The melds that a hand of 3n + 1 or 3n + 2 tiles, fewer than 13, leaves out. Other sizes imply none. */
export function countImpliedMelds(hand: Hand): number {
  const tileCount = countHandTiles(hand);
  if (tileCount % TILES_PER_SET === 0 || tileCount > MAX_HAND_TILE_COUNT) return 0;
  return Math.floor((MAX_HAND_TILE_COUNT - tileCount) / TILES_PER_SET);
}

export function isKanMeld({ kind }: Meld): boolean {
  return kind === 'openKan' || kind === 'closedKan';
}

/** Whether the player has called a tile. A closed kan keeps the hand closed. */
export function isOpenHand(hand: Hand): boolean {
  return hand.melds.some((meld) => meld.kind !== 'closedKan');
}

/** Whether all four areas are empty. */
export function isEmptyHand({ concealedTiles, melds, discardedTiles, seenTiles }: Hand): boolean {
  return [concealedTiles, melds, discardedTiles, seenTiles].every((area) => area.length === 0);
}
