import type { TFunction } from 'i18next';

import type { Wind } from '@/domain/rules/seats';
import type { Round } from '@/domain/situation/round';

/** "East 2". */
export function formatRoundName(t: TFunction, { wind, number }: Pick<Round, 'wind' | 'number'>): string {
  return t('round.name', { wind: t(`round.winds.${wind}`), number });
}

/** The name of the seat with `wind`: "West", "西家". */
export function formatWind(t: TFunction, wind: Wind): string {
  return t(`round.seats.${wind}`);
}
