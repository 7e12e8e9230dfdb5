import { differenceWith, isDeepEqual, mapValues } from 'remeda';

import { applyChanges } from './apply-changes';
import {
  type HandArea,
  removeConcealedTiles,
  removeHandEntry,
  type TileArea,
  toggleCalledDiscard,
} from '../../tiles/edit-hand';
import {
  countHandTiles,
  countImpliedMelds,
  EMPTY_HAND,
  type Hand,
  MAX_HAND_TILE_COUNT,
  TILES_PER_SET,
} from '../../tiles/hand';
import { createMeld, type MeldDescription } from '../../tiles/meld';
import { isSameKind, type Tile } from '../../tiles/tile';
import { findHandError } from '../../tiles/validate-hand';
import { countImpliedDiscards, getHandPhase } from '../hand-phase';
import { DEFAULT_OPPONENT } from '../opponents';
import { contradictsRiichi } from '../riichi';
import type { PlanKey, Situation } from '../situation';

/** `situation` with the source, the discard count and the riichi made to agree with its hand. */
function reconcileWithHand(situation: Situation): Situation {
  return {
    ...situation,
    source: getHandPhase(situation) === 'incomplete' ? 'counts' : 'hand',
    isHandDetached: false,
    discardCount: Math.max(situation.discardCount, countImpliedDiscards(situation)),
    riichi: situation.riichi && !contradictsRiichi(situation) ? situation.riichi : null,
  };
}

/** Implied melds last until the hand is empty, or has too many tiles for them. */
function countRemainingImpliedMelds(hand: Hand, impliedMeldCount: number): number {
  const isPossible =
    countHandTiles(hand) > 0 && countHandTiles(hand, impliedMeldCount) <= MAX_HAND_TILE_COUNT;
  return isPossible ? impliedMeldCount : 0;
}

/** Replaces the hand without playing a turn, so manual counts and the selected plan stay. */
function editHand(
  situation: Situation,
  hand: Hand,
  impliedMeldCount = situation.impliedMeldCount,
): Situation {
  if (findHandError(hand) !== null) return situation;
  const hasSameTiles =
    isDeepEqual(hand.concealedTiles, situation.hand.concealedTiles) &&
    isDeepEqual(hand.melds, situation.hand.melds);
  // A count that only reflects the pile also follows it down.
  const isCountImplied = situation.discardCount === countImpliedDiscards(situation);
  const edited = reconcileWithHand({
    ...situation,
    hand,
    impliedMeldCount: countRemainingImpliedMelds(hand, impliedMeldCount),
    pendingStep: hasSameTiles ? situation.pendingStep : null,
    discardCount: isCountImplied ? 0 : situation.discardCount,
  });
  return applyChanges(situation, edited);
}

/** Selects the `hand` source if the hand is whole. */
export function linkHand(situation: Situation): Situation {
  return applyChanges(situation, reconcileWithHand(situation));
}

/** `null` selects the best plan. Also links the hand. */
export function selectPlan(situation: Situation, plan: PlanKey | null): Situation {
  const selectedPlan = plan && { action: plan.action, discardTile: plan.discardTile };
  return applyChanges(linkHand(situation), { selectedPlan });
}

export function addHandTile(situation: Situation, area: TileArea, tile: Tile): Situation {
  const { hand } = situation;
  return editHand(situation, { ...hand, [area]: [...hand[area], tile] });
}

/** Whether a meld fits beside the concealed tiles, or replaces an implied meld. */
export function canAppendMeld({
  hand,
  impliedMeldCount,
}: Pick<Situation, 'hand' | 'impliedMeldCount'>): boolean {
  return impliedMeldCount > 0 || countHandTiles(hand) + TILES_PER_SET <= MAX_HAND_TILE_COUNT;
}

/** The meld replaces an implied meld, if there is one. In a full hand, it replaces its concealed tiles. */
export function addHandMeld(situation: Situation, description: MeldDescription): Situation {
  const { hand, impliedMeldCount } = situation;
  const meld = createMeld(description);
  if (meld === null) return situation;
  const extendedHand = { ...hand, melds: [...hand.melds, meld] };
  if (canAppendMeld(situation)) return editHand(situation, extendedHand, Math.max(0, impliedMeldCount - 1));

  const regroupedHand = removeConcealedTiles(extendedHand, meld.tiles);
  return countHandTiles(regroupedHand) > countHandTiles(hand)
    ? situation
    : editHand(situation, regroupedHand);
}

/** Removes the entry at `index` of `hand[area]`. A kind that leaves the pile is no longer marked as passed. */
export function removeFromHand(situation: Situation, area: HandArea, index: number): Situation {
  const { hand } = situation;
  if (!(index in hand[area])) return situation;
  const edited = editHand(situation, removeHandEntry(hand, area, index));

  const removedDiscards = differenceWith(hand.discardedTiles, edited.hand.discardedTiles, isSameKind);
  return applyChanges(edited, {
    opponents: mapValues(edited.opponents, (opponent) => ({
      ...opponent,
      passedTiles: differenceWith(opponent.passedTiles, removedDiscards, isSameKind),
    })),
  });
}

/** Marks the player's discard at `index` as called by an opponent, or removes that mark. */
export function toggleOwnDiscardCalled(situation: Situation, index: number): Situation {
  return editHand(situation, toggleCalledDiscard(situation.hand, index));
}

/** Replaces the concealed tiles and melds. A short hand of 3n + 1 or 3n + 2 tiles implies melds. */
export function replaceHand(situation: Situation, { concealedTiles, melds }: Hand): Situation {
  const hand = { ...situation.hand, concealedTiles, melds };
  return editHand(situation, hand, countImpliedMelds(hand));
}

/** Removes every tile outside the player's concealed tiles and melds. Opponents keep their states. */
export function clearOtherTiles(situation: Situation): Situation {
  const { concealedTiles, melds } = situation.hand;
  const cleared = applyChanges(situation, {
    opponents: mapValues(situation.opponents, ({ state }) => ({ ...DEFAULT_OPPONENT, state })),
    round: { ...situation.round, doraIndicators: [] },
  });
  return editHand(cleared, { ...EMPTY_HAND, concealedTiles, melds });
}

/** Whether `clearOtherTiles` would remove a tile. */
export function hasOtherTiles({ hand, opponents, round }: Situation): boolean {
  const opponentAreas = Object.values(opponents).flatMap(({ discards, passedTiles, melds }) => [
    discards,
    passedTiles,
    melds,
  ]);
  return [hand.discardedTiles, hand.seenTiles, round.doraIndicators, ...opponentAreas].some(
    (area) => area.length > 0,
  );
}

/** Removes every tile of the table, and with the hand its riichi and selected plan. */
export function clearTiles(situation: Situation): Situation {
  return applyChanges(clearOtherTiles(editHand(situation, EMPTY_HAND)), { riichi: null, selectedPlan: null });
}
