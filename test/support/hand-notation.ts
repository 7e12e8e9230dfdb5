import { parseHand } from '@/domain/notation/parse-hand';
import { TILE_KINDS } from '@/domain/tiles/tile';

/** The tiles of plain mpsz `text`, in the order written, without the app's parser. */
export function listTiles(text) {
  return [...text.matchAll(/(\d+)([mpsz])/g)].flatMap(([, digits, suit]) =>
    [...digits].map((digit) => digit + suit),
  );
}

/** The hand of `text`, with the player's discards and the seen tiles in mpsz. */
export function createHand(text, { discarded = '', seen = '' } = {}) {
  const result = parseHand(text);
  if (!result.ok) throw new Error(`text must be a valid hand, received "${text}": ${result.error.code}`);
  return { ...result.hand, discardedTiles: listTiles(discarded), seenTiles: listTiles(seen) };
}

/** The accepted tiles as an object such as `{ '1m': 4, '4m': 3 }`. */
export function getLiveCounts({ acceptedTiles }) {
  return Object.fromEntries(
    acceptedTiles.map(({ tileIndex, liveCount }) => [TILE_KINDS[tileIndex], liveCount]),
  );
}
