import * as fc from 'fast-check';

import { parseRankPoints } from './parse-rank-points';

describe('parseRankPoints', () => {
  it.each([
    '-15',
    '−15',
    '–15',
    '－１５',
    'ー１５',
    '▲15',
    '- 15',
    ' -15.0 ',
    '-15,0',
    '-15pt',
    '-15 PTS',
    '-15点',
  ])('reads "%s" as −15', (text) => {
    expect(parseRankPoints(text)).toEqual({ ok: true, value: -15 });
  });

  it.each([
    ['+50', 50],
    ['7,5', 7.5],
    ['1,000', 1000],
    ['－１，０００．５', -1000.5],
    ['-0', 0],
    ['-9999', -9999],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseRankPoints(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'notANumber'],
    ['-', 'notANumber'],
    ['--5', 'notANumber'],
    ['5-', 'notANumber'],
    ['1+5', 'notANumber'],
    ['1pt5', 'notANumber'],
    ['10000', 'outOfRange'],
    ['-15,000', 'outOfRange'],
    ['1.25', 'tooManyDecimals'],
    ['1.000', 'tooManyDecimals'],
  ])('rejects "%s" with %s', (text, error) => {
    expect(parseRankPoints(text)).toEqual({ ok: false, error });
  });

  it('reads every valid value as English formats it', () => {
    fc.assert(
      fc.property(fc.integer({ min: -99_990, max: 99_990 }), (tenths) => {
        const value = tenths / 10;

        expect(parseRankPoints(value.toLocaleString('en-US'))).toEqual({ ok: true, value });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
