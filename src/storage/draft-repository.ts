import { DEFAULT_INPUTS, type SituationInputs } from '@/domain/situation/situation-inputs';
import { EMPTY_HAND, type Hand } from '@/domain/tiles/hand';

import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { draftRecordSchema, SCHEMA_VERSION } from './schemas';

export type HandEditorState = {
  hand: Hand;
  /** Melds that a short hand in notation stands for without listing them. */
  impliedMeldCount: number;
};

/** The calculator's working state. */
export type Draft = {
  inputs: SituationInputs;
  hasCalculated: boolean;
  loadedSituationId: string | null;
  handEditor: HandEditorState;
};

export const DEFAULT_DRAFT: Draft = {
  inputs: DEFAULT_INPUTS,
  hasCalculated: false,
  loadedSituationId: null,
  handEditor: { hand: EMPTY_HAND, impliedMeldCount: 0 },
};

export class DraftRepository {
  private readonly entry: JsonEntry;

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'draft');
  }

  readDraft(): { draft: Draft; wasInvalid: boolean } {
    const stored = this.entry.readJson();
    if (stored === undefined) return { draft: DEFAULT_DRAFT, wasInvalid: false };
    if (draftRecordSchema.allows(stored.value)) return { draft: stored.value, wasInvalid: false };

    this.entry.backUpTexts([stored.text]);
    return { draft: DEFAULT_DRAFT, wasInvalid: true };
  }

  /** Returns whether `draft` was valid and stored. */
  writeDraft(draft: Draft): boolean {
    const record = { schemaVersion: SCHEMA_VERSION, ...draft };
    return draftRecordSchema.allows(record) && this.entry.writeJson(record);
  }
}
