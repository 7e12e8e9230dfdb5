/* The limits are counts and never times, so a situation gives the same advice on every device. */

export type GraphLimits = {
  /** The accepted draws followed from a candidate, and from a later hand. They stand for all the others. */
  maxFirstDrawCount: number;
  maxLaterDrawCount: number;
  /** The discards tried after one draw. */
  maxDiscardCount: number;
};

/** The beam is the set of candidates that are close enough to the best to be searched further. */
export type BeamLimits = {
  maxCount: number;
  /** The share by which its gain, over a hand that never advances, may fall short of the best one's. */
  maxGainShortfall: number;
};

/** A more distant hand is valued by a chain of typical hands. */
export const MAX_SEARCHED_SHANTEN = 3;

/** A second discard is tried if it leaves at least this share of the first one's weight. */
export const MIN_DISCARD_WEIGHT_RATIO = 0.58;

/** A draw improves a hand if it multiplies the hand's weight by more than this. */
export const MIN_IMPROVEMENT_RATIO = 1.09;

/** The improving draws followed at one-shanten, divided equally among the beam's candidates. */
export const MAX_IMPROVING_DRAW_COUNT = 24;

/** A candidate within this many points of the best is never too far behind. */
export const MIN_BEAM_MARGIN_POINTS = 50;

export const GRAPH_LIMITS = {
  full: { maxFirstDrawCount: Infinity, maxLaterDrawCount: Infinity, maxDiscardCount: 2 },
  wide: { maxFirstDrawCount: Infinity, maxLaterDrawCount: 4, maxDiscardCount: 1 },
  narrow: { maxFirstDrawCount: 16, maxLaterDrawCount: 2, maxDiscardCount: 1 },
  screening: { maxFirstDrawCount: 3, maxLaterDrawCount: 1, maxDiscardCount: 1 },
} satisfies Record<string, GraphLimits>;

export const BEAM_LIMITS = {
  tenpai: { maxCount: 8, maxGainShortfall: 2 },
  oneShanten: { maxCount: 4, maxGainShortfall: 0.6 },
  distant: { maxCount: 3, maxGainShortfall: 0.25 },
  goingBack: { maxCount: 2, maxGainShortfall: 0.2 },
} satisfies Record<string, BeamLimits>;
