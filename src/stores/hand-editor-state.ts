import { countHandTiles, type Hand, MAX_HAND_TILE_COUNT, TILES_PER_SET } from '@/domain/tiles/hand';
import type { HandEditorState } from '@/storage/draft-repository';

const MIN_HAND_TILE_COUNT = 13;

/** The state for a hand that arrives whole, as notation or in a record: 3n + 1 or 3n + 2 tiles imply melds. */
export function createHandEditorState(hand: Hand): HandEditorState {
  const tileCount = countHandTiles(hand);
  const impliedMeldCount =
    tileCount % TILES_PER_SET === 0 ? 0 : Math.floor((MAX_HAND_TILE_COUNT - tileCount) / TILES_PER_SET);
  return { hand, impliedMeldCount };
}

/** The state after a keyboard edit. Implied melds last until the hand is emptied or needs their room. */
export function applyHandEdit({ impliedMeldCount }: HandEditorState, hand: Hand): HandEditorState {
  const keepsImpliedMelds =
    countHandTiles(hand) > 0 && countHandTiles(hand, impliedMeldCount) <= MAX_HAND_TILE_COUNT;
  return { hand, impliedMeldCount: keepsImpliedMelds ? impliedMeldCount : 0 };
}

/** The tiles to enter before the hand can be analyzed. */
export function countMissingTiles({ hand, impliedMeldCount }: HandEditorState): number {
  return Math.max(0, MIN_HAND_TILE_COUNT - countHandTiles(hand, impliedMeldCount));
}
