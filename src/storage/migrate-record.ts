import type { SavedSituation } from '@/domain/situation/saved-situation';

import { migrateInputs } from './migrate-version-1';
import { situationRecordSchemaV1 } from './schemas/version-1';
import { situationRecordSchema } from './schemas/version-2';
import { applySituationPatch } from './situation-patch';

/** Reads a stored record of the current or an earlier version. Returns `null` if it is invalid. */
export function migrateRecord(record: unknown): SavedSituation | null {
  if (situationRecordSchema.allows(record)) {
    const { id, name, note, history, createdAt, updatedAt } = record;
    const situation = applySituationPatch(record.situation);
    return situation && { id, name, note, situation, history, createdAt, updatedAt };
  }
  if (situationRecordSchemaV1.allows(record)) {
    const { id, name, note, inputs, createdAt, updatedAt } = record;
    return { id, name, note, situation: migrateInputs(inputs), history: null, createdAt, updatedAt };
  }
  return null;
}
