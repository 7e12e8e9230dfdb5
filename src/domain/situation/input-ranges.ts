export type NumberRange = { min: number; max: number };

/** All 136 tiles except the player's 13. */
const MAX_UNSEEN_TILE_COUNT = 123;

/** Inclusive ranges of the integer inputs, shared by the controls and the storage schemas. */
export const INPUT_RANGES = {
  discardCount: { min: 0, max: 18 },
  // The widest wait: thirteen orphans on 13 kinds with 3 copies each.
  winningTileCount: { min: 0, max: 39 },
  finalWaitTileCount: { min: 0, max: 39 },
  acceptanceTileCount: { min: 0, max: MAX_UNSEEN_TILE_COUNT },
  targetTileCount: { min: 0, max: MAX_UNSEEN_TILE_COUNT },
  requiredTileCount: { min: 1, max: 4 },
  unseenOverride: { min: 1, max: MAX_UNSEEN_TILE_COUNT },
  han: { min: 1, max: 13 },
} as const satisfies Record<string, NumberRange>;

/** Upper limit of the winning-tile stepper. Only an entered hand can give a higher count. */
export const MAX_MANUAL_WINNING_TILE_COUNT = 34;
