import { isDeepEqual, isEmpty, isPlainObject } from 'remeda';

import type { Situation } from '@/domain/situation/situation';

import {
  DEFAULT_STORED_SITUATION,
  isSituationConsistent,
  situationFieldSchemas,
  type StoredSituation,
} from './schemas/version-2-situation';
import { decodeSituation, encodeSituation } from './situation-codec';

/** The stored fields in which a situation differs from its base. */
export type SituationPatch = object;

type Section = Record<string, unknown>;
type FieldSchema = { allows: (value: unknown) => boolean };
type SectionSchemas = { [key: string]: FieldSchema | SectionSchemas };

function isFieldSchema(schema: FieldSchema | SectionSchemas): schema is FieldSchema {
  return typeof schema.allows === 'function';
}

function selectChangedFields(base: Section, target: Section, schemas: SectionSchemas): Section {
  const patch: Section = {};
  for (const [key, schema] of Object.entries(schemas)) {
    if (isFieldSchema(schema)) {
      if (!isDeepEqual(base[key], target[key])) patch[key] = target[key];
    } else {
      const sectionPatch = selectChangedFields(base[key] as Section, target[key] as Section, schema);
      if (!isEmpty(sectionPatch)) patch[key] = sectionPatch;
    }
  }
  return patch;
}

/** Returns `null` if `patch` has an unknown or invalid field. */
function mergeValidFields<Fields extends Section>(
  base: Fields,
  patch: unknown,
  schemas: SectionSchemas,
): Fields | null {
  if (!isPlainObject(patch)) return null;

  const fields: Section = { ...base };
  for (const key in patch) {
    const schema = schemas[key];
    if (schema === undefined || !Object.hasOwn(schemas, key)) return null;
    if (isFieldSchema(schema)) {
      fields[key] = patch[key];
      if (!schema.allows(fields[key])) return null;
    } else {
      fields[key] = mergeValidFields(base[key] as Section, patch[key], schema);
      if (fields[key] === null) return null;
    }
  }
  return fields as Fields;
}

function encodeBase(base: Situation | undefined): StoredSituation {
  return base === undefined ? DEFAULT_STORED_SITUATION : encodeSituation(base);
}

/** The patch that turns `base`, or without one the stored defaults, into `situation`. */
export function createSituationPatch(situation: Situation, base?: Situation): SituationPatch {
  return selectChangedFields(encodeBase(base), encodeSituation(situation), situationFieldSchemas);
}

/** The inverse of `createSituationPatch`. Returns `null` if the result is not a valid situation. */
export function applySituationPatch(patch: unknown, base?: Situation): Situation | null {
  const situation = mergeValidFields(encodeBase(base), patch, situationFieldSchemas);
  return situation !== null && isSituationConsistent(situation) ? decodeSituation(situation) : null;
}
