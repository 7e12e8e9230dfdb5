import type { Arrangement } from './arrangements';
import type { WinType } from './hand-score';
import { getRank } from './tile-classes';

/** The moment of a win, for the yaku that the tiles do not show. */
export type WinTiming = {
  isDoubleRiichi?: boolean;
  isIppatsu?: boolean;
  /** The last draw of the wall, or the discard after it. */
  isLastTile?: boolean;
  /** A kan's replacement draw, or the tile that an opponent adds to a pon. */
  isKanTile?: boolean;
  /** The player's first draw, before any call. */
  isFirstDraw?: boolean;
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
  waitShape: WaitShape;
  winningTileIndex: number;
  winType: WinType;
};

/** The shapes that `winningTileIndex` can have completed in `arrangement`. */
export function listWaitShapes(
  { form, pairIndex, sequences, triplets }: Arrangement,
  winningTileIndex: number,
): WaitShape[] {
  const shapes: WaitShape[] = [];
  if (form !== 'regular' || pairIndex === winningTileIndex) shapes.push('tanki');
  if (triplets.includes(winningTileIndex)) shapes.push('shanpon');
  if (sequences.includes(winningTileIndex))
    shapes.push(getRank(winningTileIndex) === 7 ? 'penchan' : 'ryanmen');
  if (sequences.includes(winningTileIndex - 1)) shapes.push('kanchan');
  if (sequences.includes(winningTileIndex - 2))
    shapes.push(getRank(winningTileIndex) === 3 ? 'penchan' : 'ryanmen');
  return shapes;
}

/** A triplet that a ron completes counts as open, although the hand stays closed. */
export function isTripletCompletedByRon({ waitShape, winType }: Interpretation): boolean {
  return waitShape === 'shanpon' && winType === 'ron';
}
