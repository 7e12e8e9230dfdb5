/** What the rule-based players know about yaku: yakuhai and all simples. */
import { fromKeys } from 'remeda';

import { WINDS } from '@/domain/rules/seats';
import { DRAGON_INDEXES, getWindTileIndex, isSimple } from '@/domain/scoring/tile-classes';
import { TILES_PER_SET } from '@/domain/tiles/hand';

import type { Player } from './player';
import { ROUND_WIND } from './table';
import { ALL_KINDS, getCount } from '../tiles';

const TERMINALS_AND_HONORS = ALL_KINDS.filter((tileIndex) => !isSimple(tileIndex));

/** A triplet of yakuhai is a yaku: a dragon, the round wind or the seat wind. */
const YAKUHAI_BY_SEAT = fromKeys(WINDS, (seat) => [
  ...DRAGON_INDEXES,
  ...[ROUND_WIND, seat].map(getWindTileIndex),
]);

function countOwnCopies(player: Player, tileIndex: number): number {
  return getCount(player.concealedCounts, tileIndex) + getCount(player.meldCounts, tileIndex);
}

export function isYakuhai(player: Player, tileIndex: number): boolean {
  return YAKUHAI_BY_SEAT[player.seat].includes(tileIndex);
}

export function hasYakuhaiTriplet(player: Player): boolean {
  return YAKUHAI_BY_SEAT[player.seat].some((tileIndex) => countOwnCopies(player, tileIndex) >= TILES_PER_SET);
}

export function completesYakuhaiTriplet(player: Player, tileIndex: number): boolean {
  return isYakuhai(player, tileIndex) && countOwnCopies(player, tileIndex) === TILES_PER_SET - 1;
}

export function breaksYakuhaiTriplet(player: Player, discardTileIndex: number): boolean {
  return isYakuhai(player, discardTileIndex) && countOwnCopies(player, discardTileIndex) === TILES_PER_SET;
}

export function countTerminalsAndHonors(player: Player): number {
  return TERMINALS_AND_HONORS.reduce((sum, tileIndex) => sum + countOwnCopies(player, tileIndex), 0);
}
