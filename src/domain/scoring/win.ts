import type { Arrangement } from './arrangements';
import type { WinType } from './hand-score';
import { getSingletonSet, hasAny } from './kind-set';
import { getRank, isHonor } from './tile-classes';

/** The moment of a win, for the yaku that the tiles do not show. */
export type WinTiming = {
  isDoubleRiichi?: boolean;
  isIppatsu?: boolean;
  /**
   * `firstDraw` is the player's first draw before any call. `lastTile` is the wall's last draw or the discard
   * after it. `kan` is a replacement draw, or the tile that an opponent adds to a pon.
   */
  tileSource?: 'firstDraw' | 'lastTile' | 'kan';
};

export type Win = {
  winningTileIndex: number;
  winType: WinType;
  isRiichi: boolean;
  /** In the concealed tiles, the melds and the winning tile. */
  redFiveCount: number;
  timing?: WinTiming;
};

/**
 * What the winning tile completes: a sequence at either end (ryanmen), in its middle (kanchan) or as the 3
 * of 1-2-3 or the 7 of 7-8-9 (penchan); a triplet (shanpon); or the pair (tanki).
 */
export type WaitShape = 'ryanmen' | 'kanchan' | 'penchan' | 'shanpon' | 'tanki';

/** One way to read a win. The winner is paid for the interpretation that is worth the most. */
export type Interpretation = {
  arrangement: Arrangement;
  /** Of the pair and the sets, with the winning tile's triplet counted as concealed. */
  groupFu: number;
  waitShape: WaitShape;
  winningTileIndex: number;
  winType: WinType;
};

/** The shapes that `winningTileIndex` can have completed in `arrangement`. */
export function listWaitShapes(
  { form, suitPairs, honorPairs, sets }: Arrangement,
  winningTileIndex: number,
): WaitShape[] {
  if (form !== 'regular') return ['tanki'];
  const winningKind = getSingletonSet(winningTileIndex);
  if (isHonor(winningTileIndex)) {
    if (honorPairs === winningKind) return ['tanki'];
    return hasAny(sets.honorTriplets, winningKind) ? ['shanpon'] : [];
  }

  const { sequences, suitTriplets } = sets;
  const rank = getRank(winningTileIndex);
  const shapes: WaitShape[] = [];
  if (suitPairs === winningKind) shapes.push('tanki');
  if (hasAny(suitTriplets, winningKind)) shapes.push('shanpon');
  if (hasAny(sequences, winningKind)) shapes.push(rank === 7 ? 'penchan' : 'ryanmen');
  if (rank >= 2 && hasAny(sequences, getSingletonSet(winningTileIndex - 1))) shapes.push('kanchan');
  if (rank >= 3 && hasAny(sequences, getSingletonSet(winningTileIndex - 2))) {
    shapes.push(rank === 3 ? 'penchan' : 'ryanmen');
  }
  return shapes;
}

/** A triplet that a ron completes counts as open, although the hand stays closed. */
export function isTripletCompletedByRon({ waitShape, winType }: Interpretation): boolean {
  return waitShape === 'shanpon' && winType === 'ron';
}
