import type { Scenes } from '../support/scene';

export const CALCULATOR_SCENES: Scenes = {
  'calculator-fresh': {
    locateState: (page, t) => page.getByRole('button', { name: t('calculator.calculate') }),
  },
};
