import * as fc from 'fast-check';

import { parseHand } from './parse-hand';
import { addHandMeld, addHandTile } from '../situation/commands/hand-edits';
import { DEFAULT_SITUATION } from '../situation/situation';
import { formatHand } from '../tiles/format-hand';
import { MELD_KINDS } from '../tiles/hand';
import { ALL_TILES, sortTiles } from '../tiles/tile';

const RUN_PARAMETERS = { seed: 20_270_108, numRuns: 600 };

const ERROR_CODES = [
  'empty',
  'tooLong',
  'unexpectedCharacter',
  'missingSuit',
  'missingDigits',
  'invalidHonor',
  'fifthCopy',
  'tooManyTiles',
  'invalidMeld',
  'unclosedMeld',
  'replayLink',
  'ambiguousRedFive',
  'thirdRedFive',
  'invalidDrawnTile',
];

const NOTATION_FRAGMENTS = [
  ...'0123456789mpszMr[]()+#-= ,５ｐ東發二五⑤⑨萬索🀄🀇🀡\uFE0F\u200B\uD83C',
  ...['123m', '406p', '77z', '1111s', '[345p]', '(2222m)', 'tenhou.net/2/?q=', '&', '?log='],
];

const notationLikeText = fc.string({ unit: fc.constantFrom(...NOTATION_FRAGMENTS) });

const anyTile = fc.constantFrom(...ALL_TILES);
const anyMeld = fc.record({ kind: fc.constantFrom(...MELD_KINDS), tile: anyTile, hasRedFive: fc.boolean() });
const anyHand = fc
  .tuple(fc.array(anyMeld, { maxLength: 4 }), fc.array(anyTile, { minLength: 1, maxLength: 14, size: 'max' }))
  .map(([melds, tiles]) => {
    const withMelds = melds.reduce(addHandMeld, DEFAULT_SITUATION);
    return tiles.reduce((situation, tile) => addHandTile(situation, 'concealedTiles', tile), withMelds).hand;
  });

const sortHand = (hand) => ({ ...hand, concealedTiles: sortTiles(hand.concealedTiles) });
const getOutcome = (result) => (result.ok ? 'hand' : result.error.code);

it.each([
  ['any Unicode text', fc.string({ unit: 'binary', maxLength: 40, size: 'max' })],
  ['text made of notation fragments', notationLikeText],
])('gives a hand or a named error for %s', (_name, anyText) => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(['hand', ...ERROR_CODES]).toContain(getOutcome(parseHand(text)));
    }),
    RUN_PARAMETERS,
  );
});

it.each([
  ['an edited hand', anyHand],
  ['a parsed hand', notationLikeText.map((text) => parseHand(text).hand).filter(Boolean)],
])('returns the same hand after formatting and parsing %s', (_name, arbitraryHand) => {
  fc.assert(
    fc.property(arbitraryHand, (hand) => {
      expect(parseHand(formatHand(hand))).toEqual({ ok: true, hand: sortHand(hand) });
    }),
    RUN_PARAMETERS,
  );
});
