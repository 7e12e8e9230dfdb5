import type { TFunction } from 'i18next';

import type { Verdict } from '@/domain/advice/plan';
import { getPrimaryProbability } from '@/domain/odds/calculate-odds';
import type { WinType } from '@/domain/scoring/hand-score';
import { isFuritenWin } from '@/domain/situation/furiten';
import { isHandSituation } from '@/domain/situation/saved-situation';
import type { Situation } from '@/domain/situation/situation';
import { formatInteger, formatPercent } from '@/i18n/format';
import type { ResultsStore } from '@/stores/results-store';

export type ResultSummary = { stats: { label: string; value: string }[]; verdict: Verdict | null };

export function createPlaceholderSummary(t: TFunction): ResultSummary {
  return { stats: [{ label: t('result.winRate'), value: '–' }], verdict: null };
}

/** The win rate, the specification's rate and the verdict, where they apply. Call it inside an observer. */
export function summarizeResults(t: TFunction, situation: Situation, results: ResultsStore): ResultSummary {
  const isFromHand = situation.source === 'hand';
  if (!isFromHand && isHandSituation(situation)) return { stats: [], verdict: null };

  const { modelInputs, odds } = results;
  if (modelInputs === null || odds === null || results.hasConflict) return createPlaceholderSummary(t);

  const win = isFromHand && results.handAdvice?.win;
  if (win && win.tsumo.totalPoints > 0) {
    const canRon = win.ron.totalPoints > 0 && !isFuritenWin(situation.hand);
    const winTypes: WinType[] = canRon ? ['tsumo', 'ron'] : ['tsumo'];
    const stats = winTypes.map((winType) => ({
      label: t(`result.${winType}`),
      value: formatInteger(win[winType].totalPoints),
    }));
    return { stats, verdict: null };
  }

  const stats: ResultSummary['stats'] = [];
  const pushPlan = modelInputs.handPlan ?? results.countsAdvice?.pushPlan;
  if (pushPlan) stats.push({ label: t('result.winRate'), value: formatPercent(pushPlan.winProbability) });
  // From two-shanten on, the Tile target rate of a hand is only the chance of one accepted draw.
  if (!isFromHand || odds.mode !== 'target') {
    stats.push({
      label: t(`result.shortTitles.${odds.mode}`, { required: modelInputs.requiredTileCount }),
      value: formatPercent(getPrimaryProbability(odds)),
    });
  }
  return { stats, verdict: results.verdict };
}
