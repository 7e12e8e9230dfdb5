import type { HandPlan } from './hand-advice';
import { createPushPlans } from './hand-plans';
import { createCandidate } from './search/candidates';
import { createHandSearch } from './search/hand-search';
import type { ModelSettings } from '../settings/settings';
import { listLegalDiscards } from '../situation/legal-discards';
import type { Situation } from '../situation/situation';
import type { Discard } from '../situation/turn-history';

/**
 * The pushing plan of any legal discard, also one that `adviseHand` does not list. A riichi that the search
 * rules out is valued as dama.
 */
export function evaluateDiscard(
  situation: Situation,
  { tile, declaresRiichi }: Discard,
  settings: ModelSettings,
): HandPlan {
  const search = listLegalDiscards(situation).includes(tile) ? createHandSearch(situation, settings) : null;
  const plans = search ? createPushPlans(search, [createCandidate(search, tile)]) : [];
  const plan = plans.find(({ action }) => (action === 'riichi') === declaresRiichi) ?? plans[0];
  if (plan === undefined) throw new RangeError(`discard.tile must be a legal discard, received "${tile}"`);
  return plan;
}
