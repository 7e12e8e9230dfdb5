import { computed } from 'mobx';
import { useMemo } from 'react';
import { isDeepEqual } from 'remeda';

import type { GameRules } from '@/domain/rules/game-rules';
import type { Situation } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';

/**
 * A value derived from the working situation. The calling `observer` renders only when that value changes.
 * `selectValue` must be a module-level function.
 */
export function useSituationValue<Value>(
  selectValue: (situation: Situation, rules: GameRules) => Value,
): Value {
  const { draft, settings } = useStores();
  return useMemo(
    () =>
      computed(() => selectValue(draft.situation, settings.modelSettings.gameRules), { equals: isDeepEqual }),
    [draft, settings, selectValue],
  ).get();
}
