import { calculatePayments } from './payments';

describe('calculatePayments', () => {
  it.each([
    [1, 30, 1000, null],
    [2, 25, 1600, null],
    [4, 30, 7700, null],
    [3, 60, 7700, null],
    [3, 70, 8000, 'mangan'],
    [5, 20, 8000, 'mangan'],
    [6, 30, 12000, 'haneman'],
    [7, 30, 12000, 'haneman'],
    [8, 30, 16000, 'baiman'],
    [10, 30, 16000, 'baiman'],
    [11, 30, 24000, 'sanbaiman'],
    [12, 30, 24000, 'sanbaiman'],
    [13, 30, 32000, 'yakuman'],
    [26, 30, 32000, 'yakuman'],
  ])("pays a non-dealer's ron of %i han %i fu %i points", (han, fu, totalPoints, limit) => {
    expect(calculatePayments({ han, fu, isDealer: false, winType: 'ron' })).toMatchObject({
      totalPoints,
      limit,
    });
  });

  it.each([
    ["a dealer's ron", true, 'ron', 1500, [{ payer: 'discarder', points: 1500 }]],
    ["a dealer's tsumo", true, 'tsumo', 1500, [{ payer: 'nonDealer', points: 500 }]],
    [
      "a non-dealer's tsumo",
      false,
      'tsumo',
      1100,
      [
        { payer: 'nonDealer', points: 300 },
        { payer: 'dealer', points: 500 },
      ],
    ],
  ])('rounds up each payment of %s', (_title, isDealer, winType, totalPoints, payments) => {
    expect(calculatePayments({ han: 1, fu: 30, isDealer, winType })).toEqual({
      limit: null,
      payments,
      totalPoints,
    });
  });
});
