/** The output of `npm run accuracy -- --fit`. A "slope" is a relative change per discard, from discard 9. */
export const FITTED_CONSTANTS = {
  // A Normal opponent's tenpai rate: per discard so far, per later turn, and at an exhaustive draw.
  tenpaiPerDiscard: 0.02,
  tenpaiGrowth: 0.024,
  tenpaiGrowthUnderRiichi: 0.013,
  finalTenpai: 0.45,
  finalTenpaiUnderRiichi: 0.3,
  // The factor on a Normal opponent's tenpai and release rates under two or more riichi.
  defenseFactor: 0.4,
  // The rate at which a Normal opponent releases another opponent's winning tile.
  opponentRelease: 0.49,
  opponentReleaseUnderRiichi: 0.34,
  // How much more often than an average unseen tile a winning tile is in the wall.
  honorWallFactor: 1.42,
  terminalWallFactor: 1.12,
  simpleWallSlope: -0.004,
  // The rate at which a Normal opponent releases the player's winning tile.
  honorRelease: 0.5,
  terminalRelease: 0.9,
  rank28Release: 0.62,
  rank37Release: 0.52,
  rank456Release: 0.42,
  honorReleaseUnderRiichi: 0.61,
  terminalReleaseUnderRiichi: 0.8,
  rank28ReleaseUnderRiichi: 0.46,
  rank37ReleaseUnderRiichi: 0.34,
  rank456ReleaseUnderRiichi: 0.26,
  unknownReleaseUnderRiichi: 0.35,
  wideUnknownReleaseUnderRiichi: 0.21,
  // Adjustments of that release rate.
  twoSidedFactor: 0.66,
  sujiBonus: 0.24,
  visibleHonorBonus: 0.55,
  doraFactor: 0.26,
};

export type FittedConstants = typeof FITTED_CONSTANTS;
