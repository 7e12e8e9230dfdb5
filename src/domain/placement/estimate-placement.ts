import type { GameRules } from '../rules/game-rules';

/** From first place to fourth. */
export type PlaceProbabilities = [number, number, number, number];

/** Starting seat 0 dealt the first round. A round's index is 0 for East 1 and 4 for South 1. */
type Standings = {
  scoresByStartingSeat: readonly number[];
  /** The player's. */
  startingSeatIndex: number;
  /** The scheduled rounds: 4 or 8. */
  roundCount: number;
  ending: GameRules['ending'];
};

/** The game after a round's payments. */
export type PlacementInputs = Standings & { finishedRoundIndex: number; isDealerRepeat: boolean };

export const PLAYER_COUNT = 4;
const STARTING_SEATS = [0, 1, 2, 3];
const ONLINE_TARGET_SCORE = 30000;
const MAX_EXTRA_ROUND_COUNT = 4;

/** The log-odds constants are fitted to chienshyong/houou-statistics at 80dc535. */
const GAP_SCALE = 4400;
const ROUNDS_LEFT_EXPONENT = 0.58;
const LAST_ROUND_LOG_ODDS = {
  neitherDeals: { intercept: 0.38, gapScale: 4500 },
  leaderDeals: { intercept: -0.12, gapScale: 3700 },
  trailerDeals: { intercept: 0.6, gapScale: 7300 },
};

function getScoreGap(scores: readonly number[], seat: number, otherSeat: number): number {
  return (scores[seat] ?? 0) - (scores[otherSeat] ?? 0);
}

/** At equal scores the earlier starting seat leads. */
function isAhead(scores: readonly number[], seat: number, otherSeat: number): boolean {
  const gap = getScoreGap(scores, seat, otherSeat);
  return gap > 0 || (gap === 0 && seat < otherSeat);
}

function isGameOver({
  scoresByStartingSeat: scores,
  finishedRoundIndex,
  isDealerRepeat,
  roundCount,
  ending,
}: PlacementInputs): boolean {
  if (ending === 'online' && Math.min(...scores) < 0) return true;
  const extraRoundCount = finishedRoundIndex + 1 - roundCount;
  if (extraRoundCount < 0) return false;
  if (ending === 'tournament') return !isDealerRepeat;

  const isTargetReached = Math.max(...scores) >= ONLINE_TARGET_SCORE;
  if (!isDealerRepeat) return isTargetReached || extraRoundCount >= MAX_EXTRA_ROUND_COUNT;
  const dealerSeat = finishedRoundIndex % PLAYER_COUNT;
  return isTargetReached && !STARTING_SEATS.some((seat) => isAhead(scores, seat, dealerSeat));
}

/** The player's place if the game ended now. Tied players share their places in a tournament. */
export function calculateFinalPlacement({
  scoresByStartingSeat: scores,
  startingSeatIndex,
  ending,
}: Standings): PlaceProbabilities {
  const tiedSeats = STARTING_SEATS.filter((seat) =>
    ending === 'tournament' ? scores[seat] === scores[startingSeatIndex] : seat === startingSeatIndex,
  );
  const aheadCount = STARTING_SEATS.filter(
    (seat) => !tiedSeats.includes(seat) && isAhead(scores, seat, startingSeatIndex),
  ).length;
  const probabilities: PlaceProbabilities = [0, 0, 0, 0];
  return probabilities.fill(1 / tiedSeats.length, aheadCount, aheadCount + tiedSeats.length);
}

/** The log-odds that `leaderSeat` finishes ahead of `trailerSeat`. */
function calculateLeadLogOdds(
  { scoresByStartingSeat, roundCount }: Standings,
  nextRoundIndex: number,
  leaderSeat: number,
  trailerSeat: number,
): number {
  const gap = getScoreGap(scoresByStartingSeat, leaderSeat, trailerSeat);
  const remainingRoundCount = roundCount - nextRoundIndex;
  if (remainingRoundCount > 1) return gap / (GAP_SCALE * remainingRoundCount ** ROUNDS_LEFT_EXPONENT);

  const dealerSeat = nextRoundIndex % PLAYER_COUNT;
  let line = LAST_ROUND_LOG_ODDS.neitherDeals;
  if (dealerSeat === leaderSeat) line = LAST_ROUND_LOG_ODDS.leaderDeals;
  if (dealerSeat === trailerSeat) line = LAST_ROUND_LOG_ODDS.trailerDeals;
  return line.intercept + gap / line.gapScale;
}

/**
 * The Plackett–Luce ranking of a player of weight 1: from the first, each place goes to one of the remaining
 * players in proportion to their weights.
 */
function rankByWeights(opponentWeights: number[]): PlaceProbabilities {
  const probabilities: PlaceProbabilities = [0, 0, 0, 0];

  function assignPlace(placeIndex: number, remainingWeights: number[], reachProbability: number): void {
    const playerProbability =
      reachProbability / remainingWeights.reduce((total, weight) => total + weight, 1);
    probabilities[placeIndex] = (probabilities[placeIndex] ?? 0) + playerProbability;
    remainingWeights.forEach((weight, placedIndex) => {
      const otherWeights = remainingWeights.filter((_, index) => index !== placedIndex);
      assignPlace(placeIndex + 1, otherWeights, playerProbability * weight);
    });
  }

  assignPlace(0, opponentWeights, 1);
  return probabilities;
}

/** The chance of each final place before the round at `nextRoundIndex` is played. */
export function forecastPlacement(standings: Standings, nextRoundIndex: number): PlaceProbabilities {
  const { scoresByStartingSeat, startingSeatIndex: playerSeat } = standings;
  return rankByWeights(
    STARTING_SEATS.filter((seat) => seat !== playerSeat).map((seat) =>
      isAhead(scoresByStartingSeat, seat, playerSeat)
        ? Math.exp(calculateLeadLogOdds(standings, nextRoundIndex, seat, playerSeat))
        : Math.exp(-calculateLeadLogOdds(standings, nextRoundIndex, playerSeat, seat)),
    ),
  );
}

/** The chance of each final place after a round. */
export function estimatePlacement(inputs: PlacementInputs): PlaceProbabilities {
  if (isGameOver(inputs)) return calculateFinalPlacement(inputs);
  return forecastPlacement(inputs, inputs.finishedRoundIndex + (inputs.isDealerRepeat ? 0 : 1));
}
