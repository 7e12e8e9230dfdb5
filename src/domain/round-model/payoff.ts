/** What an end of the round, or a mixture of ends, is worth to the player. */
export type Payoff = {
  /** The quantity that plans maximize: `points`, or with valid scores 1,000 × the expected rank points. */
  utility: number;
  points: number;
  /** From first place to fourth; empty without valid scores. */
  placeProbabilities: readonly number[];
};

const NO_PLACES: readonly number[] = [];

export function createPointsPayoff(points: number): Payoff {
  return { utility: points, points, placeProbabilities: NO_PLACES };
}

/** The weighted mean of `payoffs`. Without any weight, the result is zero. */
export function mixPayoffs(payoffs: readonly Payoff[], weights: readonly number[]): Payoff {
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  const placeProbabilities: number[] = [];
  let utility = 0;
  let points = 0;
  payoffs.forEach((payoff, payoffIndex) => {
    const share = totalWeight === 0 ? 0 : (weights[payoffIndex] ?? 0) / totalWeight;
    utility += share * payoff.utility;
    points += share * payoff.points;
    payoff.placeProbabilities.forEach((probability, placeIndex) => {
      placeProbabilities[placeIndex] = (placeProbabilities[placeIndex] ?? 0) + share * probability;
    });
  });
  return { utility, points, placeProbabilities };
}
