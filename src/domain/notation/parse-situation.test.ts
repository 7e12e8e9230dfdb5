import * as fc from 'fast-check';

import { createSituation, parseTable } from '@test/support/create-situation';
import { listTiles } from '@test/support/hand-notation';

import { FIELD_EXAMPLES } from './field-names';
import { parseSituation } from './parse-situation';

const HAND = '234678m357p23455s';
const FIELDS = [
  'round E2',
  'seat W',
  'turn 9',
  'indicators 4s',
  'honba 1',
  'sticks 1',
  'wall 35',
  'discards 9p3z1m7z9s2z1p5z',
  'seen 22z',
  'left riichi 4z9m1s6z2m9s7p1z*8s passed 3m',
  'right suspected 9p1s^ [777z]',
  'scores 22400 25700 37100 12800',
];
const TEXT = [HAND, ...FIELDS].join('; ');

const createDiscards = (text) => listTiles(text).map((tile) => ({ tile, isCalled: false }));

const SITUATION = createSituation({
  source: 'hand',
  seat: 'west',
  discardCount: 9,
  hand: {
    concealedTiles: listTiles(HAND),
    discardedTiles: listTiles('9p3z1m7z9s2z1p5z'),
    seenTiles: ['2z', '2z'],
  },
  opponents: {
    left: {
      state: 'riichi',
      discards: createDiscards('4z9m1s6z2m9s7p1z8s'),
      riichiDiscardIndex: 7,
      passedTiles: ['3m'],
    },
    right: {
      state: 'suspected',
      discards: [...createDiscards('9p'), { tile: '1s', isCalled: true }],
      melds: [{ kind: 'pon', tiles: listTiles('777z') }],
    },
  },
  round: {
    number: 2,
    doraIndicators: ['4s'],
    wallOverride: 35,
    honbaCount: 1,
    carriedStickCount: 1,
    scores: { player: 22400, left: 25700, across: 37100, right: 12800 },
  },
});

function convertToFullWidth(text) {
  return text
    .replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
    .replaceAll(' ', '\u3000');
}

describe('a whole table', () => {
  it.each([
    ['semicolons', TEXT],
    ['CRLF and blank lines', `\r\n${TEXT.replaceAll('; ', '\r\n\r\n')}\r\n`],
    ['upper case', TEXT.toUpperCase()],
    ['full-width characters', convertToFullWidth(TEXT)],
    ['tabs and a byte order mark', `\uFEFF${TEXT.replaceAll(' ', '\t')};`],
    ['colons after the names', TEXT.replace(/; (\w+)/g, '; $1:')],
  ])('is read with %s', (_name, text) => {
    expect(parseTable(text)).toEqual(SITUATION);
  });

  it('is read with its fields in any order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(FIELDS, { minLength: FIELDS.length }), (fields) => {
        expect(parseTable([HAND, ...fields].join('\n'))).toEqual(SITUATION);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

it.each([
  ['round South 4', { round: { wind: 'south', number: 4 } }],
  ['round 南4局', { round: { wind: 'south', number: 4 } }],
  ['round S', { round: { wind: 'south', number: 1 } }],
  ['seat 北', { seat: 'north' }],
  ['turn9', { discardCount: 9 }],
  [
    'turn 12; calls kan 10 extra',
    {
      calls: [
        { kind: 'ownKan', discardCount: 10 },
        { kind: 'extraTurn', discardCount: 12 },
      ],
    },
  ],
  ['dora 1m0p1z5z', { round: { doraIndicators: ['9m', '4p', '4z', '7z'] } }],
  ['riichi', { riichi: { discardCount: null } }],
  ['turn 9; riichi 7', { riichi: { discardCount: 7 } }],
  ['discards 1m2m*3m', { riichi: { discardCount: 2 } }],
  ['turn 9; discards 1m2m*3m; riichi', { riichi: { discardCount: 8 } }],
  ['11z; turn 2; discards 123m', { discardCount: 4 }],
  ['234m46p22s1z', { source: 'hand', impliedMeldCount: 2 }],
  ['234m; turn 3', { source: 'counts' }],
  ['12m\n34p\nturn 3', { hand: { concealedTiles: listTiles('12m34p') } }],
  ['https://tenhou.net/2/?q=1234m\nturn 3', { hand: { concealedTiles: listTiles('1234m') } }],
  ['tenhou.net/2/?q=1234m', { hand: { concealedTiles: listTiles('1234m') } }],
  ['left 🀇🀈 passed 🀉', { opponents: { left: { discards: createDiscards('12m'), passedTiles: ['3m'] } } }],
  ['left 19*2m', { opponents: { left: { state: 'riichi', riichiDiscardIndex: 1 } } }],
  [
    'left riichi 東南',
    { opponents: { left: { discards: createDiscards('12z'), riichiDiscardIndex: null } } },
  ],
  ['left passed 3m [777z]', { opponents: { left: { passedTiles: ['3m'], melds: [{ kind: 'pon' }] } } }],
])('reads %j', (text, expected) => {
  expect(parseTable(text)).toMatchObject(expected);
});

it('gives each call its own id', () => {
  const [firstCall, secondCall] = parseTable('calls extra extra').calls;

  expect(firstCall.id).not.toBe(secondCall.id);
});

describe('scores', () => {
  it.each([
    '22,400 8,700 -1,200 70,100',
    '22400,8700,-1200,70100',
    '22,400, 8,700, −1,200, 70,100',
    '22.400 8.700 -1.200 70.100',
    '22 400 8 700 -1 200 70 100',
    '22400/8700/-1200/70100',
    '２２，４００、８，７００、－１，２００、７０，１００',
  ])('reads %s', (text) => {
    expect(parseTable(`scores ${text}`).round.scores).toEqual({
      player: 22400,
      left: 8700,
      across: -1200,
      right: 70100,
    });
  });

  it('reads a dash and an omitted last score as missing', () => {
    expect(parseTable('scores 0 - 100,000').round.scores).toEqual({
      player: 0,
      left: null,
      across: 100_000,
      right: null,
    });
  });
});

describe('errors', () => {
  it.each([
    [' ;\n', { code: 'empty' }],
    ['1m; trun 9', { code: 'unknownField', text: 'trun 9' }],
    ['turn 9; 123m', { code: 'unknownField', text: '123m' }],
    ['1m; constructor', { code: 'unknownField', text: 'constructor' }],
    ['turn 1; turn 2', { code: 'duplicateField', field: 'turn' }],
    ['indicators 1m; dora 2m', { code: 'duplicateField', field: 'dora' }],
    ['turn -1', { code: 'invalidNumber', field: 'turn', min: 0, max: 34 }],
    ['wall 71', { code: 'invalidNumber', field: 'wall', min: 0, max: 70 }],
    ['honba 1,5', { code: 'invalidNumber', field: 'honba', min: 0, max: 20 }],
    ['1m; seen 2x', { code: 'unexpectedCharacter', character: 'x', position: 11 }],
    ['left *1m', { code: 'unexpectedCharacter', character: '*', position: 6 }],
    ['left 1m*2m*', { code: 'unexpectedCharacter', character: '*', position: 11 }],
    ['seen 1m^', { code: 'unexpectedCharacter', character: '^', position: 8 }],
    ['111m; left 1m; dora 2m', { code: 'fifthCopy', tile: '1m' }],
    ['00m; left 0m', { code: 'thirdRedFive', tile: '0m' }],
    ['left [135m]', { code: 'invalidMeld', meld: '[135m]' }],
    ['123456789m123456789p1z', { code: 'tooManyTiles', tileCount: 19 }],
    ['indicators 123456m', { code: 'tooManyEntries', list: 'indicators', maxCount: 5 }],
    ['1m; called 1m', { code: 'inconsistentField', field: 'pendingStep' }],
    ['123456789m1p [777z]; riichi', { code: 'impossibleRiichi' }],
    ['1348m2569p377s14z; riichi', { code: 'impossibleRiichi' }],
    ['1m'.padEnd(2001, ';'), { code: 'tooLong', maxLength: 2000 }],
  ])('rejects case %# with its cause', (text, error) => {
    expect(parseSituation(text)).toEqual({ ok: false, error });
  });

  it.each([
    ['round', 'round E5'],
    ['seat', 'seat X'],
    ['dora', 'dora'],
    ['seen', 'seen [123m]'],
    ['seen', 'seen 9p [123m]'],
    ['discards', 'discards [123m]'],
    ['left', 'left folded 1m*'],
    ['scores', 'scores 25000 25000'],
    ['scores', 'scores 25000 25000 25000 25000 1000'],
    ['scores', 'scores 224 257 371 128'],
    ['scores', 'scores 1e4 25000 25000'],
    ['calls', 'calls pon'],
    ['called', '12z [123m]; called 12m'],
    ['from', '1z (1111m); from left'],
    ['from', '1z [111m]; from left right'],
    ['from', '1z [123m]; from right'],
  ])('names the field %s for "%s"', (field, text) => {
    expect(parseSituation(text).error).toMatchObject({ code: 'invalidField', field });
  });

  it('returns a result for any text made of notation fragments', () => {
    const fragments = [
      ...Object.keys(FIELD_EXAMPLES),
      ...Object.values(FIELD_EXAMPLES).map((field) => `;${field};`),
      HAND,
      ...'019mpsz;; \n*^+#-[]()🀇',
    ];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...fragments) }), (text) => {
        expect(() => parseSituation(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
