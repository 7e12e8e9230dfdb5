import { range } from 'remeda';

import { calculateMeanWinPoints } from './hand-points';
import { DANGER_WEIGHTS, RIICHI_STICK_POINTS, VERDICT_MARGIN_POINTS } from './model-constants';
import { runFoldPlan, runPushPlan } from './plans';
import { createDiscardEvents, createOpponentModels } from './round-events';
import { applyEvents, createRoundState, type Outcomes, type PlanResult } from './round-state';
import { isDealerSeat } from '../rules/seats';
import type { DiscardClass } from '../situation/hand-assumptions';
import { INPUT_RANGES } from '../situation/input-ranges';
import { countRiichiOpponents } from '../situation/opponents';
import type { SituationInputs } from '../situation/situation-inputs';

export type Verdict = 'push' | 'safeDiscard' | 'noThreat' | 'fold' | 'marginal';

export type PushFoldResult = {
  verdict: Verdict;
  /** Expected points of each plan. */
  pushPoints: number;
  foldPoints: number;
  /** `pushPoints − foldPoints`. */
  marginPoints: number;
  /** Probabilities of the round's outcomes when pushing. */
  outcomes: Outcomes;
  winProbability: number;
  /** The lowest han with a `push` verdict, or `null` if there is none. */
  minPushHan: number | null;
};

function getWinProbability({ outcomes }: PlanResult): number {
  return outcomes.tsumo + outcomes.ron;
}

/** Expected points of `pushPlan` for a hand of `han`. The winner also takes every riichi stick. */
function pricePushPlan(pushPlan: PlanResult, inputs: SituationInputs, han: number): number {
  const hand = { ...inputs.pushFoldInputs, han };
  const isDealer = isDealerSeat(inputs.seat);
  const stickCount = countRiichiOpponents(inputs.opponents) + (hand.handStatus === 'riichi' ? 1 : 0);
  return (
    pushPlan.nonWinPoints +
    pushPlan.outcomes.tsumo * calculateMeanWinPoints(hand, { isDealer, winType: 'tsumo' }) +
    pushPlan.outcomes.ron * calculateMeanWinPoints(hand, { isDealer, winType: 'ron' }) +
    getWinProbability(pushPlan) * stickCount * RIICHI_STICK_POINTS
  );
}

function selectVerdict(inputs: SituationInputs, marginPoints: number): Verdict {
  if (marginPoints > VERDICT_MARGIN_POINTS) return 'push';
  if (inputs.pushFoldInputs.discardClass === 'safe') return 'safeDiscard';
  if (!inputs.opponents.some((state) => state === 'suspected' || state === 'riichi')) return 'noThreat';
  return marginPoints < -VERDICT_MARGIN_POINTS ? 'fold' : 'marginal';
}

/** Compares pushing with folding. Throws a `RangeError` if `inputs.mode` is `target`. */
export function calculatePushFold(inputs: SituationInputs): PushFoldResult {
  const pushPlan = runPushPlan(inputs);
  const pushPoints = pricePushPlan(pushPlan, inputs, inputs.pushFoldInputs.han);
  const foldPoints = runFoldPlan(inputs).nonWinPoints;
  const marginPoints = pushPoints - foldPoints;
  const minPushHan = range(INPUT_RANGES.han.min, INPUT_RANGES.han.max + 1).find(
    (han) => pricePushPlan(pushPlan, inputs, han) - foldPoints > VERDICT_MARGIN_POINTS,
  );
  return {
    verdict: selectVerdict(inputs, marginPoints),
    pushPoints,
    foldPoints,
    marginPoints,
    outcomes: pushPlan.outcomes,
    winProbability: getWinProbability(pushPlan),
    minPushHan: minPushHan ?? null,
  };
}

/** The `winProbability` of `calculatePushFold`, without the cost of pricing the plans. */
export function calculatePushWinProbability(inputs: SituationInputs): number {
  return getWinProbability(runPushPlan(inputs));
}

/** Probability that discarding one tile of `discardClass` now deals in. */
export function calculateDiscardRisk(inputs: SituationInputs, discardClass: DiscardClass): number {
  const events = createDiscardEvents(createOpponentModels(inputs), DANGER_WEIGHTS[discardClass]);
  return 1 - applyEvents(createRoundState(), events, 1);
}
