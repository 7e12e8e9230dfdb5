import { chooseCall, listChiCalls, listPonCalls } from './choose-call';
import { chooseDiscard } from './choose-discard';
import type { Player } from './player';
import { applyCall, applyDiscard, type Discard, drawTile, listOpponents, type Table } from './table';
import { listRonTiles, listTsumoTiles } from './win-rules';

export type Win = { winner: Player; winType: 'tsumo' | 'ron'; tile: number };

/** `drawnTile` is `null` in a turn that starts with a call. */
export type Turn = { player: Player; drawnTile: number | null; discard: Discard };

type RoundObserver = {
  /** The tile is still in the hand, and the player's status is that of the previous turn. */
  onDiscardChosen?: (turn: Turn) => void;
  /** Nobody has won on the tile, and nobody has called it yet. */
  onDiscardPassed?: (turn: Turn) => void;
};

/** Offers `tile` for pon, then for chi. Applies the first accepted call and returns the caller. */
function resolveCalls(table: Table, discarder: Player, tile: number): Player | null {
  const opponents = listOpponents(table, discarder);
  const [nextPlayer] = opponents;
  const offers = [
    ...opponents.map((player) => ({ player, calls: listPonCalls(player, tile) })),
    { player: nextPlayer, calls: listChiCalls(nextPlayer, tile) },
  ];
  for (const { player, calls } of offers) {
    const call = chooseCall(table, player, calls);
    if (call !== null) {
      applyCall(table, player, call);
      return player;
    }
  }
  return null;
}

/** Plays `table` to the end of the round. Returns `null` for an exhaustive draw. */
export function playRound(table: Table, observer: RoundObserver = {}): Win | null {
  let player = table.players.east;
  let hasCalled = false;

  for (;;) {
    const tsumoTiles = listTsumoTiles(player);
    const drawnTile: number | null = hasCalled ? null : drawTile(table, player);
    if (drawnTile !== null && tsumoTiles.includes(drawnTile)) {
      return { winner: player, winType: 'tsumo', tile: drawnTile };
    }

    const turn: Turn = { player, drawnTile, discard: chooseDiscard(table, player, drawnTile) };
    const { tile } = turn.discard;
    observer.onDiscardChosen?.(turn);
    applyDiscard(table, player, turn.discard);

    // If several players can ron, only the first in turn order wins.
    const opponents = listOpponents(table, player);
    const winner = opponents.find((opponent) => listRonTiles(opponent).includes(tile));
    if (winner !== undefined) return { winner, winType: 'ron', tile };

    for (const opponent of opponents) opponent.passedTiles.push(tile);
    observer.onDiscardPassed?.(turn);
    if (table.liveWall.length === 0) return null;

    const caller = resolveCalls(table, player, tile);
    hasCalled = caller !== null;
    player = caller ?? opponents[0];
  }
}
