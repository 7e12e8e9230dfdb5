import { estimateFinalTenpaiRate, listTypicalReleaseRates, type RateContext } from './opponent-rates';
import { mixPayoffs, type Payoff } from './payoff';
import type { OpponentInputs } from './round-inputs';
import type { RoundEnd } from './settlement';
import type { Valuation } from './valuation';
import type { TablePosition } from '../rules/seats';
import type { Payment } from '../scoring/hand-score';

/** The payoffs that depend on neither the turn nor the player's hand. Each array has one per opponent. */
export type EndPayoffs = {
  opponentTsumo: Payoff[];
  otherRon: Payoff[];
  presentDealIn: Payoff[];
  laterDealIn: Payoff[];
  tenpaiDraw: Payoff;
  notenDraw: Payoff;
};

export function describeRon(winner: TablePosition, discarder: TablePosition, points: number): RoundEnd {
  return { winner, discarder, payments: [{ payer: 'discarder', points }] };
}

function getWinPoints({ position, points }: OpponentInputs, dealer: TablePosition) {
  return position === dealer ? points.dealer : points.nonDealer;
}

function describeOpponentTsumo(winner: OpponentInputs, dealer: TablePosition): RoundEnd {
  const totalPoints = getWinPoints(winner, dealer).tsumo;
  const payments: Payment[] = [
    { payer: 'nonDealer', points: totalPoints / (winner.position === dealer ? 3 : 4) },
    { payer: 'dealer', points: totalPoints / 2 },
  ];
  return { winner: winner.position, discarder: null, payments };
}

/** The mean payoff of an exhaustive draw, with each opponent tenpai independently. */
function valueDraw(context: RateContext, valueEnd: Valuation, tenpaiPlayer: TablePosition[]): Payoff {
  function valueFrom(opponentIndex: number, tenpaiPositions: TablePosition[]): Payoff {
    const opponent = context.inputs.opponents[opponentIndex];
    if (opponent === undefined) return valueEnd(() => ({ winner: null, tenpaiPositions }), context.isRiichi);

    const tenpaiRate = estimateFinalTenpaiRate(context, opponent);
    const tenpaiPayoff = valueFrom(opponentIndex + 1, [...tenpaiPositions, opponent.position]);
    const notenPayoff = valueFrom(opponentIndex + 1, tenpaiPositions);
    return mixPayoffs([tenpaiPayoff, notenPayoff], [tenpaiRate, 1 - tenpaiRate]);
  }
  return valueFrom(0, tenpaiPlayer);
}

export function createEndPayoffs(context: RateContext, valueEnd: Valuation): EndPayoffs {
  const { isRiichi } = context;
  const { opponents } = context.inputs;
  const releaseRates = listTypicalReleaseRates(context);
  const valueRon = (winner: OpponentInputs, discarder: TablePosition, timing: 'currentRon' | 'ron') =>
    valueEnd(
      (dealer) => describeRon(winner.position, discarder, getWinPoints(winner, dealer)[timing]),
      isRiichi,
    );
  const valueOtherRon = (winner: OpponentInputs) =>
    mixPayoffs(
      opponents.filter((other) => other !== winner).map((other) => valueRon(winner, other.position, 'ron')),
      releaseRates.filter((_rate, opponentIndex) => opponents[opponentIndex] !== winner),
    );
  const tenpaiDraw = valueDraw(context, valueEnd, ['player']);

  return {
    opponentTsumo: opponents.map((winner) =>
      valueEnd((dealer) => describeOpponentTsumo(winner, dealer), isRiichi),
    ),
    otherRon: opponents.map(valueOtherRon),
    presentDealIn: opponents.map((winner) => valueRon(winner, 'player', 'currentRon')),
    laterDealIn: opponents.map((winner) => valueRon(winner, 'player', 'ron')),
    tenpaiDraw,
    // A player in riichi is always tenpai.
    notenDraw: isRiichi ? tenpaiDraw : valueDraw(context, valueEnd, []),
  };
}
