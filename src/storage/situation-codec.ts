import { fromKeys } from 'remeda';

import type { Opponent } from '@/domain/situation/opponents';
import type { Situation } from '@/domain/situation/situation';
import { ALL_TILES } from '@/domain/tiles/tile';

import type { StoredOpponent, StoredSituation } from './schemas/version-2-situation';

/** Shared between piles, because a full saved list has about 100,000 discards. */
const UNCALLED_DISCARDS = fromKeys(ALL_TILES, (tile) => ({ tile, isCalled: false }));

function encodeOpponent({
  state,
  discards,
  riichiDiscardIndex,
  passedTiles,
  melds,
}: Opponent): StoredOpponent {
  return {
    state,
    discardedTiles: discards.map(({ tile }) => tile),
    calledDiscardIndexes: discards.flatMap(({ isCalled }, index) => (isCalled ? [index] : [])),
    riichiDiscardIndex,
    passedTiles,
    melds,
  };
}

function decodeOpponent(opponent: StoredOpponent): Opponent {
  const { state, discardedTiles, calledDiscardIndexes, riichiDiscardIndex, passedTiles, melds } = opponent;
  const discards = discardedTiles.map((tile, index) =>
    calledDiscardIndexes.includes(index) ? { tile, isCalled: true } : UNCALLED_DISCARDS[tile],
  );
  return { state, discards, riichiDiscardIndex, passedTiles, melds };
}

export function encodeSituation(situation: Situation): StoredSituation {
  const { left, across, right } = situation.opponents;
  return {
    ...situation,
    // A patch cannot remove a key, so the stored hand always has this one.
    hand: { ...situation.hand, calledDiscardIndexes: situation.hand.calledDiscardIndexes ?? [] },
    opponents: { left: encodeOpponent(left), across: encodeOpponent(across), right: encodeOpponent(right) },
  };
}

export function decodeSituation(situation: StoredSituation): Situation {
  const { left, across, right } = situation.opponents;
  const { concealedTiles, melds, discardedTiles, seenTiles, calledDiscardIndexes } = situation.hand;
  return {
    ...situation,
    hand:
      calledDiscardIndexes.length > 0 ? situation.hand : { concealedTiles, melds, discardedTiles, seenTiles },
    opponents: { left: decodeOpponent(left), across: decodeOpponent(across), right: decodeOpponent(right) },
  };
}
