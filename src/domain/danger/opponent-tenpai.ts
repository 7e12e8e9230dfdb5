import { clamp } from 'remeda';

import { countCalledMelds } from './opponent-facts';
import type { OpponentPosition } from '../rules/seats';
import type { Situation } from '../situation/situation';

export const SUSPECTED_TENPAI_RATE = 0.7;
const MIN_THREAT_TENPAI_RATE = 0.5;

const DISCARDS_PER_COLUMN = 3;

/** For 1–3 called melds, at discards 3, 6, 9, 12 and 15. From chienshyong/houou-statistics at 80dc535. */
const MELD_TENPAI_RATES = [
  [0.04, 0.16, 0.32, 0.46, 0.53],
  [0.21, 0.41, 0.58, 0.69, 0.73],
  [0.72, 0.83, 0.9, 0.92, 0.91],
];

/** The probability that a hand with 1–4 called melds is tenpai. Four melds always are. */
function estimateMeldTenpaiRate(calledMeldCount: number, discardCount: number): number {
  const rates = MELD_TENPAI_RATES[calledMeldCount - 1];
  if (rates === undefined) return 1;

  const column = clamp(discardCount / DISCARDS_PER_COLUMN - 1, { min: 0, max: rates.length - 1 });
  const earlierRate = rates[Math.floor(column)] ?? 0;
  const laterRate = rates[Math.ceil(column)] ?? 0;
  return earlierRate + (laterRate - earlierRate) * (column - Math.floor(column));
}

/** The tenpai rate that an opponent's called melds imply; `null` without any, or if folded or in riichi. */
export function estimateOpenHandTenpaiRate(situation: Situation, position: OpponentPosition): number | null {
  const opponent = situation.opponents[position];
  const calledMeldCount = countCalledMelds(opponent);
  if (calledMeldCount === 0 || opponent.state === 'folded' || opponent.state === 'riichi') return null;

  const rate = estimateMeldTenpaiRate(
    calledMeldCount,
    Math.max(situation.discardCount, opponent.discards.length),
  );
  return opponent.state === 'suspected' ? Math.max(rate, SUSPECTED_TENPAI_RATE) : rate;
}

/** Whether the opponent is in riichi, is suspected, or is likely tenpai by their melds. */
export function isThreat(situation: Situation, position: OpponentPosition): boolean {
  const { state } = situation.opponents[position];
  if (state === 'riichi' || state === 'suspected') return true;
  return (estimateOpenHandTenpaiRate(situation, position) ?? 0) >= MIN_THREAT_TENPAI_RATE;
}
