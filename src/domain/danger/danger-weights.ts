import { listSafeTileIndexes } from './opponent-facts';
import { countUnseenCopiesAtDiscard } from './unseen-copies';
import type { OpponentPosition } from '../rules/seats';
import { getRank, isHonor, isTerminal } from '../scoring/tile-classes';
import type { DiscardClass } from '../situation/hand-assumptions';
import type { Situation } from '../situation/situation';

/**
 * A tile's deal-in rate against a tenpai opponent, multiplied by the unseen tile count. Rounded from the
 * rates of EndlessCheng/mahjong-helper at 514bb97 for turns 5–15.
 */
export const DANGER_WEIGHTS: Record<DiscardClass, number> = {
  safe: 0,
  honorTwoVisible: 0.2,
  honorOneVisible: 1.6,
  honorLive: 3.7,
  suji19: 1.6,
  suji28: 3.4,
  suji37: 4.7,
  doubleSuji456: 2.0,
  halfSuji456: 6.4,
  nonSuji19: 6.4,
  nonSuji2378: 7.8,
  nonSuji456: 11.2,
};

const HONOR_CLASSES_BY_UNSEEN_COUNT: DiscardClass[] = ['safe', 'honorTwoVisible', 'honorOneVisible'];

function classifyWithoutSuji(tileIndex: number, unseenCount: number): DiscardClass {
  if (isHonor(tileIndex)) return HONOR_CLASSES_BY_UNSEEN_COUNT[unseenCount] ?? 'honorLive';
  if (isTerminal(tileIndex)) return 'nonSuji19';
  const rank = getRank(tileIndex);
  return rank >= 4 && rank <= 6 ? 'nonSuji456' : 'nonSuji2378';
}

/** The danger weight of each kind against an opponent whose discards are not entered, by `tileIndex`. */
export function estimateDangerWeights(situation: Situation, position: OpponentPosition): number[] {
  const safeTileIndexes = listSafeTileIndexes(situation.opponents[position]);
  return countUnseenCopiesAtDiscard(situation).map(
    (unseenCount, tileIndex) =>
      DANGER_WEIGHTS[safeTileIndexes.has(tileIndex) ? 'safe' : classifyWithoutSuji(tileIndex, unseenCount)],
  );
}
