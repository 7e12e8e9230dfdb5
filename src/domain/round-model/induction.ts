/* The loops over turns are indexed and allocate nothing, because a search runs them for hundreds of nodes. */
import { calculateFoldUtility, createFoldOrder, type FoldOrder, type FoldTile } from './fold';
import { type DiscardChoice, type DiscardOption, getCopyProbability, type HandNode } from './hand-graph';
import { prependEvent } from './round-event';
import { getTimeline, type RoundModel } from './round-model';
import type { OpponentPhase } from './timeline';
import { calculateDiscardLoss, calculateFoldGain, calculateNotenDangerFactor } from './useless-draw';
import { calculateRonProbability } from './win-chances';

/** For each turn, the best option of a choice and the expected utility of taking it. */
type ChoiceSolution = { options: (DiscardOption | null)[]; utilities: number[] };

type DrawSolution = { probability: number; utilities: number[] };

export type NodeSolution = {
  /** The expected utility of holding the node before each turn, and last before the final opponent phase. */
  utilities: number[];
  /** For each turn, the expected utility of a draw that leaves the hand as it is. */
  uselessUtilities: number[];
  /** The expected utility once the first turn's opponents have played. */
  nextDrawUtility: number;
  draws: DrawSolution[];
  tsumoProbability: number;
};

/** The backward induction over the hand graphs of one round model. Nodes are solved on first use. */
export type Induction = {
  model: RoundModel;
  foldOrder: FoldOrder;
  /** For each turn, the expected utility of starting to fold with its discard; `null` rules out folding. */
  foldUtilities: readonly number[] | null;
  /** The induction of pushing to the end; `null` if this is that one. */
  withoutFolding: Induction | null;
  notenDangerFactor: number;
  solutions: Map<HandNode, NodeSolution>;
  choiceSolutions: Map<DiscardChoice, ChoiceSolution>;
};

/** `foldTiles` are the distinct tiles of an entered hand. */
export function createInduction(model: RoundModel, foldTiles?: readonly FoldTile[]): Induction {
  const foldOrder = createFoldOrder(model, foldTiles);
  const foldUtilities = model.withoutRiichi.turns.map((_turn, turnIndex) =>
    calculateFoldUtility(model, foldOrder, turnIndex + 1),
  );
  const notenDangerFactor = calculateNotenDangerFactor(model);
  const withoutFolding: Induction = {
    model,
    foldOrder,
    foldUtilities: null,
    withoutFolding: null,
    notenDangerFactor,
    solutions: new Map(),
    choiceSolutions: new Map(),
  };
  return {
    ...withoutFolding,
    foldUtilities,
    withoutFolding,
    solutions: new Map(),
    choiceSolutions: new Map(),
  };
}

/** The factor on the danger of the useless draws of `node`. */
export function getDangerFactor(
  { notenDangerFactor }: Induction,
  { wins, isFormalTenpai }: HandNode,
): number {
  return wins === null || isFormalTenpai ? notenDangerFactor : 1;
}

export function solveChoice(induction: Induction, choice: DiscardChoice): ChoiceSolution {
  const cachedSolution = induction.choiceSolutions.get(choice);
  if (cachedSolution) return cachedSolution;

  const { drawCount } = induction.model.inputs;
  const options = new Array<DiscardOption | null>(drawCount).fill(null);
  const utilities = new Array<number>(drawCount).fill(-Infinity);

  choice.forEach((option) => {
    const laterUtilities = solveNode(induction, option.node).utilities;
    const dealIns = option.risk.later;
    // A riichi needs a draw after its declaration.
    const turnCount = option.node.isRiichi ? drawCount - 1 : drawCount;
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
      const dealIn = dealIns[turnIndex];
      if (dealIn === undefined) break;
      const utility =
        dealIn.weightedUtility + (1 - dealIn.probability) * (laterUtilities[turnIndex + 1] ?? 0);
      if (options[turnIndex] !== null && utility <= (utilities[turnIndex] ?? 0)) continue;
      options[turnIndex] = option;
      utilities[turnIndex] = utility;
    }
  });
  const solution = { options, utilities };
  induction.choiceSolutions.set(choice, solution);
  return solution;
}

function prependOpponentPhase(
  phase: OpponentPhase,
  ronProbability: number,
  ronUtility: number,
  laterUtility: number,
): number {
  const utility = prependEvent(phase.otherRon, laterUtility);
  return prependEvent(phase.opponentTsumo, utility + ronProbability * (ronUtility - utility));
}

function calculateSolution(induction: Induction, node: HandNode): NodeSolution {
  const { model, foldUtilities } = induction;
  const { wins, isRiichi } = node;
  const { turns, finalPhase, tenpaiDraw, notenDraw } = getTimeline(model, isRiichi);
  const copyProbability = getCopyProbability(node, model.inputs.unseenTileCount);
  const draws = node.draws.map((draw) => ({
    probability: draw.copyCount * copyProbability,
    utilities: solveChoice(induction, draw.options).utilities,
  }));
  const tsumoProbability = wins ? wins.tsumoCopyCount * copyProbability : 0;
  const tsumoUtility = wins?.tsumo.weightedUtility ?? 0;
  const ronProbability = calculateRonProbability(wins);
  const ronUtility = wins?.ron.weightedUtility ?? 0;
  const dangerFactor = getDangerFactor(induction, node);

  const finalRonProbability = calculateRonProbability(wins, finalPhase.ronFactor);
  const finalUtility = (wins ? tenpaiDraw : notenDraw).weightedUtility;
  let utility = prependOpponentPhase(finalPhase, finalRonProbability, ronUtility, finalUtility);
  const utilities = new Array<number>(turns.length + 1).fill(utility);
  const uselessUtilities = utilities.slice(1);
  let nextDrawUtility = finalUtility;

  for (let turnIndex = turns.length - 1; turnIndex >= 0; turnIndex -= 1) {
    const turn = turns[turnIndex];
    if (turn === undefined) break;
    const loss = dangerFactor * calculateDiscardLoss(turn.averageDealIn, utility);
    let uselessUtility = utility - loss;
    if (foldUtilities) uselessUtility += calculateFoldGain(loss, utility - (foldUtilities[turnIndex] ?? 0));

    utility = wins ? uselessUtility + tsumoProbability * (tsumoUtility - uselessUtility) : uselessUtility;
    for (let drawIndex = 0; drawIndex < draws.length; drawIndex += 1) {
      const draw = draws[drawIndex];
      const optionUtility = draw?.utilities[turnIndex] ?? 0;
      if (draw && optionUtility > uselessUtility)
        utility += draw.probability * (optionUtility - uselessUtility);
    }

    nextDrawUtility = utility;
    utility = prependOpponentPhase(turn, ronProbability, ronUtility, utility);
    utilities[turnIndex] = utility;
    uselessUtilities[turnIndex] = uselessUtility;
  }
  return { utilities, uselessUtilities, nextDrawUtility, draws, tsumoProbability };
}

export function solveNode(induction: Induction, node: HandNode): NodeSolution {
  if (node.isRiichi && induction.withoutFolding) return solveNode(induction.withoutFolding, node);

  let solution = induction.solutions.get(node);
  if (solution === undefined) {
    solution = calculateSolution(induction, node);
    induction.solutions.set(node, solution);
  }
  return solution;
}
