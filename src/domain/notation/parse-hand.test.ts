import { listTiles } from '@test/support/hand-notation';

import { parseHand } from './parse-hand';
import { EMPTY_HAND } from '../tiles/hand';

describe('concealed tiles', () => {
  it.each([
    ['mpsz, in the order written', '77z406p234m', '77z406p234m'],
    ['a drawn tile', '3578899m234789p+6m', '3578899m234789p6m'],
    ['a drawn tile with the suit first', 'm123p456 + m7', '123m456p7m'],
    ['suit-first groups between commas', 'm123,p456,z1111', '123m456p1111z'],
    ['four of a kind after a space', 'm1234567899 z1111', '1234567899m1111z'],
    ['a single tile', '1z', '1z'],
    ['14 tiles', '123456789m12344p', '123456789m12344p'],
    ['upper case, spaces, commas and line ends', ' 234m 406P,\r\n\t77Z\n', '234m406p77z'],
    ['digits in groups', '123 456 m', '123456m'],
    ['the suit first', 'm234p406z77', '234m406p77z'],
    ['full-width characters', '２３４ｍ，４０６Ｐ、７７ｚ､', '234m406p77z'],
    ['non-breaking and ideographic spaces', '234m\u00A0406p\u300077z', '234m406p77z'],
    ['invisible characters', '\uFEFF2\u200B34m\u200E\u2060\u202C', '234m'],
    ['honor characters', '東南西北白發中', '1234567z'],
    ['variants of honor characters', '発发东', '661z'],
    ['honor characters within mpsz', '123m東東456p', '123m11z456p'],
    ['Unicode winds and dragons', '\u{1F000}\u{1F003}\u{1F004}\u{1F005}\u{1F006}', '14765z'],
    ['Unicode suits', '\u{1F007}\u{1F00F}\u{1F010}\u{1F018}\u{1F019}\u{1F021}', '19m19s19p'],
    ['Unicode tiles with variation selectors', '🀇\uFE0E🀄\uFE0F', '1m7z'],
    ['Japanese print', '二三四④⑤⑥789', '234m456p789s'],
    ['Japanese print with sou first', '７８９四伍六東東', '789s456m11z'],
    ['suit characters', '123萬45筒6索', '123m45p6s'],
    ['Chinese numerals with suit characters', '一二万三饼四五条', '12m3p45s'],
    ['circled digits with their suit', '④⑤⑥筒', '456p'],
    ['kanji and circled digits beside mpsz', '二三④⑤67s', '23m45p67s'],
    ['a Tenhou link', 'tenhou.net/2/?q=234m406p', '234m406p'],
    ['a Tenhou link with a scheme and parameters', ' https://tenhou.net/2/?a=1&q=234m&b=5p#6s\n', '234m'],
    ['a Tenhou link for regular hands', 'http://www.tenhou.net/2/?p=234m', '234m'],
    ['2,000 characters', '1m'.padEnd(2000), '1m'],
    ['2,000 code points in more UTF-16 units', `🀇${' '.repeat(1999)}`, '1m'],
  ])('reads %s', (_form, text, expected) => {
    expect(parseHand(text)).toEqual({
      ok: true,
      hand: { ...EMPTY_HAND, concealedTiles: listTiles(expected) },
    });
  });
});

describe('melds', () => {
  it.each([
    ['[345p]', 'chi', '345p'],
    ['[604p]', 'chi', '406p'],
    ['[777z]', 'pon', '777z'],
    ['[2222m]', 'openKan', '2222m'],
    ['(5505m)', 'closedKan', '0555m'],
    ['# 234p', 'chi', '234p'],
    ['# 234P', 'chi', '234p'],
    ['# 6666p', 'openKan', '6666p'],
    ['# 6666P', 'closedKan', '6666p'],
    ['＃６６６６Ｐ', 'closedKan', '6666p'],
    ['# 中中中', 'pon', '777z'],
    ['p11s23345666,m4-56', 'chi', '456m'],
    ['p1,z555=', 'pon', '555z'],
    ['p1,s505+', 'pon', '055s'],
    ['p1,s555+0', 'openKan', '0555s'],
    ['p1,s9999', 'closedKan', '9999s'],
    ['m1 p23 s456-', 'chi', '456s'],
    ['m1 p23 s4-56', 'chi', '456s'],
    ['[p345]', 'chi', '345p'],
    ['［中中中］', 'pon', '777z'],
    ['【③④⑤】', 'chi', '345p'],
    ['（２２２２ｍ）', 'closedKan', '2222m'],
  ])('reads %s as %s', (text, kind, expected) => {
    expect(parseHand(text).hand.melds).toEqual([{ kind, tiles: listTiles(expected) }]);
  });

  it('reads concealed tiles on both sides of a meld', () => {
    expect(parseHand('12m [345p] 67s').hand.concealedTiles).toEqual(['1m', '2m', '6s', '7s']);
  });

  it('reads a suit-first closed kan after a called meld', () => {
    expect(parseHand('m123p4567,s4-56,z1111').hand.melds).toEqual([
      { kind: 'chi', tiles: listTiles('456s') },
      { kind: 'closedKan', tiles: listTiles('1111z') },
    ]);
  });

  it('reads a drawn tile after the melds', () => {
    expect(parseHand('23468m 34s # 6666P 234p + 3m').hand).toMatchObject({
      concealedTiles: listTiles('23468m34s3m'),
      melds: [{ kind: 'closedKan' }, { kind: 'chi' }],
    });
  });

  it('reads plain digits before a meld of Japanese print as sou', () => {
    expect(parseHand('二二78 [③④⑤]').hand.concealedTiles).toEqual(listTiles('22m78s'));
  });

  it('reads plain digits in a meld of Japanese print as sou', () => {
    expect(parseHand('二二 [789]').hand.melds).toEqual([{ kind: 'chi', tiles: ['7s', '8s', '9s'] }]);
  });
});

describe('errors', () => {
  it.each([
    ['', { code: 'empty' }],
    [' ,\u200B\n', { code: 'empty' }],
    ['tenhou.net/2/?q=', { code: 'empty' }],
    ['123', { code: 'missingSuit', digits: '123' }],
    ['123m45', { code: 'missingSuit', digits: '45' }],
    ['123東東', { code: 'missingSuit', digits: '123' }],
    ['m123東45', { code: 'missingSuit', digits: '45' }],
    ['二三四456p789', { code: 'missingSuit', digits: '789' }],
    ['12[345p]m', { code: 'missingSuit', digits: '12' }],
    ['123mp', { code: 'missingDigits', suit: 'p' }],
    ['m123 456p', { code: 'missingDigits', suit: 'p' }],
    ['①②③m', { code: 'missingDigits', suit: 'm' }],
    ['8z', { code: 'invalidHonor', tile: '8z' }],
    ['z10', { code: 'invalidHonor', tile: '0z' }],
    ['44405555m123p678s', { code: 'fifthCopy', tile: '5m' }],
    ['11m [111m]', { code: 'fifthCopy', tile: '1m' }],
    ['123456789m123456p', { code: 'tooManyTiles', tileCount: 15 }],
    ['123456789m123p [1111z]', { code: 'tooManyTiles', tileCount: 15 }],
    ['00m [406m]', { code: 'thirdRedFive', tile: '0m' }],
    ['123m+', { code: 'invalidDrawnTile' }],
    ['123m+45p', { code: 'invalidDrawnTile' }],
    ['1m # 23p', { code: 'invalidMeld', meld: '[23p]' }],
    ['[135m]', { code: 'invalidMeld', meld: '[135m]' }],
    ['[123z]', { code: 'invalidMeld', meld: '[123z]' }],
    ['(345p)', { code: 'invalidMeld', meld: '(345p)' }],
    ['1m []', { code: 'invalidMeld', meld: '[]' }],
    ['1m [345p', { code: 'unclosedMeld' }],
    ['[345p [777z]', { code: 'unclosedMeld' }],
    ['https://tenhou.net/0/?log=2020010100gm-00a9-0000-00000000&tw=1', { code: 'replayLink' }],
    ['tenhou.net/5/#json={}', { code: 'replayLink' }],
    ['https://example.com/?paipu=200101-00000000', { code: 'replayLink' }],
    ['r5m', { code: 'ambiguousRedFive', suit: 'm' }],
    ['345m4R56p', { code: 'ambiguousRedFive', suit: 'p' }],
    ['345mr5s', { code: 'ambiguousRedFive', suit: 's' }],
    ['5pr', { code: 'ambiguousRedFive', suit: 'p' }],
    ['m4r56p123', { code: 'ambiguousRedFive', suit: 'm' }],
  ])('rejects %j with %j', (text, error) => {
    expect(parseHand(text)).toEqual({ ok: false, error });
  });

  it.each([
    ['123x', 'x', 4],
    ['12m r', 'r', 5],
    ['１２Ｘ', 'Ｘ', 3],
    ['🀇🀈 😀', '😀', 4],
    ['1²m', '²', 2],
    ['⑩p', '⑩', 1],
    ['123m]', ']', 5],
    ['[345p)', ')', 6],
    ['tenhou.net/2/?q=12x', 'x', 19],
    ['tenhou.net/2/?q=12m !', '!', 21],
  ])('rejects %s at %s, code point %i', (text, character, position) => {
    expect(parseHand(text).error).toEqual({ code: 'unexpectedCharacter', character, position });
  });

  it('rejects 300 suit-first kans before an unknown character', () => {
    expect(parseHand(`m1${',m5555'.repeat(300)}x`).error.code).toBe('unexpectedCharacter');
  });

  it.each([2001, 5_000_000])('rejects %i characters', (length) => {
    expect(parseHand('1m'.padEnd(length)).error).toEqual({ code: 'tooLong', maxLength: 2000 });
  });
});
