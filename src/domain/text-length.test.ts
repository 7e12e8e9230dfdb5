import { countCodePoints } from './text-length';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🀄東')).toBe(3);
  });
});
