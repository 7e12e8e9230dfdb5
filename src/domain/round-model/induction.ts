import { calculateFoldUtility, createFoldOrder, type FoldOrder, type FoldTile } from './fold';
import { type DiscardOption, getCopyProbability, type HandNode } from './hand-graph';
import { prependEvent } from './round-event';
import { getTimeline, type RoundModel } from './round-model';
import type { OpponentPhase, Turn } from './timeline';
import { calculateRonProbability } from './win-chances';

/** The backward induction over the hand graphs of one round model. Nodes are solved on first use. */
export type Induction = {
  model: RoundModel;
  foldOrder: FoldOrder;
  /** For each turn, the expected utility of starting to fold with its discard. */
  foldUtilities: readonly number[];
  nodeUtilities: Map<HandNode, number[]>;
};

/** `foldTiles` are the distinct tiles of an entered hand. */
export function createInduction(model: RoundModel, foldTiles?: readonly FoldTile[]): Induction {
  const foldOrder = createFoldOrder(model, foldTiles);
  const foldUtilities = model.withoutRiichi.turns.map((_turn, turnIndex) =>
    calculateFoldUtility(model, foldOrder, turnIndex + 1),
  );
  return { model, foldOrder, foldUtilities, nodeUtilities: new Map() };
}

/** The expected utility of taking `option` after the draw of turn `turnIndex`. */
export function evaluateOption(induction: Induction, option: DiscardOption, turnIndex: number): number {
  const dealIn = option.risk.later[turnIndex];
  const isLastDraw = turnIndex === induction.model.inputs.drawCount - 1;
  if (dealIn === undefined || (isLastDraw && option.node.isRiichi)) return -Infinity;
  return prependEvent(dealIn, solveNode(induction, option.node)[turnIndex + 1] ?? 0);
}

/** The expected utility of a draw that leaves the hand as it is: it is discarded, or the player folds. */
export function evaluateUselessDraw(turn: Turn, laterUtility: number, foldUtility: number): number {
  return turn.uselessDiscards.reduce(
    (total, { probability, dealIn }) =>
      total + probability * Math.max(prependEvent(dealIn, laterUtility), foldUtility),
    0,
  );
}

function prependOpponentPhase(phase: OpponentPhase, { wins }: HandNode, laterUtility: number): number {
  let utility = prependEvent(phase.otherRon, laterUtility);
  if (wins) utility += calculateRonProbability(wins, phase.ronFactor) * (wins.ron.weightedUtility - utility);
  return prependEvent(phase.opponentTsumo, utility);
}

function calculateNodeUtilities(induction: Induction, node: HandNode): number[] {
  const { wins, draws, isRiichi } = node;
  const { turns, finalPhase, tenpaiDraw, notenDraw } = getTimeline(induction.model, isRiichi);
  const copyProbability = getCopyProbability(node, induction.model.inputs.unseenTileCount);
  const utilities = new Array<number>(turns.length + 1).fill(0);

  let utility = prependOpponentPhase(finalPhase, node, (wins ? tenpaiDraw : notenDraw).weightedUtility);
  utilities[turns.length] = utility;
  for (let turnIndex = turns.length - 1; turnIndex >= 0; turnIndex -= 1) {
    const turn = turns[turnIndex];
    if (turn === undefined) break;
    const foldUtility = isRiichi ? -Infinity : (induction.foldUtilities[turnIndex] ?? -Infinity);
    const uselessUtility = evaluateUselessDraw(turn, utility, foldUtility);

    // The sum, over the unseen copies, of what drawing each gains over a useless draw.
    let gainSum = wins ? wins.tsumoCopyCount * (wins.tsumo.weightedUtility - uselessUtility) : 0;
    for (const { copyCount, options } of draws) {
      let bestUtility = uselessUtility;
      for (const option of options) {
        bestUtility = Math.max(bestUtility, evaluateOption(induction, option, turnIndex));
      }
      gainSum += copyCount * (bestUtility - uselessUtility);
    }

    utility = prependOpponentPhase(turn, node, uselessUtility + copyProbability * gainSum);
    utilities[turnIndex] = utility;
  }
  return utilities;
}

/** The expected utility of holding `node` before each turn, and last before the final opponent phase. */
export function solveNode(induction: Induction, node: HandNode): number[] {
  let utilities = induction.nodeUtilities.get(node);
  if (utilities === undefined) {
    utilities = calculateNodeUtilities(induction, node);
    induction.nodeUtilities.set(node, utilities);
  }
  return utilities;
}
