import { fillField, tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

export const SETTINGS_SCENES: Scenes = {
  settings: { path: '/settings', locateState: (page, t) => page.getByText(t('settings.coefficients')) },
  'settings-coefficient-error': {
    path: '/settings',
    isDense: true,
    async runSteps(page, t) {
      await tapControl(page, `${t('opponents.states.normal')}, `, { role: 'radio' });
      await page.getByRole('textbox').fill('150');
    },
    locateState: (page, t) => page.getByText(t('settings.coefficientErrors.outOfRange')),
  },
  'settings-restore': {
    path: '/settings',
    records: { settings: { coefficients: { riichi: { hazard: 1 } } } },
    runSteps: (page, t) => tapControl(page, t('settings.restoreDefaults')),
    locateState: (page, t) => page.getByText(t('settings.restoreTitle')),
  },
  'settings-number-grid': {
    path: '/settings',
    runSteps: (page, t) => tapControl(page, t('settings.foldThreshold'), { role: 'slider' }),
    locateState: (page) => page.getByText('30–59'),
  },
  'settings-write-failed': {
    path: '/settings',
    faults: { failingWriteKeys: ['settings'] },
    runSteps: (page, t) => tapControl(page, t('settings.tileLabels'), { role: 'switch' }),
    locateState: (page, t) => page.getByText(t('errors.writeFailed')),
  },
  'settings-game': {
    path: '/game-settings',
    locateState: (page, t) => page.getByText(t('gameSettings.endingCaptions.online')),
  },
  'settings-game-error': {
    path: '/game-settings',
    async runSteps(page, t) {
      await tapControl(page, t('gameSettings.presets.tenhouTokujou.name'), { role: 'radio' });
      await fillField(page, t('gameSettings.placePoints', { place: t('plans.places.first') }), '15000');
    },
    locateState: (page, t) =>
      page.getByText(t('gameSettings.errors.outOfRange', { place: t('plans.places.first') })),
  },
  'error-screen': {
    faults: { hasRenderError: true },
    locateState: (page, t) => page.getByText(t('errorScreen.title')),
  },
};
