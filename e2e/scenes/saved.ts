import type { Scenes } from '../support/scene';

export const SAVED_SCENES: Scenes = {
  'saved-empty': { path: '/saved', locateState: (page, t) => page.getByText(t('saved.empty')) },
};
