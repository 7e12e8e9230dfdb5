import { sumBy } from 'remeda';

import type { HandSearch } from './hand-search';
import { applyDiscard, type HandState } from './hand-state';
import { listAcceptedTiles } from '../../shanten/accepted-tiles';
import type { HandProduct } from '../../shanten/complete-hand';
import { getHandPhase } from '../../situation/hand-phase';
import { listLegalDiscards } from '../../situation/legal-discards';
import { getTileIndex, getTileKind, isRedFive, sortTiles, type Tile } from '../../tiles/tile';

/** A 13-tile hand that the player can hold after this turn. `discardTile` is `null` if they hold it now. */
export type Candidate = {
  discardTile: Tile | null;
  state: HandState;
  shanten: number;
  /** Its nearest complete hands. */
  products: HandProduct[];
  acceptedIndexes: number[];
  liveTileCount: number;
};

/** A discard that raises shanten above this is valued only on request. */
const MAX_SHANTEN_AFTER_GOING_BACK = 2;

export function createCandidate(search: HandSearch, discardTile: Tile | null): Candidate {
  const state =
    discardTile === null
      ? search.root
      : applyDiscard(search.root, getTileIndex(discardTile), { isRed: isRedFive(discardTile) });
  const { distance, listProducts } = search.findNearestHands(state.concealedCounts);
  const products = listProducts();
  const acceptedIndexes = listAcceptedTiles(products);
  const liveTileCount = sumBy(acceptedIndexes, (tileIndex) => state.liveCounts[tileIndex] ?? 0);
  return { discardTile, state, shanten: distance - 1, products, acceptedIndexes, liveTileCount };
}

/** The legal discards in tile order, without a red five whose plain copy is among them. */
export function listDistinctDiscards({ situation }: HandSearch): Tile[] {
  const tiles = sortTiles(listLegalDiscards(situation));
  return tiles.filter((tile) => !isRedFive(tile) || !tiles.includes(getTileKind(getTileIndex(tile))));
}

/** A 13-tile hand itself, or the discards that keep shanten and those that go back to at most two-shanten. */
export function listCandidates(search: HandSearch): Candidate[] {
  if (getHandPhase(search.situation) === 'draw') return [createCandidate(search, null)];

  const candidates = listDistinctDiscards(search).map((tile) => createCandidate(search, tile));
  const minShanten = Math.min(...candidates.map(({ shanten }) => shanten));
  const maxShanten = search.model.inputs.isInRiichi ? 0 : Math.max(minShanten, MAX_SHANTEN_AFTER_GOING_BACK);
  return candidates.filter(({ shanten }) => shanten <= maxShanten);
}
