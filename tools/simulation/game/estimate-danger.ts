/** The rule-based players' estimate of danger. It is independent of the app's. */
import { sumBy } from 'remeda';

import type { Player } from './player';
import { isFuritenTile } from './win-rules';
import { getCount, getSequenceShapes } from '../tiles';

/** Players keep two-sided shapes by choice, so each counts as this many other shapes. */
const TWO_SIDED_WEIGHT = 4;

/** The weighted number of ways in which the unseen tiles can form a wait of `opponent` on `tileIndex`. */
function countWaitCombinations(unseenCounts: readonly number[], opponent: Player, tileIndex: number): number {
  if (isFuritenTile(opponent, tileIndex)) return 0;

  const singleWaitCount = getCount(unseenCounts, tileIndex);
  const pairWaitCount = (singleWaitCount * (singleWaitCount - 1)) / 2;
  const sequenceWaitCount = sumBy(
    getSequenceShapes(tileIndex),
    ({ tileIndexes: [first, second], otherWaitIndex }) => {
      const combinationCount = getCount(unseenCounts, first) * getCount(unseenCounts, second);
      if (otherWaitIndex === null) return combinationCount;
      return isFuritenTile(opponent, otherWaitIndex) ? 0 : TWO_SIDED_WEIGHT * combinationCount;
    },
  );
  return singleWaitCount + pairWaitCount + sequenceWaitCount;
}

/** A score that orders the discards of `player` by their risk against `threats`; 0 is safe. */
export function estimateDanger(player: Player, threats: readonly Player[], tileIndex: number): number {
  return sumBy(threats, (opponent) => countWaitCombinations(player.unseenCounts, opponent, tileIndex));
}
