import type { HandScore, WinType } from '@/domain/scoring/hand-score';
import { scoreHand } from '@/domain/scoring/score-hand';
import { getTileIndex, getTileKind, type Tile } from '@/domain/tiles/tile';

import type { Player } from './player';
import { ROUND_WIND, type Table } from './table';

/** Whether waiting on `tileIndex` makes `player` furiten. Every player can see this. */
export function isFuritenTile({ discards, passedTiles }: Player, tileIndex: number): boolean {
  return (
    discards.some(({ tile }) => getTileIndex(tile) === tileIndex) ||
    passedTiles.some((tile) => getTileIndex(tile) === tileIndex)
  );
}

/** The score of a win on `winningTile` now; `null` if the hand is incomplete, has no yaku, or is a furiten ron. */
export function findWinningScore(
  table: Table,
  player: Player,
  { winningTile, winType }: { winningTile: Tile; winType: WinType },
): HandScore | null {
  const { shanten, acceptedTileIndexes } = player;
  if (shanten > 0 || !acceptedTileIndexes.includes(getTileIndex(winningTile))) return null;
  if (winType === 'ron' && acceptedTileIndexes.some((tileIndex) => isFuritenTile(player, tileIndex)))
    return null;

  const isRiichi = player.status === 'riichi';
  const score = scoreHand({
    hand: player.hand,
    winningTile,
    winType,
    isRiichi,
    roundWind: ROUND_WIND,
    seatWind: player.seat,
    doraIndicators: isRiichi ? [...table.doraIndicators, ...table.uraDoraIndicators] : table.doraIndicators,
    timing: { isIppatsu: player.isIppatsu, tileSource: table.liveWall.length === 0 ? 'lastTile' : undefined },
  });
  return score.totalPoints > 0 ? score : null;
}

/** The `tileIndex` of each kind on which `player` can win by `winType`. */
export function listWinningKinds(table: Table, player: Player, winType: WinType): number[] {
  return player.acceptedTileIndexes.filter(
    (tileIndex) => findWinningScore(table, player, { winningTile: getTileKind(tileIndex), winType }) !== null,
  );
}
