import type { TablePosition, Wind } from '../rules/seats';
import type { Tile } from '../tiles/tile';

export type Round = {
  wind: Wind;
  /** 1–4 within the wind. */
  number: number;
  doraIndicators: Tile[];
  /** Tiles left in the live wall after the player's latest draw; `null` derives the count. */
  wallOverride: number | null;
  honbaCount: number;
  /** Riichi sticks left on the table by earlier rounds. */
  carriedStickCount: number;
  /** As the table shows them, after riichi deposits. `null` for a score that is not entered. */
  scores: Record<TablePosition, number | null>;
};

export const DEFAULT_ROUND: Round = {
  wind: 'east',
  number: 1,
  doraIndicators: [],
  wallOverride: null,
  honbaCount: 0,
  carriedStickCount: 0,
  scores: { player: null, left: null, across: null, right: null },
};
