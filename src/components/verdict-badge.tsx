import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { PushFoldResult, Verdict } from '@/domain/push-fold/calculate-push-fold';
import { formatPoints } from '@/i18n/format';
import { Tag } from '@/ui/content/tag';

/** Each value names both a color and a tone. */
export const VERDICT_COLORS = {
  push: 'resultAccent',
  fold: 'resultDanger',
  marginal: 'resultMuted',
  safeDiscard: 'resultMuted',
  noThreat: 'resultMuted',
} as const satisfies Record<Verdict, string>;

/** A push that cannot win is only worth the draw payment, and is named after that. */
export function getVerdictKey({ verdict, winProbability }: PushFoldResult): Verdict | 'keepTenpai' {
  return verdict === 'push' && winProbability === 0 ? 'keepTenpai' : verdict;
}

/** The verdict's name, with the margin if one plan is clearly better. */
export function formatVerdict(t: TFunction, result: PushFoldResult): string {
  const name = t(`verdicts.${getVerdictKey(result)}`);
  const hasMargin = result.verdict === 'push' || result.verdict === 'fold';
  return hasMargin ? `${name} +${formatPoints(result.marginPoints)}` : name;
}

export function VerdictBadge({ result, isLarge }: { result: PushFoldResult; isLarge?: boolean }) {
  const { t } = useTranslation();
  return <Tag label={formatVerdict(t, result)} tone={VERDICT_COLORS[result.verdict]} isLarge={isLarge} />;
}
