import type { tiles as source } from '../en/tiles';
import type { Translated } from '../translated';

export const tiles: Translated<typeof source> = {
  tiles: {
    suits: { m: '{{rank}}萬', p: '{{rank}}筒', s: '{{rank}}索' },
    redFive: '赤{{name}}',
    dora: '寶牌',
    remove: '移除{{name}}',
    keyboard: { backspace: '退格', red: '赤', redFive: '赤5' },
    honors: {
      east: '東風',
      south: '南風',
      west: '西風',
      north: '北風',
      white: '白板',
      green: '發財',
      red: '紅中',
    },
  },
};
