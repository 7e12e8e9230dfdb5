import type { Meld } from '../tiles/hand';
import { isSameKind, type Tile } from '../tiles/tile';

export const OPPONENT_STATES = ['folded', 'normal', 'suspected', 'riichi'] as const;
export type OpponentState = (typeof OPPONENT_STATES)[number];

/** A called discard lies in another player's meld: it counts for safety, but is not a visible copy here. */
export type OpponentDiscard = { tile: Tile; isCalled: boolean };

export type Opponent = {
  state: OpponentState;
  discards: OpponentDiscard[];
  /** The index in `discards` of the riichi tile; `null` stands for the last one. */
  riichiDiscardIndex: number | null;
  /** Tiles that others discarded since this opponent's riichi. They are safety marks, not visible copies. */
  passedTiles: Tile[];
  melds: Meld[];
};

export const DEFAULT_OPPONENT: Opponent = {
  state: 'normal',
  discards: [],
  riichiDiscardIndex: null,
  passedTiles: [],
  melds: [],
};

/** The index in `discards` of the riichi tile, or `null` without a riichi or without discards. */
export function getRiichiDiscardIndex({ state, discards, riichiDiscardIndex }: Opponent): number | null {
  if (state !== 'riichi' || discards.length === 0) return null;
  return riichiDiscardIndex ?? discards.length - 1;
}

/** Stores the default riichi tile as an index, so that later discards do not move it. */
export function pinRiichiDiscard(opponent: Opponent): Opponent {
  return { ...opponent, riichiDiscardIndex: getRiichiDiscardIndex(opponent) };
}

/** Adds `tile` to `passedTiles`, which holds each kind once. */
export function markPassedTile(opponent: Opponent, tile: Tile): Opponent {
  const { passedTiles } = opponent;
  if (passedTiles.some((passedTile) => isSameKind(passedTile, tile))) return opponent;
  return { ...opponent, passedTiles: [...passedTiles, tile] };
}
