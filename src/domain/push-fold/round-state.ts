import { calculateMeanDrawPoints } from './draw-payment';
import type { Outcome, RoundEvent } from './round-events';
import type { Opponents } from '../situation/opponents';

export type Outcomes = Record<Outcome, number>;

/** `nonWinPoints` is the expected points of everything except the player's own wins. */
export type PlanResult = { outcomes: Outcomes; nonWinPoints: number };

/** Accumulates the probability of each way in which the round ends. */
export type RoundState = PlanResult & {
  /** The part of `outcomes.exhaustiveDraw` in which the player is tenpai. */
  tenpaiDrawProbability: number;
};

export function createRoundState(): RoundState {
  return {
    outcomes: { tsumo: 0, ron: 0, dealIn: 0, opponentTsumo: 0, otherRon: 0, exhaustiveDraw: 0 },
    nonWinPoints: 0,
    tenpaiDrawProbability: 0,
  };
}

/**
 * Adds `events`, in order, to `state` for a branch that is reached with `startProbability`.
 * Returns the survival probability: the branch is reached and none of the events ends the round.
 */
export function applyEvents(state: RoundState, events: RoundEvent[], startProbability: number): number {
  let survivalProbability = startProbability;
  for (const { outcome, rate, points } of events) {
    const probability = survivalProbability * rate;
    state.outcomes[outcome] += probability;
    state.nonWinPoints += probability * points;
    survivalProbability -= probability;
  }
  return survivalProbability;
}

/** Equals `turnCount` successive calls of `applyEvents`, at the cost of one. */
export function applyTurns(
  state: RoundState,
  turnEvents: RoundEvent[],
  { startProbability, turnCount }: { startProbability: number; turnCount: number },
): number {
  const turnSurvivalRate = turnEvents.reduce((product, { rate }) => product * (1 - rate), 1);
  let survivalProbability = startProbability;
  let turnProbabilitySum = 0;
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
    turnProbabilitySum += survivalProbability;
    survivalProbability *= turnSurvivalRate;
  }
  // What a turn adds is proportional to the probability of reaching it, so the turns can be summed first.
  applyEvents(state, turnEvents, turnProbabilitySum);
  return survivalProbability;
}

/** Ends the `notenProbability` that is left in a draw without tenpai, and adds all draw payments. */
export function finishRound(state: RoundState, opponents: Opponents, notenProbability: number): PlanResult {
  const drawPoints =
    state.tenpaiDrawProbability * calculateMeanDrawPoints(opponents, { isTenpai: true }) +
    notenProbability * calculateMeanDrawPoints(opponents, { isTenpai: false });
  return {
    outcomes: { ...state.outcomes, exhaustiveDraw: state.tenpaiDrawProbability + notenProbability },
    nonWinPoints: state.nonWinPoints + drawPoints,
  };
}
