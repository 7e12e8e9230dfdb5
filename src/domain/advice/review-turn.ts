import { sumBy } from 'remeda';

import { adviseHand } from './advise-hand';
import { getMarginPoints, isEquallyGood } from './compare-plans';
import { evaluateDiscard } from './evaluate-discard';
import type { HandAdvice, HandPlan, TileRisk } from './hand-advice';
import type { OpponentPosition } from '../rules/seats';
import type { ModelSettings } from '../settings/settings';
import type { PlayedTurn } from '../situation/turn-history';

export type TurnReview = {
  playedPlan: HandPlan;
  bestPlan: HandPlan;
  /** The value of `bestPlan` less that of `playedPlan`; never negative. */
  lostPoints: number;
  /** `playedPlan` is the best plan or equally good. */
  isBest: boolean;
  /** Of pushing to the end with the hand that the discard left. */
  winProbability: number;
  threatPositions: OpponentPosition[];
};

function findPlayedPushPlan(
  { situation, discard }: PlayedTurn,
  settings: ModelSettings,
  { plans }: HandAdvice,
): HandPlan {
  const isRiichi = discard.declaresRiichi || situation.riichi !== null;
  const listedPlan = plans.find(
    ({ action, discardTile }) =>
      discardTile === discard.tile && action !== 'fold' && (action === 'riichi') === isRiichi,
  );
  return listedPlan ?? evaluateDiscard(situation, discard, settings);
}

function isSafestAgainstThreats(
  { discardTile }: HandPlan,
  { tileRisks, threatPositions }: HandAdvice,
): boolean {
  const getThreatRisk = ({ byOpponent }: TileRisk) =>
    sumBy(threatPositions, (position) => byOpponent[position].dealInProbability);
  const minRisk = Math.min(...tileRisks.map(getThreatRisk));
  return tileRisks.some((risk) => risk.tile === discardTile && getThreatRisk(risk) === minRisk);
}

/** The safest discard counts as a fold if that is worth more, or as much for a hand that it breaks up. */
function interpretDiscard(pushPlan: HandPlan, advice: HandAdvice): HandPlan {
  const { plans, shanten, threatPositions } = advice;
  const foldPlan = plans.find(({ action }) => action === 'fold');
  if (foldPlan === undefined || threatPositions.length === 0) return pushPlan;
  if (pushPlan.action === 'riichi' || !isSafestAgainstThreats(pushPlan, advice)) return pushPlan;

  const isFold =
    pushPlan.shanten > shanten ? isEquallyGood(foldPlan, pushPlan) : getMarginPoints(foldPlan, pushPlan) >= 0;
  return isFold ? { ...foldPlan, discardTile: pushPlan.discardTile, shanten: pushPlan.shanten } : pushPlan;
}

/** Judges a discard on the situation before it. `advice` must be that of `playedTurn.situation`. */
export function reviewTurn(
  playedTurn: PlayedTurn,
  settings: ModelSettings,
  advice = adviseHand(playedTurn.situation, settings),
): TurnReview {
  const pushPlan = findPlayedPushPlan(playedTurn, settings, advice);
  const playedPlan = interpretDiscard(pushPlan, advice);
  const [firstPlan = playedPlan] = advice.plans;
  const bestPlan = getMarginPoints(firstPlan, playedPlan) > 0 ? firstPlan : playedPlan;
  return {
    playedPlan,
    bestPlan,
    lostPoints: getMarginPoints(bestPlan, playedPlan),
    isBest: isEquallyGood(playedPlan, bestPlan),
    winProbability: pushPlan.winProbability,
    threatPositions: advice.threatPositions,
  };
}
