import { applyChanges, applyTurnChanges } from './apply-changes';
import { type OpponentPosition, type Seat, SEAT_BY_DEALER_POSITION } from '../../rules/seats';
import { type CallEvent, type CallKind, MAX_CALL_COUNT } from '../calls';
import type { HandAssumptions, HandStatus } from '../hand-assumptions';
import { countImpliedDiscards, hasOpenHand } from '../hand-phase';
import { isIntegerInRange } from '../input-ranges';
import { type ManualCounts, type Mode, TILE_COUNT_FIELDS } from '../manual-counts';
import { contradictsRiichi } from '../riichi';
import type { Situation } from '../situation';
import { countUnseenTiles, getMinUnseenTileCount } from '../unseen-tiles';
import { getDiscardCountRange } from '../wall';

/** Selects the `counts` source and keeps the tiles. Counts that continue from a hand are as open as it is. */
export function setCounts(situation: Situation, changes: Partial<ManualCounts>): Situation {
  const { source, counts, assumptions } = situation;
  const isOpen = source === 'hand' ? hasOpenHand(situation) : assumptions.isOpen;
  return applyChanges(situation, {
    source: 'counts',
    counts: { ...counts, ...changes },
    assumptions: { ...assumptions, isOpen },
  });
}

export function setMode(situation: Situation, mode: Mode): Situation {
  return setCounts(situation, { mode });
}

/** Sets `mode` and its tile count. Above the unseen tiles only a decrease applies, to resolve a conflict. */
export function setTileCount(situation: Situation, mode: Mode, tileCount: number): Situation {
  const field = TILE_COUNT_FIELDS[mode];
  if (tileCount > Math.max(countUnseenTiles(situation), situation.counts[field])) return situation;
  return setCounts(situation, { mode, [field]: tileCount });
}

/** `null` returns to Auto. Below the manual tile count only an increase applies, to resolve a conflict. */
export function setUnseenOverride(situation: Situation, unseenOverride: number | null): Situation {
  const minCount = Math.min(getMinUnseenTileCount(situation), countUnseenTiles(situation));
  if (unseenOverride !== null && unseenOverride < minCount) return situation;
  return applyChanges(situation, { unseenOverride });
}

/** Each step moves the manual unseen and wall counts by 4. A count below the pile detaches an unlinked hand. */
export function setDiscardCount(situation: Situation, discardCount: number): Situation {
  if (!isIntegerInRange(discardCount, getDiscardCountRange(situation))) return situation;
  const next = applyTurnChanges(situation, { discardCount });
  return discardCount < countImpliedDiscards(next) ? applyChanges(next, { isHandDetached: true }) : next;
}

export function setSeat(situation: Situation, seat: Seat): Situation {
  return applyChanges(situation, { seat });
}

export function markDealer(situation: Situation, position: OpponentPosition): Situation {
  return setSeat(situation, SEAT_BY_DEALER_POSITION[position]);
}

export function addCall(situation: Situation, call: Omit<CallEvent, 'discardCount'>): Situation {
  const { calls, discardCount } = situation;
  return applyChanges(situation, { calls: [...calls, { ...call, discardCount }] });
}

/** The limit that makes `addCall` reject a call of `kind`, or `null`. */
export function findAddCallLimit(situation: Situation, kind: CallKind): 'callCount' | 'kanCount' | null {
  if (situation.calls.length >= MAX_CALL_COUNT) return 'callCount';
  return addCall(situation, { id: '', kind, createdAt: '' }) === situation ? 'kanCount' : null;
}

export function removeCall(situation: Situation, id: string): Situation {
  return applyChanges(situation, { calls: situation.calls.filter((call) => call.id !== id) });
}

export function setAssumptions(situation: Situation, changes: Partial<HandAssumptions>): Situation {
  return applyChanges(situation, { assumptions: { ...situation.assumptions, ...changes } });
}

export function getHandStatus({
  riichi,
  assumptions,
}: Pick<Situation, 'riichi' | 'assumptions'>): HandStatus {
  if (riichi !== null) return 'riichi';
  return assumptions.isOpen ? 'open' : 'closed';
}

/** Rejects `riichi` if the linked hand is open or short of tenpai. */
export function setHandStatus(situation: Situation, status: HandStatus): Situation {
  if (status === 'riichi' && situation.source === 'hand' && contradictsRiichi(situation)) return situation;
  return applyChanges(situation, {
    riichi: status === 'riichi' ? (situation.riichi ?? { discardCount: null }) : null,
    assumptions: { ...situation.assumptions, isOpen: status === 'open' },
  });
}
