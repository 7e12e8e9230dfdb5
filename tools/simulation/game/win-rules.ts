import type { Player } from './player';
import { ALL_KINDS, getCount, isSimple } from '../tiles';

const TRIPLET_SIZE = 3;
const TERMINALS_AND_HONORS = ALL_KINDS.filter((tile) => !isSimple(tile));

function countOwnCopies(player: Player, tile: number): number {
  return getCount(player.concealedCounts, tile) + getCount(player.meldCounts, tile);
}

export function hasYakuhaiTriplet(player: Player): boolean {
  return player.yakuhaiTiles.some((tile) => countOwnCopies(player, tile) >= TRIPLET_SIZE);
}

export function completesYakuhaiTriplet(player: Player, tile: number): boolean {
  return player.yakuhaiTiles.includes(tile) && countOwnCopies(player, tile) === TRIPLET_SIZE - 1;
}

export function breaksYakuhaiTriplet(player: Player, discardedTile: number): boolean {
  return (
    player.yakuhaiTiles.includes(discardedTile) && countOwnCopies(player, discardedTile) === TRIPLET_SIZE
  );
}

export function countTerminalsAndHonors(player: Player): number {
  return TERMINALS_AND_HONORS.reduce((sum, tile) => sum + countOwnCopies(player, tile), 0);
}

/** Whether the hand completed by `tile` has riichi, yakuhai or all simples. */
function hasYaku(player: Player, tile: number): boolean {
  return (
    player.status === 'riichi' ||
    hasYakuhaiTriplet(player) ||
    completesYakuhaiTriplet(player, tile) ||
    (isSimple(tile) && countTerminalsAndHonors(player) === 0)
  );
}

/** Whether waiting on `tile` makes `player` furiten. Every player can see this. */
export function isFuritenTile(player: Player, tile: number): boolean {
  return player.discardedTiles.includes(tile) || player.passedTiles.includes(tile);
}

/** The tiles on which `player` can win by tsumo. For a closed hand, tsumo is itself a yaku. */
export function listTsumoTiles(player: Player): number[] {
  if (player.shanten > 0) return [];
  return player.acceptedTiles.filter((tile) => player.callCount === 0 || hasYaku(player, tile));
}

/** The tiles on which `player` can win by ron. Furiten on one tile of the wait excludes them all. */
export function listRonTiles(player: Player): number[] {
  if (player.shanten > 0 || player.acceptedTiles.some((tile) => isFuritenTile(player, tile))) return [];
  return player.acceptedTiles.filter((tile) => hasYaku(player, tile));
}
