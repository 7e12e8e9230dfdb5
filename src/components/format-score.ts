import type { TFunction } from 'i18next';
import { capitalize, partition, sumBy } from 'remeda';

import type { DangerReason } from '@/domain/danger/danger-reason';
import type { HandScore, Payment } from '@/domain/scoring/hand-score';
import { MANGAN_HAN } from '@/domain/scoring/payments';
import { YAKUMAN_HAN } from '@/domain/scoring/yaku/yaku-han';
import type { YakuId } from '@/domain/scoring/yaku-ids';
import { formatInteger } from '@/i18n/format';

function isDoraEntry({ id }: { id: YakuId }): boolean {
  return id === 'dora' || id === 'redFive';
}

export function formatYakuName(t: TFunction, id: YakuId): string {
  return capitalize(t(`scoring.yaku.${id}`));
}

/** The yaku as a winner announces them, with red fives among the dora: `Riichi, tanyao, 2 dora`. */
export function formatYakuList(t: TFunction, score: HandScore): string {
  if (score.yaku.length === 0) return t('scoring.noYaku');

  const [dora, yaku] = partition(score.yaku, isDoraEntry);
  const names: string[] = yaku.map(({ id }) => t(`scoring.yaku.${id}`));
  if (dora.length > 0) names.push(t('scoring.doraCount', { han: sumBy(dora, ({ han }) => han) }));
  return capitalize(names.join(t('scoring.listSeparator')));
}

/** `3 han 40 fu`. From 5 han on, fu do not affect the score and are left out. */
export function formatHanAndFu(t: TFunction, { han, fu }: HandScore): string {
  return han >= MANGAN_HAN ? t('scoring.han', { han }) : t('scoring.hanAndFu', { han, fu });
}

/** `Mangan` to `2× yakuman`; `null` below mangan. */
export function formatLimit(t: TFunction, { limit, yaku }: HandScore): string | null {
  if (limit === null) return null;

  const yakumanCount = yaku.filter((entry) => entry.han === YAKUMAN_HAN && !isDoraEntry(entry)).length;
  if (yakumanCount > 1) return t('scoring.limits.multipleYakuman', { multiple: yakumanCount });
  return t(`scoring.limits.${limit === 'yakuman' && yakumanCount === 0 ? 'countedYakuman' : limit}`);
}

/** As in a score table: `3,900` for a ron, `700 / 1,300` for a tsumo and `1,300 all` for the dealer's. */
export function formatPayments(t: TFunction, payments: Payment[]): string {
  const points = payments.map((payment) => formatInteger(payment.points)).join(' / ');
  const isDealerTsumo = payments.length === 1 && payments[0]?.payer === 'nonDealer';
  return isDealerTsumo ? t('scoring.allPay', { points }) : points;
}

/** `Suji`, or `No suji, dora`. That a safe tile is a dora does not matter, and is left out. */
export function formatDangerReason(
  t: TFunction,
  { reason, isDora }: { reason: DangerReason; isDora: boolean },
): string {
  const text = t(`scoring.dangerReasons.${reason}`);
  const isSafe = reason === 'theirDiscard' || reason === 'passed';
  return isDora && !isSafe ? [text, t('scoring.yaku.dora')].join(t('scoring.listSeparator')) : text;
}
