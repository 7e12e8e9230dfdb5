import { hasTileCountConflict } from './odds-inputs';

describe('hasTileCountConflict', () => {
  it.each([
    [10, false],
    [11, true],
  ])('for %i tiles among 10 unseen is %s', (tileCount, expected) => {
    expect(hasTileCountConflict({ tileCount, unseenTileCount: 10 })).toBe(expected);
  });
});
