import { sortBy } from 'remeda';

import { adviseHand } from './advise-hand';
import { getMarginPoints } from './compare-plans';
import type { HandPlan } from './hand-advice';
import type { ModelSettings } from '../settings/settings';
import { linkHand } from '../situation/commands/hand-edits';
import { makeCall } from '../situation/commands/turns';
import { type LegalCall, listLegalCalls } from '../situation/legal-calls';
import type { Situation } from '../situation/situation';

/** `marginPoints` is the value of `plan`, the best one after the call, less that of passing. */
export type CallAdvice = LegalCall & { plan: HandPlan; marginPoints: number };

/** The best pushing plan after a chi or pon, taken from the first of `call.positions`. */
export function evaluateCall(situation: Situation, call: LegalCall, settings: ModelSettings): HandPlan {
  const calledSituation = makeCall(situation, call, call.positions[0] ?? 'left');
  const plans = calledSituation === situation ? [] : adviseHand(calledSituation, settings).plans;
  const plan = plans.find(({ action }) => action !== 'fold');
  if (plan === undefined)
    throw new RangeError(`call must be legal, received ${call.kind} on ${call.calledTile}`);
  return plan;
}

/** Each legal chi and pon against passing, best first. `passPlan` is `null` for an incomplete hand. */
export function adviseCalls(
  situation: Situation,
  settings: ModelSettings,
): { passPlan: HandPlan | null; calls: CallAdvice[] } {
  const [passPlan] = adviseHand(situation, settings).plans;
  if (passPlan === undefined) return { passPlan: null, calls: [] };

  const calls = listLegalCalls(linkHand(situation))
    .filter(({ kind }) => kind !== 'openKan')
    .map((call) => {
      const plan = evaluateCall(situation, call, settings);
      return { ...call, plan, marginPoints: getMarginPoints(plan, passPlan) };
    });
  return { passPlan, calls: sortBy(calls, [({ marginPoints }) => marginPoints, 'desc']) };
}
