import { calculateHandPoints, calculateMeanWinPoints } from './hand-points';

describe('calculateHandPoints', () => {
  describe.each([
    // han, fu, non-dealer ron, non-dealer tsumo, dealer ron, dealer tsumo
    [1, 30, 1000, 1100, 1500, 1500],
    [1, 40, 1300, 1500, 2000, 2100],
    [2, 30, 2000, 2000, 2900, 3000],
    [2, 40, 2600, 2700, 3900, 3900],
    [3, 30, 3900, 4000, 5800, 6000],
    [3, 40, 5200, 5200, 7700, 7800],
    [4, 30, 7700, 7900, 11600, 11700],
    [4, 40, 8000, 8000, 12000, 12000],
    [5, 30, 8000, 8000, 12000, 12000],
    [6, 30, 12000, 12000, 18000, 18000],
    [7, 40, 12000, 12000, 18000, 18000],
    [8, 30, 16000, 16000, 24000, 24000],
    [10, 40, 16000, 16000, 24000, 24000],
    [11, 30, 24000, 24000, 36000, 36000],
    [12, 40, 24000, 24000, 36000, 36000],
    [13, 30, 32000, 32000, 48000, 48000],
    [16, 30, 32000, 32000, 48000, 48000],
  ])('%i han %i fu', (han, fu, nonDealerRon, nonDealerTsumo, dealerRon, dealerTsumo) => {
    it.each([
      { isDealer: false, winType: 'ron', expected: nonDealerRon },
      { isDealer: false, winType: 'tsumo', expected: nonDealerTsumo },
      { isDealer: true, winType: 'ron', expected: dealerRon },
      { isDealer: true, winType: 'tsumo', expected: dealerTsumo },
    ])('pays $expected for $winType (isDealer: $isDealer)', ({ isDealer, winType, expected }) => {
      expect(calculateHandPoints({ han, fu, isDealer, winType })).toBe(expected);
    });
  });

  it.each([
    [1500, 2, false],
    [2700, 3, false],
    [5200, 4, false],
    [2100, 2, true],
    [3900, 3, true],
    [7800, 4, true],
  ])('pays %i for a tsumo of %i han 20 fu (isDealer: %s)', (expected, han, isDealer) => {
    expect(calculateHandPoints({ han, fu: 20, isDealer, winType: 'tsumo' })).toBe(expected);
  });
});

describe('calculateMeanWinPoints', () => {
  it.each([
    ['pays the table value for a dama ron', 'dama', 'ron', 2000],
    ['pays the table value for an open tsumo', 'open', 'tsumo', 2000],
    ['adds 1 han and removes 10 fu for a closed tsumo', 'dama', 'tsumo', 2700],
    ['averages the bonus han of a riichi ron', 'riichi', 'ron', 0.56 * 2000 + 0.31 * 3900 + 0.13 * 7700],
    ['averages the bonus han of a riichi tsumo', 'riichi', 'tsumo', 0.56 * 2700 + 0.31 * 5200 + 0.13 * 8000],
  ])('%s', (_title, handStatus, winType, expected) => {
    const points = calculateMeanWinPoints({ handStatus, han: 2, fu: 30 }, { isDealer: false, winType });

    expect(points).toBeCloseTo(expected, 9);
  });
});
