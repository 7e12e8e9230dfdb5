import type { Situation } from './situation';
import { exceedsLength } from '../text-length';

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
