/**
 * How likely each wait is, given an opponent's discards. The enumeration and the red-five factor follow
 * killerducky/killer_mortal_gui at 9f85c6b. The other constants are fitted to or derived from
 * chienshyong/houou-statistics at 80dc535 and EndlessCheng/mahjong-helper at 514bb97.
 */
import { countCalledMelds } from './opponent-facts';
import type { PossibleWait, WaitClass } from './waits';
import { getDoraTile } from '../scoring/dora';
import { getRank, isHonor } from '../scoring/tile-classes';
import type { WaitShape } from '../scoring/win';
import { getRiichiDiscardIndex, type Opponent } from '../situation/opponents';
import { getTileIndex, isRedFive, RANKS_PER_SUIT, type Tile } from '../tiles/tile';

type BaseWeights = Record<WaitShape, Partial<Record<WaitClass, number>>>;

const CLOSED_HAND_WEIGHTS: BaseWeights = {
  ryanmen: { simple: 3.0, terminal: 3.5 },
  kanchan: { simple: 0.5, terminal: 1.4 },
  penchan: { terminal: 1.4 },
  shanpon: { simple: 0.34, terminal: 0.96, honor: 1.5 },
  tanki: { simple: 0.09, terminal: 0.27, honor: 0.5 },
};

const OPEN_HAND_WEIGHTS: BaseWeights = {
  ryanmen: { simple: 2.4, terminal: 2.1 },
  kanchan: { simple: 0.76, terminal: 1.3 },
  penchan: { terminal: 1.4 },
  shanpon: { simple: 0.67, terminal: 1.1, honor: 2.9 },
  tanki: { simple: 0.15, terminal: 0.24, honor: 0.34 },
};

/** A closed hand's ryanmen grow with `(discardCount / referenceDiscardCount) ** exponent`. */
const RYANMEN_GROWTH = { referenceDiscardCount: 8, exponent: 0.35 };
const EARLIER_DISCARD_FACTOR = 0.5;
const NEAR_RIICHI_TILE_FACTORS: Record<WaitShape, number> = {
  ryanmen: 1,
  kanchan: 0.6,
  penchan: 0.6,
  shanpon: 2.0,
  tanki: 1,
};
const RIICHI_SUJI_KANCHAN_FACTOR = 2.2;
const DORA_FACTORS = { ryanmen: 1.5, other: 2.6 };
const DISCARDED_RED_FIVE_FACTOR = 0.14;

/** What the table shows about an opponent's wait. Each set holds `tileIndex` values. */
export type WaitEvidence = {
  baseWeights: BaseWeights;
  ryanmenFactor: number;
  /** The discards before the riichi tile, or all of them without a riichi. */
  earlierDiscards: Set<number>;
  nearEarlierDiscards: Set<number>;
  nearRiichiTile: Set<number>;
  sujiOfRiichiTile: Set<number>;
  dora: Set<number>;
  discardedRedFives: Set<number>;
};

/** The kinds whose rank differs by one of `distances` from a tile of the same suit in `tiles`. */
function collectNeighbors(tiles: Tile[], distances: number[]): Set<number> {
  const neighbors = new Set<number>();
  for (const tileIndex of tiles.map(getTileIndex)) {
    if (isHonor(tileIndex)) continue;
    for (const distance of distances) {
      if (getRank(tileIndex) - distance >= 1) neighbors.add(tileIndex - distance);
      if (getRank(tileIndex) + distance <= RANKS_PER_SUIT) neighbors.add(tileIndex + distance);
    }
  }
  return neighbors;
}

export function collectWaitEvidence(opponent: Opponent, doraIndicators: Tile[]): WaitEvidence {
  const discards = opponent.discards.map(({ tile }) => tile);
  const riichiDiscardIndex = getRiichiDiscardIndex(opponent) ?? discards.length;
  const earlierDiscards = discards.slice(0, riichiDiscardIndex);
  const chosenDiscards = discards.slice(0, riichiDiscardIndex + 1);
  const riichiTiles = chosenDiscards.slice(riichiDiscardIndex);
  const isOpen = countCalledMelds(opponent) > 0;
  const { referenceDiscardCount, exponent } = RYANMEN_GROWTH;

  return {
    baseWeights: isOpen ? OPEN_HAND_WEIGHTS : CLOSED_HAND_WEIGHTS,
    ryanmenFactor: isOpen ? 1 : (Math.max(1, chosenDiscards.length) / referenceDiscardCount) ** exponent,
    earlierDiscards: new Set(earlierDiscards.map(getTileIndex)),
    nearEarlierDiscards: collectNeighbors(earlierDiscards, [1, 2]),
    nearRiichiTile: collectNeighbors(riichiTiles, [1, 2]),
    sujiOfRiichiTile: collectNeighbors(riichiTiles, [3]),
    dora: new Set(doraIndicators.map(getDoraTile).map(getTileIndex)),
    discardedRedFives: new Set(chosenDiscards.filter(isRedFive).map(getTileIndex)),
  };
}

function includesAny(tileIndexes: number[], kinds: Set<number>): boolean {
  return kinds.size > 0 && tileIndexes.some((tileIndex) => kinds.has(tileIndex));
}

function holdsOrWinsOn(wait: PossibleWait, kinds: Set<number>): boolean {
  return includesAny(wait.heldIndexes, kinds) || includesAny(wait.winningIndexes, kinds);
}

/** The weight of one combination of tiles that forms `wait`. */
export function calculateWaitWeight(wait: PossibleWait, evidence: WaitEvidence): number {
  const { shape, waitClass, heldIndexes, winningIndexes } = wait;
  let weight = evidence.baseWeights[shape][waitClass] ?? 0;

  if (shape === 'ryanmen') {
    weight *= evidence.ryanmenFactor;
    if (includesAny(heldIndexes, evidence.earlierDiscards)) weight *= EARLIER_DISCARD_FACTOR;
  } else if (includesAny(winningIndexes, evidence.nearEarlierDiscards)) {
    weight *= EARLIER_DISCARD_FACTOR;
  }
  if (includesAny(winningIndexes, evidence.nearRiichiTile)) weight *= NEAR_RIICHI_TILE_FACTORS[shape];
  if (shape === 'kanchan' && includesAny(winningIndexes, evidence.sujiOfRiichiTile))
    weight *= RIICHI_SUJI_KANCHAN_FACTOR;
  if (holdsOrWinsOn(wait, evidence.dora))
    weight *= shape === 'ryanmen' ? DORA_FACTORS.ryanmen : DORA_FACTORS.other;
  if (holdsOrWinsOn(wait, evidence.discardedRedFives)) weight *= DISCARDED_RED_FIVE_FACTOR;
  return weight;
}
