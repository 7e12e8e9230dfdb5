import { range } from 'remeda';

import type { EndPayoffs } from './end-payoffs';
import { AVERAGE_DANGER_WEIGHT } from './model-constants';
import { estimateTenpaiRate, listTypicalReleaseRates, type RateContext } from './opponent-rates';
import { createRoundEvent, type RoundEvent } from './round-event';
import { OPPONENT_POSITIONS, TURN_OFFSETS } from '../rules/seats';

/** The opponents' draws and discards between two of the player's. The player's ron lies between the events. */
export type OpponentPhase = {
  opponentTsumo: RoundEvent;
  /** The factor on a hand's `ronRate` in this phase. */
  ronFactor: number;
  otherRon: RoundEvent;
};

/** The opponents' phase, the player's draw and the player's discard. */
export type Turn = OpponentPhase & {
  /** For each opponent, the factor from a tile's deal-in rate given tenpai to its deal-in probability. */
  dealInFactors: number[];
  /** The discard of an average tile, such as a draw that neither wins nor advances the hand. */
  averageDealIn: RoundEvent;
};

/** Everything about the rest of the round that does not depend on the hand, given `context.isRiichi`. */
export type Timeline = {
  context: RateContext;
  payoffs: EndPayoffs;
  presentDealInFactors: number[];
  /** One for each remaining draw. */
  turns: Turn[];
  /** After the player's last discard. */
  finalPhase: OpponentPhase;
  tenpaiDraw: RoundEvent;
  notenDraw: RoundEvent;
};

function limitProbability(value: number): number {
  return value < 0 ? 0 : Math.min(value, 1);
}

/** W / T: the probability that an average tile completes a tenpai opponent's hand. */
export function getAverageTileRate({ inputs }: RateContext): number {
  return AVERAGE_DANGER_WEIGHT / inputs.tableUnseenTileCount;
}

/** For each opponent, the probability that an average tile completes their hand. */
function listWinRates(context: RateContext, turnCount: number): number[] {
  const tileRate = getAverageTileRate(context);
  return context.inputs.opponents.map(
    (opponent) => tileRate * estimateTenpaiRate(context, opponent, turnCount),
  );
}

function listDealInFactors(context: RateContext, winRates: number[]): number[] {
  const tileRate = getAverageTileRate(context);
  return context.inputs.opponents.map(
    ({ state }, opponentIndex) =>
      limitProbability((winRates[opponentIndex] ?? 0) + context.coefficientShifts[state].dealIn) / tileRate,
  );
}

export function createTimeline(context: RateContext, payoffs: EndPayoffs): Timeline {
  const { opponents, drawCount, finalOpponentDrawCount } = context.inputs;
  const releaseRates = listTypicalReleaseRates(context);
  const tileRate = getAverageTileRate(context);
  const winRatesByTurn = range(0, drawCount + 2).map((turnCount) => listWinRates(context, turnCount));

  /** Only the first `drawingCount` opponents from the right draw and discard. */
  function createOpponentPhase(turnNumber: number, drawingCount: number): OpponentPhase {
    // A tsumo needs the tenpai of the previous turn, while a tenpai reached in this turn can already ron.
    const previousWinRates = winRatesByTurn[turnNumber - 1] ?? [];
    const winRates = winRatesByTurn[turnNumber] ?? [];
    const tsumoRates: number[] = [];
    const activeReleaseRates: number[] = [];
    let activeReleaseSum = 0;
    let releaseSum = 0;
    opponents.forEach(({ position, state }, opponentIndex) => {
      const activity = TURN_OFFSETS[position] <= drawingCount ? 1 : 0;
      const releaseRate = releaseRates[opponentIndex] ?? 0;
      const hazardShift = context.coefficientShifts[state].hazard;
      tsumoRates.push(activity * limitProbability((previousWinRates[opponentIndex] ?? 0) + hazardShift));
      activeReleaseRates.push(activity * releaseRate);
      activeReleaseSum += activity * releaseRate;
      releaseSum += releaseRate;
    });
    const ronRates = winRates.map(
      (winRate, winnerIndex) => winRate * (activeReleaseSum - (activeReleaseRates[winnerIndex] ?? 0)),
    );
    return {
      opponentTsumo: createRoundEvent('opponentTsumo', payoffs.opponentTsumo, tsumoRates),
      ronFactor: releaseSum > 0 ? activeReleaseSum / releaseSum : drawingCount / opponents.length,
      otherRon: createRoundEvent('otherRon', payoffs.otherRon, ronRates),
    };
  }

  function createTurn(turnNumber: number): Turn {
    const { opponentTsumo, ronFactor, otherRon } = createOpponentPhase(turnNumber, OPPONENT_POSITIONS.length);
    const dealInFactors = listDealInFactors(context, winRatesByTurn[turnNumber] ?? []);
    const averageRates = dealInFactors.map((factor) => factor * tileRate);
    const averageDealIn = createRoundEvent('dealIn', payoffs.laterDealIn, averageRates);
    return { opponentTsumo, ronFactor, otherRon, dealInFactors, averageDealIn };
  }

  return {
    context,
    payoffs,
    presentDealInFactors: listDealInFactors(context, winRatesByTurn[0] ?? []),
    turns: range(1, drawCount + 1).map(createTurn),
    finalPhase: createOpponentPhase(drawCount + 1, finalOpponentDrawCount),
    tenpaiDraw: createRoundEvent('exhaustiveDraw', [payoffs.tenpaiDraw], [1]),
    notenDraw: createRoundEvent('exhaustiveDraw', [payoffs.notenDraw], [1]),
  };
}
