/*
 * A weight is a heuristic estimate of a hand's value: the number of ways to draw each of its nearest complete
 * hands, scaled by dora and yaku. Weights compare hands of equal shanten, and decide which are searched.
 */
import type { NearestHand } from './complete-hands';
import { getOrCreate } from './get-or-create';
import { type HandSearch, isOpenState } from './hand-search';
import type { HandState } from './hand-state';
import { getWaitTileClass, type WaitTileClass } from '../../round-model/wait-rates';
import {
  type CompleteHand,
  expandProduct,
  type HandPart,
  type HandProduct,
} from '../../shanten/complete-hand';
import { TILE_KINDS } from '../../tiles/tile';

export type WeightedTile = { tileIndex: number; weight: number };

const HAN_FACTOR = 1.5;
const MAX_WEIGHTED_HAN = 6;
const NO_YAKU_FACTOR = 0.1;
const FURITEN_FACTOR = 0.5;
const WAIT_CLASS_FACTORS: Partial<Record<WaitTileClass, number>> = { honor: 1.8, terminal: 1.5, rank28: 1.2 };
const WAIT_FACTORS = TILE_KINDS.map(
  (_tile, tileIndex) => WAIT_CLASS_FACTORS[getWaitTileClass(tileIndex)] ?? 1,
);

/** What a hand is worth grows about as the square root of its weight. The result is positive. */
export function estimateGain(weight: number): number {
  return Math.sqrt(1 + weight);
}

/** Every complete hand of `products`, scored for its `yakuFactor`. */
export function listScoredHands(
  search: HandSearch,
  state: HandState,
  products: HandProduct[],
): NearestHand[] {
  const noYakuFactor = isOpenState(search, state) ? NO_YAKU_FACTOR : 1;
  return products.flatMap(expandProduct).map((hand) => {
    const han = Math.min(search.winValuer.getYakuHan(state, hand), MAX_WEIGHTED_HAN);
    const { missingTiles, unusedTiles } = hand;
    return { missingTiles, unusedTiles, yakuFactor: han === 0 ? noYakuFactor : HAN_FACTOR ** han };
  });
}

/** The weight of one complete hand, or of a part of one. */
function weighHand({ doraCounts }: HandSearch, state: HandState, hand: NearestHand): number {
  const { missingTiles, unusedTiles } = hand;
  let weight = hand.yakuFactor ?? 1;
  let doraChange = 0;
  for (let index = 0; index < missingTiles.length; index += 1) {
    const tileIndex = missingTiles[index] ?? 0;
    const earlierCopyCount = index - missingTiles.indexOf(tileIndex);
    const liveCount = (state.liveCounts[tileIndex] ?? 0) - earlierCopyCount;
    if (liveCount <= 0) return 0;
    weight *= liveCount / (earlierCopyCount + 1);
    if (state.discardedIndexes.includes(tileIndex)) weight *= FURITEN_FACTOR;
    doraChange += doraCounts[tileIndex] ?? 0;
  }
  for (let index = 0; index < unusedTiles.length; index += 1) {
    const tileIndex = unusedTiles[index] ?? 0;
    const isRed = state.concealedCounts[tileIndex] === 1 && state.redFiveIndexes.includes(tileIndex);
    doraChange -= (doraCounts[tileIndex] ?? 0) + (isRed ? 1 : 0);
  }
  return doraChange === 0 ? weight : weight * HAN_FACTOR ** doraChange;
}

/** Like `weighHand`, but a final wait also counts by how readily opponents discard it. */
function weighWholeHand(search: HandSearch, state: HandState, hand: NearestHand): number {
  const weight = weighHand(search, state, hand);
  return hand.missingTiles.length === 1 ? weight * (WAIT_FACTORS[hand.missingTiles[0] ?? 0] ?? 1) : weight;
}

/** For each kind in the `side` lists of `hands`, the total weight of the hands that list it. */
function sumWeightsByKind(
  search: HandSearch,
  state: HandState,
  hands: readonly NearestHand[],
  side: keyof CompleteHand,
): WeightedTile[] {
  const tileIndexes: number[] = [];
  const totals: WeightedTile[] = [];
  hands.forEach((hand) => {
    const weight = weighWholeHand(search, state, hand);
    const tiles = hand[side];
    for (let index = 0; index < tiles.length; index += 1) {
      const tileIndex = tiles[index] ?? 0;
      if (index > 0 && tiles[index - 1] === tileIndex) continue;
      const totalIndex = tileIndexes.indexOf(tileIndex);
      const total = totalIndex < 0 ? undefined : totals[totalIndex];
      if (total) {
        total.weight += weight;
      } else {
        tileIndexes.push(tileIndex);
        totals.push({ tileIndex, weight });
      }
    }
  });
  return totals;
}

/** The accepted draws of the 13-tile `state`, each with the weight of the `hands` that need it. */
export function weighMissingTiles(
  search: HandSearch,
  state: HandState,
  hands: readonly NearestHand[],
): WeightedTile[] {
  return sumWeightsByKind(search, state, hands, 'missingTiles');
}

/** Heaviest first. Neither floating-point error nor the order of the suits decides between equal weights. */
export function sortByWeight<Entry extends WeightedTile>(
  { tieBreakRanks }: HandSearch,
  entries: Entry[],
): Entry[] {
  return entries.sort(
    (first, second) =>
      Math.fround(second.weight) - Math.fround(first.weight) ||
      (tieBreakRanks[first.tileIndex] ?? 0) - (tieBreakRanks[second.tileIndex] ?? 0),
  );
}

/** The discards of the 14-tile `state`, whose nearest complete hands are `hands`, heaviest first. */
export function rankDiscards(
  search: HandSearch,
  state: HandState,
  hands: readonly NearestHand[],
): WeightedTile[] {
  return sortByWeight(search, sumWeightsByKind(search, state, hands, 'unusedTiles'));
}

/** The greatest total weight among the hands of `part` that keep the same tiles. */
function weighBestPartBlocks(search: HandSearch, state: HandState, part: HandPart): number {
  const weightsByUnusedTiles = new Map<number, number>();
  return part.reduce((maxWeight, hand) => {
    const key = hand.unusedTiles.reduce((digits, tileIndex) => digits * TILE_KINDS.length + tileIndex, 0);
    const weight = (weightsByUnusedTiles.get(key) ?? 0) + weighHand(search, state, hand);
    weightsByUnusedTiles.set(key, weight);
    return Math.max(maxWeight, weight);
  }, 0);
}

/**
 * The weight of the best choice of blocks, without yaku. Unlike a total weight, it does not grow with
 * alternatives that the hand cannot all keep.
 */
export function weighBestBlocks(search: HandSearch, state: HandState, products: HandProduct[]): number {
  const multiplyByPart = (weight: number, part: HandPart) =>
    weight * getOrCreate(search.partWeights, part, () => weighBestPartBlocks(search, state, part));
  return products.reduce((maxWeight, product) => Math.max(maxWeight, product.reduce(multiplyByPart, 1)), 0);
}
