import { sumBy } from 'remeda';

import type { HandSearch } from './hand-search';
import { applyDiscard, type HandState } from './hand-state';
import { MAX_SEARCHED_SHANTEN } from './search-limits';
import { listAcceptedTiles, listDiscards } from '../../shanten/accepted-tiles';
import { expandProduct, type HandProduct } from '../../shanten/complete-hand';
import { getHandPhase } from '../../situation/hand-phase';
import { listLegalDiscards } from '../../situation/legal-discards';
import { TILES_PER_SET } from '../../tiles/hand';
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

type AnalyzedDiscard = Pick<Candidate, 'discardTile' | 'state' | 'shanten'> & {
  listProducts: () => HandProduct[];
};

/** A discard that raises shanten above this is valued only on request, or if a yaku is in doubt. */
const MAX_SHANTEN_AFTER_GOING_BACK = 2;

function analyzeDiscard(search: HandSearch, discardTile: Tile | null): AnalyzedDiscard {
  const state =
    discardTile === null
      ? search.root
      : applyDiscard(search.root, getTileIndex(discardTile), isRedFive(discardTile) ? 'red' : 'plain');
  const { distance, listProducts } = search.findNearestHands(state.concealedCounts, search.shanten + 2);
  return { discardTile, state, shanten: distance - 1, listProducts };
}

export function addAcceptance({ discardTile, state, shanten, listProducts }: AnalyzedDiscard): Candidate {
  const products = listProducts();
  const acceptedIndexes = listAcceptedTiles(products);
  const liveTileCount = sumBy(acceptedIndexes, (tileIndex) => state.liveCounts[tileIndex] ?? 0);
  return { discardTile, state, shanten, products, acceptedIndexes, liveTileCount };
}

export function createCandidate(search: HandSearch, discardTile: Tile | null): Candidate {
  return addAcceptance(analyzeDiscard(search, discardTile));
}

/** Whether the hand is open, with its melds entered, and has no triplet of a value honor. */
function canLackYaku(
  { isOpen, situation, valueHonorIndexes, meldCounts }: HandSearch,
  state: HandState,
): boolean {
  const holdsTriplet = (tileIndex: number) =>
    (state.concealedCounts[tileIndex] ?? 0) + (meldCounts[tileIndex] ?? 0) >= TILES_PER_SET;
  return isOpen && situation.impliedMeldCount === 0 && !valueHonorIndexes.some(holdsTriplet);
}

/** Whether no nearest complete hand of `candidate` has a yaku. Those of a distant hand are not examined. */
export function needsYaku(search: HandSearch, { state, shanten, products }: Candidate): boolean {
  if (!canLackYaku(search, state)) return false;
  return (
    shanten > MAX_SEARCHED_SHANTEN ||
    products.flatMap(expandProduct).every((hand) => search.winValuer.getYakuHan(state, hand) === 0)
  );
}

/** The legal discards in tile order, without a red five whose plain copy is among them. */
export function listDistinctDiscards({ situation }: HandSearch): Tile[] {
  const tiles = sortTiles(listLegalDiscards(situation));
  return tiles.filter((tile) => !isRedFive(tile) || !tiles.includes(getTileKind(getTileIndex(tile))));
}

/** A closed hand at two-shanten or beyond never goes back, and its own analysis names the other discards. */
function listDiscardsToAnalyze(search: HandSearch): Tile[] {
  const { isOpen, shanten, root } = search;
  const tiles = listDistinctDiscards(search);
  if (isOpen || shanten < MAX_SHANTEN_AFTER_GOING_BACK) return tiles;
  const keepingDiscards = listDiscards(
    search.findNearestHands(root.concealedCounts, shanten + 1).listProducts(),
  );
  return tiles.filter((tile) => keepingDiscards.some(({ tileIndex }) => tileIndex === getTileIndex(tile)));
}

/** A 13-tile hand itself, or the discards that keep shanten and those that do not go back too far. */
export function listCandidates(search: HandSearch): Candidate[] {
  if (getHandPhase(search.situation) === 'draw') return [createCandidate(search, null)];

  const discards = listDiscardsToAnalyze(search).map((tile) => analyzeDiscard(search, tile));
  const minShanten = Math.min(...discards.map(({ shanten }) => shanten));
  const goingBackShanten = canLackYaku(search, search.root)
    ? MAX_SEARCHED_SHANTEN
    : MAX_SHANTEN_AFTER_GOING_BACK;
  const maxShanten = search.model.inputs.isInRiichi ? 0 : Math.max(minShanten, goingBackShanten);
  return discards.filter(({ shanten }) => shanten <= maxShanten).map(addAcceptance);
}
