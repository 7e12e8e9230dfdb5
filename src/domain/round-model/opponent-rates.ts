import type { FittedConstants } from './fitted-constants';
import { RELEASE_BY_STATE } from './model-constants';
import type { OpponentInputs, RoundInputs } from './round-inputs';
import { SUSPECTED_TENPAI_RATE } from '../danger/opponent-tenpai';
import type { Coefficients } from '../odds/coefficients';

/** What the opponents' behavior depends on, while the player is in riichi or while not. */
export type RateContext = {
  inputs: RoundInputs;
  constants: FittedConstants;
  /** Each coefficient in the settings minus its default. */
  coefficientShifts: Coefficients;
  isRiichi: boolean;
  /** R: all players in riichi, the player included. */
  riichiCount: number;
};

/** Few hands are tenpai in the first turns: the rate counts discards after the third, or a quarter of all. */
const TENPAI_DELAY_DISCARD_COUNT = 3;
const EARLY_DISCARD_WEIGHT = 0.25;

/** Assumed. A fit drives this factor toward 0, which would make every tile safe against a Normal opponent. */
const DEFENSE_TENPAI_FACTOR = 0.1;

/** Under two or more riichi, most Normal opponents give up their hands. */
export function isTableDefending({ riichiCount }: RateContext): boolean {
  return riichiCount >= 2;
}

function estimatePresentTenpaiRate({ inputs, constants }: RateContext, opponent: OpponentInputs): number {
  switch (opponent.state) {
    case 'folded':
      return 0;
    case 'riichi':
      return 1;
    case 'suspected':
      return opponent.openHandTenpaiRate ?? SUSPECTED_TENPAI_RATE;
    case 'normal': {
      const countedDiscards = Math.max(
        inputs.discardCount - TENPAI_DELAY_DISCARD_COUNT,
        inputs.discardCount * EARLY_DISCARD_WEIGHT,
      );
      return opponent.openHandTenpaiRate ?? constants.tenpaiPerDiscard * countedDiscards;
    }
  }
}

/** The probability that `opponent` is tenpai now and after each of `turnCount` turns, if the round lasts. */
export function listTenpaiRates(context: RateContext, opponent: OpponentInputs, turnCount: number): number[] {
  const { constants, riichiCount } = context;
  const rates = new Array<number>(turnCount + 1).fill(estimatePresentTenpaiRate(context, opponent));
  if (opponent.state !== 'normal') return rates;

  const growth = riichiCount > 0 ? constants.tenpaiGrowthUnderRiichi : constants.tenpaiGrowth;
  const defenseFactor = isTableDefending(context) && !opponent.isThreat ? DEFENSE_TENPAI_FACTOR : 1;
  return rates.map(
    (presentRate, turnNumber) => Math.min(1, presentRate + growth * turnNumber) * defenseFactor,
  );
}

/** The probability that `opponent` is tenpai at an exhaustive draw. */
export function estimateFinalTenpaiRate(context: RateContext, opponent: OpponentInputs): number {
  if (opponent.state !== 'normal' || opponent.isThreat) return estimatePresentTenpaiRate(context, opponent);
  return context.riichiCount > 0 ? context.constants.finalTenpaiUnderRiichi : context.constants.finalTenpai;
}

/**
 * The copies of a winning tile that `opponent` discards per copy drawn, where a Normal opponent's rate is
 * `normalRate`. It can exceed 1, because opponents also discard from the hand.
 */
export function estimateReleaseRate(
  context: RateContext,
  opponent: OpponentInputs,
  normalRate: number,
): number {
  const { forcedRate, normalShare } = RELEASE_BY_STATE[opponent.state];
  const rate = forcedRate + normalShare * normalRate;
  const shift = context.coefficientShifts[opponent.state].release;
  return shift === 0 ? rate : Math.min(Math.max(rate + shift, 0), Math.max(rate, 1));
}

/** Each opponent's release rate for a tile of no particular class, such as another opponent's wait. */
export function listTypicalReleaseRates(context: RateContext): number[] {
  const { inputs, constants, riichiCount } = context;
  const normalRate =
    [constants.opponentRelease, constants.opponentReleaseUnderRiichi][riichiCount] ??
    constants.opponentReleaseUnderTwoRiichi;
  return inputs.opponents.map((opponent) => estimateReleaseRate(context, opponent, normalRate));
}
