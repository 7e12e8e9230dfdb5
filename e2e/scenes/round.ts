import type { Scenes } from '../support/scene';

export const ROUND_SCENES: Scenes = {
  'hand-notation': { path: '/hand-notation', locateState: (page) => page.getByRole('textbox') },
};
