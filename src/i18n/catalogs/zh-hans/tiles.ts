import type { tiles as source } from '../en/tiles';
import type { Translated } from '../translated';

export const tiles: Translated<typeof source> = {
  tiles: {
    suits: { m: '{{rank}}万', p: '{{rank}}筒', s: '{{rank}}索' },
    redFive: '赤{{name}}',
    dora: '宝牌',
    remove: '移除{{name}}',
    keyboard: { backspace: '退格', red: '赤', redFive: '赤5' },
    honors: {
      east: '东风',
      south: '南风',
      west: '西风',
      north: '北风',
      white: '白板',
      green: '发财',
      red: '红中',
    },
  },
};
