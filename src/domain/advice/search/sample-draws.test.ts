import { range, sumBy } from 'remeda';

import { sampleDraws } from './sample-draws';

describe('sampleDraws', () => {
  it('keeps the total gain with fewer draws', () => {
    const draws = [1, 2, 3, 4].map((weight, tileIndex) => ({ tileIndex, weight, copyCount: 3 }));

    const samples = sampleDraws({ tieBreakRanks: range(0, 4) }, draws, 2);

    expect(sumBy(samples, ({ copyCount, weight }) => copyCount * weight)).toBeCloseTo(30, 12);
  });
});
