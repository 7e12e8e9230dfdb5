import type { SavedSituation } from '@/domain/situation/saved-situation';

import { JsonEntry, parseJson } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { migrateRecord } from './migrate-record';
import type { ReadError } from './read-error';
import { situationRecordSchemaV1 } from './schemas/version-1';
import { newerRecordSchema, situationRecordSchema } from './schemas/version-2';
import { encodeRecord } from './situation-codec';
import { splitRecords } from './split-records';

/**
 * The saved situations. The constructor reads them, so no write can replace records that were never read.
 * Version 1 records stay in storage as they are until the next write.
 */
export class SituationRepository {
  readonly readError: ReadError | null;

  private readonly entry: JsonEntry;
  private situationsById = new Map<string, SavedSituation>();
  /** Records of a later release; every write keeps them unchanged. */
  private readonly newerRecords: unknown[] = [];

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'situations');
    this.readError = this.readRecords();
  }

  /** In the order of creation. */
  listSituations(): SavedSituation[] {
    return [...this.situationsById.values()];
  }

  countNewerRecords(): number {
    return this.newerRecords.length;
  }

  /** Inserts or replaces by `savedSituation.id`. Returns whether it was valid and stored. */
  putSituation(savedSituation: SavedSituation): boolean {
    if (!situationRecordSchema.allows(encodeRecord(savedSituation))) return false;
    return this.writeRecords(new Map(this.situationsById).set(savedSituation.id, savedSituation));
  }

  /** Returns whether the deletion was stored. */
  deleteSituation(id: string): boolean {
    const situationsById = new Map(this.situationsById);
    situationsById.delete(id);
    return this.writeRecords(situationsById);
  }

  private readRecords(): ReadError | null {
    const stored = this.entry.readJson();
    if (stored.status !== 'found') return stored.status === 'failed' ? 'readFailed' : null;

    if (Array.isArray(stored.value)) {
      const invalidRecords = this.addRecords(stored.value);
      if (invalidRecords.length === 0) return null;
      this.entry.backUpTexts(invalidRecords.map((record) => JSON.stringify(record)));
    } else {
      this.addRecords(splitRecords(stored.text).map(parseJson));
      this.entry.backUpTexts([stored.text]);
    }
    // Without this write, every start would report the same records.
    this.writeRecords(this.situationsById);
    return this.situationsById.size + this.newerRecords.length === 0
      ? 'allSituationsInvalid'
      : 'someSituationsInvalid';
  }

  /** Adds each of `records` to `situationsById` or `newerRecords`, and returns the invalid ones. */
  private addRecords(records: unknown[]): unknown[] {
    const invalidRecords: unknown[] = [];
    for (const record of records) {
      const isValid = situationRecordSchema.allows(record) || situationRecordSchemaV1.allows(record);
      if (isValid && !this.situationsById.has(record.id)) {
        this.situationsById.set(record.id, migrateRecord(record));
      } else if (newerRecordSchema.allows(record)) {
        this.newerRecords.push(record);
      } else {
        invalidRecords.push(record);
      }
    }
    return invalidRecords;
  }

  private writeRecords(situationsById: Map<string, SavedSituation>): boolean {
    const records = [...situationsById.values()].map(encodeRecord);
    const isStored = this.entry.writeJson([...records, ...this.newerRecords]);
    if (isStored) this.situationsById = situationsById;
    return isStored;
  }
}
