import type { review as source } from '../en/review';
import type { Translated } from '../translated';

export const review: Translated<typeof source> = {
  review: { title: '复盘' },
};
