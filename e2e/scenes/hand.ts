import type { Scenes } from '../support/scene';

export const HAND_SCENES: Scenes = {
  'hand-empty': { path: '/hand', locateState: (page) => page.getByTestId('tile-keyboard') },
};
