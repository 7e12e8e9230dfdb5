export const HAND_STATUSES = ['closed', 'open', 'riichi'] as const;
export type HandStatus = (typeof HAND_STATUSES)[number];

export const FU_VALUES = [25, 30, 40, 50] as const;

export const WAIT_KINDS = ['any', 'twoSided', 'middle', 'terminal', 'honor'] as const;
export type WaitKind = (typeof WAIT_KINDS)[number];

/** A suji tile cannot complete a two-sided wait, because the opponent discarded the wait's other side. */
export const DISCARD_CLASSES = [
  'safe',
  'honorTwoVisible',
  'honorOneVisible',
  'honorLive',
  'suji19',
  'suji28',
  'suji37',
  'doubleSuji456',
  'halfSuji456',
  'nonSuji19',
  'nonSuji2378',
  'nonSuji456',
] as const;
export type DiscardClass = (typeof DISCARD_CLASSES)[number];

/** What the player states about a hand whose tiles are not entered. */
export type HandAssumptions = {
  isOpen: boolean;
  /** Includes dora, and excludes riichi. */
  han: number;
  fu: (typeof FU_VALUES)[number];
  /** The hand has a yaku other than riichi and closed tsumo. */
  hasYaku: boolean;
  isFuriten: boolean;
  waitKind: WaitKind;
  discardClass: DiscardClass;
};

/** A hand of 0 han has no yaku, whatever `hasYaku` says. */
export function hasAssumedYaku({ hasYaku, han }: Pick<HandAssumptions, 'hasYaku' | 'han'>): boolean {
  return hasYaku && han > 0;
}

export const DEFAULT_HAND_ASSUMPTIONS: HandAssumptions = {
  isOpen: false,
  han: 2,
  fu: 30,
  hasYaku: true,
  isFuriten: false,
  waitKind: 'any',
  discardClass: 'nonSuji2378',
};
