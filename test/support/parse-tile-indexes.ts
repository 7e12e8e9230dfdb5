import { parseHand } from '@/domain/notation/parse-hand';
import { getTileIndex } from '@/domain/tiles/tile';

/** The `tileIndex` of each of up to 14 tiles in mpsz `notation`, in written order. */
export function parseTileIndexes(notation) {
  return parseHand(notation).hand.concealedTiles.map(getTileIndex);
}
