import { about } from './about';
import { calculator } from './calculator';
import { callOrPass } from './call-or-pass';
import { common } from './common';
import { hand } from './hand';
import { notation } from './notation';
import { plans } from './plans';
import { pushFold } from './push-fold';
import { review } from './review';
import { round } from './round';
import { saved } from './saved';
import { scoring } from './scoring';
import { settings } from './settings';
import { tiles } from './tiles';
import { trend } from './trend';

export const ja = {
  ...about,
  ...calculator,
  ...callOrPass,
  ...common,
  ...hand,
  ...notation,
  ...plans,
  ...pushFold,
  ...review,
  ...round,
  ...saved,
  ...scoring,
  ...settings,
  ...tiles,
  ...trend,
};
