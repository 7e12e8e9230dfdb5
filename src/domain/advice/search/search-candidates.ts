/*
 * Every candidate is first valued by its accepted draws. Only those in the beam then get improving draws or,
 * if they go back in shanten, a wider graph.
 */
import { mapValues, partition } from 'remeda';

import { findAlternativeGoal } from './alternative-goals';
import { createNotenNode, type Graph, listAcceptedDraws } from './build-graph';
import { type CandidateStart, createStart, selectBeam, UTILITY_TOLERANCE } from './candidate-starts';
import { type Candidate, listCandidates, needsYaku } from './candidates';
import { createDistantNode } from './distant-hand';
import type { HandSearch } from './hand-search';
import { listScoredHands } from './hand-weights';
import {
  appendDraws,
  estimateImprovementFactor,
  estimateRegularFormFactor,
  listImprovingDraws,
  scaleDraws,
} from './improving-draws';
import { BEAM_LIMITS, GRAPH_LIMITS, MAX_IMPROVING_DRAW_COUNT, MAX_SEARCHED_SHANTEN } from './search-limits';
import { createTenpaiNodes } from './tenpai-nodes';
import type { Draw, HandNode } from '../../round-model/hand-graph';

type Graphs = Record<keyof typeof GRAPH_LIMITS, Graph>;

function createGraphs(search: HandSearch, { hasAlternativeGoal }: { hasAlternativeGoal: boolean }): Graphs {
  return mapValues(GRAPH_LIMITS, (limits): Graph => ({
    search,
    limits,
    nodesByState: new Map(),
    hasAlternativeGoal,
  }));
}

/** The graph whose limits apply to a hand of `shanten`. */
function selectGraph(graphs: Graphs, shanten: number): Graph {
  if (shanten <= 1) return graphs.full;
  return shanten === 2 ? graphs.wide : graphs.narrow;
}

function listFirstDraws(graph: Graph, { state, products }: Candidate): Draw[] {
  const hands = listScoredHands(graph.search, state, products);
  return listAcceptedDraws(graph, { state, hands }, graph.limits.maxFirstDrawCount);
}

function createNodes(graph: Graph, candidate: Candidate): HandNode[] {
  const { state, shanten, acceptedIndexes } = candidate;
  if (shanten === 0)
    return createTenpaiNodes(graph.search, { state, waitIndexes: acceptedIndexes, isCandidate: true });
  if (shanten > MAX_SEARCHED_SHANTEN) {
    return [
      needsYaku(graph.search, candidate) ? createNotenNode([]) : createDistantNode(graph.search, candidate),
    ];
  }
  return [createNotenNode(listFirstDraws(graph, candidate))];
}

function createStarts(graph: Graph, candidate: Candidate): CandidateStart[] {
  return createNodes(graph, candidate).map((node) => createStart(graph.search, candidate, node));
}

/** At tenpai or one-shanten, gives each candidate in the beam the graphs of its improved hands. */
function addImprovingDraws(search: HandSearch, graphs: Graphs, starts: CandidateStart[]): CandidateStart[] {
  const isTenpai = search.shanten <= 0;
  const unlockedStarts = starts.filter(({ node }) => !node.isRiichi);
  const beam = selectBeam(search, unlockedStarts, starts, BEAM_LIMITS[isTenpai ? 'tenpai' : 'oneShanten']);
  const graph = isTenpai ? graphs.full : graphs.wide;
  const maxDrawCount = isTenpai ? Infinity : Math.ceil(MAX_IMPROVING_DRAW_COUNT / beam.length);
  return starts.map((start) => {
    if (!beam.includes(start)) return start;
    const draws = listImprovingDraws(graph, start.candidate, maxDrawCount);
    return createStart(search, start.candidate, appendDraws(search, start.node, draws));
  });
}

/** At two- or three-shanten, raises the rate of the accepted draws by each hand's room to improve. */
function addEstimatedImprovements(search: HandSearch, starts: CandidateStart[]): CandidateStart[] {
  const formFactors = starts.map(({ candidate }) => estimateRegularFormFactor(search, candidate));
  const regularStarts = starts.filter((_start, index) => formFactors[index] === null);
  const beam = selectBeam(search, regularStarts, starts, BEAM_LIMITS.distant);
  return starts.map((start, index) => {
    const { candidate, node } = start;
    const factor = beam.includes(start)
      ? estimateImprovementFactor(search, candidate)
      : (formFactors[index] ?? 1);
    return factor === 1
      ? start
      : createStart(search, candidate, createNotenNode(scaleDraws(node.draws, factor)));
  });
}

/** Replaces each start by that of its alternative goal, unless the latter has the lower utility. */
function applyAlternativeGoals(search: HandSearch, starts: CandidateStart[]): CandidateStart[] {
  // The same hand has other complete hands under an alternative goal, so it needs separate nodes.
  const graphs = createGraphs(search, { hasAlternativeGoal: true });
  const goals = starts.map(({ candidate }) => findAlternativeGoal(search, candidate));
  const minShanten = Math.min(...goals.map((goal) => goal?.shanten ?? Infinity));

  return starts.map((start, index) => {
    const goal = goals[index];
    if (!goal) return start;
    const graph = goal.shanten === minShanten && minShanten <= 2 ? graphs.wide : graphs.screening;
    const draws =
      goal.shanten > MAX_SEARCHED_SHANTEN
        ? createDistantNode(search, goal).draws
        : listFirstDraws(graph, goal);
    const alternativeStart = createStart(search, start.candidate, { ...start.node, draws });
    // They tie if both are best folded at once. Pushing to the end then needs the goal to win.
    return alternativeStart.utility > start.utility - UTILITY_TOLERANCE ? alternativeStart : start;
  });
}

function searchKeepingCandidates(
  search: HandSearch,
  graphs: Graphs,
  candidates: Candidate[],
): CandidateStart[] {
  const starts = candidates.flatMap((candidate) =>
    createStarts(selectGraph(graphs, candidate.shanten), candidate),
  );
  if (search.shanten <= 1) return addImprovingDraws(search, graphs, starts);
  return search.shanten <= MAX_SEARCHED_SHANTEN ? addEstimatedImprovements(search, starts) : starts;
}

function searchGoingBackCandidates(
  search: HandSearch,
  graphs: Graphs,
  candidates: Candidate[],
  referenceStarts: CandidateStart[],
): CandidateStart[] {
  const starts = candidates.flatMap((candidate) =>
    createStarts(candidate.shanten === 1 ? graphs.full : graphs.screening, candidate),
  );
  const beam = selectBeam(search, starts, referenceStarts, BEAM_LIMITS.goingBack);
  return starts.flatMap((start) =>
    beam.includes(start)
      ? createStarts(selectGraph(graphs, start.candidate.shanten), start.candidate)
      : [start],
  );
}

/** The root of each candidate's hand graph; at tenpai, one for dama and one for riichi. */
export function searchCandidates(search: HandSearch, candidates = listCandidates(search)): CandidateStart[] {
  const graphs = createGraphs(search, { hasAlternativeGoal: false });
  const [keepingCandidates, goingBackCandidates] = partition(
    candidates,
    ({ shanten }) => shanten <= Math.max(0, search.shanten),
  );
  const keepingStarts = searchKeepingCandidates(search, graphs, keepingCandidates);
  const goingBackStarts = searchGoingBackCandidates(search, graphs, goingBackCandidates, keepingStarts);
  return applyAlternativeGoals(search, keepingStarts.concat(goingBackStarts));
}
