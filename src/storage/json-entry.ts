import type { KeyValueStorage } from './key-value-storage';

const BACKUP_KEY = 'invalidRecords';

type ReadResult =
  | { status: 'missing' | 'failed' }
  /** `value` is `undefined` if `text` is not JSON. */
  | { status: 'found'; text: string; value: unknown };

/** Returns `undefined` if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns whether `operation` finished without an exception. */
function tryOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

/**
 * The JSON value under one storage key. No method throws. The value is never overwritten after a failed read,
 * or while a backup of it is pending.
 */
export class JsonEntry {
  private hasReadFailed = false;
  private pendingBackupLines: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: 'settings' | 'situations' | 'draft' | `history-${string}`,
  ) {}

  readJson(): ReadResult {
    try {
      const text = this.storage.getString(this.key);
      return text === undefined ? { status: 'missing' } : { status: 'found', text, value: parseJson(text) };
    } catch {
      this.hasReadFailed = true;
      return { status: 'failed' };
    }
  }

  /** Returns whether `value` was stored. */
  writeJson(value: unknown): boolean {
    if (this.hasReadFailed) return false;
    return tryOperation(() => {
      this.flushBackups();
      this.storage.setString(this.key, JSON.stringify(value));
    });
  }

  /** A failure leaves the value in storage. */
  removeValue(): void {
    tryOperation(() => this.storage.remove(this.key));
  }

  /** Appends `texts` to `invalidRecords`. If that write fails, the next `writeJson` repeats it first. */
  backUpTexts(texts: string[]): void {
    const lines = texts.map((text) => JSON.stringify({ key: this.key, text }));
    this.pendingBackupLines = this.pendingBackupLines.concat(lines);
    tryOperation(() => this.flushBackups());
  }

  /** The backup is in JSON Lines format, so appending never depends on parsing earlier content. */
  private flushBackups(): void {
    if (this.pendingBackupLines.length === 0) return;

    const storedLines = this.storage.getString(BACKUP_KEY)?.split('\n') ?? [];
    const uniqueLines = new Set([...storedLines, ...this.pendingBackupLines]);
    this.storage.setString(BACKUP_KEY, [...uniqueLines].join('\n'));
    this.pendingBackupLines = [];
  }
}
