import type { KeyValueStorage } from './key-value-storage';

const BACKUP_KEY = 'invalidRecords';

/** `value` is `undefined` if `text` is not JSON. */
type StoredJson = { text: string; value: unknown };

/** The JSON value under one storage key. It is never overwritten while a backup of it is outstanding. */
export class JsonEntry {
  private pendingBackupLines: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: 'settings' | 'situations' | 'draft',
  ) {}

  readJson(): StoredJson | undefined {
    const text = this.storage.getString(this.key);
    if (text === undefined) return undefined;
    try {
      return { text, value: JSON.parse(text) };
    } catch {
      return { text, value: undefined };
    }
  }

  /** Returns whether `value` was stored. */
  writeJson(value: unknown): boolean {
    return this.flushBackups() && this.writeText(this.key, JSON.stringify(value));
  }

  /** Appends `texts` to `invalidRecords`. If that write fails, the next `writeJson` repeats it first. */
  backUpTexts(texts: string[]): void {
    const lines = texts.map((text) => JSON.stringify({ key: this.key, text }));
    this.pendingBackupLines = this.pendingBackupLines.concat(lines);
    this.flushBackups();
  }

  /** The backup is in JSON Lines format, so appending never depends on parsing earlier content. */
  private flushBackups(): boolean {
    if (this.pendingBackupLines.length === 0) return true;

    const storedLines = this.storage.getString(BACKUP_KEY)?.split('\n') ?? [];
    const uniqueLines = new Set([...storedLines, ...this.pendingBackupLines]);
    const isStored = this.writeText(BACKUP_KEY, [...uniqueLines].join('\n'));
    if (isStored) this.pendingBackupLines = [];
    return isStored;
  }

  private writeText(key: string, text: string): boolean {
    try {
      this.storage.setString(key, text);
      return true;
    } catch {
      return false;
    }
  }
}
