import { TABLE_POSITIONS, type TablePosition } from '@/domain/rules/seats';
import { DEFAULT_ROUND, type Round } from '@/domain/situation/round';
import { SCORE_UNIT } from '@/domain/situation/scores';

/** Further digits are ignored, so `22400` gives the same score as `224`. */
const MAX_DIGIT_COUNT = 3;

/** `digits` and `isNegative` are what was typed since `position` was selected. */
export type ScoreEntry = {
  scores: Round['scores'];
  position: TablePosition;
  digits: string;
  isNegative: boolean;
};

export type ScoreAction =
  | { type: 'digit'; digit: string }
  | { type: 'select'; position: TablePosition }
  | { type: 'backspace' | 'negate' | 'next' | 'clear' };

export function createScoreEntry(scores: Round['scores'], position: TablePosition): ScoreEntry {
  return { scores, position, digits: '', isNegative: false };
}

/** Replaces the selected score with the typed one. Without digits it is not entered. */
function applyTypedScore(entry: ScoreEntry): ScoreEntry {
  const { scores, position, digits, isNegative } = entry;
  const magnitude = Number(digits) * SCORE_UNIT;
  const score = isNegative && magnitude > 0 ? -magnitude : magnitude;
  return { ...entry, scores: { ...scores, [position]: digits === '' ? null : score } };
}

function negateScore(entry: ScoreEntry): ScoreEntry {
  const score = entry.scores[entry.position];
  if (score === null || score === 0) return { ...entry, isNegative: !entry.isNegative };
  return { ...entry, isNegative: score > 0, scores: { ...entry.scores, [entry.position]: -score } };
}

export function reduceScoreEntry(entry: ScoreEntry, action: ScoreAction): ScoreEntry {
  const { scores, position, digits } = entry;
  switch (action.type) {
    case 'digit':
      return applyTypedScore({
        ...entry,
        digits: String(Number(digits + action.digit)).slice(0, MAX_DIGIT_COUNT),
      });
    case 'backspace':
      return applyTypedScore({ ...entry, digits: digits.slice(0, -1) });
    case 'negate':
      return negateScore(entry);
    case 'select':
      return createScoreEntry(scores, action.position);
    case 'next':
      return createScoreEntry(scores, TABLE_POSITIONS[TABLE_POSITIONS.indexOf(position) + 1] ?? 'player');
    case 'clear':
      return createScoreEntry(DEFAULT_ROUND.scores, 'player');
  }
}
