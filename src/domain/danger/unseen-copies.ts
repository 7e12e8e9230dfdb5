import type { Situation } from '../situation/situation';
import { countVisibleCopies } from '../situation/visible-tiles';
import { COPIES_PER_KIND, countCopies } from '../tiles/tile';

/** The copies of each kind that the player cannot see, indexed by `tileIndex`. */
export function countUnseenCopies(situation: Situation): number[] {
  return countVisibleCopies(situation).map((visibleCount) => Math.max(0, COPIES_PER_KIND - visibleCount));
}

/** The unseen copies of each kind when the player discards it: a kind outside the hand is drawn first. */
export function countUnseenCopiesAtDiscard(situation: Situation): number[] {
  const heldCounts = countCopies(situation.hand.concealedTiles);
  return countUnseenCopies(situation).map((unseenCount, tileIndex) =>
    heldCounts[tileIndex] === 0 ? Math.max(0, unseenCount - 1) : unseenCount,
  );
}
