import type { YakuId } from './yaku-ids';

export const WIN_TYPES = ['ron', 'tsumo'] as const;
export type WinType = (typeof WIN_TYPES)[number];

export type ScoreLimit = 'mangan' | 'haneman' | 'baiman' | 'sanbaiman' | 'yakuman';

/** What one player of the `payer` kind pays, without honba. */
export type Payment = { payer: 'discarder' | 'dealer' | 'nonDealer'; points: number };

/** A hand without a yaku has no entries and 0 in every number. */
export type HandScore = {
  han: number;
  fu: number;
  /** Includes `dora` and `redFive`. Each yakuman is 13 han. */
  yaku: { id: YakuId; han: number }[];
  limit: ScoreLimit | null;
  payments: Payment[];
  totalPoints: number;
};
