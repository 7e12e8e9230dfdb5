import { formatEstimate, formatSection } from './format-values';
import { formatPercent } from '../../accuracy/format-rates';
import type { RealismMeasurement } from '../measurement/realism-measurement';

/**
 * Satoshi Kobayashi's tally of 159,798 Houou games of 2016: blog.kobalab.net/entry/20180113/1515776231 and,
 * for the tenpai rates, blog.kobalab.net/entry/20180118/1516202840.
 */
const HUMAN_RATES = [
  { label: 'Rounds drawn', name: 'draw', rate: 0.16 },
  { label: 'Wins by tsumo', name: 'tsumo', rate: 0.4 },
  { label: "A player's rounds with a riichi", name: 'riichi', rate: 0.17 },
  { label: "A player's rounds with a call", name: 'call', rate: 0.34 },
  { label: 'Tenpai after 6 discards', name: 'tenpaiAfter6Discards', rate: 0.086 },
  { label: 'Tenpai after 12 discards', name: 'tenpaiAfter12Discards', rate: 0.355 },
] as const;

export function formatRealismReport({ estimators }: RealismMeasurement): string {
  const rows = HUMAN_RATES.map(({ label, name, rate }) => ({
    Rate: label,
    'Strong human play': formatPercent(rate, 0),
    Simulated: formatEstimate(estimators[name].getEstimate()),
  }));
  return formatSection('Realism of the simulated players', rows);
}
