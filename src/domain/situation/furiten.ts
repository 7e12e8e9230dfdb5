import { listWaitIndexes } from './legal-calls';
import type { Hand } from '../tiles/hand';
import { getTileIndex } from '../tiles/tile';

/** Whether one of the player's discards would complete the winning `hand` instead of its last tile. */
export function isFuritenWin(hand: Hand): boolean {
  const waitIndexes = listWaitIndexes({ ...hand, concealedTiles: hand.concealedTiles.slice(0, -1) });
  return hand.discardedTiles.some((tile) => waitIndexes.includes(getTileIndex(tile)));
}
