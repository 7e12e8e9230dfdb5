import { isFuritenWait, listSafeTileIndexes } from './opponent-facts';
import { RYANMEN_WAITS } from './waits';
import type { Opponent } from '../situation/opponents';

/** A suji is the pair of tiles on which one two-sided wait wins, such as 1-4 man. */
export const SUJI_COUNT = RYANMEN_WAITS.length;

/** The suji of which `opponent` has discarded or passed neither tile. */
export function countLiveSuji(opponent: Opponent): number {
  const safeTileIndexes = listSafeTileIndexes(opponent);
  return RYANMEN_WAITS.filter((wait) => !isFuritenWait(wait, safeTileIndexes)).length;
}
