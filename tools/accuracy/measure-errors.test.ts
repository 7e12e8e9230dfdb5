import { measureNetError, measureRoundModelError, PUBLISHED_ROWS } from './measure-errors';

describe('measureRoundModelError', () => {
  describe.each([
    ['all published rows', PUBLISHED_ROWS],
    ['the rows not used in the fit', PUBLISHED_ROWS.filter((row) => !row.isUsedInFit)],
  ])('on %s', (_title, rows) => {
    it.each(['winRate', 'dealInRate'])('is at most 2.0 points for %s', (rateName) => {
      expect(measureRoundModelError(rows, rateName).meanAbsoluteError).toBeLessThanOrEqual(0.02);
    });
  });
});

describe('measureNetError', () => {
  // West has one draw and one released tile left among 58 unseen tiles.
  const lastDrawRow = { handStatus: 'dama', riichiOpponentCount: 0, discardCount: 16 };

  it('lets opposite errors cancel in the bias only', () => {
    const rows = [
      { ...lastDrawRow, winningTileCount: 1, winRate: 2 / 58 + 0.03 },
      { ...lastDrawRow, winningTileCount: 1, winRate: 2 / 58 - 0.01 },
    ];

    expect(measureNetError(rows)).toEqual({
      meanAbsoluteError: expect.closeTo(0.02, 12),
      bias: expect.closeTo(-0.01, 12),
    });
  });

  it('interpolates Net for a fractional winning tile count', () => {
    const rows = [{ ...lastDrawRow, winningTileCount: 0.25, winRate: 0 }];

    expect(measureNetError(rows).bias).toBeCloseTo(0.25 * (2 / 58), 12);
  });
});
