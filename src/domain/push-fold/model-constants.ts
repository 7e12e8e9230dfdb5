/**
 * Constants of the round model. Sources, all published aggregate figures (see docs/model.md):
 * - houou-statistics: chienshyong/houou-statistics at 80dc535 (Tenhou Houou games, 2016–2020)
 * - mahjong-analysis: jan-nikki/mahjong-analysis at e0b87c8
 * - mahjong-helper: EndlessCheng/mahjong-helper at 514bb97
 *
 * "Fitted" means fitted to 24 pooled outcome rows of houou-statistics.
 */
import type { DiscardClass } from '../situation/hand-assumptions';

/** Fitted: danger weight of an average tile, that is, the mean number of tiles in an opponent's wait. */
export const AVERAGE_DANGER_WEIGHT = 4.6;

/** Fitted: growth per discard of the probability that a Normal opponent is tenpai. */
export const NORMAL_TENPAI_RATE_PER_DISCARD = 0.021;

/** Assumption: earlier turns use the rate at 5 discards, where the fitted rows start. */
export const MIN_TENPAI_RATE_DISCARD_COUNT = 5;

/** Assumption: the discard count at which tenpai rates are evaluated for an exhaustive draw. */
export const EXHAUSTIVE_DRAW_DISCARD_COUNT = 17;

/** Assumption for `folded` and `suspected`; `riichi` follows from the rules. */
export const FIXED_TENPAI_RATES = { folded: 0, suspected: 0.6, riichi: 1 } as const;

/** Fitted: probability that an opponent who is not tenpai discards a drawn winning tile. */
export const BASE_RELEASE_RATES = { withoutRiichi: 0.5, withRiichi: 0.16 } as const;

/** Assumption: probability that a folded opponent discards a drawn winning tile. */
export const FOLDED_RELEASE_RATE = 0.05;

/** mahjong-helper: rounded from its deal-in rates for turns 5–15. */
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

/** Han from ippatsu (share from houou-statistics) and ura dora (30% share: assumption). */
export const RIICHI_BONUS_DISTRIBUTION = [
  { bonusHan: 0, probability: 0.56 },
  { bonusHan: 1, probability: 0.31 },
  { bonusHan: 2, probability: 0.13 },
] as const;

/** mahjong-analysis: mean points of an opponent's riichi hand. */
export const OPPONENT_RIICHI_POINTS = {
  nonDealer: { ron: 5800, tsumo: 7600 },
  dealer: { ron: 8300, tsumo: 10900 },
} as const;

/** houou-statistics: mean points of an opponent's hand without riichi. */
export const OPPONENT_NON_RIICHI_POINTS = {
  nonDealer: { ron: 4000, tsumo: 4000 },
  dealer: { ron: 6200, tsumo: 6200 },
} as const;

/** Standard rules: the deposit for a riichi declaration. */
export const RIICHI_STICK_POINTS = 1000;

/** Standard rules: the total that players without tenpai pay to those with it at an exhaustive draw. */
export const DRAW_PAYMENT_POINTS = 3000;

/** Assumption: a margin within this many points of 0 is too small to decide on. */
export const VERDICT_MARGIN_POINTS = 200;
