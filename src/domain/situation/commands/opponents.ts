import { applyChanges } from './apply-changes';
import { type OpponentPosition, TABLE_POSITIONS, type TablePosition, TURN_OFFSETS } from '../../rules/seats';
import { toggleCalledDiscard } from '../../tiles/edit-hand';
import type { Meld } from '../../tiles/hand';
import { createMeld, type MeldDescription } from '../../tiles/meld';
import type { Tile } from '../../tiles/tile';
import { markPassedTile, type Opponent, type OpponentState } from '../opponents';
import type { Situation } from '../situation';

export type OpponentArea = 'discards' | 'passedTiles' | 'melds';

/** Not validated. */
function mergeOpponent(
  situation: Situation,
  position: OpponentPosition,
  changes: Partial<Opponent>,
): Situation {
  const { opponents } = situation;
  return { ...situation, opponents: { ...opponents, [position]: { ...opponents[position], ...changes } } };
}

function updateOpponent(
  situation: Situation,
  position: OpponentPosition,
  changes: Partial<Opponent>,
): Situation {
  return applyChanges(situation, mergeOpponent(situation, position, changes));
}

/** Leaving riichi removes the riichi tile and the passed tiles, which are safe only against a locked hand. */
export function setOpponentState(
  situation: Situation,
  position: OpponentPosition,
  state: OpponentState,
): Situation {
  const leavesRiichi = situation.opponents[position].state === 'riichi' && state !== 'riichi';
  const changes = leavesRiichi ? { state, riichiDiscardIndex: null, passedTiles: [] } : { state };
  return updateOpponent(situation, position, changes);
}

export function addOpponentDiscard(situation: Situation, position: OpponentPosition, tile: Tile): Situation {
  const { discards } = situation.opponents[position];
  return updateOpponent(situation, position, { discards: [...discards, { tile, isCalled: false }] });
}

/** Marks the discard at `index` as the riichi tile, which puts the opponent in riichi. */
export function setRiichiDiscard(situation: Situation, position: OpponentPosition, index: number): Situation {
  return updateOpponent(situation, position, { state: 'riichi', riichiDiscardIndex: index });
}

function toggleCalled({ discards }: Opponent, index: number): Pick<Opponent, 'discards'> {
  return {
    discards: discards.map((discard, otherIndex) =>
      otherIndex === index ? { ...discard, isCalled: !discard.isCalled } : discard,
    ),
  };
}

export function toggleOpponentDiscardCalled(
  situation: Situation,
  position: OpponentPosition,
  index: number,
): Situation {
  return updateOpponent(situation, position, toggleCalled(situation.opponents[position], index));
}

export function addPassedTile(situation: Situation, position: OpponentPosition, tile: Tile): Situation {
  return updateOpponent(situation, position, markPassedTile(situation.opponents[position], tile));
}

/** `situation` with the last discard at `discarder` marked as called, or `null` if `meld` cannot hold it. */
function markLastDiscardCalled(situation: Situation, discarder: TablePosition, meld: Meld): Situation | null {
  if (discarder === 'player') {
    const { hand } = situation;
    const index = hand.discardedTiles.length - 1;
    const tile = hand.discardedTiles[index];
    if (!tile || hand.calledDiscardIndexes?.includes(index) || !meld.tiles.includes(tile)) return null;
    return { ...situation, hand: toggleCalledDiscard(hand, index) };
  }
  const opponent = situation.opponents[discarder];
  const discard = opponent.discards.at(-1);
  if (!discard || discard.isCalled || !meld.tiles.includes(discard.tile)) return null;
  return mergeOpponent(situation, discarder, toggleCalled(opponent, opponent.discards.length - 1));
}

function listPossibleDiscarders(caller: OpponentPosition, { kind }: Meld): TablePosition[] {
  if (kind === 'closedKan') return [];
  return TABLE_POSITIONS.filter((position) =>
    kind === 'chi' ? TURN_OFFSETS[position] === TURN_OFFSETS[caller] - 1 : position !== caller,
  );
}

/** If another pile ends with a tile of the meld, that discard is marked as called, so that it counts once. */
export function addOpponentMeld(
  situation: Situation,
  position: OpponentPosition,
  description: MeldDescription,
): Situation {
  const meld = createMeld(description);
  if (meld === null) return situation;
  const marked = listPossibleDiscarders(position, meld)
    .map((discarder) => markLastDiscardCalled(situation, discarder, meld))
    .find((candidate) => candidate !== null);
  const melds = [...situation.opponents[position].melds, meld];
  return applyChanges(situation, mergeOpponent(marked ?? situation, position, { melds }));
}

/** Removes the entry at `index` of `area`. The riichi mark stays on its tile, or returns to the default. */
export function removeFromOpponent(
  situation: Situation,
  position: OpponentPosition,
  area: OpponentArea,
  index: number,
): Situation {
  const opponent = situation.opponents[position];
  if (!(index in opponent[area])) return situation;
  const changes: Partial<Opponent> = {
    [area]: opponent[area].filter((_entry, otherIndex) => otherIndex !== index),
  };

  const riichiIndex = opponent.riichiDiscardIndex;
  if (area === 'discards' && riichiIndex !== null && index <= riichiIndex) {
    changes.riichiDiscardIndex = index === riichiIndex ? null : riichiIndex - 1;
  }
  return updateOpponent(situation, position, changes);
}
