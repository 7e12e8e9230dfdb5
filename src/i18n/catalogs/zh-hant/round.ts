import type { round as source } from '../en/round';
import type { Translated } from '../translated';

export const round: Translated<typeof source> = {
  round: { title: '牌局' },
};
