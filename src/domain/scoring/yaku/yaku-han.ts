import { mapValues } from 'remeda';

import type { HandScore } from '../hand-score';
import type { YakuId } from '../yaku-ids';

export const YAKUMAN_HAN = 13;

type FixedYakuId = Exclude<YakuId, 'dora' | 'redFive'>;

const YAKUMAN = { closed: YAKUMAN_HAN, open: YAKUMAN_HAN };

/** An `open` value of 0 marks a yaku that needs a closed hand. */
const YAKU_HAN: Record<FixedYakuId, { closed: number; open: number }> = {
  riichi: { closed: 1, open: 0 },
  doubleRiichi: { closed: 2, open: 0 },
  ippatsu: { closed: 1, open: 0 },
  menzenTsumo: { closed: 1, open: 0 },
  haitei: { closed: 1, open: 1 },
  houtei: { closed: 1, open: 1 },
  rinshan: { closed: 1, open: 1 },
  chankan: { closed: 1, open: 1 },
  pinfu: { closed: 1, open: 0 },
  tanyao: { closed: 1, open: 1 },
  iipeikou: { closed: 1, open: 0 },
  whiteDragon: { closed: 1, open: 1 },
  greenDragon: { closed: 1, open: 1 },
  redDragon: { closed: 1, open: 1 },
  roundWind: { closed: 1, open: 1 },
  seatWind: { closed: 1, open: 1 },
  chiitoitsu: { closed: 2, open: 0 },
  sanshokuDoujun: { closed: 2, open: 1 },
  sanshokuDoukou: { closed: 2, open: 2 },
  ittsu: { closed: 2, open: 1 },
  chanta: { closed: 2, open: 1 },
  toitoi: { closed: 2, open: 2 },
  sanankou: { closed: 2, open: 2 },
  sankantsu: { closed: 2, open: 2 },
  shousangen: { closed: 2, open: 2 },
  honroutou: { closed: 2, open: 2 },
  ryanpeikou: { closed: 3, open: 0 },
  junchan: { closed: 3, open: 2 },
  honitsu: { closed: 3, open: 2 },
  chinitsu: { closed: 6, open: 5 },
  kokushiMusou: YAKUMAN,
  suuankou: YAKUMAN,
  daisangen: YAKUMAN,
  shousuushii: YAKUMAN,
  daisuushii: YAKUMAN,
  tsuuiisou: YAKUMAN,
  chinroutou: YAKUMAN,
  ryuuiisou: YAKUMAN,
  chuurenPoutou: YAKUMAN,
  suukantsu: YAKUMAN,
  tenhou: YAKUMAN,
  chiihou: YAKUMAN,
};

const CLOSED_YAKU = mapValues(YAKU_HAN, ({ closed }, id) => ({ id, han: closed }));
const OPEN_YAKU = mapValues(YAKU_HAN, ({ open }, id) => ({ id, han: open }));

/** The yaku found so far, with their total `han` and the number of yakuman among them. */
export type YakuAccumulator = { isOpen: boolean; yaku: HandScore['yaku']; han: number; yakumanCount: number };

export function createYakuAccumulator(isOpen: boolean): YakuAccumulator {
  const yaku: HandScore['yaku'] = [];
  return { isOpen, yaku, han: 0, yakumanCount: 0 };
}

/** Adds the yaku `id`, unless it needs a closed hand and the hand is open. */
export function addYaku(found: YakuAccumulator, id: FixedYakuId): void {
  const yaku = (found.isOpen ? OPEN_YAKU : CLOSED_YAKU)[id];
  if (yaku.han === 0) return;
  found.yaku.push(yaku);
  found.han += yaku.han;
  if (yaku.han === YAKUMAN_HAN) found.yakumanCount += 1;
}
