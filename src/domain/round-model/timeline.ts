import { range, sum } from 'remeda';

import type { EndPayoffs } from './end-payoffs';
import { AVERAGE_DANGER_WEIGHT, NOTEN_DANGER_FACTOR } from './model-constants';
import { estimateTenpaiRate, listTypicalReleaseRates, type RateContext } from './opponent-rates';
import { createRoundEvent, type RoundEvent } from './round-event';
import { TURN_OFFSETS } from '../rules/seats';

/** The opponents' draws and discards between two of the player's. The player's ron lies between the events. */
export type OpponentPhase = {
  opponentTsumo: RoundEvent;
  /** The factor on a hand's `ronRate` in this phase. */
  ronFactor: number;
  otherRon: RoundEvent;
};

/** The opponents' phase, the player's draw and the player's discard. */
type Turn = OpponentPhase & {
  /** For each opponent, the factor from a held tile's deal-in rate given tenpai to its deal-in probability. */
  heldDealInFactors: number[];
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
function getAverageTileRate({ inputs }: RateContext): number {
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

/** The opponents who draw and discard in a phase: the first `drawingCount` from the right. */
function describeActiveOpponents(context: RateContext, drawingCount: number) {
  const { opponents } = context.inputs;
  const drawCounts = opponents.map(({ position }) => (TURN_OFFSETS[position] <= drawingCount ? 1 : 0));
  const releaseRates = listTypicalReleaseRates(context);
  const releasedCounts = releaseRates.map((rate, opponentIndex) => rate * (drawCounts[opponentIndex] ?? 0));
  const releasedTotal = sum(releasedCounts);
  return {
    drawCounts,
    /** For each opponent, the tiles that the other two release. */
    offeredCounts: releasedCounts.map((releasedCount) => releasedTotal - releasedCount),
    ronFactor: releasedTotal > 0 ? releasedTotal / sum(releaseRates) : drawingCount / opponents.length,
  };
}

export function createTimeline(context: RateContext, payoffs: EndPayoffs): Timeline {
  const { opponents, drawCount, finalOpponentDrawCount } = context.inputs;
  const tileRate = getAverageTileRate(context);
  const hazardShifts = opponents.map(({ state }) => context.coefficientShifts[state].hazard);
  const winRatesByTurn = range(0, drawCount + 2).map((turnCount) => listWinRates(context, turnCount));
  const presentDealInFactors = listDealInFactors(context, winRatesByTurn[0] ?? []);
  const allOpponents = describeActiveOpponents(context, opponents.length);

  function createOpponentPhase(turnNumber: number, active: typeof allOpponents): OpponentPhase {
    // A tsumo needs the tenpai of the previous turn, while a tenpai reached in this turn can already ron.
    const tsumoRates = (winRatesByTurn[turnNumber - 1] ?? []).map(
      (rate, index) => (active.drawCounts[index] ?? 0) * limitProbability(rate + (hazardShifts[index] ?? 0)),
    );
    const ronRates = (winRatesByTurn[turnNumber] ?? []).map(
      (rate, index) => rate * (active.offeredCounts[index] ?? 0),
    );
    return {
      opponentTsumo: createRoundEvent('opponentTsumo', payoffs.opponentTsumo, tsumoRates),
      ronFactor: active.ronFactor,
      otherRon: createRoundEvent('otherRon', payoffs.otherRon, ronRates),
    };
  }

  function createTurn(turnNumber: number): Turn {
    const { opponentTsumo, ronFactor, otherRon } = createOpponentPhase(turnNumber, allOpponents);
    const dealInFactors = listDealInFactors(context, winRatesByTurn[turnNumber] ?? []);
    const averageRates = dealInFactors.map((factor) => factor * tileRate);
    const averageDealIn = createRoundEvent('dealIn', payoffs.laterDealIn, averageRates);
    const heldDealInFactors = dealInFactors.map((factor, opponentIndex) => {
      const presentFactor = presentDealInFactors[opponentIndex] ?? 0;
      const growthShare = opponents[opponentIndex]?.isThreat ? 1 : NOTEN_DANGER_FACTOR;
      return presentFactor + growthShare * (factor - presentFactor);
    });
    return { opponentTsumo, ronFactor, otherRon, heldDealInFactors, averageDealIn };
  }

  return {
    context,
    payoffs,
    presentDealInFactors,
    turns: range(1, drawCount + 1).map(createTurn),
    finalPhase: createOpponentPhase(drawCount + 1, describeActiveOpponents(context, finalOpponentDrawCount)),
    tenpaiDraw: createRoundEvent('exhaustiveDraw', [payoffs.tenpaiDraw], [1]),
    notenDraw: createRoundEvent('exhaustiveDraw', [payoffs.notenDraw], [1]),
  };
}
