import { createCall } from '@test/support/create-inputs';

import { findCallLimit, summarizeCalls } from './calls';

function createCalls(kind, count) {
  return Array.from({ length: count }, () => createCall(kind));
}

describe('summarizeCalls', () => {
  it.each([
    ['skippedTurn', { gainedDrawCount: 0, lostDrawCount: 1, kanCount: 0 }],
    ['extraTurn', { gainedDrawCount: 1, lostDrawCount: 0, kanCount: 0 }],
    ['ownKan', { gainedDrawCount: 1, lostDrawCount: 0, kanCount: 1 }],
    ['opponentKan', { gainedDrawCount: 0, lostDrawCount: 0, kanCount: 1 }],
  ])('counts the effect of %s', (kind, expected) => {
    expect(summarizeCalls([createCall(kind)])).toEqual(expected);
  });

  it('keeps gained and lost draws separate', () => {
    const calls = ['skippedTurn', 'extraTurn', 'skippedTurn'].map(createCall);

    expect(summarizeCalls(calls)).toEqual({ gainedDrawCount: 1, lostDrawCount: 2, kanCount: 0 });
  });
});

describe('findCallLimit', () => {
  it('allows a 16th call', () => {
    expect(findCallLimit(createCalls('skippedTurn', 15), 'extraTurn')).toBeNull();
  });

  it('refuses a 17th call', () => {
    expect(findCallLimit(createCalls('skippedTurn', 16), 'extraTurn')).toBe('callCount');
  });

  it('allows a fourth kan', () => {
    expect(findCallLimit(createCalls('opponentKan', 3), 'ownKan')).toBeNull();
  });

  it.each(['ownKan', 'opponentKan'])('refuses %s as a fifth kan', (kind) => {
    const calls = [...createCalls('ownKan', 2), ...createCalls('opponentKan', 2)];

    expect(findCallLimit(calls, kind)).toBe('kanCount');
  });

  it('allows other calls after four kans', () => {
    expect(findCallLimit(createCalls('ownKan', 4), 'skippedTurn')).toBeNull();
  });
});
