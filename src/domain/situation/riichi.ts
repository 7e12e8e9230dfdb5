import { calculateHandShanten, getHandPhase, hasOpenHand } from './hand-phase';
import { resolveScores, RIICHI_STICK_POINTS } from './scores';
import type { Situation } from './situation';
import { countRemainingDraws } from './wall';
import type { GameRules } from '../rules/game-rules';

/** Whether the table allows a declaration: no riichi yet, a draw left and, if the score is known, a stick. */
export function isRiichiAllowed(situation: Situation, rules: Pick<GameRules, 'ending'>): boolean {
  const resolvedScores = resolveScores(situation, rules);
  const score = (resolvedScores.status === 'valid' ? resolvedScores : situation.round).scores.player;
  const hasStick = score === null || score >= RIICHI_STICK_POINTS;
  return situation.riichi === null && hasStick && countRemainingDraws(situation) > 0;
}

/** Whether the entered tiles rule out a riichi: they are open, or a whole hand short of tenpai. */
export function contradictsRiichi(situation: Situation): boolean {
  if (hasOpenHand(situation)) return true;
  return getHandPhase(situation) !== 'incomplete' && calculateHandShanten(situation.hand) > 0;
}
