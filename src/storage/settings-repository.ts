import { isDeepEqual, isPlainObject, mapValues } from 'remeda';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import { JsonEntry } from './json-entry';
import type { KeyValueStorage } from './key-value-storage';
import { SCHEMA_VERSION, settingSchemas } from './schemas';

type Schema<Value> = { allows: (value: unknown) => value is Value };

function getProperty(container: unknown, key: string): unknown {
  return isPlainObject(container) ? container[key] : undefined;
}

function getValidProperty<Value>(container: unknown, key: string, schema: Schema<Value>): Value | undefined {
  const value = getProperty(container, key);
  return schema.allows(value) ? value : undefined;
}

/** The valid settings of `record`, with the default in place of each missing or invalid one. */
function selectValidSettings(record: unknown): Settings {
  const { foldThreshold, coefficient, gameRules, language, theme, haptics, showTileLabels } = settingSchemas;
  return {
    foldThreshold: getValidProperty(record, 'foldThreshold', foldThreshold) ?? DEFAULT_SETTINGS.foldThreshold,
    coefficients: mapValues(DEFAULT_SETTINGS.coefficients, (defaultRow, state) => {
      const row = getProperty(getProperty(record, 'coefficients'), state);
      return mapValues(
        defaultRow,
        (defaultValue, name) => getValidProperty(row, name, coefficient) ?? defaultValue,
      );
    }),
    gameRules: getValidProperty(record, 'gameRules', gameRules) ?? DEFAULT_SETTINGS.gameRules,
    language: getValidProperty(record, 'language', language) ?? DEFAULT_SETTINGS.language,
    theme: getValidProperty(record, 'theme', theme) ?? DEFAULT_SETTINGS.theme,
    haptics: getValidProperty(record, 'haptics', haptics) ?? DEFAULT_SETTINGS.haptics,
    showTileLabels:
      getValidProperty(record, 'showTileLabels', showTileLabels) ?? DEFAULT_SETTINGS.showTileLabels,
  };
}

function createRecord(settings: Settings) {
  return { schemaVersion: SCHEMA_VERSION, ...settings };
}

export class SettingsRepository {
  private readonly entry: JsonEntry;

  constructor(storage: KeyValueStorage) {
    this.entry = new JsonEntry(storage, 'settings');
  }

  readSettings(): Settings {
    const stored = this.entry.readJson();
    if (stored === undefined) return DEFAULT_SETTINGS;

    const settings = selectValidSettings(stored.value);
    if (!isDeepEqual(stored.value, createRecord(settings))) this.entry.backUpTexts([stored.text]);
    return settings;
  }

  /** Returns whether `settings` were valid and stored. */
  writeSettings(settings: Settings): boolean {
    return (
      isDeepEqual(settings, selectValidSettings(settings)) && this.entry.writeJson(createRecord(settings))
    );
  }
}
