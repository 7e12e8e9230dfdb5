import { isFuritenWait, listSafeTileIndexes } from './opponent-facts';
import { countUnseenCopies } from './unseen-copies';
import { RYANMEN_WAITS } from './waits';
import type { OpponentPosition } from '../rules/seats';
import { isHonor } from '../scoring/tile-classes';
import type { Situation } from '../situation/situation';
import { COPIES_PER_KIND, countCopies, getTileIndex } from '../tiles/tile';

/** The main fact behind a tile's deal-in rate against one opponent. */
export type DangerReason =
  | 'theirDiscard'
  | 'passed'
  | 'suji'
  | 'halfSuji'
  | 'noChance'
  | 'oneChance'
  | 'noSuji'
  | 'liveHonor'
  | 'seenHonor'
  | 'noDiscardsEntered';

/** Classifies a suit tile by what is left of the one or two two-sided waits that win on it. */
function findSuitTileReason(
  tileIndex: number,
  safeTileIndexes: Set<number>,
  unseenCounts: number[],
): DangerReason {
  const waits = RYANMEN_WAITS.filter(({ winningIndexes }) => winningIndexes.includes(tileIndex));
  const liveWaits = waits.filter((wait) => !isFuritenWait(wait, safeTileIndexes));
  if (liveWaits.length === 0) return 'suji';

  const chanceCount = Math.max(
    ...liveWaits.map(({ heldIndexes }) => Math.min(...heldIndexes.map((index) => unseenCounts[index] ?? 0))),
  );
  if (chanceCount === 0) return 'noChance';
  if (chanceCount === 1) return 'oneChance';
  return liveWaits.length < waits.length ? 'halfSuji' : 'noSuji';
}

/** The reason for each kind against one opponent, indexed by `tileIndex`. */
export function listDangerReasons(situation: Situation, position: OpponentPosition): DangerReason[] {
  const opponent = situation.opponents[position];
  const discardedIndexes = new Set(opponent.discards.map(({ tile }) => getTileIndex(tile)));
  const safeTileIndexes = listSafeTileIndexes(opponent);
  const unseenCounts = countUnseenCopies(situation);
  const heldCounts = countCopies(situation.hand.concealedTiles);

  return unseenCounts.map((unseenCount, tileIndex) => {
    if (discardedIndexes.has(tileIndex)) return 'theirDiscard';
    if (safeTileIndexes.has(tileIndex)) return 'passed';
    if (isHonor(tileIndex)) {
      return unseenCount + (heldCounts[tileIndex] ?? 0) < COPIES_PER_KIND ? 'seenHonor' : 'liveHonor';
    }
    if (discardedIndexes.size === 0) return 'noDiscardsEntered';
    return findSuitTileReason(tileIndex, safeTileIndexes, unseenCounts);
  });
}
