import { createInputs } from '@test/support/create-inputs';

import { calculatePushFold } from './calculate-push-fold';
import { findPushLimit } from './find-push-limit';

const AGAINST_RIICHI = { discardCount: 6, opponents: ['riichi', 'normal', 'normal'] };

describe('findPushLimit', () => {
  it('returns notNow when the current verdict is not push', () => {
    const inputs = createInputs({ ...AGAINST_RIICHI, mode: 'iishanten', pushFoldInputs: { han: 1 } });

    expect(findPushLimit(inputs)).toEqual({ kind: 'notNow' });
  });

  it('returns toEnd when every turn is a push', () => {
    const pushFoldInputs = { han: 5, discardClass: 'suji19' };

    expect(findPushLimit(createInputs({ ...AGAINST_RIICHI, pushFoldInputs }))).toEqual({ kind: 'toEnd' });
  });

  it('returns the last discard count before the verdict changes', () => {
    const hand = { mode: 'iishanten', acceptanceTileCount: 24, pushFoldInputs: { han: 6 } };
    const inputs = createInputs({ ...AGAINST_RIICHI, ...hand });

    const { kind, discardCount } = findPushLimit(inputs);

    expect(kind).toBe('through');
    expect(calculatePushFold({ ...inputs, discardCount }).verdict).toBe('push');
    expect(calculatePushFold({ ...inputs, discardCount: discardCount + 1 }).verdict).not.toBe('push');
  });
});
