import type { OpponentState } from '@/domain/situation/opponents';

import type { Player } from '../game/player';

/**
 * From these counts on, an open hand is more often tenpai than not in real games
 * (chienshyong/houou-statistics, results/OpenTenpai.csv, hands other than flushes).
 */
const SUSPECTED_THRESHOLDS = [
  { minCallCount: 1, minDiscardCount: 14 },
  { minCallCount: 2, minDiscardCount: 8 },
  { minCallCount: 3, minDiscardCount: 0 },
];

/** The state that an opponent would enter for `player`. */
export function classifyPlayer({ status, hand, discards }: Player): OpponentState {
  if (status !== 'pushing') return status;
  const isSuspected = SUSPECTED_THRESHOLDS.some(
    ({ minCallCount, minDiscardCount }) =>
      hand.melds.length >= minCallCount && discards.length >= minDiscardCount,
  );
  return isSuspected ? 'suspected' : 'normal';
}
