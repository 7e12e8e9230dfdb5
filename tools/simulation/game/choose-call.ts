import { firstBy } from 'remeda';

import { chooseDiscard, countAcceptance } from './choose-discard';
import { addMeld, type Call, type Player } from './player';
import type { Discard, Table } from './table';
import { completesYakuhaiTriplet, countTerminalsAndHonors, hasYakuhaiTriplet } from './win-rules';
import { getCount, getSequenceShapes, isSimple, type TilePair } from '../tiles';

/**
 * A hand with more terminals and honors than this does not call for all simples.
 * Chosen to match the call rate of human play.
 */
const MAX_TERMINAL_AND_HONOR_COUNT = 3;

export function listPonCalls(player: Player, calledTile: number): Call[] {
  const hasPair = getCount(player.concealedCounts, calledTile) >= 2;
  return hasPair ? [{ calledTile, ownTiles: [calledTile, calledTile] }] : [];
}

export function listChiCalls(player: Player, calledTile: number): Call[] {
  const holdsTiles = (tiles: TilePair) => tiles.every((tile) => getCount(player.concealedCounts, tile) > 0);
  return getSequenceShapes(calledTile)
    .filter(({ tiles }) => holdsTiles(tiles))
    .map(({ tiles }) => ({ calledTile, ownTiles: tiles }));
}

function keepsYaku(player: Player, { calledTile, ownTiles }: Call): boolean {
  if (hasYakuhaiTriplet(player) || completesYakuhaiTriplet(player, calledTile)) return true;
  const isSimpleMeld = isSimple(calledTile) && ownTiles.every(isSimple);
  return isSimpleMeld && countTerminalsAndHonors(player) <= MAX_TERMINAL_AND_HONOR_COUNT;
}

type CallPreview = { call: Call; discard: Discard; acceptanceCount: number };

/** Makes `call` on a copy of the hand, to find the discard that would follow. */
function previewCall(table: Table, player: Player, call: Call): CallPreview {
  const caller = {
    ...player,
    concealedCounts: [...player.concealedCounts],
    meldCounts: [...player.meldCounts],
  };
  addMeld(caller, call);
  const discard = chooseDiscard(table, caller, null);
  return { call, discard, acceptanceCount: countAcceptance(caller, discard) };
}

/** A call must lower shanten. A yakuhai pon gains a yaku, so it only has to keep shanten. */
function advancesHand(player: Player, { call, discard }: CallPreview): boolean {
  const maxShanten = completesYakuhaiTriplet(player, call.calledTile) ? player.shanten : player.shanten - 1;
  return discard.status === 'pushing' && discard.shanten <= maxShanten;
}

/** The best of the legal `calls`, or `null` if `player` declines them all. */
export function chooseCall(table: Table, player: Player, calls: readonly Call[]): Call | null {
  if (calls.length === 0 || player.status !== 'pushing' || player.shanten === 0) return null;

  const previews = calls
    .filter((call) => keepsYaku(player, call))
    .map((call) => previewCall(table, player, call))
    .filter((preview) => advancesHand(player, preview));
  const bestPreview = firstBy(previews, ({ discard }) => discard.shanten, [
    ({ acceptanceCount }) => acceptanceCount,
    'desc',
  ]);
  return bestPreview?.call ?? null;
}
