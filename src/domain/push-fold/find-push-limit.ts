import { calculatePushFold } from './calculate-push-fold';
import { listRemainingTurns } from '../situation/list-remaining-turns';
import type { SituationInputs } from '../situation/situation-inputs';

export type PushLimit = { kind: 'notNow' } | { kind: 'toEnd' } | { kind: 'through'; discardCount: number };

/** For how long the verdict stays `push`, if each later turn offers a tile of the same class. */
export function findPushLimit(inputs: SituationInputs): PushLimit {
  const firstOtherTurn = listRemainingTurns(inputs).find(
    (turnInputs) => calculatePushFold(turnInputs).verdict !== 'push',
  );
  if (firstOtherTurn === undefined) return { kind: 'toEnd' };
  if (firstOtherTurn.discardCount === inputs.discardCount) return { kind: 'notNow' };
  return { kind: 'through', discardCount: firstOtherTurn.discardCount - 1 };
}
