import { isDeepEqual } from 'remeda';

import { getHandPhase } from './hand-phase';
import { DEFAULT_MANUAL_COUNTS } from './manual-counts';
import type { Situation } from './situation';
import { exceedsLength } from '../text-length';
import { countHandTiles } from '../tiles/hand';

export const MAX_SITUATION_COUNT = 2000;

/** In code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

export type SituationText = { name: string; note: string };

export type SavedSituation = SituationText & {
  id: string;
  situation: Situation;
  /** Refers to the played turns, which are stored separately. `null` if no turn was played. */
  history: { id: string; turnCount: number } | null;
  createdAt: string;
  updatedAt: string;
};

/** White space, control characters, zero-width and direction marks, fillers and variation selectors. */
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export function findNameError(name: string): 'empty' | 'tooLong' | null {
  const trimmedName = name.trim();
  if (exceedsLength(trimmedName, MAX_NAME_LENGTH)) return 'tooLong';
  return INVISIBLE_TEXT_PATTERN.test(trimmedName) ? 'empty' : null;
}

export function findNoteError(note: string): 'tooLong' | null {
  return exceedsLength(note, MAX_NOTE_LENGTH) ? 'tooLong' : null;
}

/** Whether tiles rather than counts describe `situation`: a linked hand, or an incomplete one with default counts. */
export function isHandSituation(situation: Situation): boolean {
  const { source, hand, counts } = situation;
  const isHandStarted = countHandTiles(hand) > 0 && getHandPhase(situation) === 'incomplete';
  return source === 'hand' || (isHandStarted && isDeepEqual(counts, DEFAULT_MANUAL_COUNTS));
}
