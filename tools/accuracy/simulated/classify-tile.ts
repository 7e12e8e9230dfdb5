import { getRank, isHonor, isTerminal } from '@/domain/scoring/tile-classes';

import type { Player } from '../../simulation/game/player';
import { isFuritenTile } from '../../simulation/game/win-rules';
import { isYakuhai } from '../../simulation/game/yakuhai';
import { getCount, getSequenceShapes } from '../../simulation/tiles';

const RANK_GROUPS = ['19', '28', '37', '46', '5', '46', '37', '28', '19'];

/** The key in published-danger.json of a tile that `player` holds; a safe tile has none of those keys. */
export function classifyTile(player: Player, riichiOpponent: Player, tileIndex: number): string {
  if (isFuritenTile(riichiOpponent, tileIndex)) return 'safe';
  if (isHonor(tileIndex)) {
    const honorKind = isYakuhai(riichiOpponent, tileIndex) ? 'yakuhai' : 'guestWind';
    return `${honorKind}Unseen${getCount(player.unseenCounts, tileIndex)}`;
  }

  const rankGroup = RANK_GROUPS[getRank(tileIndex) - 1] ?? '';
  const sujiIndexes = getSequenceShapes(tileIndex).flatMap(({ otherWaitIndex }) => otherWaitIndex ?? []);
  const safeSujiIndexes = sujiIndexes.filter((sujiIndex) => isFuritenTile(riichiOpponent, sujiIndex));
  if (safeSujiIndexes.length === 0) return `noSuji${rankGroup}`;
  if (sujiIndexes.length === 1) return `suji${rankGroup}`;
  if (safeSujiIndexes.length === 2) return `doubleSuji${rankGroup}`;
  if (rankGroup === '5') return 'halfSuji5';
  return safeSujiIndexes.some(isTerminal) ? 'halfSuji46Outer' : 'halfSuji46Inner';
}
