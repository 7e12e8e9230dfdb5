import { getCallRate, VALUE_HONOR_PON_RATE } from './call-rates';
import { listKinds, narrowByDiscard, narrowByDraw, type NearestHand } from './complete-hands';
import { getOrCreate } from './get-or-create';
import { type HandSearch, isOpenState } from './hand-search';
import { applyDiscard, applyDraw, applyPon, type HandState } from './hand-state';
import { estimateGain, rankDiscards, weighMissingTiles, type WeightedTile } from './hand-weights';
import { sampleDraws, type WeightedDraw } from './sample-draws';
import { type GraphLimits, MIN_DISCARD_WEIGHT_RATIO } from './search-limits';
import { createTenpaiNodes } from './tenpai-nodes';
import type { DiscardChoice, DiscardOption, Draw, HandNode } from '../../round-model/hand-graph';
import { listAcceptedTiles } from '../../shanten/accepted-tiles';

/** A hand graph under construction. Hands that several paths reach share their nodes. */
export type Graph = {
  search: HandSearch;
  limits: GraphLimits;
  nodesByState: Map<number, HandNode[]>;
  /** The graph aims at only some of the complete hands, so a tenpai may have waits beyond them. */
  hasAlternativeGoal: boolean;
};

/** A hand with its nearest complete hands. */
export type AnalyzedHand = { state: HandState; hands: readonly NearestHand[] };

/** Fitted to published win rates. It stands for the improvements and calls that the graph leaves out. */
const ONE_SHANTEN_DRAW_FACTOR = 1.2;

export function createNotenNode(draws: readonly Draw[]): HandNode {
  return { isRiichi: false, wins: null, draws };
}

/** The heaviest of `discards`, and those close to it unless no complete hand needs the heaviest. */
function selectDiscards(
  { limits }: Graph,
  { hands }: AnalyzedHand,
  discards: WeightedTile[],
): WeightedTile[] {
  const best = discards[0];
  if (best === undefined) return [];
  if (
    limits.maxDiscardCount === 1 ||
    hands.every(({ unusedTiles }) => unusedTiles.includes(best.tileIndex))
  ) {
    return [best];
  }
  return discards
    .slice(0, limits.maxDiscardCount)
    .filter(({ weight }) => weight >= MIN_DISCARD_WEIGHT_RATIO * best.weight);
}

/** An earlier array of the same options if there is one, so that the induction solves them once. */
function internChoice({ choicesByLastNode }: HandSearch, choice: DiscardChoice): DiscardChoice {
  const choices = getOrCreate(choicesByLastNode, choice.at(-1)?.node, () => []);
  const equalChoice = choices.find(
    (other) =>
      other.length === choice.length &&
      other.every(({ node, risk }, index) => node === choice[index]?.node && risk === choice[index].risk),
  );
  if (equalChoice === undefined) choices.push(choice);
  return equalChoice ?? choice;
}

/** The options of a 14-tile hand. `discards` are those to consider, heaviest first. */
export function listDiscardOptions(
  graph: Graph,
  hand: AnalyzedHand,
  discards = rankDiscards(graph.search, hand.state, hand.hands),
): DiscardChoice {
  const options: DiscardOption[] = [];
  selectDiscards(graph, hand, discards).forEach(({ tileIndex }) => {
    const state = applyDiscard(hand.state, tileIndex);
    const nodes = getOrCreate(graph.nodesByState, state.handHash + state.discardHash, () =>
      createNodes(graph, { state, hands: narrowByDiscard(hand.hands, tileIndex) }),
    );
    const risk = graph.search.getRisk(tileIndex);
    nodes.forEach((node) => options.push({ node, risk }));
  });
  return internChoice(graph.search, options);
}

/** A complete hand leaves one tile of a 13-tile hand unused for each shanten. */
function getShanten({ hands }: AnalyzedHand): number {
  return hands[0]?.unusedTiles.length ?? 0;
}

function haveSameOptions(first: Draw['options'], second: Draw['options']): boolean {
  return (
    first.length === second.length &&
    first.every(({ node, risk }, index) => node === second[index]?.node && risk === second[index].risk)
  );
}

/** The draws and calls that lower the shanten of a 13-tile hand short of tenpai. */
export function listAcceptedDraws(graph: Graph, hand: AnalyzedHand, maxDrawCount: number): Draw[] {
  const { search } = graph;
  const { state, hands } = hand;
  const isOpen = isOpenState(search, state);
  const isOneShanten = getShanten(hand) === 1;
  const {
    hand: { melds },
    impliedMeldCount,
  } = search.situation;
  const canImprove = melds.length + impliedMeldCount + state.ponIndexes.length < 2;
  const copyFactor = search.liveShare * (isOneShanten && canImprove ? ONE_SHANTEN_DRAW_FACTOR : 1);
  const draws: Draw[] = [];
  function addDraw(tileIndex: number, copyCount: number, nextState: HandState): void {
    const options = listDiscardOptions(graph, { state: nextState, hands: narrowByDraw(hands, tileIndex) });
    const sameDraw = isOneShanten && draws.find((draw) => haveSameOptions(draw.options, options));
    if (sameDraw) sameDraw.copyCount += copyCount;
    else draws.push({ copyCount, options });
  }

  const ordinaryDraws: WeightedDraw[] = [];
  let callCopyCount = 0;
  weighMissingTiles(search, state, hands).forEach(({ tileIndex, weight }) => {
    const liveCount = state.liveCounts[tileIndex] ?? 0;
    if (liveCount === 0) return;
    const copyCount = liveCount * copyFactor;
    // The pon of a value honor is a yaku, so even a closed hand follows it as an edge of its own.
    if (state.concealedCounts[tileIndex] === 2 && search.valueHonorIndexes.includes(tileIndex)) {
      addDraw(tileIndex, copyCount, applyDraw(state, tileIndex));
      addDraw(tileIndex, copyCount * VALUE_HONOR_PON_RATE, applyPon(state, tileIndex));
      return;
    }
    const callCount = copyCount * getCallRate(state, tileIndex);
    callCopyCount += callCount;
    ordinaryDraws.push({
      tileIndex,
      weight: estimateGain(weight / liveCount),
      copyCount: isOpen ? copyCount + callCount : copyCount,
    });
  });
  sampleDraws(search, ordinaryDraws, maxDrawCount).forEach(({ tileIndex, copyCount }) =>
    addDraw(tileIndex, copyCount, applyDraw(state, tileIndex)),
  );

  // Late in the round, a closed hand may give up its yaku to be tenpai at the exhaustive draw.
  if (!isOpen && isOneShanten)
    draws.push({ copyCount: callCopyCount, options: internChoice(search, [search.formalTenpai]) });
  return draws;
}

function createNodes(graph: Graph, hand: AnalyzedHand): HandNode[] {
  const { search, limits, hasAlternativeGoal } = graph;
  if (getShanten(hand) > 0)
    return [createNotenNode(listAcceptedDraws(graph, hand, limits.maxLaterDrawCount))];

  const { state, hands } = hand;
  const waitIndexes = hasAlternativeGoal
    ? listAcceptedTiles(search.findNearestHands(state.concealedCounts, 1).listProducts())
    : listKinds(hands, 'missingTiles');
  return createTenpaiNodes(search, { state, waitIndexes, isCandidate: false });
}
