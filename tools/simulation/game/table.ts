import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { fromKeys } from 'remeda';

import { type OpponentPosition, rotateWind, TURN_OFFSETS, type Wind, WINDS } from '@/domain/rules/seats';
import type { Call } from '@/domain/situation/legal-calls';
import { removeConcealedTiles } from '@/domain/tiles/edit-hand';
import { getTileIndex, type Tile } from '@/domain/tiles/tile';

import { addCalledMeld, createPlayer, indexHand, type Player } from './player';
import { shuffleItems } from '../random';
import { addCount, createTileSet, LIVE_WALL_SIZE, STARTING_HAND_SIZE } from '../tiles';

export const ROUND_WIND: Wind = 'east';

export type Table = {
  players: Record<Wind, Player>;
  /** Drawn from the end. */
  liveWall: Tile[];
  doraIndicators: Tile[];
  uraDoraIndicators: Tile[];
  /** Without the indicators. */
  deadWall: Tile[];
  /** The players who have paid a riichi stick. A declaration that deals in pays none. */
  stickPayers: Wind[];
};

/** A tile to discard, with the player's status and hand after it. */
export type Discard = { tile: Tile } & Pick<Player, 'status' | 'shanten' | 'acceptedTileIndexes'>;

export function dealTable(generator: RandomGenerator): Table {
  const tiles = createTileSet();
  shuffleItems(generator, tiles);
  const players = fromKeys(WINDS, (seat) => createPlayer(seat, tiles.splice(0, STARTING_HAND_SIZE)));
  const liveWall = tiles.splice(0, LIVE_WALL_SIZE);
  const doraIndicators = tiles.splice(0, 1);
  const uraDoraIndicators = tiles.splice(0, 1);
  revealTiles(Object.values(players), doraIndicators);
  return { players, liveWall, doraIndicators, uraDoraIndicators, deadWall: tiles, stickPayers: [] };
}

export function getOpponent(table: Table, player: Player, position: OpponentPosition): Player {
  return table.players[rotateWind(player.seat, TURN_OFFSETS[position])];
}

/** The other players in turn order. */
export function listOpponents(table: Table, player: Player): [right: Player, across: Player, left: Player] {
  return [
    getOpponent(table, player, 'right'),
    getOpponent(table, player, 'across'),
    getOpponent(table, player, 'left'),
  ];
}

export function listRiichiOpponents(table: Table, player: Player): Player[] {
  return listOpponents(table, player).filter((opponent) => opponent.status === 'riichi');
}

/** The draws left for the player whose turn it is, if nobody calls. */
export function countDrawsLeft(table: Table): number {
  return Math.floor(table.liveWall.length / WINDS.length);
}

function revealTiles(viewers: readonly Player[], tiles: readonly Tile[]): void {
  for (const viewer of viewers) {
    for (const tile of tiles) addCount(viewer.unseenCounts, getTileIndex(tile), -1);
  }
}

export function drawTile(table: Table, player: Player): Tile {
  const tile = table.liveWall.pop();
  if (tile === undefined) throw new RangeError('table.liveWall is empty');
  Object.assign(player, indexHand({ ...player.hand, concealedTiles: [...player.hand.concealedTiles, tile] }));
  revealTiles([player], [tile]);
  return tile;
}

export function applyDiscard(table: Table, player: Player, { tile, ...state }: Discard): void {
  const declaresRiichi = state.status === 'riichi' && player.status !== 'riichi';
  if (declaresRiichi) player.riichiDiscardIndex = player.discards.length;
  if (player.status !== 'riichi') player.passedTiles = [];
  player.isIppatsu = declaresRiichi;
  player.calledTile = null;
  player.discards.push({ tile, isCalled: false });
  Object.assign(player, state, indexHand(removeConcealedTiles(player.hand, [tile])));
  revealTiles(listOpponents(table, player), [tile]);
}

/** Records that nobody has won on `tile`, the last discard of `player`. */
export function passDiscard(table: Table, player: Player, tile: Tile): void {
  for (const opponent of listOpponents(table, player)) opponent.passedTiles.push(tile);
  if (player.riichiDiscardIndex === player.discards.length - 1) table.stickPayers.push(player.seat);
}

export function applyCall(
  table: Table,
  { caller, discarder }: Record<'caller' | 'discarder', Player>,
  call: Call,
): void {
  discarder.discards.splice(-1, 1, { tile: call.calledTile, isCalled: true });
  Object.assign(caller, indexHand(addCalledMeld(caller.hand, call)));
  caller.calledTile = call.calledTile;
  revealTiles(listOpponents(table, caller), call.handTiles);
  for (const player of Object.values(table.players)) player.isIppatsu = false;
}
