/*
 * An accepted draw or a discard that keeps shanten only narrows a hand's nearest complete hands, so one
 * analysis serves a whole graph.
 */
import { removeCopy } from './hand-state';
import type { CompleteHand } from '../../shanten/complete-hand';

/** `yakuFactor` scales the hand's weight by its yaku; it is absent if the hand has not been scored. */
export type NearestHand = CompleteHand & { yakuFactor?: number };

/** The distinct kinds in the `side` list of any of `hands`. */
export function listKinds(hands: readonly CompleteHand[], side: keyof CompleteHand): number[] {
  const tileIndexes: number[] = [];
  function addKind(tileIndex: number): void {
    if (!tileIndexes.includes(tileIndex)) tileIndexes.push(tileIndex);
  }
  hands.forEach((hand) => hand[side].forEach(addKind));
  return tileIndexes;
}

/** The nearest complete hands after the accepted draw `tileIndex`. */
export function narrowByDraw(hands: readonly NearestHand[], tileIndex: number): NearestHand[] {
  return hands
    .filter(({ missingTiles }) => missingTiles.includes(tileIndex))
    .map(({ missingTiles, unusedTiles, yakuFactor }) => ({
      missingTiles: removeCopy(missingTiles, tileIndex),
      unusedTiles,
      yakuFactor,
    }));
}

/** The nearest complete hands after discarding `tileIndex`, which must keep shanten. */
export function narrowByDiscard(hands: readonly NearestHand[], tileIndex: number): NearestHand[] {
  return hands
    .filter(({ unusedTiles }) => unusedTiles.includes(tileIndex))
    .map(({ missingTiles, unusedTiles, yakuFactor }) => ({
      missingTiles,
      unusedTiles: removeCopy(unusedTiles, tileIndex),
      yakuFactor,
    }));
}
