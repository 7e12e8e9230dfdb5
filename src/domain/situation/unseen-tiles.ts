import { getCountedHand } from './hand-phase';
import { INPUT_RANGES } from './input-ranges';
import { getModeTileCount } from './manual-counts';
import type { Situation } from './situation';
import { listVisibleTiles } from './visible-tiles';
import { countKans } from './wall';

const TOTAL_TILE_COUNT = 136;
/** All tiles, less the player's 13 and the dora indicator. */
const INITIAL_UNSEEN_TILE_COUNT = 122;
export const TILES_REVEALED_PER_TURN = 4;
const TILES_REVEALED_PER_KAN = 4;

/** The automatic unseen tile count after 18 discards and 4 kans. */
export const MIN_AUTO_UNSEEN_TILE_COUNT = 34;

/** A manual count that exceeds the automatic count by more than this is probably out of date. */
const MAX_PLAUSIBLE_UNSEEN_EXCESS = 8;

/** The specification's formula, without limits. */
export function estimateUnseenTiles(situation: Situation): number {
  return (
    INITIAL_UNSEEN_TILE_COUNT -
    TILES_REVEALED_PER_TURN * situation.discardCount -
    TILES_REVEALED_PER_KAN * countKans(situation)
  );
}

/** The tiles that are not entered anywhere (U). */
export function countUnenteredTiles(situation: Situation): number {
  const { opponents, round } = situation;
  return TOTAL_TILE_COUNT - listVisibleTiles({ hand: getCountedHand(situation), opponents, round }).length;
}

/** The lower of the specification's formula and the tiles that are not entered. */
export function countAutoUnseenTiles(situation: Situation): number {
  const estimatedCount = Math.max(estimateUnseenTiles(situation), MIN_AUTO_UNSEEN_TILE_COUNT);
  return Math.max(Math.min(estimatedCount, countUnenteredTiles(situation)), INPUT_RANGES.unseenOverride.min);
}

/** The tiles that the player cannot see (N). */
export function countUnseenTiles(situation: Situation): number {
  return situation.unseenOverride ?? countAutoUnseenTiles(situation);
}

export function isUnseenOverrideImplausible(situation: Situation): boolean {
  return countUnseenTiles(situation) - countAutoUnseenTiles(situation) > MAX_PLAUSIBLE_UNSEEN_EXCESS;
}

/** The lowest unseen tile count that can hold the manual tile count, if that is in use. */
export function getMinUnseenTileCount({ source, counts }: Situation): number {
  return Math.max(source === 'counts' ? getModeTileCount(counts) : 0, INPUT_RANGES.unseenOverride.min);
}
