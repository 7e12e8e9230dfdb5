import { unique } from 'remeda';

import { calculateHandShanten, getHandPhase } from './hand-phase';
import type { Situation } from './situation';
import { getTileRank, getTileSuit, isSameKind, type Tile } from '../tiles/tile';

const SUJI_DISTANCE = 3;

/** Kuikae: `tile` could have formed a meld with the same two hand tiles as `calledTile`, one of `meldTiles`. */
export function isSwapDiscard(tile: Tile, calledTile: Tile, meldTiles: readonly Tile[]): boolean {
  if (isSameKind(tile, calledTile)) return true;
  const rankOffset = getTileRank(tile) - getTileRank(calledTile);
  if (getTileSuit(tile) !== getTileSuit(calledTile) || Math.abs(rankOffset) !== SUJI_DISTANCE) return false;
  return meldTiles.some((meldTile) => getTileRank(meldTile) === getTileRank(tile) - Math.sign(rankOffset));
}

/** The distinct tiles that the player may discard now. Empty unless the hand has 14 tiles. */
export function listLegalDiscards(situation: Situation): Tile[] {
  if (getHandPhase(situation) !== 'discard') return [];
  const { hand, pendingStep, riichi } = situation;
  const tiles = unique(hand.concealedTiles);

  if (pendingStep?.kind === 'discardAfterCall') {
    const meldTiles = hand.melds.at(-1)?.tiles ?? [];
    return tiles.filter((tile) => !isSwapDiscard(tile, pendingStep.calledTile, meldTiles));
  }
  // In a typed hand the last tile need not be the drawn one; it is if the other 13 are tenpai.
  const isLocked =
    riichi !== null &&
    calculateHandShanten({ ...hand, concealedTiles: hand.concealedTiles.slice(0, -1) }) === 0;
  return isLocked ? hand.concealedTiles.slice(-1) : tiles;
}
