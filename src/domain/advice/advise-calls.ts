import { sortBy } from 'remeda';

import type { HandPlan } from './hand-advice';
import { createPushPlan } from './hand-plans';
import type { CandidateStart } from './search/candidate-starts';
import { createHandSearch, type HandSearch } from './search/hand-search';
import { searchCandidates } from './search/search-candidates';
import { solveNode } from '../round-model/induction';
import type { OpponentPosition } from '../rules/seats';
import type { ModelSettings } from '../settings/settings';
import { addHandTile, linkHand } from '../situation/commands/hand-edits';
import { makeCall } from '../situation/commands/turns';
import { findOfferedDiscard, type LegalCall, listLegalCalls } from '../situation/legal-calls';
import type { Situation } from '../situation/situation';

/** The best pushing plan after a call. `marginPoints` is its value less that of letting the tile pass. */
export type CallPlan = HandPlan & { marginPoints: number };

export type CallAdvice = LegalCall & { plan: HandPlan; marginPoints: number };

function findBestStart(search: HandSearch): CandidateStart {
  return searchCandidates(search).reduce((best, start) => (start.utility > best.utility ? start : best));
}

/** The opponent whose last entered discard is the tile of `call`, if any. */
function findOfferingPosition({ opponents }: Situation, call: LegalCall): OpponentPosition | undefined {
  return call.positions.find((position) => findOfferedDiscard(opponents[position], call.calledTile));
}

/** A tile that passes can no longer be drawn. As after a call, the player's turn comes next. */
function calculatePassUtility(situation: Situation, call: LegalCall, settings: ModelSettings): number {
  const isEntered = findOfferingPosition(situation, call) !== undefined;
  const search = createHandSearch(
    isEntered ? situation : addHandTile(situation, 'seenTiles', call.calledTile),
    settings,
  );
  return solveNode(search.induction, findBestStart(search).node).nextDrawUtility;
}

/** `call` must be a legal chi or pon. With valid scores, the margin is 1,000 × that in rank points. */
export function evaluateCall(situation: Situation, call: LegalCall, settings: ModelSettings): CallPlan {
  const position = findOfferingPosition(situation, call) ?? call.positions[0];
  const calledSituation =
    position && call.kind !== 'openKan' ? makeCall(situation, call, position) : situation;
  if (calledSituation === situation) {
    throw new RangeError(`call must be a legal chi or pon, received ${call.kind} on ${call.calledTile}`);
  }

  const search = createHandSearch(calledSituation, settings);
  const start = findBestStart(search);
  return {
    ...createPushPlan(search, start),
    marginPoints: start.utility - calculatePassUtility(situation, call, settings),
  };
}

/** Each legal chi and pon of a 13-tile hand against passing, best first. */
export function adviseCalls(situation: Situation, settings: ModelSettings): { calls: CallAdvice[] } {
  const calls = listLegalCalls(linkHand(situation))
    .filter(({ kind }) => kind !== 'openKan')
    .map((call) => {
      const { marginPoints, ...plan } = evaluateCall(situation, call, settings);
      return { ...call, plan, marginPoints };
    });
  return { calls: sortBy(calls, [({ marginPoints }) => marginPoints, 'desc']) };
}
