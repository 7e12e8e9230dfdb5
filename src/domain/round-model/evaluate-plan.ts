import { calculateFoldUtility, traceFold } from './fold';
import { tracePlan } from './forward-pass';
import type { PlanStart } from './hand-graph';
import { type Induction, solveNode } from './induction';
import type { Outcomes } from './outcomes';
import { mixPayoffs, type Payoff } from './payoff';
import { type EventVisitor, prependEvent, type RoundEvent } from './round-event';
import { type OutcomePlacement, POINTS_PER_RANK_POINT } from '../placement/evaluate-outcome';

export type PlanResult = {
  /** Includes the option to fold later. */
  expectedPoints: number;
  /** For a pushing plan, `winProbability` and `outcomes` are those of pushing to the end. */
  winProbability: number;
  outcomes: Outcomes;
  /** Probability that the present discard deals in; 0 if there is none. */
  discardRisk: number;
  /** `null` without valid scores. */
  placement: OutcomePlacement | null;
};

type Trace = (visit: EventVisitor) => void;

function sumOutcomes(trace: Trace): Outcomes {
  const outcomes = { tsumo: 0, ron: 0, dealIn: 0, opponentTsumo: 0, otherRon: 0, exhaustiveDraw: 0 };
  trace((event, reachProbability) => {
    outcomes[event.outcome] += reachProbability * event.probability;
  });
  return outcomes;
}

function sumPayoffs(trace: Trace): Pick<PlanResult, 'expectedPoints' | 'placement'> {
  const reachProbabilities = new Map<RoundEvent, number>();
  trace((event, probability) => {
    reachProbabilities.set(event, (reachProbabilities.get(event) ?? 0) + probability);
  });

  const weights = new Map<Payoff, number>();
  reachProbabilities.forEach((reachProbability, { payoffs, probabilities }) => {
    payoffs.forEach((payoff, index) => {
      weights.set(payoff, (weights.get(payoff) ?? 0) + reachProbability * (probabilities[index] ?? 0));
    });
  });

  const { utility, points, placeProbabilities } = mixPayoffs([...weights.keys()], [...weights.values()]);
  const [first, second = 0, third = 0, fourth = 0] = placeProbabilities;
  if (first === undefined) return { expectedPoints: points, placement: null };
  const expectedRankPoints = utility / POINTS_PER_RANK_POINT;
  return {
    expectedPoints: points,
    placement: { expectedRankPoints, placeProbabilities: [first, second, third, fourth] },
  };
}

/** The quantity that ranks plans. It needs no forward pass. */
export function calculatePlanUtility(induction: Induction, { node, risk }: PlanStart): number {
  const utility = solveNode(induction, node).utilities[0] ?? 0;
  return risk ? prependEvent(risk.present, utility) : utility;
}

/** The outcomes of pushing to the end. */
export function calculatePushOutcomes(induction: Induction, start: PlanStart): Outcomes {
  return sumOutcomes((visit) => tracePlan(induction.withoutFolding ?? induction, start, visit));
}

export function evaluatePlan(induction: Induction, start: PlanStart): PlanResult {
  const outcomes = calculatePushOutcomes(induction, start);
  // Without scores the utility is in points, so a second forward pass would only repeat it.
  const value = induction.model.inputs.scores
    ? sumPayoffs((visit) => tracePlan(induction, start, visit))
    : { expectedPoints: calculatePlanUtility(induction, start), placement: null };
  return {
    ...value,
    winProbability: outcomes.tsumo + outcomes.ron,
    outcomes,
    discardRisk: start.risk?.present.probability ?? 0,
  };
}

export function evaluateFold(
  { model, foldOrder }: Induction,
  { hasPresentDiscard }: { hasPresentDiscard: boolean },
): PlanResult {
  const order = hasPresentDiscard ? foldOrder : [null, ...foldOrder];
  const trace: Trace = (visit) => traceFold(model, { order, drawnCount: 0, reachProbability: 1 }, visit);
  const value = model.inputs.scores
    ? sumPayoffs(trace)
    : { expectedPoints: calculateFoldUtility(model, order, 0), placement: null };
  return {
    ...value,
    winProbability: 0,
    outcomes: sumOutcomes(trace),
    discardRisk: order[0]?.present.probability ?? 0,
  };
}
