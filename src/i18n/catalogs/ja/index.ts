import { about } from './about';
import { calculator } from './calculator';
import { common } from './common';
import { hand } from './hand';
import { notation } from './notation';
import { pushFold } from './push-fold';
import { saved } from './saved';
import { settings } from './settings';
import { tiles } from './tiles';
import { trend } from './trend';

export const ja = {
  ...about,
  ...calculator,
  ...common,
  ...hand,
  ...notation,
  ...pushFold,
  ...saved,
  ...settings,
  ...tiles,
  ...trend,
};
