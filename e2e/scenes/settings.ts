import type { Scenes } from '../support/scene';

export const SETTINGS_SCENES: Scenes = {
  settings: { path: '/settings', locateState: (page, t) => page.getByText(t('settings.coefficients')) },
  error: {
    faults: { hasRenderError: true },
    locateState: (page, t) => page.getByText(t('errorScreen.title')),
  },
};
