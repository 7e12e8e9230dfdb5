import { WINDS, type Wind } from '../rules/seats';
import { getTileIndex, RANKS_PER_SUIT } from '../tiles/tile';

export const FIRST_HONOR_INDEX = getTileIndex('1z');
export const WHITE_DRAGON_INDEX = getTileIndex('5z');

export const DRAGON_INDEXES = (['5z', '6z', '7z'] as const).map(getTileIndex);
export const WIND_INDEXES = WINDS.map(getWindTileIndex);

export function getWindTileIndex(wind: Wind): number {
  return FIRST_HONOR_INDEX + WINDS.indexOf(wind);
}

/** 1–9 for a suit tile. */
export function getRank(tileIndex: number): number {
  return (tileIndex % RANKS_PER_SUIT) + 1;
}

export function isHonor(tileIndex: number): boolean {
  return tileIndex >= FIRST_HONOR_INDEX;
}

/** Whether the tile is a suit tile of rank 1–7, and so can be the lowest of a sequence. */
export function startsSequence(tileIndex: number): boolean {
  return tileIndex < FIRST_HONOR_INDEX && tileIndex % RANKS_PER_SUIT <= 6;
}

/** A simple is a suit tile of rank 2–8. */
export function isSimple(tileIndex: number): boolean {
  const rankIndex = tileIndex % RANKS_PER_SUIT;
  return tileIndex < FIRST_HONOR_INDEX && rankIndex >= 1 && rankIndex <= 7;
}

/** A terminal is a suit tile of rank 1 or 9. */
export function isTerminal(tileIndex: number): boolean {
  return !isHonor(tileIndex) && !isSimple(tileIndex);
}
