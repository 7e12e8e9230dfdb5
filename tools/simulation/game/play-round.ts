import { zip } from 'remeda';

import { OPPONENT_POSITIONS, type Wind } from '@/domain/rules/seats';
import type { HandScore } from '@/domain/scoring/hand-score';
import type { Tile } from '@/domain/tiles/tile';

import type { Player } from './player';
import { RULE_BASED_STRATEGY, type Strategy } from './strategy';
import {
  applyCall,
  applyDiscard,
  type Discard,
  drawTile,
  getOpponent,
  listOpponents,
  passDiscard,
  type Table,
} from './table';
import { findWinningScore } from './win-rules';

/** `discarder` is `null` for a tsumo. */
export type Win = { winner: Player; discarder: Player | null; tile: Tile; score: HandScore };

/** `drawnTile` is `null` in a turn that starts with a call. */
export type Turn = { player: Player; drawnTile: Tile | null; discard: Discard };

type RoundOptions = {
  /** A seat without an entry plays the rule-based strategy. */
  strategies?: Partial<Record<Wind, Strategy>>;
  /** The tile is still in the hand, and the player's status is that of the previous turn. */
  onDiscardChosen?: (turn: Turn) => void;
  /** Nobody has won on the tile, and nobody has called it yet. */
  onDiscardPassed?: (turn: Turn) => void;
};

function getStrategy({ strategies }: RoundOptions, player: Player): Strategy {
  return strategies?.[player.seat] ?? RULE_BASED_STRATEGY;
}

function findTsumo(table: Table, winner: Player, tile: Tile): Win | null {
  const score = findWinningScore(table, winner, { winningTile: tile, winType: 'tsumo' });
  return score && { winner, discarder: null, tile, score };
}

/** If several players can ron, only the first in turn order wins. */
function findRon(table: Table, discarder: Player, tile: Tile): Win | null {
  for (const winner of listOpponents(table, discarder)) {
    const score = findWinningScore(table, winner, { winningTile: tile, winType: 'ron' });
    if (score !== null) return { winner, discarder, tile, score };
  }
  return null;
}

/** Offers `tile` to each opponent, applies a pon in preference to a chi, and returns the caller. */
function resolveCalls(table: Table, discarder: Player, tile: Tile, options: RoundOptions): Player | null {
  // The discarder sits to the left of the next player, across from the second and to the right of the third.
  const claims = zip(listOpponents(table, discarder), OPPONENT_POSITIONS).flatMap(([caller, position]) => {
    if (caller.status === 'riichi') return [];
    const call = getStrategy(options, caller).chooseCall(table, caller, { tile, position });
    return call === null ? [] : [{ caller, call }];
  });
  const claim = claims.find(({ call }) => call.kind === 'pon') ?? claims[0];
  if (claim === undefined) return null;

  applyCall(table, { caller: claim.caller, discarder }, claim.call);
  return claim.caller;
}

function chooseDiscard(table: Table, player: Player, drawnTile: Tile | null, options: RoundOptions): Discard {
  const { status, shanten, acceptedTileIndexes } = player;
  if (status === 'riichi' && drawnTile !== null)
    return { tile: drawnTile, status, shanten, acceptedTileIndexes };
  return getStrategy(options, player).chooseDiscard(table, player);
}

/** Plays `table` to the end of the round. Returns `null` for an exhaustive draw. */
export function playRound(table: Table, options: RoundOptions = {}): Win | null {
  let player = table.players.east;
  let hasCalled = false;

  for (;;) {
    const drawnTile: Tile | null = hasCalled ? null : drawTile(table, player);
    const tsumo = drawnTile && findTsumo(table, player, drawnTile);
    if (tsumo !== null) return tsumo;

    const turn: Turn = { player, drawnTile, discard: chooseDiscard(table, player, drawnTile, options) };
    const { tile } = turn.discard;
    options.onDiscardChosen?.(turn);
    applyDiscard(table, player, turn.discard);
    const ron = findRon(table, player, tile);
    if (ron !== null) return ron;

    passDiscard(table, player, tile);
    options.onDiscardPassed?.(turn);
    if (table.liveWall.length === 0) return null;

    const caller = resolveCalls(table, player, tile, options);
    hasCalled = caller !== null;
    player = caller ?? getOpponent(table, player, 'right');
  }
}
