import type { TFunction } from 'i18next';
import { firstBy, isDeepEqual, isTruthy, round, unique } from 'remeda';

import { isEquallyGood } from '@/domain/advice/compare-plans';
import type { HandAdvice, HandPlan, PlaceGain, Wait } from '@/domain/advice/hand-advice';
import type { Plan } from '@/domain/advice/plan';
import { OPPONENT_POSITIONS } from '@/domain/rules/seats';
import type { HandScore } from '@/domain/scoring/hand-score';
import { hasOpenHand } from '@/domain/situation/hand-phase';
import type { PlanKey, Situation } from '@/domain/situation/situation';
import { formatInteger, formatPoints, formatSignedPoints, roundPoints } from '@/i18n/format';

import { formatRisk, formatWholePercent } from './format-risk';
import { formatYakuList } from '../format-score';
import { getTileName } from '../tile';

/** One plan of `advice`, which was calculated for `situation`. */
export type AdvisedPlan = { situation: Situation; advice: HandAdvice; plan: HandPlan };

export function joinFacts(facts: (string | false | null | undefined)[], separator = ' · '): string {
  return facts.filter(isTruthy).join(separator);
}

export function formatShanten(t: TFunction, shanten: number): string {
  if (shanten < 0) return t('plans.complete');
  return shanten === 0 ? t('modes.tenpai') : t('plans.shanten', { shanten });
}

export function formatPlanTitle(t: TFunction, { situation, advice, plan }: AdvisedPlan): string {
  if (situation.riichi !== null) return t('plans.inRiichi');
  const isNamedByShanten =
    (plan.action === 'dama' && hasOpenHand(situation)) ||
    (plan.action === 'push' && advice.threatPositions.length === 0);
  return isNamedByShanten ? formatShanten(t, plan.shanten) : t(`plans.actions.${plan.action}`);
}

/** "Riichi, 7 pin". */
export function formatPlanKey(t: TFunction, { action, discardTile }: PlanKey): string {
  return joinFacts([t(`plans.actions.${action}`), discardTile && getTileName(t, discardTile)], ', ');
}

/** The magnitude of `rankPoints`: "0.4 pt". */
export function formatRankPoints(t: TFunction, rankPoints: number): string {
  return t('plans.rankPoints', { points: Math.abs(rankPoints).toFixed(1) });
}

/** The number that `formatPlanValue` shows. */
export function roundPlanValue({ expectedPoints, placement }: Plan): number {
  return placement === null ? roundPoints(expectedPoints) : round(placement.expectedRankPoints, 1);
}

/** Expected points, or expected rank points if scores are entered. */
export function formatPlanValue(t: TFunction, plan: Plan): string {
  const value = roundPlanValue(plan);
  if (plan.placement === null) return formatSignedPoints(value);
  return `${value < 0 ? '−' : '+'}${formatRankPoints(t, value)}`;
}

/** "Best", "Equally good", or the difference between the displayed values of the best plan and this one. */
export function formatPlanRank(t: TFunction, { advice, plan }: AdvisedPlan): string {
  const [bestPlan = plan] = advice.plans;
  if (plan === bestPlan) return t('plans.best');
  if (isEquallyGood(plan, bestPlan)) return t('plans.equallyGood');

  const margin = roundPlanValue(bestPlan) - roundPlanValue(plan);
  return t('plans.margin', {
    margin: plan.placement === null ? formatPoints(margin) : formatRankPoints(t, margin),
  });
}

export function formatPlanRates(t: TFunction, { action, winProbability, outcomes }: Plan): string {
  const dealIn = formatWholePercent(outcomes.dealIn);
  if (action === 'fold') return t('plans.dealInRate', { rate: dealIn });
  return t('plans.rates', { win: formatWholePercent(winProbability), dealIn });
}

/** The risk of the plan's discard, or `null` without a threat. Only a recorded fact makes a tile safe. */
export function formatDiscardSafety(t: TFunction, { advice, plan }: AdvisedPlan): string | null {
  const [firstThreat, secondThreat] = advice.threatPositions;
  const risk = advice.tileRisks.find(({ tile }) => tile === plan.discardTile);
  if (firstThreat === undefined || risk === undefined) return null;

  const isSafe = advice.threatPositions.every((position) =>
    ['theirDiscard', 'passed'].includes(risk.byOpponent[position].reason),
  );
  if (!isSafe) return t('plans.discardRisk', { rate: formatRisk(risk.dealInProbability) });
  if (secondThreat !== undefined) return t('plans.safeTile');
  return t('plans.safeAgainst', { opponent: t(`opponents.positions.${firstThreat}`) });
}

export function formatFoldFacts(t: TFunction, { advice, plan }: AdvisedPlan): string {
  const [firstThreat, secondThreat] = advice.threatPositions;
  const count = plan.safeTileCount ?? 0;
  if (firstThreat === undefined) return t('plans.earlyFold');
  if (count === 0) return t('plans.noSafeTile');
  if (secondThreat !== undefined) return t('plans.safeTurns', { count });
  return t('plans.safeTurnsAgainst', { count, opponent: t(`opponents.positions.${firstThreat}`) });
}

/** The score of a ron, or that of a tsumo if `plan` cannot ron on `wait`. */
function getWaitScore(plan: HandPlan, { ron, tsumo }: Wait): HandScore {
  return ron.totalPoints === 0 || plan.tags.includes('furiten') ? tsumo : ron;
}

/** `8,000` or `2,000–7,700`; `null` if no wait has a yaku. */
export function formatWaitPoints(plan: HandPlan): string | null {
  const points = plan.waits.map((wait) => getWaitScore(plan, wait).totalPoints).filter(isTruthy);
  if (points.length === 0) return null;
  return unique([Math.min(...points), Math.max(...points)])
    .map(formatInteger)
    .join('–');
}

/** The place gain if all waits share it, otherwise the yaku of the most valuable wait. */
export function formatWaitSummary(t: TFunction, plan: HandPlan): string | null {
  const bestWait = firstBy(plan.waits, [(wait) => getWaitScore(plan, wait).totalPoints, 'desc']);
  if (bestWait === undefined) return null;
  const { placeGain } = bestWait;
  return placeGain !== null && plan.waits.every((wait) => isDeepEqual(wait.placeGain, placeGain))
    ? formatPlaceGain(t, placeGain)
    : formatYakuList(t, getWaitScore(plan, bestWait));
}

export function formatPlaceGain(t: TFunction, { byTsumo, byRonFrom }: PlaceGain): string {
  const isAnyRon = byRonFrom.length === OPPONENT_POSITIONS.length;
  if (byTsumo && isAnyRon) return t('plans.placeGain.anyWin');
  if (!byTsumo && byRonFrom.length === 0) return t('plans.placeGain.none');

  const joinAlternatives = (texts: string[]) =>
    texts.reduce((first, second) => t('plans.placeGain.either', { first, second }));
  const opponentNames = byRonFrom.map((position) => t(`opponents.positions.${position}`));
  const wins: string[] = byTsumo ? [t('plans.placeGain.tsumo')] : [];
  if (isAnyRon) wins.push(t('plans.placeGain.anyRon'));
  else if (byRonFrom.length > 0)
    wins.push(t('plans.placeGain.ronFrom', { opponents: joinAlternatives(opponentNames) }));
  return t('plans.placeGain.someWins', { wins: joinAlternatives(wins) });
}

/** "4 tiles · 5,200 · win 31%", for a plan other than Fold. */
export function formatPlanFacts(t: TFunction, plan: HandPlan): string {
  return joinFacts([
    t('counts.tiles', { count: plan.liveTileCount }),
    formatWaitPoints(plan),
    t('plans.winRate', { rate: formatWholePercent(plan.winProbability) }),
  ]);
}

export function listTagLabels(t: TFunction, { tags }: HandPlan): string[] {
  return tags.map((tag) => t(`plans.tags.${tag}`));
}

/** Everything that a plan's card or row shows, for screen readers. */
export function formatPlanLabel(t: TFunction, advisedPlan: AdvisedPlan): string {
  const { plan } = advisedPlan;
  return joinFacts(
    [
      formatPlanTitle(t, advisedPlan),
      plan.discardTile && t('plans.discard', { name: getTileName(t, plan.discardTile) }),
      formatPlanRank(t, advisedPlan),
      formatPlanValue(t, plan),
      ...listTagLabels(t, plan),
      plan.action === 'fold' ? formatFoldFacts(t, advisedPlan) : formatPlanFacts(t, plan),
      plan.action !== 'fold' && formatDiscardSafety(t, advisedPlan),
    ],
    ', ',
  );
}
