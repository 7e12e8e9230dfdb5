import { createHand } from '@test/support/hand-notation';

import { isFuritenWin } from './furiten';

describe('isFuritenWin', () => {
  it.each([
    ['the other side of the wait', true, '1p1z'],
    ['no winning tile', false, '7p1z'],
  ])('after discarding %s is %s', (_name, expected, discarded) => {
    expect(isFuritenWin(createHand('123456789m2399p+4p', { discarded }))).toBe(expected);
  });
});
