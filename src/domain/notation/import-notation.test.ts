import { createSituation, parseTable } from '@test/support/create-situation';

import { importNotation } from './import-notation';

describe('a bare hand', () => {
  it('replaces only the hand', () => {
    const fields = 'seat S; turn 9; discards 1z; seen 2z; left riichi 3z';

    expect(importNotation(parseTable(`1m [777z]; ${fields}`), '2345p').situation).toEqual(
      parseTable(`2345p; ${fields}`),
    );
  });

  it.each([
    ['seen 2z', true],
    ['discards 2z', true],
    ['dora 2z', true],
    ['left riichi passed 2z', true],
    ['1m; left riichi', false],
  ])('reports whether "%s" has other tiles: %s', (text, expected) => {
    expect(importNotation(parseTable(text), '2345p').hasOtherTiles).toBe(expected);
  });

  it('is rejected if the table holds the copies that it needs', () => {
    expect(importNotation(parseTable('left 222p'), '22p')).toEqual({
      ok: false,
      error: { code: 'tableConflict', tile: '2p' },
    });
  });
});

describe('text with fields', () => {
  it('replaces the whole table', () => {
    const current = parseTable('1m; seat S; seen 2z; left riichi 3z');

    expect(importNotation(current, '2345p; turn 4').situation).toEqual(parseTable('2345p; turn 4'));
  });

  it("keeps the calculator's own inputs", () => {
    const inputs = { counts: { winningTileCount: 9 }, assumptions: { han: 5 } };

    expect(importNotation(createSituation(inputs), '2345p; turn 4').situation).toMatchObject(inputs);
  });
});

it.each([
  ['2345p', 'hand'],
  ['2345p; turn 4', 'table'],
])('accepts "%s" with the scope %s', (text, scope) => {
  expect(importNotation(createSituation(), text)).toMatchObject({ ok: true, scope });
});

it('returns the error of text that cannot be parsed', () => {
  expect(importNotation(createSituation(), '123')).toEqual({
    ok: false,
    error: { code: 'missingSuit', digits: '123' },
  });
});
