import { mergeDeep } from 'remeda';

import { DEFAULT_SITUATION } from '@/domain/situation/situation';

/** The default situation with `overrides` merged in at any depth. Arrays are replaced whole. */
export function createSituation(overrides = {}) {
  return mergeDeep(DEFAULT_SITUATION, overrides);
}
