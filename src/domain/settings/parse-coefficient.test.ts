import * as fc from 'fast-check';

import { parseCoefficient } from './parse-coefficient';

describe('parseCoefficient', () => {
  it.each([
    '3.5',
    '3,5',
    '３．５',
    '３，５％',
    '3。5',
    '3.5%',
    ' 3.5 % ',
    '\u00a03.5\u3000',
    '03.50',
    '+3.5',
  ])('reads "%s" as 0.035', (text) => {
    expect(parseCoefficient(text)).toEqual({ ok: true, value: 0.035 });
  });

  it.each([
    ['0', 0],
    ['100', 1],
    [',5', 0.005],
    ['3.', 0.03],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseCoefficient(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'notANumber'],
    ['1e1', 'notANumber'],
    ['3 5', 'notANumber'],
    ['3²', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['-1', 'outOfRange'],
    ['100.1', 'outOfRange'],
    ['3.55', 'tooManyDecimals'],
    ['1,000', 'outOfRange'],
    ['1.000', 'tooManyDecimals'],
  ])('rejects "%s" with %s', (text, error) => {
    expect(parseCoefficient(text)).toEqual({ ok: false, error });
  });

  it('reads every step of 0.1 exactly, with either separator', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1000 }), fc.constantFrom('.', ','), (thousandths, separator) => {
        const text = `${Math.floor(thousandths / 10)}${separator}${thousandths % 10}`;

        expect(parseCoefficient(text)).toEqual({ ok: true, value: thousandths / 1000 });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
