import { fromKeys, sumBy } from 'remeda';

import { INPUT_RANGES, isIntegerInRange } from './input-ranges';
import type { Round } from './round';
import type { Situation } from './situation';
import type { GameRules } from '../rules/game-rules';
import { TABLE_POSITIONS, type TablePosition } from '../rules/seats';

export const RIICHI_STICK_POINTS = 1000;
/** Every score is a multiple of this. */
export const SCORE_UNIT = 100;

/** Four starting scores of 25,000. */
const STANDARD_TOTAL_POINTS = 100_000;
/** Four starting scores of 30,000, as in WRC and EMA tournaments. */
const TOURNAMENT_TOTAL_POINTS = 120_000;

type ScoreFields = Pick<Situation, 'round' | 'opponents' | 'riichi'>;

export type ResolvedScores =
  | { status: 'empty' }
  | { status: 'incomplete' }
  /** `totalPoints` includes `stickCount` sticks. */
  | { status: 'wrongTotal'; totalPoints: number; expectedPoints: number; stickCount: number }
  /** The online ending has already ended a game with a negative score. */
  | { status: 'negativeScore'; position: TablePosition; score: number }
  /** `scores` exclude all `stickCount` sticks on the table: the carried ones and this round's. */
  | { status: 'valid'; scores: Record<TablePosition, number>; stickCount: number };

export function isValidScore(score: number): boolean {
  return isIntegerInRange(score, INPUT_RANGES.score) && score % SCORE_UNIT === 0;
}

export function hasEnteredScores({ scores }: Round): boolean {
  return TABLE_POSITIONS.some((position) => scores[position] !== null);
}

function listRiichiPositions({ opponents, riichi }: ScoreFields): TablePosition[] {
  return TABLE_POSITIONS.filter((position) =>
    position === 'player' ? riichi !== null : opponents[position].state === 'riichi',
  );
}

/** The carried sticks and those of this round's riichi declarations. */
export function countTableSticks(fields: ScoreFields): number {
  return fields.round.carriedStickCount + listRiichiPositions(fields).length;
}

function sumScores(scores: Round['scores']): number {
  return sumBy(TABLE_POSITIONS, (position) => scores[position] ?? 0);
}

/** Adds `points` to each entered score at `positions`. */
function addPoints(scores: Round['scores'], positions: TablePosition[], points: number): Round['scores'] {
  return fromKeys(TABLE_POSITIONS, (position) => {
    const score = scores[position];
    return score !== null && positions.includes(position) ? score + points : score;
  });
}

/** The entered scores. If their total shows that they predate this round's riichi, its deposits are deducted. */
export function getScoresAfterDeposits(fields: ScoreFields): Round['scores'] {
  const { scores, carriedStickCount } = fields.round;
  const totalPoints = sumScores(scores) + RIICHI_STICK_POINTS * carriedStickCount;
  const predatesDeposits =
    TABLE_POSITIONS.every((position) => scores[position] !== null) &&
    [STANDARD_TOTAL_POINTS, TOURNAMENT_TOTAL_POINTS].includes(totalPoints);
  return predatesDeposits ? addPoints(scores, listRiichiPositions(fields), -RIICHI_STICK_POINTS) : scores;
}

/** The round of `previous` with a deposit paid for each riichi that `next` adds, and refunded for each it removes. */
export function settleRiichiDeposits(previous: ScoreFields, next: ScoreFields): Round {
  const previousPositions = listRiichiPositions(previous);
  const nextPositions = listRiichiPositions(next);
  if (previousPositions.length === nextPositions.length) return next.round;

  const refundedScores = addPoints(getScoresAfterDeposits(previous), previousPositions, RIICHI_STICK_POINTS);
  return { ...next.round, scores: addPoints(refundedScores, nextPositions, -RIICHI_STICK_POINTS) };
}

/** All four scores, with one missing score filled in, or the reason why they cannot be used. */
export function resolveScores(fields: ScoreFields, { ending }: Pick<GameRules, 'ending'>): ResolvedScores {
  const enteredScores = getScoresAfterDeposits(fields);
  const missingCount = TABLE_POSITIONS.filter((position) => enteredScores[position] === null).length;
  if (missingCount === TABLE_POSITIONS.length) return { status: 'empty' };
  if (missingCount > 1) return { status: 'incomplete' };

  const stickCount = countTableSticks(fields);
  const totalPoints = sumScores(enteredScores) + RIICHI_STICK_POINTS * stickCount;
  const isPossibleTotal =
    totalPoints === STANDARD_TOTAL_POINTS ||
    (ending === 'tournament' && totalPoints === TOURNAMENT_TOTAL_POINTS);
  if (missingCount === 0 && !isPossibleTotal) {
    return { status: 'wrongTotal', totalPoints, expectedPoints: STANDARD_TOTAL_POINTS, stickCount };
  }

  const missingScore = STANDARD_TOTAL_POINTS - totalPoints;
  const scores = fromKeys(TABLE_POSITIONS, (position) => enteredScores[position] ?? missingScore);
  const position = TABLE_POSITIONS.find((position) => scores[position] < 0);
  if (position && ending === 'online') return { status: 'negativeScore', position, score: scores[position] };
  return { status: 'valid', scores, stickCount };
}
