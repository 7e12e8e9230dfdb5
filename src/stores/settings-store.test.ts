import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { createSettingsRecord } from '@test/support/stored-records';

function loadSettings(settings) {
  return createTestStores(createMemoryStorage({ settings })).settings;
}

describe('SettingsStore', () => {
  it('resets an invalid setting alone', () => {
    const { values } = loadSettings(createSettingsRecord({ foldThreshold: 101, language: 'ja' }));

    expect(values).toMatchObject({ foldThreshold: 20, language: 'ja' });
  });

  it.each([1.5, 0.0005, '0.1'])('resets the invalid coefficient %p alone', (hazard) => {
    const { values } = loadSettings(
      createSettingsRecord({ coefficients: { riichi: { hazard, release: 0.7, dealIn: 0 } } }),
    );

    expect(values.coefficients.riichi).toEqual({ hazard: 0.06, release: 0.7, dealIn: 0 });
  });

  it.each(['{"foldThreshold":3', '[]', 'null'])('uses the defaults for the stored text %s', (text) => {
    expect({ ...loadSettings(text).values }).toEqual(DEFAULT_SETTINGS);
  });

  it('backs up settings with a newer schemaVersion before replacing them', () => {
    const text = JSON.stringify(createSettingsRecord({ schemaVersion: 2, sound: true }));
    const storage = createMemoryStorage({ settings: text });

    createTestStores(storage).settings.updateSettings({ haptics: false });

    expect(storage.getBackupTexts()).toEqual([text]);
  });

  it('backs up the same invalid value once over several starts', () => {
    const storage = createMemoryStorage({ settings: '{' });

    createTestStores(storage);
    createTestStores(storage);

    expect(storage.getBackupTexts()).toEqual(['{']);
  });

  it('refuses to store an invalid setting', () => {
    const storage = createMemoryStorage();

    createTestStores(storage).settings.updateSettings({ foldThreshold: 20.5 });

    expect(storage.getString('settings')).toBeUndefined();
  });
});
