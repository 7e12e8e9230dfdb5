import type { HandPlan } from './hand-advice';
import { createPushPlan } from './hand-plans';
import { createCandidate } from './search/candidates';
import { createHandSearch } from './search/hand-search';
import { searchCandidates } from './search/search-candidates';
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
  if (!listLegalDiscards(situation).includes(tile)) {
    throw new RangeError(`discard.tile must be a legal discard, received "${tile}"`);
  }
  const search = createHandSearch(situation, settings);
  const start = searchCandidates(search, [createCandidate(search, tile)]).reduce((selected, other) =>
    other.node.isRiichi === declaresRiichi ? other : selected,
  );
  return createPushPlan(search, start);
}
