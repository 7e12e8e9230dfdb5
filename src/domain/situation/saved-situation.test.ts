import { createSituation, parseTable } from '@test/support/create-situation';

import { findNameError, findNoteError, isHandSituation } from './saved-situation';

describe('findNameError', () => {
  it.each([
    ['rejects only whitespace', ' \u3000\n', 'empty'],
    ['rejects one zero-width space', '\u200B', 'empty'],
    ['rejects only joiners, direction marks and fillers', '\u200D \u202E\u3164\uFE0F', 'empty'],
    ['accepts an emoji sequence with a joiner', '👩\u200D💻', null],
    ['accepts 40 letters between spaces', ` ${'a'.repeat(40)} `, null],
    ['rejects 41 letters', 'a'.repeat(41), 'tooLong'],
    ['accepts 40 surrogate pairs', '🀄'.repeat(40), null],
    ['rejects 41 surrogate pairs', '🀄'.repeat(41), 'tooLong'],
  ])('%s', (_title, name, expected) => {
    expect(findNameError(name)).toBe(expected);
  });
});

describe('findNoteError', () => {
  it.each([
    ['accepts an empty note', '', null],
    ['accepts 500 surrogate pairs', '🀄'.repeat(500), null],
    ['rejects 501 letters', 'a'.repeat(501), 'tooLong'],
  ])('%s', (_title, note, expected) => {
    expect(findNoteError(note)).toBe(expected);
  });
});

describe('isHandSituation', () => {
  it.each([
    ['a linked hand', true, parseTable('1234m')],
    ['an incomplete hand', true, parseTable('123m')],
    ['no tiles', false, createSituation()],
    ['an unlinked whole hand', false, { ...parseTable('1234m'), source: 'counts' }],
    [
      'an incomplete hand with edited counts',
      false,
      createSituation({ hand: { concealedTiles: ['1m'] }, counts: { winningTileCount: 8 } }),
    ],
  ])('for %s is %s', (_name, expected, situation) => {
    expect(isHandSituation(situation)).toBe(expected);
  });
});
