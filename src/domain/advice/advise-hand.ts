import { sortBy } from 'remeda';

import { scoreWinTypes } from './describe-candidate';
import type { HandAdvice, HandPlan } from './hand-advice';
import { createFoldPlan, createPushPlan } from './hand-plans';
import { getPlanUtility } from './plan';
import { UTILITY_TOLERANCE } from './search/candidate-starts';
import { createHandSearch, type HandSearch } from './search/hand-search';
import { searchCandidates } from './search/search-candidates';
import { selectVerdict } from './select-verdict';
import { listTileRisks } from './tile-risks';
import { isThreat } from '../danger/opponent-tenpai';
import { OPPONENT_POSITIONS } from '../rules/seats';
import type { ModelSettings } from '../settings/settings';
import { getHandPhase, isWinningHand } from '../situation/hand-phase';
import type { Situation } from '../situation/situation';

function describeWin(search: HandSearch): HandAdvice['win'] {
  const { hand, riichi } = search.situation;
  const winningTile = hand.concealedTiles.at(-1);
  if (winningTile === undefined || search.shanten >= 0 || !isWinningHand(search.situation)) return null;
  return { winningTile, ...scoreWinTypes(search, { hand, winningTile, isRiichi: riichi !== null }) };
}

/** Values tie if only floating-point error separates them or, with scores, a thousandth of a rank point. */
function roundUtility(plan: HandPlan): number {
  return Math.round(getPlanUtility(plan) / (plan.placement ? 1 : UTILITY_TOLERANCE));
}

/** Best first. In a tie, as when the place is decided, the likeliest win without a riichi leads. */
function rankPlans(plans: HandPlan[]): HandPlan[] {
  return sortBy(
    plans,
    [roundUtility, 'desc'],
    (plan) => plan.action === 'riichi',
    [(plan) => Math.fround(plan.winProbability), 'desc'],
    (plan) => plan.shanten,
    [(plan) => plan.liveTileCount, 'desc'],
  );
}

/** Every reasonable way to play the entered hand, best first. Ignores `situation.selectedPlan`. */
export function adviseHand(situation: Situation, settings: ModelSettings): HandAdvice {
  const isValueAssumed = situation.impliedMeldCount > 0;
  if (getHandPhase(situation) === 'incomplete') {
    const threatPositions = OPPONENT_POSITIONS.filter((position) => isThreat(situation, position));
    return {
      shanten: Infinity,
      plans: [],
      verdict: null,
      tileRisks: [],
      win: null,
      isValueAssumed,
      threatPositions,
    };
  }

  const search = createHandSearch(situation, settings);
  const { inputs, threatPositions } = search.model;
  const pushPlans = rankPlans(searchCandidates(search).map((start) => createPushPlan(search, start)));
  const foldPlan = inputs.isInRiichi ? null : createFoldPlan(search);
  const hasPresentDiscard = getHandPhase(situation) === 'discard';
  const [pushPlan] = pushPlans;
  return {
    shanten: search.shanten,
    plans: foldPlan ? rankPlans([...pushPlans, foldPlan]) : pushPlans,
    verdict: pushPlan
      ? selectVerdict({ pushPlan, foldPlan, hasThreat: threatPositions.length > 0, hasPresentDiscard })
      : null,
    tileRisks: listTileRisks(search),
    win: describeWin(search),
    isValueAssumed,
    threatPositions,
  };
}
