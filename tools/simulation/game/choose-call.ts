import { firstBy } from 'remeda';

import type { OpponentPosition } from '@/domain/rules/seats';
import { isSimple } from '@/domain/scoring/tile-classes';
import type { Call } from '@/domain/situation/legal-calls';
import { getTileIndex, type Tile } from '@/domain/tiles/tile';

import { chooseDiscard, countAcceptance } from './choose-discard';
import { addCalledMeld, indexHand, type Player } from './player';
import type { Discard, Table } from './table';
import { completesYakuhaiTriplet, countTerminalsAndHonors, hasYakuhaiTriplet } from './yakuhai';
import { getSequenceShapes } from '../tiles';

/** A discard of the opponent at `position` on which nobody has won. */
export type CallOffer = { tile: Tile; position: OpponentPosition };

/**
 * A hand with more terminals and honors than this does not call for all simples.
 * Chosen to match the call rate of human play.
 */
const MAX_TERMINAL_AND_HONOR_COUNT = 3;

/** The pon and each chi for which `player` holds the tiles. */
export function listPossibleCalls({ hand }: Player, { tile: calledTile, position }: CallOffer): Call[] {
  const calledIndex = getTileIndex(calledTile);
  const takeCopies = (tileIndex: number, count: number) =>
    hand.concealedTiles.filter((tile) => getTileIndex(tile) === tileIndex).slice(0, count);

  const chiShapes = position === 'left' ? getSequenceShapes(calledIndex) : [];
  const calls: Call[] = [
    { kind: 'pon', calledTile, handTiles: takeCopies(calledIndex, 2) },
    ...chiShapes.map(({ tileIndexes }): Call => ({
      kind: 'chi',
      calledTile,
      handTiles: tileIndexes.flatMap((tileIndex) => takeCopies(tileIndex, 1)),
    })),
  ];
  return calls.filter(({ handTiles }) => handTiles.length === 2);
}

function keepsYaku(player: Player, { calledTile, handTiles }: Call): boolean {
  if (hasYakuhaiTriplet(player) || completesYakuhaiTriplet(player, getTileIndex(calledTile))) return true;
  const isSimpleMeld = [calledTile, ...handTiles].map(getTileIndex).every(isSimple);
  return isSimpleMeld && countTerminalsAndHonors(player) <= MAX_TERMINAL_AND_HONOR_COUNT;
}

type CallPreview = { call: Call; discard: Discard; acceptanceCount: number };

/** A call must lower shanten. A yakuhai pon gains a yaku, so it only has to keep shanten. */
function advancesHand(player: Player, { call, discard }: CallPreview): boolean {
  const gainsYaku = completesYakuhaiTriplet(player, getTileIndex(call.calledTile));
  return discard.status === 'pushing' && discard.shanten <= (gainsYaku ? player.shanten : player.shanten - 1);
}

/** The best call of a rule-based `player` on `offer`, or `null` to pass. */
export function chooseCall(
  table: Table,
  player: Player,
  offer: CallOffer,
  threats: readonly Player[],
): Call | null {
  if (player.status !== 'pushing' || player.shanten === 0) return null;

  function previewCall(call: Call): CallPreview {
    const caller = { ...player, ...indexHand(addCalledMeld(player.hand, call)) };
    const discard = chooseDiscard(table, caller, threats);
    return { call, discard, acceptanceCount: countAcceptance(caller, discard) };
  }

  const previews = listPossibleCalls(player, offer)
    .filter((call) => keepsYaku(player, call))
    .map(previewCall)
    .filter((preview) => advancesHand(player, preview));
  const bestPreview = firstBy(previews, ({ discard }) => discard.shanten, [
    ({ acceptanceCount }) => acceptanceCount,
    'desc',
  ]);
  return bestPreview?.call ?? null;
}
