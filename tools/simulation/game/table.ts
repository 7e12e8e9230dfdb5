import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { fromKeys } from 'remeda';

import { type Wind, WINDS } from '@/domain/rules/seats';

import { addMeld, type Call, createPlayer, type Player } from './player';
import { shuffleTiles } from '../random';
import { addCount, createTileSet, LIVE_WALL_SIZE, STARTING_HAND_SIZE } from '../tiles';

export type Table = {
  players: Record<Wind, Player>;
  /** Drawn from the end. */
  liveWall: number[];
  /** Its first tile is the dora indicator. */
  deadWall: number[];
  /** The discards that nobody called. */
  discardPile: number[];
};

/** A tile to discard, with the player's status and hand after it. */
export type Discard = { tile: number } & Pick<Player, 'status' | 'shanten' | 'acceptedTiles'>;

const NEXT_SEATS: Record<Wind, Wind> = { east: 'south', south: 'west', west: 'north', north: 'east' };

export function dealTable(generator: RandomGenerator): Table {
  const tiles = createTileSet();
  shuffleTiles(generator, tiles);
  const players = fromKeys(WINDS, (seat) => createPlayer(seat, tiles.splice(0, STARTING_HAND_SIZE)));
  const liveWall = tiles.splice(0, LIVE_WALL_SIZE);
  revealTiles(Object.values(players), tiles.slice(0, 1));
  return { players, liveWall, deadWall: tiles, discardPile: [] };
}

/** The other players in turn order. */
export function listOpponents(table: Table, player: Player): [right: Player, across: Player, left: Player] {
  const right = table.players[NEXT_SEATS[player.seat]];
  const across = table.players[NEXT_SEATS[right.seat]];
  return [right, across, table.players[NEXT_SEATS[across.seat]]];
}

export function listRiichiOpponents(table: Table, player: Player): Player[] {
  return listOpponents(table, player).filter((opponent) => opponent.status === 'riichi');
}

/** The draws left for the player whose turn it is, if nobody calls. */
export function countDrawsLeft(table: Table): number {
  return Math.floor(table.liveWall.length / WINDS.length);
}

function revealTiles(viewers: readonly Player[], tiles: readonly number[]): void {
  for (const viewer of viewers) {
    for (const tile of tiles) addCount(viewer.unseenCounts, tile, -1);
  }
}

export function drawTile(table: Table, player: Player): number {
  const tile = table.liveWall.pop();
  if (tile === undefined) throw new RangeError('table.liveWall is empty');
  addCount(player.concealedCounts, tile, 1);
  revealTiles([player], [tile]);
  return tile;
}

export function applyDiscard(table: Table, player: Player, discard: Discard): void {
  const { tile } = discard;
  addCount(player.concealedCounts, tile, -1);
  table.discardPile.push(tile);
  revealTiles(listOpponents(table, player), [tile]);

  player.discardedTiles.push(tile);
  if (player.status !== 'riichi') player.passedTiles = [];
  player.status = discard.status;
  player.shanten = discard.shanten;
  player.acceptedTiles = discard.acceptedTiles;
}

export function applyCall(table: Table, player: Player, call: Call): void {
  table.discardPile.pop();
  addMeld(player, call);
  revealTiles(listOpponents(table, player), call.ownTiles);
}
