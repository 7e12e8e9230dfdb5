import { countRemainingDraws } from './draw-count';
import type { SituationInputs } from './situation-inputs';
import { advanceTurns } from './tile-counts';

/** `inputs`, then the situation at each later turn through the first turn without a draw. */
export function listRemainingTurns(inputs: SituationInputs): SituationInputs[] {
  const turns = [inputs];
  let lastTurn = inputs;
  while (countRemainingDraws(lastTurn) > 0) {
    lastTurn = advanceTurns(inputs, turns.length);
    turns.push(lastTurn);
  }
  return turns;
}
