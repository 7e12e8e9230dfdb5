import { difference, omit, reverse, sortBy } from 'remeda';

import type { Hand } from './hand';
import type { Tile } from './tile';

export type TileArea = 'concealedTiles' | 'discardedTiles' | 'seenTiles';
export type HandArea = TileArea | 'melds';

/** Removes the tile or meld at `index` of `hand[area]`. */
export function removeHandEntry(hand: Hand, area: HandArea, index: number): Hand {
  const editedHand = { ...hand, [area]: hand[area].filter((_entry, otherIndex) => otherIndex !== index) };
  if (area !== 'discardedTiles') return editedHand;

  const calledIndexes = difference(hand.calledDiscardIndexes ?? [], [index]);
  return setCalledDiscards(
    editedHand,
    calledIndexes.map((calledIndex) => (calledIndex > index ? calledIndex - 1 : calledIndex)),
  );
}

/** Removes the last copy of each of `tiles` from the concealed tiles. */
export function removeConcealedTiles(hand: Hand, tiles: readonly Tile[]): Hand {
  return { ...hand, concealedTiles: reverse(difference(reverse(hand.concealedTiles), tiles)) };
}

/** Marks the discard at `index` as called, or removes that mark. */
export function toggleCalledDiscard(hand: Hand, index: number): Hand {
  const indexes = hand.calledDiscardIndexes ?? [];
  return setCalledDiscards(
    hand,
    indexes.includes(index) ? difference(indexes, [index]) : [...indexes, index],
  );
}

export function setCalledDiscards(hand: Hand, indexes: number[]): Hand {
  if (indexes.length === 0) return omit(hand, ['calledDiscardIndexes']);
  return { ...hand, calledDiscardIndexes: sortBy(indexes, (index) => index) };
}
