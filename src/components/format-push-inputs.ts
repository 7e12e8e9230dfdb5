import type { TFunction } from 'i18next';

import type { PushFoldResult } from '@/domain/push-fold/calculate-push-fold';
import type { PushFoldInputs } from '@/domain/situation/push-fold-inputs';

/** The inputs that `result` assumes. The hand's value is left out if the hand cannot win. */
export function formatPushInputs(t: TFunction, inputs: PushFoldInputs, result: PushFoldResult): string {
  const discardClass = t(`discardClasses.${inputs.discardClass}`);
  if (result.winProbability === 0) return discardClass;
  return [t(`handStatuses.${inputs.handStatus}`), t('counts.han', { han: inputs.han }), discardClass].join(
    ' · ',
  );
}
