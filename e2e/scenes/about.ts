import type { Scenes } from '../support/scene';

export const ABOUT_SCENES: Scenes = {
  about: { path: '/about', locateState: (page, t) => page.getByRole('heading', { name: t('about.title') }) },
};
