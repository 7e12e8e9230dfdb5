import { traceFold } from './fold';
import {
  type DiscardOption,
  type Draw,
  getCopyProbability,
  type HandNode,
  type PlanStart,
} from './hand-graph';
import { evaluateOption, evaluateUselessDraw, type Induction, solveNode } from './induction';
import { type EventVisitor, passEvent, prependEvent } from './round-event';
import { getTimeline } from './round-model';
import type { OpponentPhase, Turn } from './timeline';
import { calculateRonProbability } from './win-chances';

/** One turn of a forward pass, which follows the induction's choices. */
type Step = {
  induction: Induction;
  visit: EventVisitor;
  turnIndex: number;
  /** `-Infinity` rules out folding in this turn. */
  foldUtility: number;
  /** The probability of holding each node after this turn, and of having started to fold in it. */
  nextProbabilities: Map<HandNode, number>;
  foldProbability: number;
};

function addProbability({ nextProbabilities }: Step, node: HandNode, probability: number): void {
  if (probability > 0) nextProbabilities.set(node, (nextProbabilities.get(node) ?? 0) + probability);
}

function passOpponentPhase(
  phase: OpponentPhase,
  { wins }: HandNode,
  reachProbability: number,
  visit: EventVisitor,
): number {
  let probability = passEvent(phase.opponentTsumo, reachProbability, visit);
  if (wins) {
    const ronProbability = probability * calculateRonProbability(wins, phase.ronFactor);
    visit(wins.ron, ronProbability);
    probability -= ronProbability;
  }
  return passEvent(phase.otherRon, probability, visit);
}

/** The best option of `draw`, or `null` if none is worth more than `declineUtility`. */
function chooseOption(step: Step, draw: Draw, declineUtility: number): DiscardOption | null {
  let bestOption = null;
  let bestUtility = declineUtility;
  for (const option of draw.options) {
    const utility = evaluateOption(step.induction, option, step.turnIndex);
    if (utility > bestUtility) {
      bestOption = option;
      bestUtility = utility;
    }
  }
  return bestOption;
}

function passOwnTurn(step: Step, turn: Turn, node: HandNode, reachProbability: number): void {
  const { induction, visit, turnIndex } = step;
  const copyProbability = reachProbability * getCopyProbability(node, induction.model.inputs.unseenTileCount);
  const laterUtility = solveNode(induction, node)[turnIndex + 1] ?? 0;
  const foldUtility = node.isRiichi ? -Infinity : step.foldUtility;
  let uselessProbability = reachProbability;

  if (node.wins) {
    const tsumoProbability = copyProbability * node.wins.tsumoCopyCount;
    visit(node.wins.tsumo, tsumoProbability);
    uselessProbability -= tsumoProbability;
  }

  const declineUtility = evaluateUselessDraw(turn, laterUtility, foldUtility);
  for (const draw of node.draws) {
    const option = chooseOption(step, draw, declineUtility);
    const dealIn = option?.risk.later[turnIndex];
    if (!option || !dealIn) continue;
    addProbability(step, option.node, passEvent(dealIn, copyProbability * draw.copyCount, visit));
    uselessProbability -= copyProbability * draw.copyCount;
  }

  for (const { probability, dealIn } of turn.uselessDiscards) {
    const drawProbability = probability * Math.max(0, uselessProbability);
    if (prependEvent(dealIn, laterUtility) < foldUtility) step.foldProbability += drawProbability;
    else addProbability(step, node, passEvent(dealIn, drawProbability, visit));
  }
}

/** Visits every event of a pushing plan. Unless `canFold`, the player pushes to the end. */
export function tracePlan(
  induction: Induction,
  { node: root, risk, canFold }: PlanStart & { canFold: boolean },
  visit: EventVisitor,
): void {
  const { model, foldOrder: order, foldUtilities } = induction;
  let probabilities = new Map([[root, risk ? passEvent(risk.present, 1, visit) : 1]]);

  for (let turnIndex = 0; turnIndex < model.inputs.drawCount; turnIndex += 1) {
    const foldUtility = (canFold ? foldUtilities[turnIndex] : null) ?? -Infinity;
    const nextProbabilities = new Map<HandNode, number>();
    const step = { induction, visit, turnIndex, foldUtility, nextProbabilities, foldProbability: 0 };
    probabilities.forEach((probability, node) => {
      const turn = getTimeline(model, node.isRiichi).turns[turnIndex];
      if (turn) passOwnTurn(step, turn, node, passOpponentPhase(turn, node, probability, visit));
    });
    if (step.foldProbability > 0) {
      traceFold(model, { order, drawnCount: turnIndex + 1, reachProbability: step.foldProbability }, visit);
    }
    probabilities = nextProbabilities;
  }

  probabilities.forEach((probability, node) => {
    const { finalPhase, tenpaiDraw, notenDraw } = getTimeline(model, node.isRiichi);
    visit(node.wins ? tenpaiDraw : notenDraw, passOpponentPhase(finalPhase, node, probability, visit));
  });
}
