import { toggleOpponentDiscardCalled } from './opponents';
import { drawTile } from './turns';
import { OPPONENT_POSITIONS } from '../../rules/seats';
import type { Tile } from '../../tiles/tile';
import { getHandPhase, isWinningHand } from '../hand-phase';
import { findOfferedDiscard } from '../legal-calls';
import type { Situation } from '../situation';

/** Completes a 13-tile hand with an opponent's last entered discard of the same kind as `tile`. */
export function declareRon(situation: Situation, tile: Tile): Situation {
  if (getHandPhase(situation) !== 'draw') return situation;
  for (const position of OPPONENT_POSITIONS) {
    const opponent = situation.opponents[position];
    const winningTile = findOfferedDiscard(opponent, tile);
    if (winningTile === undefined) continue;

    const called = toggleOpponentDiscardCalled(situation, position, opponent.discards.length - 1);
    const next = drawTile(called, winningTile);
    return isWinningHand(next) ? next : situation;
  }
  return situation;
}
