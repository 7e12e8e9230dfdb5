import { traceFold } from './fold';
import type { HandNode, PlanStart } from './hand-graph';
import { getDangerFactor, type Induction, solveNode } from './induction';
import { type EventVisitor, passEvent } from './round-event';
import { getTimeline } from './round-model';
import type { Timeline } from './timeline';
import { calculateDiscardLoss, calculateFoldShares } from './useless-draw';
import { calculateRonProbability } from './win-chances';

/** The probabilities, summed over the nodes, of reaching the events of one turn and of starting to fold. */
type TurnTotals = { opponentTsumo: number; otherRon: number; averageDealIn: number; fold: number };

/** A forward pass, which follows the induction's choices. */
type Pass = {
  induction: Induction;
  visit: EventVisitor;
  /** For each node reached, the probability of arriving at it before each turn. */
  arrivals: Map<HandNode, number[]>;
  totalsWithoutRiichi: TurnTotals[];
  totalsWithRiichi: TurnTotals[];
};

/** The nodes that `root` can reach, each before all those that it leads to. */
function sortTopologically(root: HandNode): HandNode[] {
  const nodes = new Set<HandNode>();
  function addAfterSuccessors(node: HandNode): void {
    if (nodes.has(node)) return;
    node.draws.forEach(({ options }) => options.forEach((option) => addAfterSuccessors(option.node)));
    nodes.add(node);
  }
  addAfterSuccessors(root);
  return [...nodes].reverse();
}

function addArrival(
  { arrivals, induction }: Pass,
  node: HandNode,
  turnIndex: number,
  probability: number,
): void {
  let probabilities = arrivals.get(node);
  if (probabilities === undefined) {
    probabilities = new Array<number>(induction.model.inputs.drawCount + 1).fill(0);
    arrivals.set(node, probabilities);
  }
  probabilities[turnIndex] = (probabilities[turnIndex] ?? 0) + probability;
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

/** Follows `node` through every turn, and hands on what its draws lead to. */
function passNode(pass: Pass, node: HandNode, arrivals: number[]): void {
  const { induction, visit } = pass;
  const { wins, isRiichi } = node;
  const { turns } = getTimeline(induction.model, isRiichi);
  const turnTotals = isRiichi ? pass.totalsWithRiichi : pass.totalsWithoutRiichi;
  const { utilities, uselessUtilities, draws, tsumoProbability } = solveNode(induction, node);
  const ronProbability = calculateRonProbability(wins);
  const dangerFactor = getDangerFactor(induction, node);
  const foldUtilities = isRiichi ? null : induction.foldUtilities;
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
      if (draw === undefined || (draw.utilities[turnIndex] ?? 0) <= uselessUtility) continue;
      const option = draw.options[turnIndex];
      const dealIn = option?.risk.later[turnIndex];
      if (!option || !dealIn) continue;
      const optionProbability = drawReach * draw.probability;
      addArrival(pass, option.node, turnIndex + 1, passEvent(dealIn, optionProbability, visit));
      probability -= optionProbability;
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

  addArrival(pass, root, 0, risk ? passEvent(risk.present, 1, visit) : 1);
  sortTopologically(root).forEach((node) => {
    const arrivals = pass.arrivals.get(node);
    if (arrivals) passNode(pass, node, arrivals);
  });
  visitTurns(pass, withoutRiichi, pass.totalsWithoutRiichi);
  visitTurns(pass, withRiichi, pass.totalsWithRiichi);
}
