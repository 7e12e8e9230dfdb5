import type { SituationInputs } from './situation-inputs';
import { exceedsLength } from '../text-length';

export const MAX_SITUATION_COUNT = 2000;

/** In code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

export type SituationText = { name: string; note: string };

export type SavedSituation = SituationText & {
  id: string;
  inputs: SituationInputs;
  createdAt: string;
  updatedAt: string;
};

export function findNameError(name: string): 'empty' | 'tooLong' | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'empty';
  return exceedsLength(trimmedName, MAX_NAME_LENGTH) ? 'tooLong' : null;
}

export function findNoteError(note: string): 'tooLong' | null {
  return exceedsLength(note, MAX_NOTE_LENGTH) ? 'tooLong' : null;
}
