import { createPointsPayoff, type Payoff } from './payoff';
import type { RoundInputs } from './round-inputs';
import { isDealerRepeat, type RoundEnd, settleRound } from './settlement';
import { createOutcomeEvaluator, POINTS_PER_RANK_POINT } from '../placement/evaluate-outcome';
import type { GameRules } from '../rules/game-rules';
import {
  isOpponentDealer,
  OPPONENT_POSITIONS,
  SEAT_BY_DEALER_POSITION,
  type TablePosition,
  type Wind,
} from '../rules/seats';
import { RIICHI_STICK_POINTS } from '../situation/scores';

/**
 * Values one end of the round. `describeEnd` receives the dealer, because an unknown seat is valued as the
 * mean of the three that it can be. `isRiichi` says whether the player is in riichi when the round ends.
 */
export type Valuation = (describeEnd: (dealer: TablePosition) => RoundEnd, isRiichi: boolean) => Payoff;

function createSeatValuation(inputs: RoundInputs, seat: Wind, rules: GameRules): Valuation {
  const { roundWind, roundNumber, honbaCount, stickCount, scores } = inputs;
  const dealer = OPPONENT_POSITIONS.find((position) => isOpponentDealer(seat, position)) ?? 'player';
  const evaluateOutcome = scores && createOutcomeEvaluator({ scores, seat, roundWind, roundNumber, rules });

  return (describeEnd, isRiichi) => {
    const end = describeEnd(dealer);
    // The stick of an earlier riichi is already on the table.
    const newStickCount = isRiichi && !inputs.isInRiichi ? 1 : 0;
    const changes = settleRound(end, { dealer, honbaCount, stickCount: stickCount + newStickCount });
    const points = changes[0] - RIICHI_STICK_POINTS * newStickCount;
    if (evaluateOutcome === null) return createPointsPayoff(points);

    const { expectedRankPoints, placeProbabilities } = evaluateOutcome(
      [points, changes[1], changes[2], changes[3]],
      isDealerRepeat(end, dealer),
    );
    return { utility: POINTS_PER_RANK_POINT * expectedRankPoints, points, placeProbabilities };
  };
}

export function createValuation(inputs: RoundInputs, rules: GameRules): Valuation {
  if (inputs.seat !== null) return createSeatValuation(inputs, inputs.seat, rules);

  const valuations = Object.values(SEAT_BY_DEALER_POSITION).map((seat) =>
    createSeatValuation(inputs, seat, rules),
  );
  return (describeEnd, isRiichi) => {
    const pointsSum = valuations.reduce((sum, valueEnd) => sum + valueEnd(describeEnd, isRiichi).points, 0);
    return createPointsPayoff(pointsSum / valuations.length);
  };
}
