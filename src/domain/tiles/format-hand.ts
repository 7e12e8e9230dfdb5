import type { Hand, Meld } from './hand';
import { getTileSuit, sortTiles, SUITS, type Tile } from './tile';

function formatTiles(tiles: Tile[]): string {
  const sortedTiles = sortTiles(tiles);
  return SUITS.map((suit) => {
    const digits = sortedTiles.filter((tile) => getTileSuit(tile) === suit).map((tile) => tile.charAt(0));
    return digits.length === 0 ? '' : digits.join('') + suit;
  }).join('');
}

/** A called meld in square brackets, `[345p]`, or a closed kan in parentheses, `(2222m)`. */
export function formatMeld({ kind, tiles }: Meld): string {
  return kind === 'closedKan' ? `(${formatTiles(tiles)})` : `[${formatTiles(tiles)}]`;
}

/** The sorted concealed tiles in mpsz, then the melds: `234m406p77z [345p]`. Omits discards and seen tiles. */
export function formatHand(hand: Hand): string {
  return [formatTiles(hand.concealedTiles), ...hand.melds.map(formatMeld)].join(' ').trim();
}
