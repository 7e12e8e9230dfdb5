import { type Wind, WINDS } from '@/domain/rules/seats';
import { findAcceptedTiles } from '@/domain/shanten/analyze-counts';
import { COPIES_PER_KIND } from '@/domain/tiles/tile';

import { addCount, ALL_KINDS, getCount, isYakuhai, type TilePair } from '../tiles';

/** `riichi` and `folded` last until the round ends. */
export type PlayerStatus = 'pushing' | 'riichi' | 'folded';

/** Counts are indexed by tile. */
export type Player = {
  seat: Wind;
  yakuhaiTiles: number[];
  status: PlayerStatus;
  concealedCounts: number[];
  meldCounts: number[];
  callCount: number;
  /** Copies that this player cannot see. */
  unseenCounts: number[];
  /** Includes discards that another player called. */
  discardedTiles: number[];
  /** Opponents' discards since this player's last discard or, in riichi, since the declaration. */
  passedTiles: number[];
  /** `shanten` and `acceptedTiles` describe the hand as of the last discard. */
  shanten: number;
  acceptedTiles: number[];
};

export function createPlayer(seat: Wind, startingTiles: readonly number[]): Player {
  const concealedCounts = ALL_KINDS.map(() => 0);
  for (const tile of startingTiles) addCount(concealedCounts, tile, 1);
  const { shanten, acceptedTileIndexes } = findAcceptedTiles(concealedCounts);
  return {
    seat,
    yakuhaiTiles: ALL_KINDS.filter((tile) => isYakuhai(tile, WINDS.indexOf(seat))),
    status: 'pushing',
    concealedCounts,
    meldCounts: ALL_KINDS.map(() => 0),
    callCount: 0,
    unseenCounts: concealedCounts.map((count) => COPIES_PER_KIND - count),
    discardedTiles: [],
    passedTiles: [],
    shanten,
    acceptedTiles: acceptedTileIndexes,
  };
}

export function listConcealedKinds(player: Player): number[] {
  return ALL_KINDS.filter((tile) => getCount(player.concealedCounts, tile) > 0);
}

/** The copies of `tiles` that `player` cannot see. */
export function countLiveTiles(player: Player, tiles: readonly number[]): number {
  return tiles.reduce((sum, tile) => sum + getCount(player.unseenCounts, tile), 0);
}

/** A chi or pon: an opponent's discard and the two concealed tiles that it joins. */
export type Call = { calledTile: number; ownTiles: TilePair };

export function addMeld(player: Player, { calledTile, ownTiles }: Call): void {
  for (const tile of ownTiles) addCount(player.concealedCounts, tile, -1);
  for (const tile of [calledTile, ...ownTiles]) addCount(player.meldCounts, tile, 1);
  player.callCount += 1;
}
