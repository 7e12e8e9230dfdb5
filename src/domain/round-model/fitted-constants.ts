/** The output of `npm run accuracy -- --fit`. A "slope" is a relative change per discard, from discard 9. */
export const FITTED_CONSTANTS = {
  // A Normal opponent's tenpai rate: per discard so far, per later turn, and at an exhaustive draw.
  tenpaiPerDiscard: 0.0197,
  tenpaiGrowth: 0.0279,
  tenpaiGrowthUnderRiichi: 0.0137,
  finalTenpai: 0.547,
  finalTenpaiUnderRiichi: 0.246,
  // The rate at which a Normal opponent releases another opponent's winning tile.
  opponentRelease: 0.483,
  opponentReleaseUnderRiichi: 0.347,
  opponentReleaseUnderTwoRiichi: 0.256,
  // How much more often than an average unseen tile a winning tile is in the wall.
  honorWallFactor: 1.42,
  terminalWallFactor: 1.13,
  simpleWallFactor: 0.967,
  simpleWallSlope: -0.00568,
  // The rate at which a Normal opponent releases the player's winning tile.
  honorRelease: 0.376,
  visibleHonorRelease: 1.28,
  terminalRelease: 1.08,
  rank28Release: 0.687,
  rank37Release: 0.59,
  rank456Release: 0.484,
  honorReleaseUnderRiichi: 0.591,
  visibleHonorReleaseUnderRiichi: 1.16,
  terminalReleaseUnderRiichi: 0.84,
  rank28ReleaseUnderRiichi: 0.483,
  rank37ReleaseUnderRiichi: 0.34,
  rank456ReleaseUnderRiichi: 0.262,
  unknownReleaseUnderRiichi: 0.379,
  wideUnknownReleaseUnderRiichi: 0.244,
  // Adjustments of that release rate.
  honorReleaseSlope: -0.0404,
  simpleReleaseSlope: -0.0343,
  twoSidedFactor: 0.697,
  twoSidedSlope: 0.021,
  twoSidedTerminalFactor: 0.788,
  sujiBonus: 0.254,
  defenseReleaseFactor: 0.366,
  doraFactor: 0.291,
};

export type FittedConstants = typeof FITTED_CONSTANTS;
