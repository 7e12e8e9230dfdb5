import type { TFunction } from 'i18next';
import { isTruthy, keys } from 'remeda';

import { formatRoundName, formatWind } from '@/components/format-round';
import { formatPlanKey, formatShanten, joinFacts } from '@/components/plans/format-plan';
import { formatTileNames } from '@/components/tile-row';
import { OPPONENT_POSITIONS } from '@/domain/rules/seats';
import { getDoraTile } from '@/domain/scoring/dora';
import { calculateHandShanten } from '@/domain/situation/hand-phase';
import { getModeTileCount } from '@/domain/situation/manual-counts';
import { isHandSituation, type SavedSituation } from '@/domain/situation/saved-situation';
import { hasEnteredScores } from '@/domain/situation/scores';
import type { PlanKey, Situation } from '@/domain/situation/situation';
import { createI18n } from '@/i18n/create-i18n';
import { LANGUAGE_NAMES } from '@/i18n/languages';

/** The mode of the counts, or the shanten of the hand. */
export function formatMode(t: TFunction, situation: Situation): string {
  if (situation.source === 'hand') return formatShanten(t, calculateHandShanten(situation.hand));
  return isHandSituation(situation) ? t('saved.incompleteHand') : t(`modes.${situation.counts.mode}`);
}

export function suggestName(t: TFunction, situation: Situation): string {
  const isHand = isHandSituation(situation);
  return joinFacts([
    isHand && formatRoundName(t, situation.round),
    formatMode(t, situation),
    t('counts.discards', { count: situation.discardCount }),
    !isHand && t('counts.tiles', { count: getModeTileCount(situation.counts) }),
  ]);
}

/** Whether the player kept the suggested name, in whichever language the app had then. */
export function hasSuggestedName({ name, situation }: SavedSituation): boolean {
  return keys(LANGUAGE_NAMES).some((language) => name === suggestName(createI18n(language).t, situation));
}

function listOpponentFacts(t: TFunction, { opponents }: Situation): string[] {
  return OPPONENT_POSITIONS.flatMap((position) => {
    const { state, discards, melds } = opponents[position];
    const facts = joinFacts(
      [
        state !== 'normal' && t(`opponents.states.${state}`),
        discards.length > 0 && t('counts.discardedTiles', { count: discards.length }),
        melds.length > 0 && t('saveForm.facts.melds', { count: melds.length }),
      ],
      ', ',
    );
    return facts === '' ? [] : [`${t(`opponents.positions.${position}`)}: ${facts}`];
  });
}

type SavedContent = { situation: Situation; plan: PlanKey | null; turnCount: number };

/** The entered facts that a record stores besides its hand. */
export function listContentFacts(t: TFunction, { situation, plan, turnCount }: SavedContent): string[] {
  const { seat, round, calls, hand, unseenOverride } = situation;
  const doraTiles = round.doraIndicators.map(getDoraTile);
  return [
    seat === null ? t('calculator.nonDealer') : t('saveForm.facts.seat', { seat: formatWind(t, seat) }),
    doraTiles.length > 0 && `${t('tiles.dora')} ${formatTileNames(t, doraTiles)}`,
    ...listOpponentFacts(t, situation),
    calls.length > 0 && t('saveForm.facts.calls', { count: calls.length }),
    hand.seenTiles.length > 0 && t('saveForm.facts.seen', { tileCount: hand.seenTiles.length }),
    unseenOverride !== null && t('saveForm.facts.unseen', { tileCount: unseenOverride }),
    hasEnteredScores(round) && t('round.scores.title'),
    turnCount > 0 && t('saved.playedTurns', { count: turnCount }),
    situation.riichi === null
      ? plan && t('saveForm.facts.plan', { plan: formatPlanKey(t, plan) })
      : t('plans.inRiichi'),
  ].filter(isTruthy);
}
