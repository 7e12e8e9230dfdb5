import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createMemoryStorage, startStores } from '@test/support/memory-storage';
import { createSettingsRecord } from '@test/support/stored-records';

function startWithSettings(settings) {
  return startStores(createMemoryStorage({ settings }));
}

describe('reading settings', () => {
  it('resets only the invalid setting', () => {
    const { settings } = startWithSettings(createSettingsRecord({ foldThreshold: 101, language: 'ja' }));

    expect(settings.values).toMatchObject({ foldThreshold: 20, language: 'ja' });
  });

  it.each([1.5, 0.0005, '0.1'])('resets only the invalid coefficient %p', (hazard) => {
    const coefficients = { riichi: { hazard, release: 0.7, dealIn: 0 } };

    const { settings } = startWithSettings(createSettingsRecord({ coefficients }));

    expect(settings.values.coefficients.riichi).toEqual({ hazard: 0.06, release: 0.7, dealIn: 0 });
  });

  it('resets only the invalid game rule', () => {
    const gameRules = { ...DEFAULT_SETTINGS.gameRules, length: 'east', rankPoints: [30, 10] };

    const { settings } = startWithSettings(createSettingsRecord({ gameRules }));

    expect(settings.values.gameRules).toMatchObject({ length: 'east', rankPoints: [15, 5, -5, -15] });
  });
});

describe.each(['{"foldThreshold":3', '[]', 'null', '{"schemaVersion":2,"theme":"blue"}'])(
  'the stored text %s',
  (text) => {
    it('gives the default settings', () => {
      expect({ ...startWithSettings(text).settings.values }).toEqual(DEFAULT_SETTINGS);
    });

    it('is reported', () => {
      expect(startWithSettings(text).errors.pendingCodes).toEqual(['invalidSettings']);
    });

    it('is not reported at the next start', () => {
      expect(startStores(startWithSettings(text).storage).errors.pendingCodes).toEqual([]);
    });

    it('is kept in the backup', () => {
      expect(startWithSettings(text).storage.getBackupTexts()).toEqual([text]);
    });
  },
);

describe('settings of a later release', () => {
  const record = createSettingsRecord({
    schemaVersion: 3,
    sound: true,
    language: 'fr',
    gameRules: { ...DEFAULT_SETTINGS.gameRules, playerCount: 3 },
  });

  it('are not reported as invalid', () => {
    expect(startWithSettings(record).errors.pendingCodes).toEqual([]);
  });

  it('keep their version, unknown fields and unknown values through a write', () => {
    const { settings, storage } = startWithSettings(record);

    settings.updateSettings({ gameRules: { ...settings.values.gameRules, length: 'east' } });

    expect(storage.getJson('settings')).toEqual({
      ...record,
      gameRules: { ...record.gameRules, length: 'east' },
    });
  });
});

describe('updateSettings', () => {
  it('keeps successive changes after a restart', () => {
    const { settings, storage } = startStores();

    settings.updateSettings({ theme: 'dark' });
    settings.updateSettings({ foldThreshold: 30 });

    expect(startStores(storage).settings.values).toMatchObject({ theme: 'dark', foldThreshold: 30 });
  });

  it('rejects an invalid setting', () => {
    const { settings, storage } = startStores();

    settings.updateSettings({ foldThreshold: 20.5 });

    expect(storage.getString('settings')).toBeUndefined();
  });

  it('reports a failed change instead of applying it', () => {
    const stores = startStores();
    stores.storage.failingKeys.add('settings');

    stores.settings.updateSettings({ theme: 'dark' });

    expect(stores).toMatchObject({
      settings: { values: { theme: 'system' } },
      errors: { pendingCodes: ['writeFailed'] },
    });
  });

  it('does not store a failed change with the next one', () => {
    const { settings, storage } = startStores();
    storage.failingKeys.add('settings');
    settings.updateSettings({ theme: 'dark' });
    storage.failingKeys.clear();

    settings.updateSettings({ foldThreshold: 30 });

    expect(storage.getJson('settings').theme).toBe('system');
  });
});
