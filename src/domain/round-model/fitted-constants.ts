/** The output of `npm run accuracy -- --fit`. A "slope" is a relative change per discard, from discard 9. */
export const FITTED_CONSTANTS = {
  // A Normal opponent's tenpai rate: per discard so far, per later turn, and at an exhaustive draw.
  tenpaiPerDiscard: 0.0197,
  tenpaiGrowth: 0.0279,
  tenpaiGrowthUnderRiichi: 0.0137,
  finalTenpai: 0.548,
  finalTenpaiUnderRiichi: 0.242,
  // Factors on a Normal opponent's tenpai and release rates under two or more riichi.
  defenseTenpaiFactor: 0.1,
  defenseReleaseFactor: 0.377,
  // The rate at which a Normal opponent releases another opponent's winning tile.
  opponentRelease: 0.483,
  opponentReleaseUnderRiichi: 0.346,
  opponentReleaseUnderTwoRiichi: 0.26,
  // How much more often than an average unseen tile a winning tile is in the wall.
  honorWallFactor: 1.43,
  terminalWallFactor: 1.13,
  simpleWallFactor: 0.959,
  simpleWallSlope: -0.00554,
  // The rate at which a Normal opponent releases the player's winning tile.
  honorRelease: 0.375,
  visibleHonorRelease: 1.28,
  terminalRelease: 1.07,
  rank28Release: 0.698,
  rank37Release: 0.597,
  rank456Release: 0.492,
  honorReleaseUnderRiichi: 0.589,
  visibleHonorReleaseUnderRiichi: 1.16,
  terminalReleaseUnderRiichi: 0.839,
  rank28ReleaseUnderRiichi: 0.488,
  rank37ReleaseUnderRiichi: 0.345,
  rank456ReleaseUnderRiichi: 0.268,
  unknownReleaseUnderRiichi: 0.384,
  wideUnknownReleaseUnderRiichi: 0.249,
  // Adjustments of that release rate.
  honorReleaseSlope: -0.0406,
  simpleReleaseSlope: -0.0349,
  twoSidedFactor: 0.703,
  twoSidedSlope: 0.0215,
  twoSidedTerminalFactor: 0.78,
  sujiBonus: 0.257,
  doraFactor: 0.292,
};

export type FittedConstants = typeof FITTED_CONSTANTS;
