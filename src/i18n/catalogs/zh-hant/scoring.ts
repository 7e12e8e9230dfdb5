import type { scoring as source } from '../en/scoring';
import type { Translated } from '../translated';

export const scoring: Translated<typeof source> = {
  scoring: { noYaku: '無役' },
};
