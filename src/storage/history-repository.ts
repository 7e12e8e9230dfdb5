import type { PlayedTurn } from '@/domain/situation/turn-history';

import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { historyRecordSchema, SCHEMA_VERSION } from './schemas/version-2';
import { decodeTurns, encodeTurns } from './turn-codec';

/** The played turns of saved situations. Each history has its own key, so loading the list reads none. */
export class HistoryRepository {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns `null` if the history is missing, unreadable or invalid. */
  readHistory(historyId: string): PlayedTurn[] | null {
    const entry = this.createEntry(historyId);
    const stored = entry.readJson();
    if (stored.status !== 'found') return null;

    const playedTurns = historyRecordSchema.allows(stored.value) ? decodeTurns(stored.value.turns) : null;
    if (playedTurns === null) entry.backUpTexts([stored.text]);
    return playedTurns;
  }

  /** Returns whether `playedTurns` were valid and stored. */
  writeHistory(historyId: string, playedTurns: PlayedTurn[]): boolean {
    const turns = encodeTurns(playedTurns);
    if (decodeTurns(turns) === null) return false;
    return this.createEntry(historyId).writeJson({ schemaVersion: SCHEMA_VERSION, turns });
  }

  deleteHistory(historyId: string): void {
    this.createEntry(historyId).removeValue();
  }

  private createEntry(historyId: string): JsonEntry {
    return new JsonEntry(this.storage, `history-${historyId}`);
  }
}
