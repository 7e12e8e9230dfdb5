import { MAX_RELIABLE_DEAL_IN_RATE } from '@/domain/danger/estimate-deal-in-rates';
import { formatPercent } from '@/i18n/format';
import type { Tone } from '@/ui/theme/theme';

const MIN_MEDIUM_RISK = 0.0295;
/** The lowest probability that rounds to 10.0%. */
const MIN_HIGH_RISK = 0.0995;

export function formatWholePercent(probability: number): string {
  return `${Math.round(probability * 100)}%`;
}

/** A deal-in `probability` in at most four characters: `9.2%`, `12%` or `20%+`. */
export function formatRisk(probability: number): string {
  if (probability > MAX_RELIABLE_DEAL_IN_RATE) return `${formatWholePercent(MAX_RELIABLE_DEAL_IN_RATE)}+`;
  return probability < MIN_HIGH_RISK ? formatPercent(probability) : formatWholePercent(probability);
}

export function getRiskTone(probability: number): Tone {
  if (probability >= MIN_HIGH_RISK) return 'danger';
  return probability >= MIN_MEDIUM_RISK ? 'warning' : 'secondary';
}
