import { clamp, isDeepEqual, isEmpty, pickBy } from 'remeda';

import { DEFAULT_HAND_ASSUMPTIONS } from '../hand-assumptions';
import { INPUT_RANGES } from '../input-ranges';
import { settleRiichiDeposits } from '../scores';
import type { Situation } from '../situation';
import { estimateUnseenTiles, getMinUnseenTileCount } from '../unseen-tiles';
import { findInputError } from '../validate-situation';
import { estimateWallTiles } from '../wall';

/** `next` with the fields that depend on a changed riichi or discard count updated. */
function updateDependentFields(previous: Situation, next: Situation): Situation {
  const { discardCount, riichi, assumptions } = next;
  const round = settleRiichiDeposits(previous, next);
  if (discardCount === previous.discardCount) return { ...next, round };
  return {
    ...next,
    round,
    riichi: (riichi?.discardCount ?? 0) > discardCount ? { discardCount: null } : riichi,
    // Another turn has another tile to discard.
    assumptions: { ...assumptions, discardClass: DEFAULT_HAND_ASSUMPTIONS.discardClass },
  };
}

/**
 * The last step of every command. Returns `situation` itself if `changes` are invalid or change nothing;
 * otherwise each unchanged field keeps its identity.
 */
export function applyChanges(situation: Situation, changes: Partial<Situation>): Situation {
  const next = updateDependentFields(situation, { ...situation, ...changes });
  const changedFields = pickBy(next, (value, field) => !isDeepEqual(value, situation[field]));
  if (isEmpty(changedFields) || findInputError(situation, next) !== null) return situation;
  return { ...situation, ...changedFields };
}

/** Like `applyChanges`, for a change of turn: manual counts move as far as their automatic values do. */
export function applyTurnChanges(situation: Situation, changes: Partial<Situation>): Situation {
  const next = { ...situation, ...changes };
  const { unseenOverride, round } = next;
  const unseenChange = estimateUnseenTiles(next) - estimateUnseenTiles(situation);
  const wallChange = estimateWallTiles(next) - estimateWallTiles(situation);

  if (unseenOverride !== null) {
    const min = Math.min(unseenOverride, getMinUnseenTileCount(next));
    next.unseenOverride = clamp(unseenOverride + unseenChange, { ...INPUT_RANGES.unseenOverride, min });
  }
  if (round.wallOverride !== null) {
    next.round = {
      ...round,
      wallOverride: clamp(round.wallOverride + wallChange, INPUT_RANGES.wallOverride),
    };
  }
  return applyChanges(situation, next);
}
