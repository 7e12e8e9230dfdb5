import * as fc from 'fast-check';
import { fromKeys } from 'remeda';

import { deriveCountsInputs } from '@/domain/advice/model-inputs';
import { hasTileCountConflict } from '@/domain/odds/odds-inputs';
import { createRoundModel } from '@/domain/round-model/round-model';
import { OPPONENT_POSITIONS, WINDS } from '@/domain/rules/seats';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { CALL_KINDS } from '@/domain/situation/calls';
import { DISCARD_CLASSES, FU_VALUES, WAIT_KINDS } from '@/domain/situation/hand-assumptions';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { MODES } from '@/domain/situation/manual-counts';
import { OPPONENT_STATES } from '@/domain/situation/opponents';

import { createSituation } from './create-situation';

export const LEFT_RIICHI = ['riichi', 'normal', 'normal'];

/**
 * The `ModelInputs` of typed counts. `opponents` lists the states from the left, and fields that are not
 * named here are those of `ManualCounts`.
 */
export function createModelInputs({
  seat = null,
  discardCount = 0,
  unseenOverride = null,
  calls = [],
  opponents = ['normal', 'normal', 'normal'],
  isInRiichi = false,
  isTsumoOnly = false,
  assumptions = {},
  round = {},
  ...counts
} = {}) {
  const situation = createSituation({
    seat,
    discardCount,
    unseenOverride,
    counts,
    round,
    calls: calls.map((call) => ({ ...call, discardCount })),
    opponents: fromKeys(OPPONENT_POSITIONS, (_position, index) => ({ state: opponents[index] })),
    riichi: isInRiichi ? { discardCount: null } : null,
    assumptions: { isFuriten: isTsumoOnly, ...assumptions },
  });
  return deriveCountsInputs(situation, DEFAULT_SETTINGS.gameRules);
}

export function createModel(overrides = {}, settings = DEFAULT_SETTINGS) {
  return createRoundModel(createModelInputs(overrides).round, settings);
}

function createRecordArbitrary(fields) {
  return fc.record(fields, { noNullPrototype: true });
}

const scoreArbitrary = fc.nat(330).map((hundreds) => 100 * hundreds);

const roundArbitrary = createRecordArbitrary({
  wind: fc.constantFrom('east', 'south'),
  number: fc.integer(INPUT_RANGES.roundNumber),
  honbaCount: fc.nat(3),
  carriedStickCount: fc.nat(2),
});

const overrideFields = {
  mode: fc.constantFrom(...MODES),
  seat: fc.constantFrom(null, ...WINDS),
  discardCount: fc.nat(18),
  // Uniform counts alone would make almost every hand win at once.
  winningTileCount: fc.oneof(fc.nat(10), fc.integer(INPUT_RANGES.winningTileCount)),
  acceptanceTileCount: fc.oneof(fc.nat(30), fc.integer(INPUT_RANGES.acceptanceTileCount)),
  finalWaitTileCount: fc.oneof(fc.nat(10), fc.integer(INPUT_RANGES.finalWaitTileCount)),
  targetTileCount: fc.integer(INPUT_RANGES.targetTileCount),
  requiredTileCount: fc.integer(INPUT_RANGES.requiredTileCount),
  unseenOverride: fc.option(fc.integer(INPUT_RANGES.unseenOverride), { freq: 2 }),
  isTsumoOnly: fc.boolean(),
  calls: fc.array(fc.record({ kind: fc.constantFrom(...CALL_KINDS) }), { maxLength: 4 }),
  opponents: fc.array(fc.constantFrom(...OPPONENT_STATES), { minLength: 3, maxLength: 3 }),
  round: roundArbitrary,
  assumptions: createRecordArbitrary({
    isOpen: fc.boolean(),
    han: fc.nat(12),
    fu: fc.constantFrom(...FU_VALUES),
    hasYaku: fc.boolean(),
    waitKind: fc.constantFrom(...WAIT_KINDS),
    discardClass: fc.constantFrom(...DISCARD_CLASSES),
  }),
};

function createInputsArbitrary(fields) {
  return fc
    .record({ ...overrideFields, ...fields })
    .map(createModelInputs)
    .filter((inputs) => !hasTileCountConflict(inputs));
}

const handModeArbitrary = fc.constantFrom('tenpai', 'iishanten');

/** Typed counts of every mode, without a tile count conflict, scores or a riichi of the player's. */
export const modelInputsArbitrary = createInputsArbitrary({});

/** The same for Tenpai and Iishanten, which have plans. */
export const planInputsArbitrary = createInputsArbitrary({ mode: handModeArbitrary });

/** The same with valid scores. */
export const scoredInputsArbitrary = createInputsArbitrary({
  mode: handModeArbitrary,
  round: fc
    .tuple(roundArbitrary, scoreArbitrary, scoreArbitrary, scoreArbitrary)
    .map(([round, player, left, across]) => ({ ...round, scores: { player, left, across } })),
}).filter((inputs) => inputs.round.scores !== null);
