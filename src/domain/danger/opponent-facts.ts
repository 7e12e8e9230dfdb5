import type { PossibleWait } from './waits';
import type { Opponent } from '../situation/opponents';
import { getTileIndex } from '../tiles/tile';

/** The kinds that `opponent` discarded or passed. A wait that wins on one of them cannot ron. */
export function listSafeTileIndexes({ discards, passedTiles }: Opponent): Set<number> {
  return new Set([...discards.map(({ tile }) => tile), ...passedTiles].map(getTileIndex));
}

export function isFuritenWait({ winningIndexes }: PossibleWait, safeTileIndexes: Set<number>): boolean {
  return winningIndexes.some((tileIndex) => safeTileIndexes.has(tileIndex));
}

export function countCalledMelds({ melds }: Opponent): number {
  return melds.filter((meld) => meld.kind !== 'closedKan').length;
}
