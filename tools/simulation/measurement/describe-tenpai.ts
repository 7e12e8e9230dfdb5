import { times } from 'remeda';

import type { CallEvent } from '@/domain/situation/calls';
import { countBaseDraws } from '@/domain/situation/draw-count';

import { classifyPlayer } from './classify-player';
import type { TenpaiSituation } from '../../accuracy/predict-rates';
import { createCalls } from '../../create-calls';
import { countLiveTiles, type Player } from '../game/player';
import { countDrawsLeft, listOpponents, type Table } from '../game/table';
import { listRonTiles, listTsumoTiles } from '../game/win-rules';

/** The skipped or extra turns that make the app's draw count equal to the table's. */
function createTurnShifts(table: Table, player: Player): CallEvent[] {
  const shift = countDrawsLeft(table) - (countBaseDraws(player.seat, 0) - player.discardedTiles.length);
  return createCalls(times(Math.abs(shift), () => (shift > 0 ? 'extraTurn' : 'skippedTurn')));
}

/**
 * What `player`, who has just discarded, would enter in the app. `null` unless the player is pushing a
 * tenpai hand that has a live winning tile and a draw left; a closed hand is then always in riichi.
 */
export function describeTenpai(table: Table, player: Player): TenpaiSituation | null {
  const winningTileCount = countLiveTiles(player, listTsumoTiles(player));
  if (player.status === 'folded' || winningTileCount === 0 || countDrawsLeft(table) === 0) return null;

  const [right, across, left] = listOpponents(table, player);
  return {
    handStatus: player.status === 'riichi' ? 'riichi' : 'open',
    seat: player.seat,
    discardCount: player.discardedTiles.length,
    winningTileCount,
    isTsumoOnly: listRonTiles(player).length === 0,
    calls: createTurnShifts(table, player),
    opponents: [classifyPlayer(left), classifyPlayer(across), classifyPlayer(right)],
  };
}
