import { range, sortBy } from 'remeda';

import type { HandState } from './hand-state';
import { getRank, isHonor } from '../../scoring/tile-classes';
import { RANKS_PER_SUIT, SUITS, TILE_KINDS } from '../../tiles/tile';

const MIDDLE_RANK = 5;

/**
 * For each kind, its index in the order that decides between tiles of equal weight: middle tiles first and
 * honors last. Suits are ordered by their tiles, so that exchanging two suits changes no result.
 */
export function listTieBreakRanks({ concealedCounts, liveCounts }: HandState): number[] {
  const describeSuit = (suitIndex: number) =>
    [concealedCounts, liveCounts]
      .map((counts) => counts.slice(suitIndex * RANKS_PER_SUIT, (suitIndex + 1) * RANKS_PER_SUIT))
      .join();
  const suitIndexes = sortBy(range(0, SUITS.length), describeSuit);

  return TILE_KINDS.map((_tile, tileIndex) => {
    const rank = getRank(tileIndex);
    const centerDistance = isHonor(tileIndex) ? MIDDLE_RANK : Math.abs(rank - MIDDLE_RANK);
    const suitOrder = suitIndexes.indexOf(Math.floor(tileIndex / RANKS_PER_SUIT));
    return (centerDistance * SUITS.length + suitOrder) * RANKS_PER_SUIT + rank;
  });
}
