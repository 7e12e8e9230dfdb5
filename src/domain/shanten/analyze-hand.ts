import { type Discard, listAcceptedTiles, listDiscards } from './accepted-tiles';
import { findAcceptedTiles } from './analyze-counts';
import { expandProduct, type CompleteHand, type TileCounts } from './complete-hand';
import { calculateFinalWait, discardFromHands } from './final-wait';
import { findNearestHands } from './nearest-hands';
import {
  countHandTiles,
  countVisibleCopies,
  type Hand,
  MAX_HAND_TILE_COUNT,
  TILES_PER_SET,
} from '../tiles/hand';
import { COPIES_PER_KIND, countCopies, getTileIndex, type Tile } from '../tiles/tile';

/** `liveCount` is the copies that the player cannot see. It is 0 if all the others are discarded or seen. */
type AcceptedTile = { tileIndex: number; liveCount: number };

/** The draws that lower shanten; at tenpai, the winning tiles. */
type Acceptance = {
  /** In `tileIndex` order. */
  acceptedTiles: AcceptedTile[];
  liveTileCount: number;
  /** The hand is tenpai and the player has discarded one of its winning tiles, which forbids any ron. */
  isFuriten: boolean;
  /** At one-shanten, the mean number of live winning tiles on reaching tenpai; otherwise `null`. */
  finalWaitTileCount: number | null;
};

type DiscardOption = Acceptance & { tileIndex: number };

/** Shanten is the number of draws that the hand needs to reach tenpai. */
export type HandAnalysis =
  | { kind: 'complete'; shanten: -1; discardOptions: DiscardOption[] }
  | ({ kind: 'acceptance'; shanten: number } & Acceptance)
  | { kind: 'discard'; shanten: number; discardOptions: DiscardOption[] };

/** Whether `hand` has 3n + 1 or 3n + 2 tiles, up to 14. A hand of fewer than 13 has implied melds. */
function canAnalyzeHand(hand: Hand): boolean {
  const tileCount = countHandTiles(hand);
  return tileCount <= MAX_HAND_TILE_COUNT && tileCount % TILES_PER_SET !== 0;
}

/** A complete hand without a yaku cannot win and must discard. Every discard leaves it tenpai. */
function listCompleteHandDiscards(concealedCounts: TileCounts, meldCounts: TileCounts): Discard[] {
  return concealedCounts.flatMap((copyCount, tileIndex) => {
    if (copyCount === 0) return [];
    const remainingCounts = concealedCounts.map((count, index) => (index === tileIndex ? count - 1 : count));
    const { acceptedTileIndexes } = findAcceptedTiles(remainingCounts, meldCounts);
    return [{ tileIndex, acceptedTileIndexes }];
  });
}

type AnalysisOptions = {
  /** Visible tiles outside the areas of `hand`, such as opponents' discards and dora indicators. */
  otherVisibleTiles?: readonly Tile[];
  /** Leaves every `finalWaitTileCount` `null`. */
  skipFinalWaits?: boolean;
};

/**
 * The accepted tiles of a 3n + 1 hand, or each discard that leaves a 3n + 2 hand with its best shanten.
 * Throws a `RangeError` for any other size.
 */
export function analyzeHand(
  hand: Hand,
  { otherVisibleTiles = [], skipFinalWaits = false }: AnalysisOptions = {},
): HandAnalysis {
  const tileCount = countHandTiles(hand);
  if (!canAnalyzeHand(hand)) {
    throw new RangeError(
      `hand must have 3n + 1 or 3n + 2 tiles, up to ${MAX_HAND_TILE_COUNT}, received ${tileCount}`,
    );
  }

  const concealedCounts = countCopies(hand.concealedTiles);
  const meldCounts = countCopies(...hand.melds.map((meld) => meld.tiles));
  const { distance, listProducts } = findNearestHands(concealedCounts, meldCounts);
  const shanten = distance - 1;
  const isComplete = distance === 0;
  const products = listProducts();
  const oneShantenHands = shanten === 1 && !skipFinalWaits ? products.flatMap(expandProduct) : null;
  // A discard stays visible, so the live counts are the same for every option.
  const visibleCounts = countVisibleCopies({ ...hand, seenTiles: hand.seenTiles.concat(otherVisibleTiles) });
  const liveCounts = visibleCounts.map((visibleCount) => COPIES_PER_KIND - visibleCount);

  function createAcceptance(tileIndexes: number[], completeHands: CompleteHand[] | null): Acceptance {
    const acceptedTiles = tileIndexes.map((tileIndex) => ({
      tileIndex,
      liveCount: liveCounts[tileIndex] ?? 0,
    }));
    return {
      acceptedTiles,
      liveTileCount: acceptedTiles.reduce((sum, tile) => sum + tile.liveCount, 0),
      // Only a complete hand waits on the tile being discarded, and it always does.
      isFuriten:
        isComplete ||
        (shanten === 0 && hand.discardedTiles.some((tile) => tileIndexes.includes(getTileIndex(tile)))),
      finalWaitTileCount: completeHands && calculateFinalWait(completeHands, tileIndexes, liveCounts),
    };
  }

  if (tileCount % TILES_PER_SET === 1) {
    return {
      kind: 'acceptance',
      shanten,
      ...createAcceptance(listAcceptedTiles(products), oneShantenHands),
    };
  }
  const discards = isComplete
    ? listCompleteHandDiscards(concealedCounts, meldCounts)
    : listDiscards(products);
  const discardOptions = discards.map(({ tileIndex, acceptedTileIndexes }) => {
    const completeHands = oneShantenHands && discardFromHands(oneShantenHands, tileIndex);
    return { tileIndex, ...createAcceptance(acceptedTileIndexes, completeHands) };
  });
  if (isComplete) return { kind: 'complete', shanten: -1, discardOptions };
  return { kind: 'discard', shanten, discardOptions };
}
