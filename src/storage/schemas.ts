// arktype reads its configuration when it loads, so this import comes first.
import './configure-arktype';

import { type } from 'arktype';

import { COEFFICIENT_SCALE, convertToThousandths } from '@/domain/odds/coefficients';
import { WINDS } from '@/domain/rules/seats';
import { FOLD_THRESHOLD_RANGE, LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings/settings';
import { CALL_KINDS, MAX_CALL_COUNT, MAX_KAN_COUNT, summarizeCalls } from '@/domain/situation/calls';
import { DISCARD_CLASSES } from '@/domain/situation/hand-assumptions';
import { INPUT_RANGES, type NumberRange } from '@/domain/situation/input-ranges';
import { MODES } from '@/domain/situation/manual-counts';
import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { FU_VALUES, HAND_STATUSES } from '@/domain/situation/push-fold-inputs';
import { findNameError, findNoteError } from '@/domain/situation/saved-situation';
import { countHandTiles, MAX_HAND_TILE_COUNT, MELD_KINDS } from '@/domain/tiles/hand';
import { ALL_TILES, type Tile } from '@/domain/tiles/tile';
import { findHandError } from '@/domain/tiles/validate-hand';

export const SCHEMA_VERSION = 1;

function createIntegerSchema({ min, max }: NumberRange) {
  return type('number.integer').atLeast(min).atMost(max);
}

/** The output of `Date.toISOString`, whose text order is its time order. */
const timestampSchema = type(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/).narrow(
  (text) => !Number.isNaN(Date.parse(text)),
);

// A record can hold over 100 tiles, and a Set checks them faster than a union of 37 literals.
const VALID_TILES = new Set<unknown>(ALL_TILES);
const tilesSchema = type('unknown[]').narrow((tiles): tiles is Tile[] =>
  tiles.every((tile) => VALID_TILES.has(tile)),
);

const handSchema = type({
  concealedTiles: tilesSchema,
  melds: type({ kind: type.enumerated(...MELD_KINDS), tiles: tilesSchema }).array(),
  discardedTiles: tilesSchema,
  seenTiles: tilesSchema,
}).narrow((hand) => findHandError(hand) === null);

const callsSchema = type({ id: 'string', kind: type.enumerated(...CALL_KINDS), createdAt: timestampSchema })
  .array()
  .atMostLength(MAX_CALL_COUNT)
  .narrow((calls) => summarizeCalls(calls).kanCount <= MAX_KAN_COUNT);

const opponentStateSchema = type.enumerated(...OPPONENT_STATES);

const inputsSchema = type({
  mode: type.enumerated(...MODES),
  seat: type.enumerated(...WINDS),
  discardCount: createIntegerSchema(INPUT_RANGES.discardCount),
  winningTileCount: createIntegerSchema(INPUT_RANGES.winningTileCount),
  acceptanceTileCount: createIntegerSchema(INPUT_RANGES.acceptanceTileCount),
  finalWaitTileCount: createIntegerSchema(INPUT_RANGES.finalWaitTileCount),
  targetTileCount: createIntegerSchema(INPUT_RANGES.targetTileCount),
  requiredTileCount: createIntegerSchema(INPUT_RANGES.requiredTileCount),
  unseenOverride: createIntegerSchema(INPUT_RANGES.unseenOverride).or('null'),
  isTsumoOnly: 'boolean',
  calls: callsSchema,
  opponents: [opponentStateSchema, opponentStateSchema, opponentStateSchema],
  pushFoldInputs: {
    handStatus: type.enumerated(...HAND_STATUSES),
    han: createIntegerSchema(INPUT_RANGES.han),
    fu: type.enumerated(...FU_VALUES),
    discardClass: type.enumerated(...DISCARD_CLASSES),
  },
  hand: handSchema.or('null'),
});

export const situationRecordSchema = type({
  schemaVersion: type.unit(SCHEMA_VERSION),
  id: 'string > 0',
  name: type('string').narrow((name) => findNameError(name) === null),
  note: type('string').narrow((note) => findNoteError(note) === null),
  inputs: inputsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const draftRecordSchema = type({
  schemaVersion: type.unit(SCHEMA_VERSION),
  inputs: inputsSchema,
  hasCalculated: 'boolean',
  loadedSituationId: 'string | null',
  handEditor: type({ hand: handSchema, impliedMeldCount: 'number.integer >= 0' }).narrow(
    ({ hand, impliedMeldCount }) => countHandTiles(hand, impliedMeldCount) <= MAX_HAND_TILE_COUNT,
  ),
});

const rankPointSchema = type('-9999 <= number <= 9999');

/** Settings are validated one by one, so that an invalid setting resets no other. */
export const settingSchemas = {
  foldThreshold: createIntegerSchema(FOLD_THRESHOLD_RANGE),
  coefficient: type('0 <= number <= 1').narrow(
    (coefficient) => convertToThousandths(coefficient) / COEFFICIENT_SCALE === coefficient,
  ),
  language: type.enumerated(...LANGUAGE_SETTINGS),
  theme: type.enumerated(...THEME_SETTINGS),
  gameRules: type({
    length: "'east' | 'eastSouth'",
    ending: "'online' | 'tournament'",
    hasRedFives: 'boolean',
    allowsOpenTanyao: 'boolean',
    rankPoints: [rankPointSchema, rankPointSchema, rankPointSchema, rankPointSchema],
    isScoreCounted: 'boolean',
  }),
  haptics: type('boolean'),
  showTileLabels: type('boolean | null'),
};

/** A record written by a later release. */
export const newerRecordSchema = type({ schemaVersion: type('number.integer').moreThan(SCHEMA_VERSION) });
