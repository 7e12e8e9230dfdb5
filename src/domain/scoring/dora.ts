import { fromKeys } from 'remeda';

import {
  DRAGON_INDEXES,
  FIRST_HONOR_INDEX,
  getRank,
  isHonor,
  WHITE_DRAGON_INDEX,
  WIND_INDEXES,
} from './tile-classes';
import { ALL_TILES, countCopies, getTileIndex, getTileKind, RANKS_PER_SUIT, type Tile } from '../tiles/tile';

/** The suit, the winds or the dragons: the range of `tileIndex` values within which an indicator wraps. */
function getDoraCycle(tileIndex: number): { firstIndex: number; length: number } {
  if (tileIndex >= WHITE_DRAGON_INDEX)
    return { firstIndex: WHITE_DRAGON_INDEX, length: DRAGON_INDEXES.length };
  if (isHonor(tileIndex)) return { firstIndex: FIRST_HONOR_INDEX, length: WIND_INDEXES.length };
  return { firstIndex: tileIndex - getRank(tileIndex) + 1, length: RANKS_PER_SUIT };
}

function calculateDoraIndex(indicator: Tile): number {
  const indicatorIndex = getTileIndex(indicator);
  const { firstIndex, length } = getDoraCycle(indicatorIndex);
  return firstIndex + ((indicatorIndex - firstIndex + 1) % length);
}

const DORA_INDEXES = fromKeys(ALL_TILES, calculateDoraIndex);

export function getDoraIndex(indicator: Tile): number {
  return DORA_INDEXES[indicator];
}

/** The dora is the tile that follows `indicator`. */
export function getDoraTile(indicator: Tile): Tile {
  return getTileKind(getDoraIndex(indicator));
}

/** The han that one copy of each kind adds, indexed by `tileIndex`. */
export function countDoraByKind(indicators: readonly Tile[]): number[] {
  return countCopies(indicators.map(getDoraTile));
}
