import { isDeepEqual, mapValues } from 'remeda';

import { applyTurnChanges } from './apply-changes';
import { linkHand } from './hand-edits';
import type { OpponentPosition } from '../../rules/seats';
import { removeConcealedTiles } from '../../tiles/edit-hand';
import { isSameKind, sortTiles, type Tile } from '../../tiles/tile';
import { getHandPhase, isWinningHand } from '../hand-phase';
import {
  applyCall,
  applyOwnKan,
  type Call,
  findOfferedDiscard,
  listLegalCalls,
  listOwnKans,
  type OwnKan,
} from '../legal-calls';
import { listLegalDiscards } from '../legal-discards';
import { markPassedTile, type Opponent, pinRiichiDiscard } from '../opponents';
import { contradictsRiichi } from '../riichi';
import type { Situation } from '../situation';
import type { Discard } from '../turn-history';

/** Links the hand and applies the changes that `getChanges` derives from it; `null` rejects the step. */
function playStep(
  situation: Situation,
  getChanges: (linked: Situation) => Partial<Situation> | null,
): Situation {
  const linked = linkHand(situation);
  const changes = getChanges(linked);
  const next = changes === null ? linked : applyTurnChanges(linked, { ...changes, selectedPlan: null });
  return next === linked ? situation : next;
}

/** Adds the 14th tile and advances the discard count, unless it is the replacement draw of a kan. */
export function drawTile(situation: Situation, tile: Tile): Situation {
  if (getHandPhase(situation) !== 'draw') return situation;
  return playStep(situation, ({ hand, discardCount, pendingStep }) => ({
    hand: { ...hand, concealedTiles: [...hand.concealedTiles, tile] },
    discardCount: pendingStep?.kind === 'replacementDraw' ? discardCount : discardCount + 1,
    pendingStep: null,
  }));
}

/** Moves `tile` to the pile. It becomes safe against each opponent who is in riichi now. */
export function discardTile(situation: Situation, { tile, declaresRiichi }: Discard): Situation {
  return playStep(situation, (linked) => {
    if (!listLegalDiscards(linked).includes(tile)) return null;
    const hand = {
      ...removeConcealedTiles(linked.hand, [tile]),
      discardedTiles: [...linked.hand.discardedTiles, tile],
    };
    if (declaresRiichi && contradictsRiichi({ ...linked, hand })) return null;
    return {
      hand,
      pendingStep: null,
      riichi: linked.riichi ?? (declaresRiichi ? { discardCount: linked.discardCount } : null),
      opponents: mapValues(linked.opponents, (opponent) =>
        opponent.state === 'riichi' ? markPassedTile(pinRiichiDiscard(opponent), tile) : opponent,
      ),
    };
  });
}

/** The drawn tile of a riichi hand, if it neither wins nor allows a kan; otherwise `null`. */
export function findForcedDiscard(situation: Situation): Discard | null {
  if (situation.riichi === null || isWinningHand(situation) || listOwnKans(situation).length > 0) return null;
  const [tile, ...otherTiles] = listLegalDiscards(situation);
  return tile && otherTiles.length === 0 ? { tile, declaresRiichi: false } : null;
}

/** Ends the pile with `tile` as a called discard. An empty pile stays empty, which means "not entered". */
function recordCalledDiscard(opponent: Opponent, tile: Tile): Opponent {
  const { discards } = opponent;
  if (discards.length === 0) return opponent;
  const earlierDiscards = findOfferedDiscard(opponent, tile) ? discards.slice(0, -1) : discards;
  return { ...pinRiichiDiscard(opponent), discards: [...earlierDiscards, { tile, isCalled: true }] };
}

function isLegalCall(situation: Situation, call: Call, position: OpponentPosition): boolean {
  return listLegalCalls(situation).some(
    ({ kind, calledTile, handTiles, positions }) =>
      kind === call.kind &&
      isSameKind(calledTile, call.calledTile) &&
      isDeepEqual(handTiles, sortTiles(call.handTiles)) &&
      positions.includes(position),
  );
}

/**
 * Makes a chi, pon or open kan on the discard of the opponent at `position`, which starts the player's next
 * turn. If that discard is already entered, it decides whether the called tile is red.
 */
export function makeCall(situation: Situation, call: Call, position: OpponentPosition): Situation {
  return playStep(situation, (linked) => {
    if (!isLegalCall(linked, call, position)) return null;
    const { hand, opponents, discardCount } = linked;
    const calledTile = findOfferedDiscard(opponents[position], call.calledTile) ?? call.calledTile;
    return {
      hand: applyCall(hand, { ...call, calledTile }, position),
      discardCount: discardCount + 1,
      pendingStep:
        call.kind === 'openKan' ? { kind: 'replacementDraw' } : { kind: 'discardAfterCall', calledTile },
      opponents: { ...opponents, [position]: recordCalledDiscard(opponents[position], calledTile) },
    };
  });
}

/** Declares a closed or added kan. The next `drawTile` is its replacement draw. */
export function declareKan(situation: Situation, kan: OwnKan): Situation {
  return playStep(situation, (linked) => {
    if (!listOwnKans(linked).some((legalKan) => isDeepEqual(legalKan, kan))) return null;
    return { hand: applyOwnKan(linked.hand, kan), pendingStep: { kind: 'replacementDraw' } };
  });
}
