import { DEFAULT_INPUTS } from '@/domain/situation/situation-inputs';

let callCount = 0;

export function createCall(kind) {
  callCount += 1;
  return { id: `call-${callCount}`, kind, createdAt: '2027-01-08T12:00:00.000Z' };
}

/** The default inputs with `overrides` applied; `overrides.pushFoldInputs` may be partial. */
export function createInputs(overrides = {}) {
  return {
    ...DEFAULT_INPUTS,
    ...overrides,
    pushFoldInputs: { ...DEFAULT_INPUTS.pushFoldInputs, ...overrides.pushFoldInputs },
  };
}
