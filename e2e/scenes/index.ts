import { ABOUT_SCENES } from './about';
import { CALCULATOR_SCENES } from './calculator';
import { HAND_SCENES } from './hand';
import { REVIEW_SCENES } from './review';
import { ROUND_SCENES } from './round';
import { SAVED_SCENES } from './saved';
import { SETTINGS_SCENES } from './settings';
import type { Scenes } from '../support/scene';

/** Every screen, sheet and state, for the layout checks and the screenshots. */
export const SCENES: Scenes = {
  ...CALCULATOR_SCENES,
  ...HAND_SCENES,
  ...ROUND_SCENES,
  ...REVIEW_SCENES,
  ...SAVED_SCENES,
  ...SETTINGS_SCENES,
  ...ABOUT_SCENES,
};
