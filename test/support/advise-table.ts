import { mergeDeep } from 'remeda';

import { adviseHand } from '@/domain/advice/advise-hand';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { parseTable } from './create-situation';

/** The advice for the situation notation `text`, with `settingsOverrides` merged in at any depth. */
export function adviseTable(text, settingsOverrides = {}) {
  return adviseHand(parseTable(text), mergeDeep(DEFAULT_SETTINGS, settingsOverrides));
}

/** A plan as text, such as "riichi 5m" or "fold". */
export function formatPlanKey({ action, discardTile }) {
  return discardTile ? `${action} ${discardTile}` : action;
}

/** The plan of `text` whose `formatPlanKey` is `planKey`. */
export function findPlan(text, planKey, settingsOverrides = {}) {
  return adviseTable(text, settingsOverrides).plans.find((plan) => formatPlanKey(plan) === planKey);
}
