import type { PlayedTurn } from '@/domain/situation/turn-history';

import { DEFAULT_DRAFT, type Draft } from './draft';
import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { migrateDraft } from './migrate-version-1';
import type { ReadError } from './read-error';
import { draftRecordSchemaV1 } from './schemas/version-1';
import { draftRecordSchema, editStepsSchema, SCHEMA_VERSION, type StoredTurns } from './schemas/version-2';
import { applySituationPatch, createSituationPatch } from './situation-patch';
import { decodeTurns, encodeTurns } from './turn-codec';

type DraftReadResult = { draft: Draft; error: ReadError | null };

const INVALID_DRAFT_RESULT: DraftReadResult = { draft: DEFAULT_DRAFT, error: 'invalidDraft' };

function decodeDraft(record: unknown): DraftReadResult {
  if (draftRecordSchemaV1.allows(record)) return { draft: migrateDraft(record), error: null };
  if (!draftRecordSchema.allows(record)) return INVALID_DRAFT_RESULT;
  const situation = applySituationPatch(record.situation);
  if (situation === null) return INVALID_DRAFT_RESULT;

  const { turns, hasCalculated, savedSituationId, editSteps } = record;
  const migratedSituation = record.migratedSituation && applySituationPatch(record.migratedSituation);
  const draft = { ...DEFAULT_DRAFT, situation, hasCalculated, savedSituationId, migratedSituation };
  const playedTurns = decodeTurns(turns);
  if (playedTurns === null || !editStepsSchema.allows(editSteps)) return { draft, error: 'invalidHistory' };
  return { draft: { ...draft, playedTurns, editSteps }, error: null };
}

export class DraftRepository {
  private readonly entry: JsonEntry;
  /** Most writes leave the played turns unchanged. */
  private turnCache: { playedTurns: PlayedTurn[]; turns: StoredTurns } = { playedTurns: [], turns: [] };

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'draft');
  }

  readDraft(): DraftReadResult {
    const stored = this.entry.readJson();
    if (stored.status !== 'found') {
      return { draft: DEFAULT_DRAFT, error: stored.status === 'failed' ? 'readFailed' : null };
    }

    const result = decodeDraft(stored.value);
    if (result.error !== null) {
      this.entry.backUpTexts([stored.text]);
      // Without this write, every start would report the same error.
      this.writeDraft(result.draft);
    }
    return result;
  }

  /** Returns whether the draft was valid and stored. */
  writeDraft({ situation, playedTurns, migratedSituation, ...otherFields }: Draft): boolean {
    if (playedTurns !== this.turnCache.playedTurns) {
      this.turnCache = { playedTurns, turns: encodeTurns(playedTurns) };
    }
    const record = {
      schemaVersion: SCHEMA_VERSION,
      situation: createSituationPatch(situation),
      turns: this.turnCache.turns,
      migratedSituation: migratedSituation && createSituationPatch(migratedSituation),
      ...otherFields,
    };
    return applySituationPatch(record.situation) !== null && this.entry.writeJson(record);
  }
}
