import type { tiles as source } from '../en/tiles';
import type { Translated } from '../translated';

export const tiles: Translated<typeof source> = {
  tiles: {
    suits: { m: '{{rank}}マン', p: '{{rank}}ピン', s: '{{rank}}ソー' },
    redFive: '赤{{name}}',
    dora: 'ドラ',
    remove: '{{name}}を外す',
    keyboard: { backspace: '1つ消す', red: '赤', redFive: '赤5' },
    honors: {
      east: 'トン',
      south: 'ナン',
      west: 'シャー',
      north: 'ペー',
      white: 'ハク',
      green: 'ハツ',
      red: 'チュン',
    },
  },
};
