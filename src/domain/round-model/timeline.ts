import { once, range, sum } from 'remeda';

import type { EndPayoffs } from './end-payoffs';
import { AVERAGE_DANGER_WEIGHT, HELD_DANGER_GROWTH_SHARE } from './model-constants';
import { listTenpaiRates, listTypicalReleaseRates, type RateContext } from './opponent-rates';
import { createRoundEvent, type RoundEvent } from './round-event';
import type { OpponentInputs } from './round-inputs';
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
  /** The discard of an average tile, such as a draw that neither wins nor advances the hand. */
  averageDealIn: RoundEvent;
};

/** Everything about the rest of the round that does not depend on the hand, given `context.isRiichi`. */
export type Timeline = {
  context: RateContext;
  payoffs: EndPayoffs;
  /** For each opponent, the factor from a tile's deal-in rate given tenpai to its deal-in probability. */
  presentDealInFactors: number[];
  /** Those factors for each later turn, for a tile that the player already holds. */
  listHeldDealInFactors: () => number[][];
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

/** For the present turn and each later one, how often `opponent` wins on a draw and on an average discard. */
function describeWinRates(context: RateContext, opponent: OpponentInputs) {
  const tileRate = getAverageTileRate(context);
  const { hazard, dealIn } = context.coefficientShifts[opponent.state];
  const tenpaiRates = listTenpaiRates(context, opponent, context.inputs.drawCount + 1);
  const rates = tenpaiRates.map((tenpaiRate) => tileRate * tenpaiRate);
  const shiftRates = (shift: number) =>
    shift === 0 ? rates : rates.map((rate) => limitProbability(rate + shift));
  return {
    tsumoRates: shiftRates(hazard),
    otherRonRates: rates,
    dealInRates: shiftRates(dealIn),
    heldGrowthShare: opponent.isThreat ? 1 : HELD_DANGER_GROWTH_SHARE,
  };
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

/** Allocates little for each turn, because Trend builds two timelines for each of its rows. */
export function createTimeline(context: RateContext, payoffs: EndPayoffs): Timeline {
  const { opponents, drawCount, finalOpponentDrawCount } = context.inputs;
  const tileRate = getAverageTileRate(context);
  const winRates = opponents.map((opponent) => describeWinRates(context, opponent));
  const presentDealInFactors = winRates.map(({ dealInRates }) => (dealInRates[0] ?? 0) / tileRate);
  const allOpponents = describeActiveOpponents(context, opponents.length);

  function createOpponentPhase(
    turnNumber: number,
    { drawCounts, offeredCounts, ronFactor }: typeof allOpponents,
  ): OpponentPhase {
    const tsumoRates = [0, 0, 0];
    const ronRates = [0, 0, 0];
    for (let index = 0; index < winRates.length; index += 1) {
      // A tsumo needs the tenpai of the previous turn, while a tenpai reached in this turn can already ron.
      tsumoRates[index] = (drawCounts[index] ?? 0) * (winRates[index]?.tsumoRates[turnNumber - 1] ?? 0);
      ronRates[index] = (offeredCounts[index] ?? 0) * (winRates[index]?.otherRonRates[turnNumber] ?? 0);
    }
    return {
      opponentTsumo: createRoundEvent('opponentTsumo', payoffs.opponentTsumo, tsumoRates),
      ronFactor,
      otherRon: createRoundEvent('otherRon', payoffs.otherRon, ronRates),
    };
  }

  function createTurn(turnNumber: number): Turn {
    const { opponentTsumo, ronFactor, otherRon } = createOpponentPhase(turnNumber, allOpponents);
    const averageRates = winRates.map(({ dealInRates }) => dealInRates[turnNumber] ?? 0);
    const averageDealIn = createRoundEvent('dealIn', payoffs.laterDealIn, averageRates);
    return { opponentTsumo, ronFactor, otherRon, averageDealIn };
  }

  const turnNumbers = range(1, drawCount + 1);
  const listHeldDealInFactors = once(() =>
    turnNumbers.map((turnNumber) =>
      winRates.map(({ dealInRates, heldGrowthShare }, index) => {
        const presentFactor = presentDealInFactors[index] ?? 0;
        return presentFactor + heldGrowthShare * ((dealInRates[turnNumber] ?? 0) / tileRate - presentFactor);
      }),
    ),
  );

  return {
    context,
    payoffs,
    presentDealInFactors,
    listHeldDealInFactors,
    turns: turnNumbers.map(createTurn),
    finalPhase: createOpponentPhase(drawCount + 1, describeActiveOpponents(context, finalOpponentDrawCount)),
    tenpaiDraw: createRoundEvent('exhaustiveDraw', [payoffs.tenpaiDraw], [1]),
    notenDraw: createRoundEvent('exhaustiveDraw', [payoffs.notenDraw], [1]),
  };
}
