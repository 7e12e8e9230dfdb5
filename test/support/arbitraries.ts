import * as fc from 'fast-check';
import { fromKeys } from 'remeda';

import { COEFFICIENT_NAMES, COEFFICIENT_SCALE } from '@/domain/odds/coefficients';
import { OPPONENT_STATES } from '@/domain/situation/opponents';

const coefficientArbitrary = fc.nat(COEFFICIENT_SCALE).map((thousandths) => thousandths / COEFFICIENT_SCALE);

/** Every coefficient table that the settings accept. */
export const coefficientsArbitrary = fc.record(
  fromKeys(OPPONENT_STATES, () => fc.record(fromKeys(COEFFICIENT_NAMES, () => coefficientArbitrary))),
);

/** Parameters of `fc.assert`. The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
