import { firstBy } from 'remeda';

import { evaluateCall } from '@/domain/advice/advise-calls';
import { adviseHand } from '@/domain/advice/advise-hand';
import type { HandPlan } from '@/domain/advice/hand-advice';
import { TURN_OFFSETS } from '@/domain/rules/seats';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { type Call, listLegalCalls } from '@/domain/situation/legal-calls';
import type { Situation } from '@/domain/situation/situation';
import { isSameKind } from '@/domain/tiles/tile';

import { type CallOffer, listPossibleCalls } from '../game/choose-call';
import { describeDiscard } from '../game/choose-discard';
import { observeTable } from '../game/observe-table';
import type { Player } from '../game/player';
import type { Strategy } from '../game/strategy';
import type { Table } from '../game/table';
import { LIVE_WALL_SIZE } from '../tiles';

/** The decision of `adviseCalls`, without evaluating the calls on tiles that are not offered. */
function chooseAdvisedCall(table: Table, player: Player, offer: CallOffer): Call | null {
  if (listPossibleCalls(player, offer).length === 0) return null;

  // The app counts the wall as of the player's last turn, before the opponents' draws since then.
  const wallOverride = Math.min(table.liveWall.length + TURN_OFFSETS[offer.position], LIVE_WALL_SIZE);
  const observed = observeTable(table, player);
  const situation = { ...observed, round: { ...observed.round, wallOverride } };

  const ratedCalls = listLegalCalls(situation)
    .filter(
      ({ kind, calledTile, positions }) =>
        kind !== 'openKan' && isSameKind(calledTile, offer.tile) && positions.includes(offer.position),
    )
    .map((call) => {
      const plan = evaluateCall(situation, { ...call, positions: [offer.position] }, DEFAULT_SETTINGS);
      return { ...call, marginPoints: plan.marginPoints };
    });
  const bestCall = firstBy(ratedCalls, [({ marginPoints }) => marginPoints, 'desc']);
  if (bestCall === undefined || bestCall.marginPoints <= 0) return null;
  return { kind: bestCall.kind, calledTile: offer.tile, handTiles: bestCall.handTiles };
}

/** Plays the app's best plan and makes each call that it rates above passing. */
export function createAdvisedStrategy(
  onPlanChosen: (plan: HandPlan, situation: Situation) => void,
): Strategy {
  return {
    chooseCall: chooseAdvisedCall,
    chooseDiscard: (table, player) => {
      const situation = observeTable(table, player);
      // Fold names no tile against a threat that has not discarded yet.
      const plan = adviseHand(situation, DEFAULT_SETTINGS).plans.find(
        ({ discardTile }) => discardTile !== null,
      );
      if (!plan?.discardTile) throw new Error('adviseHand returned no plan with a discardTile');

      onPlanChosen(plan, situation);
      return describeDiscard(player, plan.discardTile, plan.action === 'riichi' ? 'riichi' : 'pushing');
    },
  };
}
