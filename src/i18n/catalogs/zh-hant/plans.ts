import type { plans as source } from '../en/plans';
import type { Translated } from '../translated';

export const plans: Translated<typeof source> = {
  plans: { best: '最佳' },
};
