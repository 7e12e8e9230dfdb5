import type { Hand, Meld } from './hand';
import { sortTiles, type Tile } from './tile';

/** `tiles` in mpsz and in the given order, with one suit letter for each run of a suit. */
export function formatTiles(tiles: readonly Tile[]): string {
  return tiles.join('').replace(/([mpsz])(?=\d\1)/g, '');
}

/** A called meld in square brackets, `[345p]`, or a closed kan in parentheses, `(2222m)`. */
export function formatMeld({ kind, tiles }: Meld): string {
  const text = formatTiles(sortTiles(tiles));
  return kind === 'closedKan' ? `(${text})` : `[${text}]`;
}

/** The sorted concealed tiles in mpsz, then the melds: `234m406p77z [345p]`. Omits discards and seen tiles. */
export function formatHand(hand: Hand): string {
  return [formatTiles(sortTiles(hand.concealedTiles)), ...hand.melds.map(formatMeld)].join(' ').trim();
}
