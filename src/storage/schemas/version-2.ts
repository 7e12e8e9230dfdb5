// The current format. It is frozen once released: a change needs a new version and a migration.
// A situation is stored as a patch, which `applySituationPatch` validates.
import { recordFieldSchemas, type } from './shared';
import { tileSchema } from './stored-tiles';

export const SCHEMA_VERSION = 2;

export const situationRecordSchema = type({
  schemaVersion: '2',
  ...recordFieldSchemas,
  situation: 'object',
  history: type({ id: 'string > 0', turnCount: 'number.integer >= 1' }).or('null'),
});

export type SituationRecord = typeof situationRecordSchema.infer;

export const turnsSchema = type({
  patch: 'object',
  discard: { tile: tileSchema, declaresRiichi: 'boolean' },
}).array();

export type StoredTurns = typeof turnsSchema.infer;

export const editStepsSchema = type({ patch: 'object', playedTurnCount: 'number.integer >= 0' }).array();

export const historyRecordSchema = type({ schemaVersion: '2', turns: 'unknown' });

/** `turns` and `editSteps` are validated separately, so that damage to them does not lose the situation. */
export const draftRecordSchema = type({
  schemaVersion: '2',
  situation: 'object',
  hasCalculated: 'boolean',
  savedSituationId: 'string | null',
  migratedSituation: 'object | null',
  turns: 'unknown',
  editSteps: 'unknown',
});

// Settings are validated one by one, so that an invalid setting resets no other.

export const preferenceSchemas = {
  foldThreshold: type('0 <= number.integer <= 100'),
  language: type("'system' | 'en' | 'ja' | 'zh-Hans' | 'zh-Hant' | 'ko'"),
  theme: type("'system' | 'light' | 'dark'"),
  haptics: type('boolean'),
  showTileLabels: type('boolean | null'),
};

const coefficientSchema = type('0 <= number <= 1').narrow(
  (coefficient) => Math.round(coefficient * 1000) / 1000 === coefficient,
);

export const coefficientSchemas = {
  hazard: coefficientSchema,
  release: coefficientSchema,
  dealIn: coefficientSchema,
};

const rankPointSchema = type('-9999 <= number <= 9999');

export const gameRuleSchemas = {
  length: type("'east' | 'eastSouth'"),
  ending: type("'online' | 'tournament'"),
  hasRedFives: type('boolean'),
  allowsOpenTanyao: type('boolean'),
  rankPoints: type([rankPointSchema, rankPointSchema, rankPointSchema, rankPointSchema]),
  isScoreCounted: type('boolean'),
};

/** A record written by a later release. */
export const newerRecordSchema = type({ schemaVersion: 'number.integer > 2' });
