import { countHandTiles, type Hand, MAX_HAND_TILE_COUNT, TILES_PER_SET } from '@/domain/hand/hand';
import type { HandEditorState } from '@/storage/draft-repository';

const MIN_HAND_TILE_COUNT = 13;

/** The state for a hand that arrives whole, as notation or in a record: 3n + 1 or 3n + 2 tiles imply melds. */
export function createHandEditorState(hand: Hand): HandEditorState {
  const tileCount = countHandTiles(hand);
  const impliedMeldCount =
    tileCount % TILES_PER_SET === 0 ? 0 : Math.floor((MAX_HAND_TILE_COUNT - tileCount) / TILES_PER_SET);
  return { hand, impliedMeldCount };
}

function countEditorTiles({ hand, impliedMeldCount }: HandEditorState): number {
  return countHandTiles(hand) + TILES_PER_SET * impliedMeldCount;
}

/** The state after a keyboard edit. Implied melds last until the hand is emptied or needs their room. */
export function applyHandEdit(state: HandEditorState, hand: Hand): HandEditorState {
  const editedState = { ...state, hand };
  const keepsImpliedMelds = countHandTiles(hand) > 0 && countEditorTiles(editedState) <= MAX_HAND_TILE_COUNT;
  return keepsImpliedMelds ? editedState : { hand, impliedMeldCount: 0 };
}

/** The tiles to enter before the hand can be analyzed. */
export function countMissingTiles(state: HandEditorState): number {
  return Math.max(0, MIN_HAND_TILE_COUNT - countEditorTiles(state));
}
