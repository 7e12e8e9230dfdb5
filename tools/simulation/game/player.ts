import type { Wind } from '@/domain/rules/seats';
import { findAcceptedTiles } from '@/domain/shanten/analyze-counts';
import type { Call } from '@/domain/situation/legal-calls';
import type { OpponentDiscard } from '@/domain/situation/opponents';
import { removeConcealedTiles } from '@/domain/tiles/edit-hand';
import { EMPTY_HAND, type Hand } from '@/domain/tiles/hand';
import { COPIES_PER_KIND, countCopies, sortTiles, type Tile } from '@/domain/tiles/tile';

import { ALL_KINDS, getCount } from '../tiles';

/** `riichi` and `folded` last until the round ends. */
export type PlayerStatus = 'pushing' | 'riichi' | 'folded';

/** `hand` holds the concealed tiles and melds only. The counts index them by `tileIndex`. */
type IndexedHand = { hand: Hand; concealedCounts: number[]; meldCounts: number[] };

export type Player = IndexedHand & {
  seat: Wind;
  status: PlayerStatus;
  /** The copies that this player cannot see, by `tileIndex`. */
  unseenCounts: number[];
  discards: OpponentDiscard[];
  /** The tile that the player has just called, until the discard that follows. */
  calledTile: Tile | null;
  riichiDiscardIndex: number | null;
  /** The player has not discarded since declaring riichi, and nobody has called. */
  isIppatsu: boolean;
  /** Opponents' discards since this player's last discard or, in riichi, since the declaration. */
  passedTiles: Tile[];
  /** `shanten` and `acceptedTileIndexes` describe the hand as of the last discard. */
  shanten: number;
  acceptedTileIndexes: number[];
};

export function indexHand(hand: Hand): IndexedHand {
  return {
    hand,
    concealedCounts: countCopies(hand.concealedTiles),
    meldCounts: countCopies(...hand.melds.map((meld) => meld.tiles)),
  };
}

export function createPlayer(seat: Wind, concealedTiles: Tile[]): Player {
  const indexedHand = indexHand({ ...EMPTY_HAND, concealedTiles });
  return {
    ...indexedHand,
    ...findAcceptedTiles(indexedHand.concealedCounts),
    seat,
    status: 'pushing',
    unseenCounts: indexedHand.concealedCounts.map((count) => COPIES_PER_KIND - count),
    discards: [],
    calledTile: null,
    riichiDiscardIndex: null,
    isIppatsu: false,
    passedTiles: [],
  };
}

export function listConcealedKinds(player: Player): number[] {
  return ALL_KINDS.filter((tileIndex) => getCount(player.concealedCounts, tileIndex) > 0);
}

/** The copies of `tileIndexes` that `player` cannot see. */
export function countLiveTiles(player: Player, tileIndexes: readonly number[]): number {
  return tileIndexes.reduce((sum, tileIndex) => sum + getCount(player.unseenCounts, tileIndex), 0);
}

/** The simulation has no kans, so every meld is a call. */
export function countCalls(player: Player): number {
  return player.hand.melds.length;
}

export function addCalledMeld(hand: Hand, { kind, calledTile, handTiles }: Call): Hand {
  const meld = { kind, tiles: sortTiles([calledTile, ...handTiles]) };
  return { ...removeConcealedTiles(hand, handTiles), melds: [...hand.melds, meld] };
}
