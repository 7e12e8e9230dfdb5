import type { GameState } from '../placement/game-state';
import type { GameRules } from '../rules/game-rules';
import { resolveScores } from '../situation/scores';
import type { Situation } from '../situation/situation';

export type GameFields = Pick<Situation, 'seat' | 'round' | 'opponents' | 'riichi'>;

/** `null` without valid scores, or without the seat, which decides the dealer and ties. */
export function createGameState(situation: GameFields, rules: GameRules): GameState | null {
  const { seat, round } = situation;
  const resolvedScores = resolveScores(situation, rules);
  if (resolvedScores.status !== 'valid' || seat === null) return null;
  return { scores: resolvedScores.scores, seat, roundWind: round.wind, roundNumber: round.number, rules };
}
