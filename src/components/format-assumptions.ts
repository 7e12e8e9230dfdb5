import type { TFunction } from 'i18next';

import type { CountsAdvice } from '@/domain/advice/counts/advise-counts';
import type { DiscardClass, HandAssumptions } from '@/domain/situation/hand-assumptions';
import { formatInteger } from '@/i18n/format';

import { joinFacts } from './plans/format-plan';

const DISCARD_GROUPS = {
  safe: 'safe',
  honorTwoVisible: 'honor',
  honorOneVisible: 'honor',
  honorLive: 'honor',
  suji19: 'suji',
  suji28: 'suji',
  suji37: 'suji',
  doubleSuji456: 'suji',
  halfSuji456: 'halfSuji',
  nonSuji19: 'nonSuji',
  nonSuji2378: 'nonSuji',
  nonSuji456: 'nonSuji',
} as const satisfies Record<DiscardClass, string>;

/** "Assumes 3,900 · no suji": the ron of `pushPlan`, or the han if it has none, and the kind of tile discarded. */
export function formatAssumptions(
  t: TFunction,
  { pushPlan, handPoints }: CountsAdvice,
  { han, discardClass }: HandAssumptions,
): string {
  const ronPoints = pushPlan.action === 'dama' ? handPoints.dama : (handPoints.riichi ?? handPoints.dama);
  const value = ronPoints > 0 ? formatInteger(ronPoints) : t('counts.han', { han });
  const facts = joinFacts([
    pushPlan.winProbability > 0 && value,
    t(`discardGroups.${DISCARD_GROUPS[discardClass]}`),
  ]);
  return t('pushFold.assumes', { facts });
}
