import type { TFunction } from 'i18next';

import { joinFacts } from '@/components/plans/format-plan';
import { formatVerdict } from '@/components/verdict-badge';
import { formatInteger, formatPercentNumber } from '@/i18n/format';
import type { Stores } from '@/stores/create-stores';

export function formatResultTitle(t: TFunction, { calculator, draft }: Stores): string {
  switch (calculator.resultKind) {
    case 'tenpai':
      return t(calculator.handStatus === 'riichi' ? 'result.winRate' : 'result.winRateTitle');
    case 'iishanten':
      return t('result.tenpaiChanceTitle');
    case 'target':
      return t('result.titles.target', { required: draft.fields.counts.requiredTileCount });
    case 'shanten':
      return t('result.shantenTitle', { shanten: calculator.handShanten });
    case 'win':
      return t('result.winTitle');
  }
}

/** The large number of the result card, or `null` until it is calculated. */
export function formatResultValue({ calculator, results }: Stores): { digits: string; unit: string } | null {
  if (calculator.resultKind === 'win') {
    const score = results.handAdvice?.win?.tsumo;
    return score ? { digits: formatInteger(score.totalPoints), unit: '' } : null;
  }
  const { probability } = calculator;
  return probability === null ? null : { digits: formatPercentNumber(probability), unit: '%' };
}

/** The large number and the verdict as one sentence, or `null` until they are calculated. */
export function formatResultAnnouncement(t: TFunction, stores: Stores): string | null {
  const { resultKind } = stores.calculator;
  const { verdict } = stores.results;
  if (stores.results.hasConflict) return t('result.conflictTitle');
  const value = formatResultValue(stores);
  if (value === null) return null;

  const result = `${formatResultTitle(t, stores)}: ${value.digits}${value.unit}`;
  return joinFacts([result, resultKind !== 'win' && verdict && formatVerdict(t, verdict)], '. ');
}
