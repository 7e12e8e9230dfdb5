import { isDeepEqual, isPlainObject, mapValues, mergeDeep } from 'remeda';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import type { ReadError } from './read-error';
import {
  coefficientSchemas,
  gameRuleSchemas,
  newerRecordSchema,
  preferenceSchemas,
  SCHEMA_VERSION,
} from './schemas/version-2';

type SettingsRecord = Record<string, unknown>;
type FieldSchemas<Fields> = { [Key in keyof Fields]: { allows: (value: unknown) => value is Fields[Key] } };

function getProperty(container: unknown, key: string): unknown {
  return isPlainObject(container) ? container[key] : undefined;
}

/** The valid fields of `container`, with the default in place of each missing or invalid one. */
function selectValidFields<Fields>(
  container: unknown,
  defaults: Fields,
  schemas: FieldSchemas<NoInfer<Fields>>,
): Fields {
  const fields = { ...defaults };
  for (const key in defaults) {
    const value = getProperty(container, key);
    if (schemas[key].allows(value)) fields[key] = value;
  }
  return fields;
}

function selectValidSettings(record: unknown): Settings {
  const { coefficients, gameRules, ...preferences } = DEFAULT_SETTINGS;
  return {
    ...selectValidFields(record, preferences, preferenceSchemas),
    coefficients: mapValues(coefficients, (defaults, state) =>
      selectValidFields(
        getProperty(getProperty(record, 'coefficients'), state),
        defaults,
        coefficientSchemas,
      ),
    ),
    gameRules: selectValidFields(getProperty(record, 'gameRules'), gameRules, gameRuleSchemas),
  };
}

/** Version 1 has every setting of version 2 except `gameRules`. */
function migrateSettings(record: SettingsRecord): SettingsRecord {
  return record.schemaVersion === 1 ? { ...record, gameRules: DEFAULT_SETTINGS.gameRules } : record;
}

export class SettingsRepository {
  private readonly entry: JsonEntry;
  /** The stored value, including any fields of a later release. */
  private record: SettingsRecord = { schemaVersion: SCHEMA_VERSION, ...DEFAULT_SETTINGS };

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'settings');
  }

  readSettings(): { settings: Settings; error: ReadError | null } {
    const stored = this.entry.readJson();
    if (stored.status !== 'found') {
      return { settings: DEFAULT_SETTINGS, error: stored.status === 'failed' ? 'readFailed' : null };
    }
    if (newerRecordSchema.allows(stored.value)) {
      this.record = stored.value;
      return { settings: selectValidSettings(stored.value), error: null };
    }

    const record = isPlainObject(stored.value) ? migrateSettings(stored.value) : {};
    const settings = selectValidSettings(record);
    const repairedRecord: SettingsRecord = mergeDeep(record, settings);
    this.record = { ...repairedRecord, schemaVersion: SCHEMA_VERSION };
    if (isDeepEqual(repairedRecord, record)) return { settings, error: null };

    this.entry.backUpTexts([stored.text]);
    // Without this write, every start would report the same error.
    this.entry.writeJson(this.record);
    return { settings, error: 'invalidSettings' };
  }

  /** Changes no other stored field. Returns whether `changes` were valid and stored. */
  writeSettings(changes: Partial<Settings>): boolean {
    const settings = { ...DEFAULT_SETTINGS, ...changes };
    const record: SettingsRecord = mergeDeep(this.record, changes);
    const isStored = isDeepEqual(settings, selectValidSettings(settings)) && this.entry.writeJson(record);
    if (isStored) this.record = record;
    return isStored;
  }
}
