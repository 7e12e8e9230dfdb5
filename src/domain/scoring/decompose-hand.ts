import { listArrangements, type Arrangement } from './arrangements';
import type { ScoringContext } from './scoring-context';
import { describeSets, SET_YAKU } from './yaku/set-yaku';
import { describeTiles, TILE_YAKU } from './yaku/tile-yaku';
import { combineYaku, findYaku, type YakuTotal } from './yaku/yaku-definition';
import { MAX_HAND_TILE_COUNT, TILES_PER_SET } from '../tiles/hand';

/** The part of a score that all winning tiles and win types of one 14-tile hand share. */
export type DecomposedHand = {
  context: ScoringContext;
  /** Each arrangement with the yaku that it has on any win. Empty if the hand is not complete. */
  arrangements: { arrangement: Arrangement; yaku: YakuTotal }[];
  doraCount: number;
};

function listKinds(counts: readonly number[]): number[] {
  const kinds: number[] = [];
  for (let tileIndex = 0; tileIndex < counts.length; tileIndex += 1) {
    if (counts[tileIndex] !== 0) kinds.push(tileIndex);
  }
  return kinds;
}

function addMeldTiles(concealedCounts: readonly number[], { melds }: ScoringContext): number[] {
  const counts = concealedCounts.slice();
  for (const { tileIndexes } of melds) {
    for (const tileIndex of tileIndexes) counts[tileIndex] = (counts[tileIndex] ?? 0) + 1;
  }
  return counts;
}

/** `concealedCounts` is indexed by `tileIndex` and includes the winning tile. The result does not retain it. */
export function decomposeHand(concealedCounts: readonly number[], context: ScoringContext): DecomposedHand {
  const concealedKinds = listKinds(concealedCounts);
  const concealedTileCount = concealedKinds.reduce((total, kind) => total + (concealedCounts[kind] ?? 0), 0);
  if (concealedTileCount + TILES_PER_SET * context.melds.length !== MAX_HAND_TILE_COUNT) {
    return { context, arrangements: [], doraCount: 0 };
  }

  const hasMelds = context.melds.length > 0;
  const counts = hasMelds ? addMeldTiles(concealedCounts, context) : concealedCounts;
  const kinds = hasMelds ? listKinds(counts) : concealedKinds;
  const tileYaku = findYaku(TILE_YAKU, describeTiles(counts, kinds), context);
  return {
    context,
    arrangements: listArrangements(concealedCounts, concealedKinds).map((arrangement) => ({
      arrangement,
      yaku: combineYaku(tileYaku, findYaku(SET_YAKU, describeSets(arrangement, context), context)),
    })),
    doraCount: kinds.reduce(
      (total, kind) => total + (counts[kind] ?? 0) * (context.doraCounts[kind] ?? 0),
      0,
    ),
  };
}
