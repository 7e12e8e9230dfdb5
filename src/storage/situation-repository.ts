import type { SavedSituation } from '@/domain/situation/saved-situation';

import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { newerRecordSchema, SCHEMA_VERSION, situationRecordSchema } from './schemas';

/** The saved situations. The constructor reads them, so no write can replace records that were never read. */
export class SituationRepository {
  /** Whether unreadable data was moved to the backup. */
  readonly hadInvalidRecords: boolean;

  private readonly entry: JsonEntry;
  private recordsById = new Map<string, SavedSituation>();
  /** Records of a later release; every write keeps them unchanged. */
  private readonly newerRecords: unknown[] = [];

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'situations');
    const invalidTexts = this.readRecords();
    this.hadInvalidRecords = invalidTexts.length > 0;
    if (this.hadInvalidRecords) {
      this.entry.backUpTexts(invalidTexts);
      // Without this write, every start would report the same records again.
      this.writeRecords(this.recordsById);
    }
  }

  /** In the order of creation. */
  listSituations(): SavedSituation[] {
    return [...this.recordsById.values()];
  }

  countNewerRecords(): number {
    return this.newerRecords.length;
  }

  /** Inserts or replaces by `situation.id`. Returns whether the situation was valid and stored. */
  putSituation(situation: SavedSituation): boolean {
    const record = { schemaVersion: SCHEMA_VERSION, ...situation };
    if (!situationRecordSchema.allows(record)) return false;
    return this.writeRecords(new Map(this.recordsById).set(record.id, record));
  }

  /** Returns whether the deletion was stored. */
  deleteSituation(id: string): boolean {
    const recordsById = new Map(this.recordsById);
    recordsById.delete(id);
    return this.writeRecords(recordsById);
  }

  /** Fills `recordsById` and `newerRecords`, and returns the text of everything else. */
  private readRecords(): string[] {
    const stored = this.entry.readJson();
    if (stored === undefined) return [];
    if (!Array.isArray(stored.value)) return [stored.text];

    const invalidTexts: string[] = [];
    for (const record of stored.value as unknown[]) {
      if (situationRecordSchema.allows(record) && !this.recordsById.has(record.id)) {
        this.recordsById.set(record.id, record);
      } else if (newerRecordSchema.allows(record)) {
        this.newerRecords.push(record);
      } else {
        invalidTexts.push(JSON.stringify(record));
      }
    }
    return invalidTexts;
  }

  private writeRecords(recordsById: Map<string, SavedSituation>): boolean {
    const isStored = this.entry.writeJson([...recordsById.values(), ...this.newerRecords]);
    if (isStored) this.recordsById = recordsById;
    return isStored;
  }
}
