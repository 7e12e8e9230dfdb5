import type { SavedSituation } from '@/domain/situation/saved-situation';

import { SCHEMA_VERSION, type SituationRecord } from './schemas/version-2';
import { createSituationPatch } from './situation-patch';

/** `splitRecords` relies on `schemaVersion` being the first key and `updatedAt` the last. */
export function encodeRecord({ situation, updatedAt, ...otherFields }: SavedSituation): SituationRecord {
  return {
    schemaVersion: SCHEMA_VERSION,
    ...otherFields,
    situation: createSituationPatch(situation),
    updatedAt,
  };
}
