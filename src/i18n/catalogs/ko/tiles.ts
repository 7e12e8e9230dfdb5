import type { tiles as source } from '../en/tiles';
import type { Translated } from '../translated';

export const tiles: Translated<typeof source> = {
  tiles: {
    suits: { m: '{{rank}}만', p: '{{rank}}통', s: '{{rank}}삭' },
    redFive: '적 {{name}}',
    dora: '도라',
    remove: '{{name}} 빼기',
    keyboard: { backspace: '하나 지우기', red: '적', redFive: '적5' },
    honors: { east: '동', south: '남', west: '서', north: '북', white: '백', green: '발', red: '중' },
  },
};
