/* An improving draw leaves shanten as it is, but gives the hand better nearest complete hands. */
import { range, sum, sumBy } from 'remeda';

import { type Graph, listDiscardOptions } from './build-graph';
import type { Candidate } from './candidates';
import type { HandSearch } from './hand-search';
import { applyDraw, type HandState } from './hand-state';
import { estimateGain, listScoredHands, rankDiscards, weighBestBlocks } from './hand-weights';
import { sampleDraws } from './sample-draws';
import { MIN_IMPROVEMENT_RATIO } from './search-limits';
import type { Draw, HandNode } from '../../round-model/hand-graph';
import { getRank, isHonor } from '../../scoring/tile-classes';
import type { HandProduct } from '../../shanten/complete-hand';
import { RANKS_PER_SUIT, TILE_KINDS } from '../../tiles/tile';

type UnacceptedDraw = { tileIndex: number; liveCount: number; state: HandState; products: HandProduct[] };

/** Chosen with published problems in view: a one-shanten hand can improve more than once. */
const ONE_SHANTEN_IMPROVEMENT_FACTOR = 1.5;

/** Chosen against a full search: the draws in which a more distant hand improves before it advances. */
const IMPROVEMENT_DRAW_COUNT = 2.5;
const MAX_BLOCK_WEIGHT_RATIO = 3;

/** Chosen likewise: the gain from two-sided blocks one draw further away, and its factor per further draw. */
const REGULAR_FORM_GAIN = 1.5;
const REGULAR_FORM_DECAY = 0.2;
const TWO_SIDED_TILE_COUNT = 8;

/** Whether `tileIndex` is at most `maxOffset` ranks from a held tile. An honor must itself be held. */
function isNearHeldTile({ concealedCounts }: HandState, tileIndex: number, maxOffset: number): boolean {
  if (isHonor(tileIndex)) return concealedCounts[tileIndex] !== 0;
  const rank = getRank(tileIndex);
  const firstIndex = tileIndex - Math.min(maxOffset, rank - 1);
  const lastIndex = tileIndex + Math.min(maxOffset, RANKS_PER_SUIT - rank);
  return concealedCounts.slice(firstIndex, lastIndex + 1).some((count) => count > 0);
}

/** Any tile can become a single wait, and a dora adds value. Other draws must join a held tile. */
function canImprove({ doraCounts }: HandSearch, { state, shanten }: Candidate, tileIndex: number): boolean {
  return (
    shanten === 0 || doraCounts[tileIndex] !== 0 || isNearHeldTile(state, tileIndex, shanten === 1 ? 2 : 1)
  );
}

function listUnacceptedDraws(search: HandSearch, candidate: Candidate): UnacceptedDraw[] {
  const { state, shanten, acceptedIndexes } = candidate;
  return range(0, TILE_KINDS.length)
    .filter((tileIndex) => state.liveCounts[tileIndex] !== 0 && !acceptedIndexes.includes(tileIndex))
    .filter((tileIndex) => canImprove(search, candidate, tileIndex))
    .map((tileIndex) => {
      const drawnState = applyDraw(state, tileIndex);
      const products = search.findNearestHands(drawnState.concealedCounts, shanten + 1).listProducts();
      return { tileIndex, liveCount: state.liveCounts[tileIndex] ?? 0, state: drawnState, products };
    });
}

/** The improving draws of a tenpai or one-shanten candidate, each with the graph of the improved hand. */
export function listImprovingDraws(graph: Graph, candidate: Candidate, maxDrawCount: number): Draw[] {
  const { search } = graph;
  const copyFactor = search.liveShare * (candidate.shanten === 0 ? 1 : ONE_SHANTEN_IMPROVEMENT_FACTOR);
  const draws = listUnacceptedDraws(search, candidate).flatMap(
    ({ tileIndex, liveCount, state, products }) => {
      const hands = listScoredHands(search, state, products);
      const allDiscards = rankDiscards(search, state, hands);
      // Discarding the drawn tile restores the present hand.
      const presentWeight = allDiscards.find((discard) => discard.tileIndex === tileIndex)?.weight ?? 0;
      const discards = allDiscards.filter(({ weight }) => weight > MIN_IMPROVEMENT_RATIO * presentWeight);
      if (discards[0] === undefined) return [];
      const gain = estimateGain(discards[0].weight) - estimateGain(presentWeight);
      return [{ tileIndex, copyCount: liveCount * copyFactor, weight: gain, state, hands, discards }];
    },
  );
  return sampleDraws(search, draws, maxDrawCount).map((draw) => ({
    copyCount: draw.copyCount,
    options: listDiscardOptions(graph, draw, draw.discards),
  }));
}

/** `node` with `draws` added. They are scaled down if the total copy count would exceed `unseenTileCount`. */
export function appendDraws({ model }: HandSearch, node: HandNode, draws: Draw[]): HandNode {
  const countCopies = (list: readonly Draw[]) => sumBy(list, ({ copyCount }) => copyCount);
  const freeCount = model.inputs.unseenTileCount - countCopies(node.draws) - (node.wins?.tsumoCopyCount ?? 0);
  if (freeCount <= 0) return node;
  return {
    ...node,
    draws: node.draws.concat(scaleDraws(draws, Math.min(1, freeCount / countCopies(draws)))),
  };
}

export function scaleDraws(draws: readonly Draw[], factor: number): Draw[] {
  return draws.map(({ copyCount, options }) => ({ copyCount: copyCount * factor, options }));
}

/**
 * From two-shanten on, the improved hands are too many to search. Their better blocks count as this factor
 * on the accepted draws of `candidate`.
 */
export function estimateImprovementFactor(search: HandSearch, candidate: Candidate): number {
  const presentWeight = weighBestBlocks(search, candidate.state, candidate.products);
  if (presentWeight === 0) return 1;

  const gainSum = sumBy(listUnacceptedDraws(search, candidate), ({ liveCount, state, products }) => {
    const ratio = Math.min(weighBestBlocks(search, state, products) / presentWeight, MAX_BLOCK_WEIGHT_RATIO);
    return ratio > 1 ? liveCount * (Math.sqrt(ratio) - 1) : 0;
  });
  return 1 + (IMPROVEMENT_DRAW_COUNT * gainSum) / sum(candidate.state.liveCounts);
}

/**
 * The same factor for a hand that is nearer to seven pairs or thirteen orphans than to four sets and a pair.
 * It grows with the quality of the blocks for that form. Returns `null` for any other hand.
 */
export function estimateRegularFormFactor(search: HandSearch, { state, shanten }: Candidate): number | null {
  const { distance, listProducts } = search.findRegularHands(state.concealedCounts);
  const extraDistance = distance - (shanten + 1);
  if (extraDistance === 0) return null;
  const quality = weighBestBlocks(search, state, listProducts()) / TWO_SIDED_TILE_COUNT ** distance;
  return 1 + REGULAR_FORM_GAIN * Math.sqrt(quality) * REGULAR_FORM_DECAY ** (extraDistance - 1);
}
