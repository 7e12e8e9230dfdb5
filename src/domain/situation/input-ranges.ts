export type NumberRange = { min: number; max: number };

/** All 136 tiles except the player's 13. */
const MAX_UNSEEN_TILE_COUNT = 123;

/** Inclusive ranges of the integer inputs, shared by the controls, the notation and the validation. */
export const INPUT_RANGES = {
  // 18 regular turns and 16 extra turns.
  discardCount: { min: 0, max: 34 },
  // The widest wait: thirteen orphans on 13 kinds with 3 copies each.
  winningTileCount: { min: 0, max: 39 },
  finalWaitTileCount: { min: 0, max: 39 },
  acceptanceTileCount: { min: 0, max: MAX_UNSEEN_TILE_COUNT },
  targetTileCount: { min: 0, max: MAX_UNSEEN_TILE_COUNT },
  requiredTileCount: { min: 1, max: 4 },
  unseenOverride: { min: 1, max: MAX_UNSEEN_TILE_COUNT },
  han: { min: 0, max: 13 },
  roundNumber: { min: 1, max: 4 },
  wallOverride: { min: 0, max: 70 },
  honbaCount: { min: 0, max: 20 },
  carriedStickCount: { min: 0, max: 20 },
  score: { min: -200_000, max: 300_000 },
} as const satisfies Record<string, NumberRange>;

/** Upper limit of the winning-tile stepper. Only an entered hand can give a higher count. */
export const MAX_MANUAL_WINNING_TILE_COUNT = 34;

/** The dealer's discards in a round without extra turns. */
export const REGULAR_DISCARD_COUNT = 18;

export const MAX_DORA_INDICATOR_COUNT = 5;
export const MAX_MELD_COUNT = 4;

export function isIntegerInRange(value: number, { min, max }: NumberRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
