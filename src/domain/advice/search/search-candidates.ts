/*
 * Every candidate is first valued by its accepted draws. Only the contenders then get improving draws or,
 * if they go back in shanten, a wider graph.
 */
import { mapValues, partition } from 'remeda';

import { createNotenNode, type Graph, listAcceptedDraws } from './build-graph';
import { type CandidateStart, createStart, selectContenders } from './candidate-starts';
import { type Candidate, listCandidates, needsYaku } from './candidates';
import { findDetour } from './detours';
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
import {
  CONTENDER_LIMITS,
  GRAPH_LIMITS,
  MAX_IMPROVING_DRAW_COUNT,
  MAX_SEARCHED_SHANTEN,
} from './search-limits';
import { createTenpaiNodes } from './tenpai-nodes';
import type { Draw, HandNode } from '../../round-model/hand-graph';

type Graphs = Record<keyof typeof GRAPH_LIMITS, Graph>;

function createGraphs(search: HandSearch, { isDetour }: { isDetour: boolean }): Graphs {
  return mapValues(GRAPH_LIMITS, (limits): Graph => ({ search, limits, nodesByState: new Map(), isDetour }));
}

/** The widest graph that a hand of `shanten` can afford. */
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

/** At tenpai or one-shanten, gives each contender the graphs of its improved hands. */
function addImprovingDraws(search: HandSearch, graphs: Graphs, starts: CandidateStart[]): CandidateStart[] {
  const isTenpai = search.shanten <= 0;
  const unlockedStarts = starts.filter(({ node }) => !node.isRiichi);
  const contenders = selectContenders(
    search,
    unlockedStarts,
    starts,
    CONTENDER_LIMITS[isTenpai ? 'tenpai' : 'oneShanten'],
  );
  const graph = isTenpai ? graphs.full : graphs.wide;
  const maxDrawCount = isTenpai ? Infinity : Math.ceil(MAX_IMPROVING_DRAW_COUNT / contenders.length);
  return starts.map((start) => {
    if (!contenders.includes(start)) return start;
    const draws = listImprovingDraws(graph, start.candidate, maxDrawCount);
    return createStart(search, start.candidate, appendDraws(search, start.node, draws));
  });
}

/** At two- or three-shanten, raises the rate of the accepted draws by each hand's room to improve. */
function addEstimatedImprovements(search: HandSearch, starts: CandidateStart[]): CandidateStart[] {
  const formFactors = starts.map(({ candidate }) => estimateRegularFormFactor(search, candidate));
  const regularStarts = starts.filter((_start, index) => formFactors[index] === null);
  const contenders = selectContenders(search, regularStarts, starts, CONTENDER_LIMITS.distant);
  return starts.map((start, index) => {
    const { candidate, node } = start;
    const factor = contenders.includes(start)
      ? estimateImprovementFactor(search, candidate)
      : (formFactors[index] ?? 1);
    return factor === 1
      ? start
      : createStart(search, candidate, createNotenNode(scaleDraws(node.draws, factor)));
  });
}

/** Replaces each start by its detour, if it has one that is worth more. */
function addDetours(search: HandSearch, starts: CandidateStart[]): CandidateStart[] {
  // The same hand has other complete hands on a detour, so it cannot share the ordinary graphs' nodes.
  const graphs = createGraphs(search, { isDetour: true });
  const detours = starts.map(({ candidate }) => findDetour(search, candidate));
  const minShanten = Math.min(...detours.map((detour) => detour?.shanten ?? Infinity));

  return starts.map((start, index) => {
    const detour = detours[index];
    if (!detour) return start;
    const graph = detour.shanten === minShanten && minShanten <= 2 ? graphs.wide : graphs.screening;
    const draws =
      detour.shanten > MAX_SEARCHED_SHANTEN
        ? createDistantNode(search, detour).draws
        : listFirstDraws(graph, detour);
    const detourStart = createStart(search, start.candidate, { ...start.node, draws });
    return detourStart.utility > start.utility ? detourStart : start;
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
  rivals: CandidateStart[],
): CandidateStart[] {
  const starts = candidates.flatMap((candidate) =>
    createStarts(candidate.shanten === 1 ? graphs.full : graphs.screening, candidate),
  );
  const contenders = selectContenders(search, starts, rivals, CONTENDER_LIMITS.goingBack);
  return starts.flatMap((start) =>
    contenders.includes(start)
      ? createStarts(selectGraph(graphs, start.candidate.shanten), start.candidate)
      : [start],
  );
}

/** The root of each candidate's hand graph; at tenpai, one for dama and one for riichi. */
export function searchCandidates(search: HandSearch, candidates = listCandidates(search)): CandidateStart[] {
  const graphs = createGraphs(search, { isDetour: false });
  const [keepingCandidates, goingBackCandidates] = partition(
    candidates,
    ({ shanten }) => shanten <= Math.max(0, search.shanten),
  );
  const keepingStarts = searchKeepingCandidates(search, graphs, keepingCandidates);
  const goingBackStarts = searchGoingBackCandidates(search, graphs, goingBackCandidates, keepingStarts);
  return addDetours(search, keepingStarts.concat(goingBackStarts));
}
