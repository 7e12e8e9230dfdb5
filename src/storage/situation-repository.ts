import type { SavedSituation } from '@/domain/situation/saved-situation';

import { encodeRecord } from './encode-record';
import { JsonEntry, parseJson } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { migrateRecord } from './migrate-record';
import type { ReadError } from './read-error';
import { newerRecordSchema } from './schemas/version-2';
import { splitRecords } from './split-records';

/** `record` is the stored form, so a write encodes only the situation that changed. */
type ListEntry = { savedSituation: SavedSituation; record: unknown };

/**
 * The saved situations. The constructor reads them, so no write can replace records that were never read.
 * A version 1 record is migrated on every read, and stays in storage as it is until it is changed.
 */
export class SituationRepository {
  readonly readError: ReadError | null;

  private readonly entry: JsonEntry;
  private entriesById = new Map<string, ListEntry>();
  /** Records of a later release; every write keeps them unchanged. */
  private readonly newerRecords: unknown[] = [];

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'situations');
    this.readError = this.readRecords();
  }

  /** In the order of creation. */
  listSituations(): SavedSituation[] {
    return [...this.entriesById.values()].map(({ savedSituation }) => savedSituation);
  }

  countNewerRecords(): number {
    return this.newerRecords.length;
  }

  /** Inserts or replaces by `savedSituation.id`. Returns whether it was valid and stored. */
  putSituation(savedSituation: SavedSituation): boolean {
    const record = encodeRecord(savedSituation);
    if (migrateRecord(record) === null) return false;
    return this.writeRecords(new Map(this.entriesById).set(savedSituation.id, { savedSituation, record }));
  }

  /** Returns whether the deletion was stored. */
  deleteSituation(id: string): boolean {
    const entriesById = new Map(this.entriesById);
    entriesById.delete(id);
    return this.writeRecords(entriesById);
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
    this.writeRecords(this.entriesById);
    return this.entriesById.size + this.newerRecords.length === 0
      ? 'allSituationsInvalid'
      : 'someSituationsInvalid';
  }

  /** Adds each of `records` to `entriesById` or `newerRecords`, and returns the invalid ones. */
  private addRecords(records: unknown[]): unknown[] {
    const invalidRecords: unknown[] = [];
    for (const record of records) {
      const savedSituation = migrateRecord(record);
      if (savedSituation !== null && !this.entriesById.has(savedSituation.id)) {
        this.entriesById.set(savedSituation.id, { savedSituation, record });
      } else if (newerRecordSchema.allows(record)) {
        this.newerRecords.push(record);
      } else {
        invalidRecords.push(record);
      }
    }
    return invalidRecords;
  }

  private writeRecords(entriesById: Map<string, ListEntry>): boolean {
    const records = [...entriesById.values()].map(({ record }) => record);
    const isStored = this.entry.writeJson([...records, ...this.newerRecords]);
    if (isStored) this.entriesById = entriesById;
    return isStored;
  }
}
