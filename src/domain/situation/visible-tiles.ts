import type { Situation } from './situation';
import { OPPONENT_POSITIONS } from '../rules/seats';
import { listHandAreaTiles } from '../tiles/hand';
import { ALL_TILES, COPIES_PER_KIND, countCopies, getTileIndex, isRedFive, type Tile } from '../tiles/tile';
import { MAX_RED_FIVE_COUNT } from '../tiles/validate-hand';

type TableFields = Pick<Situation, 'hand' | 'opponents' | 'round'>;

/** Every entered physical tile, once. Called discards and passed tiles are only safety marks. */
export function listVisibleTiles({ hand, opponents, round }: TableFields): Tile[] {
  const opponentTiles = OPPONENT_POSITIONS.flatMap((position) => {
    const { discards, melds } = opponents[position];
    const pileTiles = discards.filter(({ isCalled }) => !isCalled).map(({ tile }) => tile);
    return pileTiles.concat(...melds.map(({ tiles }) => tiles));
  });
  return listHandAreaTiles(hand).concat(opponentTiles, round.doraIndicators);
}

/** The visible copies of each kind on the whole table, indexed by `tileIndex`. */
export function countVisibleCopies(table: TableFields): number[] {
  return countCopies(listVisibleTiles(table));
}

/** The tiles of which no further copy can be entered: a fifth of its kind, or a third red five. */
export function listExhaustedTiles(table: TableFields): Tile[] {
  const visibleTiles = listVisibleTiles(table);
  const copyCounts = countCopies(visibleTiles);
  const redCopyCounts = countCopies(visibleTiles.filter(isRedFive));
  return ALL_TILES.filter((tile) => {
    const tileIndex = getTileIndex(tile);
    if (copyCounts[tileIndex] === COPIES_PER_KIND) return true;
    return isRedFive(tile) && (redCopyCounts[tileIndex] ?? 0) >= MAX_RED_FIVE_COUNT;
  });
}
