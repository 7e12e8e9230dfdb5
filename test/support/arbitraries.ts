import * as fc from 'fast-check';
import { fromKeys } from 'remeda';

import { COEFFICIENT_NAMES, COEFFICIENT_SCALE } from '@/domain/odds/coefficients';
import { WINDS } from '@/domain/rules/seats';
import { CALL_KINDS, MAX_CALL_COUNT, MAX_KAN_COUNT, summarizeCalls } from '@/domain/situation/calls';
import { DISCARD_CLASSES } from '@/domain/situation/hand-assumptions';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { MODES } from '@/domain/situation/manual-counts';
import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { FU_VALUES, HAND_STATUSES } from '@/domain/situation/push-fold-inputs';
import { hasTileCountConflict } from '@/domain/situation/tile-counts';

import { createCall } from './create-inputs';

const opponentStateArbitrary = fc.constantFrom(...OPPONENT_STATES);

const callsArbitrary = fc
  .array(fc.constantFrom(...CALL_KINDS).map(createCall), { maxLength: MAX_CALL_COUNT, size: 'max' })
  .filter((calls) => summarizeCalls(calls).kanCount <= MAX_KAN_COUNT);

/** Valid `SituationInputs` of every mode, without a tile count conflict and without an entered hand. */
export const inputsArbitrary = fc
  .record(
    {
      mode: fc.constantFrom(...MODES),
      seat: fc.constantFrom(...WINDS),
      discardCount: fc.nat(18),
      winningTileCount: fc.integer(INPUT_RANGES.winningTileCount),
      acceptanceTileCount: fc.integer(INPUT_RANGES.acceptanceTileCount),
      finalWaitTileCount: fc.integer(INPUT_RANGES.finalWaitTileCount),
      targetTileCount: fc.integer(INPUT_RANGES.targetTileCount),
      requiredTileCount: fc.integer(INPUT_RANGES.requiredTileCount),
      unseenOverride: fc.option(fc.integer(INPUT_RANGES.unseenOverride), { freq: 2 }),
      isTsumoOnly: fc.boolean(),
      calls: callsArbitrary,
      opponents: fc.tuple(opponentStateArbitrary, opponentStateArbitrary, opponentStateArbitrary),
      pushFoldInputs: fc.record(
        {
          handStatus: fc.constantFrom(...HAND_STATUSES),
          han: fc.integer({ min: 1, max: 13 }),
          fu: fc.constantFrom(...FU_VALUES),
          discardClass: fc.constantFrom(...DISCARD_CLASSES),
        },
        { noNullPrototype: true },
      ),
      hand: fc.constant(null),
    },
    { noNullPrototype: true },
  )
  .filter((inputs) => !hasTileCountConflict(inputs));

const coefficientArbitrary = fc.nat(COEFFICIENT_SCALE).map((thousandths) => thousandths / COEFFICIENT_SCALE);

/** Every coefficient table that the settings accept. */
export const coefficientsArbitrary = fc.record(
  fromKeys(OPPONENT_STATES, () => fc.record(fromKeys(COEFFICIENT_NAMES, () => coefficientArbitrary))),
);

/** Parameters of `fc.assert`. The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
