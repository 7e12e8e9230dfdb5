import type { OpponentPosition } from '@/domain/rules/seats';
import { addHandMeld, addHandTile, removeFromHand } from '@/domain/situation/commands/hand-edits';
import {
  addOpponentDiscard,
  addOpponentMeld,
  addPassedTile,
  type OpponentArea,
  removeFromOpponent,
} from '@/domain/situation/commands/opponents';
import type { Situation } from '@/domain/situation/situation';
import type { HandArea } from '@/domain/tiles/edit-hand';
import type { MeldDescription } from '@/domain/tiles/meld';

export type OpponentTarget = { owner: OpponentPosition; area: OpponentArea };

/** One list of tiles or melds in a `Situation`. */
export type TileTarget = { owner: 'player'; area: HandArea } | OpponentTarget;

export const HAND_TARGET: TileTarget = { owner: 'player', area: 'concealedTiles' };

/** Appends the meld of `entry` to a list of melds, and its `tile` to any other list. */
export function addToTarget(
  situation: Situation,
  { owner, area }: TileTarget,
  entry: MeldDescription,
): Situation {
  if (owner === 'player') {
    return area === 'melds' ? addHandMeld(situation, entry) : addHandTile(situation, area, entry.tile);
  }
  if (area === 'melds') return addOpponentMeld(situation, owner, entry);
  return (area === 'discards' ? addOpponentDiscard : addPassedTile)(situation, owner, entry.tile);
}

export function removeFromTarget(
  situation: Situation,
  { owner, area }: TileTarget,
  index: number,
): Situation {
  if (owner === 'player') return removeFromHand(situation, area, index);
  return removeFromOpponent(situation, owner, area, index);
}

export function countTargetEntries(situation: Situation, { owner, area }: TileTarget): number {
  return (owner === 'player' ? situation.hand[area] : situation.opponents[owner][area]).length;
}
