import type { TFunction } from 'i18next';

import {
  formatRankPoints,
  formatShanten,
  formatWaitPoints,
  joinFacts,
  listTagLabels,
} from '@/components/plans/format-plan';
import { getTileName } from '@/components/tile';
import type { CallPlan } from '@/domain/advice/advise-calls';
import { EQUAL_PLAN_MARGIN_POINTS } from '@/domain/advice/compare-plans';
import type { HandAdvice, HandPlan } from '@/domain/advice/hand-advice';
import { POINTS_PER_RANK_POINT } from '@/domain/placement/evaluate-outcome';
import type { Call } from '@/domain/situation/legal-calls';
import { getTileSuit, isSameKind, type Tile } from '@/domain/tiles/tile';
import { formatPoints } from '@/i18n/format';
import type { Tone } from '@/ui/theme/theme';

export type CallBadge = { label: string; tone: Tone };

/** "Chi 4 sou". An honor's name is too long to share a line with the badge, so it is left to the tiles. */
export function formatCallTitle(t: TFunction, { kind, calledTile }: Call): string {
  const kindName = t(`callOrPass.kinds.${kind}`);
  return getTileSuit(calledTile) === 'z' ? kindName : `${kindName} ${getTileName(t, calledTile)}`;
}

/** "Tenpai · 4 tiles · 3,900". A tag such as "No yaku" replaces the counts. */
export function formatCallFacts(t: TFunction, plan: HandPlan, minShanten: number): string {
  const { shanten } = plan;
  const shantenText =
    shanten > Math.max(0, minShanten) ? t('plans.backToShanten', { shanten }) : formatShanten(t, shanten);
  const tagLabels = listTagLabels(t, plan);
  const facts =
    tagLabels.length > 0
      ? tagLabels
      : [t('counts.tiles', { count: plan.liveTileCount }), formatWaitPoints(plan)];
  return joinFacts([shantenText, ...facts]);
}

/** Whether the 13-tile hand of `advice` wins by ron on `tile` as it stands. */
export function canWinByRon(advice: HandAdvice, tile: Tile): boolean {
  const plan = advice.plans.find(({ action }) => action === 'dama');
  if (plan === undefined || plan.tags.includes('furiten')) return false;
  return plan.waits.some((wait) => isSameKind(wait.tile, tile) && wait.ron.totalPoints > 0);
}

/** The margin is in rank points if scores are entered. */
export function createVerdictBadge(t: TFunction, { marginPoints, placement }: CallPlan): CallBadge {
  if (Math.abs(marginPoints) <= EQUAL_PLAN_MARGIN_POINTS) {
    return { label: t('callOrPass.verdicts.close'), tone: 'muted' };
  }
  const margin =
    placement === null
      ? formatPoints(marginPoints)
      : formatRankPoints(t, marginPoints / POINTS_PER_RANK_POINT);
  return marginPoints > 0
    ? { label: t('callOrPass.verdicts.call', { margin }), tone: 'secondary' }
    : { label: t('callOrPass.verdicts.pass', { margin }), tone: 'danger' };
}
