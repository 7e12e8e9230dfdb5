import type { callOrPass as source } from '../en/call-or-pass';
import type { Translated } from '../translated';

export const callOrPass: Translated<typeof source> = {
  callOrPass: { title: '鸣牌判断' },
};
