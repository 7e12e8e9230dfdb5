import type { Outcomes } from './outcomes';
import type { Payoff } from './payoff';

/** One step of a turn, which ends the round in `outcome` with `probability`. */
export type RoundEvent = {
  outcome: keyof Outcomes;
  probability: number;
  /** The sum of probability × utility over the ends. */
  weightedUtility: number;
  /** The ways in which the step can end the round, such as one for each winner. */
  payoffs: readonly Payoff[];
  /** One for each of `payoffs`; they sum to `probability`. */
  probabilities: readonly number[];
};

/** Receives each step of a plan with the probability that the round reaches it. */
export type EventVisitor = (event: RoundEvent, reachProbability: number) => void;

/** Each of `rates`, limited to 1, applies if none before it has ended the round. */
export function createRoundEvent(
  outcome: keyof Outcomes,
  payoffs: readonly Payoff[],
  rates: readonly number[],
): RoundEvent {
  const probabilities: number[] = [];
  let probability = 0;
  let weightedUtility = 0;
  for (let endIndex = 0; endIndex < rates.length; endIndex += 1) {
    const endProbability = (1 - probability) * Math.min(1, rates[endIndex] ?? 0);
    probabilities.push(endProbability);
    probability += endProbability;
    weightedUtility += endProbability * (payoffs[endIndex]?.utility ?? 0);
  }
  return { outcome, probability, weightedUtility, payoffs, probabilities };
}

/** The expected utility just before `event`, given `laterUtility` if the round goes on. */
export function prependEvent(event: RoundEvent, laterUtility: number): number {
  return event.weightedUtility + (1 - event.probability) * laterUtility;
}

/** Reports `event` to `visit`, and returns the probability that the round goes on after it. */
export function passEvent(event: RoundEvent, reachProbability: number, visit: EventVisitor): number {
  visit(event, reachProbability);
  return reachProbability * (1 - event.probability);
}
