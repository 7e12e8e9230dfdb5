/** The constants of the round model that are not fitted. docs/model.md gives their sources. */

/** Chosen: the danger weight of an average tile, which is also the mean size of an opponent's wait. */
export const AVERAGE_DANGER_WEIGHT = 5.2;

/**
 * Simulated: the rate at which an opponent discards a drawn winning tile is
 * `forcedRate + normalShare × the rate of a Normal opponent`.
 */
export const RELEASE_BY_STATE = {
  folded: { forcedRate: 0.08, normalShare: 0 },
  normal: { forcedRate: 0, normalShare: 1 },
  suspected: { forcedRate: 0.5, normalShare: 0.5 },
  riichi: { forcedRate: 1, normalShare: 0 },
} as const;

/** Assumed: the danger of a useless draw, relative to an average tile. The mean is 1. */
export const USELESS_DRAW_DANGERS = [
  { probability: 0.3, relativeDanger: 0 },
  { probability: 0.35, relativeDanger: 0.8 },
  { probability: 0.35, relativeDanger: 0.72 / 0.35 },
] as const;

/**
 * Assumed: the share of that danger that a hand short of tenpai runs against an opponent who is no threat.
 * Most of that opponent's later tenpai is a riichi, which the player sees before discarding.
 */
export const NOTEN_DANGER_FACTOR = 0.5;

/**
 * Chosen with published problems in view: the share of such an opponent's later tenpai that adds to a held
 * tile's danger. A higher share discards useful middle tiles early, only to avoid holding them later.
 */
export const HELD_DANGER_GROWTH_SHARE = 0.25;

/** Assumed: the share of a tile's risk that remains per turn of folding, as safe tiles appear. */
export const FOLD_RISK_DECAY = 0.5;

/** Assumed: the safe tiles in a hand whose tiles are not entered. */
export const ASSUMED_SAFE_TILE_COUNT = 2;

/** The factor on an open hand's accepted draws that stands for its calls. */
export const OPEN_HAND_DRAW_FACTOR = 1.2;
