import { listArrangements, type Arrangement } from './arrangements';
import { calculateGroupFu } from './fu';
import type { ScoringContext } from './scoring-context';
import { findGroupYaku } from './yaku/group-yaku';
import type { YakuAccumulator } from './yaku/yaku-han';
import { MAX_HAND_TILE_COUNT, TILES_PER_SET } from '../tiles/hand';

/** The part of a score that all winning tiles and win types of one 14-tile hand share. */
export type DecomposedHand = {
  context: ScoringContext;
  /** Each arrangement with the yaku and fu of its groups. Empty if the hand is not complete. */
  arrangements: { arrangement: Arrangement; groupYaku: YakuAccumulator; groupFu: number }[];
  /** In the concealed tiles and the melds, without red fives. */
  doraCount: number;
};

/** `concealedCounts` is indexed by `tileIndex` and includes the winning tile. The result does not retain it. */
export function decomposeHand(concealedCounts: readonly number[], context: ScoringContext): DecomposedHand {
  const { melds, doraIndexes } = context;
  const kinds: number[] = [];
  const pairedKinds: number[] = [];
  let tileCount = TILES_PER_SET * melds.meldCount;
  let indexSum = 0;
  concealedCounts.forEach((count, tileIndex) => {
    if (count === 0) return;
    kinds.push(tileIndex);
    if (count > 1) pairedKinds.push(tileIndex);
    tileCount += count;
    indexSum += count * tileIndex;
  });

  const arrangements =
    tileCount === MAX_HAND_TILE_COUNT
      ? listArrangements({ counts: concealedCounts, kinds, pairedKinds, indexSum })
      : [];
  return {
    context,
    arrangements: arrangements.map((arrangement) => ({
      arrangement,
      groupYaku: findGroupYaku(arrangement, concealedCounts, context),
      groupFu: calculateGroupFu(arrangement, context),
    })),
    doraCount: doraIndexes.reduce(
      (total, doraIndex) => total + (concealedCounts[doraIndex] ?? 0),
      melds.doraCount,
    ),
  };
}
