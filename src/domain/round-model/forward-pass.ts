import { traceFold } from './fold';
import type { DiscardChoice, HandNode, PlanStart } from './hand-graph';
import { getDangerFactor, type Induction, solveChoice, solveNode } from './induction';
import { type EventVisitor, passEvent } from './round-event';
import { getTimeline } from './round-model';
import type { Timeline } from './timeline';
import { calculateDiscardLoss, calculateFoldShares } from './useless-draw';
import { calculateRonProbability } from './win-chances';

/** The probabilities, summed over the nodes, of reaching the events of one turn and of starting to fold. */
type TurnTotals = { opponentTsumo: number; otherRon: number; averageDealIn: number; fold: number };

type Vertex = HandNode | DiscardChoice;

/** A forward pass, which follows the induction's choices. */
type Pass = {
  induction: Induction;
  visit: EventVisitor;
  /** The probability of arriving at a node before each turn, or at a choice within each turn. */
  arrivals: Map<Vertex, number[]>;
  totalsWithoutRiichi: TurnTotals[];
  totalsWithRiichi: TurnTotals[];
};

/** The vertices that `root` can reach, each before all those that it leads to. */
function sortTopologically(root: HandNode): Vertex[] {
  const vertices = new Set<Vertex>();
  function addAfterSuccessors(vertex: Vertex): void {
    if (vertices.has(vertex)) return;
    if ('draws' in vertex) vertex.draws.forEach((draw) => addAfterSuccessors(draw.options));
    else vertex.forEach((option) => addAfterSuccessors(option.node));
    vertices.add(vertex);
  }
  addAfterSuccessors(root);
  return [...vertices].reverse();
}

function getArrivals({ arrivals, induction }: Pass, vertex: Vertex): number[] {
  let probabilities = arrivals.get(vertex);
  if (probabilities === undefined) {
    probabilities = new Array<number>(induction.model.inputs.drawCount + 1).fill(0);
    arrivals.set(vertex, probabilities);
  }
  return probabilities;
}

/** Follows the best discard of `choice` in each turn to its node. */
function passChoice(pass: Pass, choice: DiscardChoice, arrivals: number[]): void {
  const { options } = solveChoice(pass.induction, choice);
  for (let turnIndex = 0; turnIndex < options.length; turnIndex += 1) {
    const probability = arrivals[turnIndex] ?? 0;
    const option = options[turnIndex];
    const dealIn = option?.risk.later[turnIndex];
    if (probability === 0 || !option || !dealIn) continue;
    const nodeArrivals = getArrivals(pass, option.node);
    nodeArrivals[turnIndex + 1] =
      (nodeArrivals[turnIndex + 1] ?? 0) + passEvent(dealIn, probability, pass.visit);
  }
}

/** Follows `node` through the opponents' last draws to the exhaustive draw. */
function passFinalPhase(
  { induction, visit }: Pass,
  { isRiichi, wins }: HandNode,
  reachProbability: number,
): void {
  const { finalPhase, tenpaiDraw, notenDraw } = getTimeline(induction.model, isRiichi);
  const probability = passEvent(finalPhase.opponentTsumo, reachProbability, visit);
  const ronProbability = probability * calculateRonProbability(wins, finalPhase.ronFactor);
  if (wins) visit(wins.ron, ronProbability);
  visit(wins ? tenpaiDraw : notenDraw, passEvent(finalPhase.otherRon, probability - ronProbability, visit));
}

/** Follows `node` through every turn, and adds its draws to the arrivals of their choices. */
function passNode(pass: Pass, node: HandNode, arrivals: number[]): void {
  const { induction, visit } = pass;
  const { wins, isRiichi } = node;
  const { turns } = getTimeline(induction.model, isRiichi);
  const turnTotals = isRiichi ? pass.totalsWithRiichi : pass.totalsWithoutRiichi;
  const { utilities, uselessUtilities, draws, tsumoProbability } = solveNode(induction, node);
  const ronProbability = calculateRonProbability(wins);
  const dangerFactor = getDangerFactor(induction, node);
  const foldUtilities = isRiichi ? null : induction.foldUtilities;
  const choiceArrivals = node.draws.map((draw) => getArrivals(pass, draw.options));
  let ronReach = 0;
  let tsumoReach = 0;
  let probability = 0;

  for (let turnIndex = 0; turnIndex < turns.length; turnIndex += 1) {
    const turn = turns[turnIndex];
    const totals = turnTotals[turnIndex];
    probability += arrivals[turnIndex] ?? 0;
    if (turn === undefined || totals === undefined || probability <= 0) continue;

    totals.opponentTsumo += probability;
    probability *= 1 - turn.opponentTsumo.probability;
    ronReach += probability;
    probability *= 1 - ronProbability;
    totals.otherRon += probability;
    const drawReach = probability * (1 - turn.otherRon.probability);
    tsumoReach += drawReach;
    probability = drawReach * (1 - tsumoProbability);

    const uselessUtility = uselessUtilities[turnIndex] ?? 0;
    for (let drawIndex = 0; drawIndex < draws.length; drawIndex += 1) {
      const draw = draws[drawIndex];
      const drawArrivals = choiceArrivals[drawIndex];
      if (!draw || !drawArrivals || (draw.utilities[turnIndex] ?? 0) <= uselessUtility) continue;
      const drawProbability = drawReach * draw.probability;
      drawArrivals[turnIndex] = (drawArrivals[turnIndex] ?? 0) + drawProbability;
      probability -= drawProbability;
    }

    let dealInReach = probability * dangerFactor;
    if (foldUtilities) {
      const laterUtility = utilities[turnIndex + 1] ?? 0;
      const { drawShare, dangerShare } = calculateFoldShares(
        dangerFactor * calculateDiscardLoss(turn.averageDealIn, laterUtility),
        laterUtility - (foldUtilities[turnIndex] ?? 0),
      );
      totals.fold += probability * drawShare;
      probability *= 1 - drawShare;
      dealInReach *= 1 - dangerShare;
    }
    totals.averageDealIn += dealInReach;
    probability -= dealInReach * turn.averageDealIn.probability;
  }

  if (wins) {
    visit(wins.ron, ronReach * ronProbability);
    visit(wins.tsumo, tsumoReach * tsumoProbability);
  }
  passFinalPhase(pass, node, Math.max(0, probability) + (arrivals[turns.length] ?? 0));
}

function visitTurns({ induction, visit }: Pass, { turns }: Timeline, turnTotals: TurnTotals[]): void {
  turns.forEach((turn, turnIndex) => {
    const totals = turnTotals[turnIndex];
    if (totals === undefined || totals.opponentTsumo === 0) return;
    visit(turn.opponentTsumo, totals.opponentTsumo);
    visit(turn.otherRon, totals.otherRon);
    visit(turn.averageDealIn, Math.max(0, totals.averageDealIn));
    if (totals.fold <= 0) return;
    const start = { order: induction.foldOrder, drawnCount: turnIndex + 1, reachProbability: totals.fold };
    traceFold(induction.model, start, visit);
  });
}

function createTurnTotals({ turns }: Timeline): TurnTotals[] {
  return turns.map(() => ({ opponentTsumo: 0, otherRon: 0, averageDealIn: 0, fold: 0 }));
}

/** Visits every event of a pushing plan, in any order. */
export function tracePlan(induction: Induction, { node: root, risk }: PlanStart, visit: EventVisitor): void {
  const { withoutRiichi, withRiichi } = induction.model;
  const pass: Pass = {
    induction,
    visit,
    arrivals: new Map(),
    totalsWithoutRiichi: createTurnTotals(withoutRiichi),
    totalsWithRiichi: createTurnTotals(withRiichi),
  };

  getArrivals(pass, root)[0] = risk ? passEvent(risk.present, 1, visit) : 1;
  sortTopologically(root).forEach((vertex) => {
    const arrivals = pass.arrivals.get(vertex);
    if (arrivals === undefined) return;
    if ('draws' in vertex) passNode(pass, vertex, arrivals);
    else passChoice(pass, vertex, arrivals);
  });
  visitTurns(pass, withoutRiichi, pass.totalsWithoutRiichi);
  visitTurns(pass, withRiichi, pass.totalsWithRiichi);
}
