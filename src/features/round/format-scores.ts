import type { TFunction } from 'i18next';

import type { TablePosition } from '@/domain/rules/seats';
import type { ResolvedScores } from '@/domain/situation/scores';
import { formatInteger } from '@/i18n/format';

export function formatScore(score: number): string {
  return formatInteger(score).replace('-', '−');
}

export function formatPositionName(t: TFunction, position: TablePosition): string {
  return t(position === 'player' ? 'round.scores.player' : `opponents.positions.${position}`);
}

/** Why the entered scores are impossible, or `null` if they are not. */
export function formatScoreError(t: TFunction, scores: ResolvedScores): string | null {
  if (scores.status === 'wrongTotal') {
    return t('round.placement.causes.wrongTotal', {
      stickCount: scores.stickCount,
      total: formatScore(scores.totalPoints),
      expected: formatScore(scores.expectedPoints),
    });
  }
  if (scores.status === 'negativeScore') {
    return t('round.placement.causes.negativeScore', {
      name: formatPositionName(t, scores.position),
      score: formatScore(scores.score),
    });
  }
  return null;
}
