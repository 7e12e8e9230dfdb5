import { isDeepEqual, isPlainObject, mergeDeep } from 'remeda';

import type { Situation } from '@/domain/situation/situation';

import { situationSchema } from './schemas/version-2';
import { decodeSituation, encodeSituation } from './situation-codec';

/** The stored fields in which one situation differs from another. An array is replaced as a whole. */
export type SituationPatch = object;

type JsonObject = Record<string, unknown>;

function selectChangedFields(base: JsonObject, target: JsonObject): JsonObject {
  const changedFields: JsonObject = {};
  for (const [key, value] of Object.entries(target)) {
    const baseValue = base[key];
    if (isDeepEqual(baseValue, value)) continue;
    changedFields[key] =
      isPlainObject(baseValue) && isPlainObject(value) ? selectChangedFields(baseValue, value) : value;
  }
  return changedFields;
}

function encodeBase(base: Situation | undefined): JsonObject {
  return base === undefined ? {} : encodeSituation(base);
}

/** The patch that turns `base` into `target`. Without a `base`, it has every field. */
export function createSituationPatch(base: Situation | undefined, target: Situation): SituationPatch {
  return selectChangedFields(encodeBase(base), encodeSituation(target));
}

/** Returns `null` if the result is not a valid situation. */
export function applySituationPatch(base: Situation | undefined, patch: SituationPatch): Situation | null {
  const storedSituation: unknown = mergeDeep(encodeBase(base), patch);
  return situationSchema.allows(storedSituation) ? decodeSituation(storedSituation) : null;
}
