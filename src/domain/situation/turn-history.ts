import type { Situation } from './situation';
import type { Tile } from '../tiles/tile';

export type Discard = { tile: Tile; declaresRiichi: boolean };

/** A discard that the player played, with the situation as it was known just before it. */
export type PlayedTurn = { situation: Situation; discard: Discard };
