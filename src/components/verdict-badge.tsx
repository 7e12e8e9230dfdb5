import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Verdict, VerdictKind } from '@/domain/advice/plan';
import { formatPoints } from '@/i18n/format';
import { Tag } from '@/ui/content/tag';

/** Each value names both a color and a tone. */
export const VERDICT_COLORS = {
  push: 'resultAccent',
  keepTenpai: 'resultAccent',
  fold: 'resultDanger',
  marginal: 'resultMuted',
  safeDiscard: 'resultMuted',
  noThreat: 'resultMuted',
  inRiichi: 'resultMuted',
} as const satisfies Record<VerdictKind, string>;

/** "Push by 1,900", "Fold by 0.4 pt" with scores, or the name of any other verdict. */
export function formatVerdict(t: TFunction, { kind, marginPoints, marginRankPoints }: Verdict): string {
  if (kind !== 'push' && kind !== 'fold') return t(`verdicts.${kind}`);

  const points =
    marginRankPoints === null ? formatPoints(marginPoints) : Math.abs(marginRankPoints).toFixed(1);
  // A hand with nothing left to build folds even at a margin of 0.
  if (Number(points) === 0) return t(`plans.actions.${kind}`);
  return t(`verdictMargins.${kind}`, {
    margin: marginRankPoints === null ? points : t('plans.rankPoints', { points }),
  });
}

export function VerdictBadge({ verdict, isLarge }: { verdict: Verdict; isLarge?: boolean }) {
  const { t } = useTranslation();
  return <Tag label={formatVerdict(t, verdict)} tone={VERDICT_COLORS[verdict.kind]} isLarge={isLarge} />;
}
