import { type Character, joinSymbols } from './characters';
import { NotationError } from './parse-error';
import { type Suit, SUITS } from '../tiles/tile';

type SymbolDefinition =
  /** `printSuit` is the suit that Japanese print writes in this digit's script. */
  | { kind: 'digit'; digit: number; printSuit: Suit }
  | { kind: 'suit'; suit: Suit }
  | { kind: 'tile'; digit: number; suit: Suit }
  | { kind: 'meldStart' | 'meldEnd'; isClosed: boolean }
  /** `+` precedes a drawn tile, `*` follows a riichi tile and `^` follows a called discard. */
  | { kind: 'mark' };

export type Token = Character & SymbolDefinition;

function defineSymbols(
  symbols: string,
  getDefinition: (index: number) => SymbolDefinition,
): [string, SymbolDefinition][] {
  return Array.from(symbols, (symbol, index) => [symbol, getDefinition(index)]);
}

const SYMBOL_DEFINITIONS = new Map([
  ...defineSymbols('0123456789', (index) => ({ kind: 'digit', digit: index, printSuit: 's' })),
  ...defineSymbols('一二三四五六七八九', (index) => ({ kind: 'digit', digit: index + 1, printSuit: 'm' })),
  ...defineSymbols('伍', () => ({ kind: 'digit', digit: 5, printSuit: 'm' })),
  ...defineSymbols('①②③④⑤⑥⑦⑧⑨', (index) => ({ kind: 'digit', digit: index + 1, printSuit: 'p' })),
  ...defineSymbols('m萬万', () => ({ kind: 'suit', suit: 'm' })),
  ...defineSymbols('p筒餅饼', () => ({ kind: 'suit', suit: 'p' })),
  ...defineSymbols('s索條条', () => ({ kind: 'suit', suit: 's' })),
  ...defineSymbols('z', () => ({ kind: 'suit', suit: 'z' })),
  ...defineSymbols('東南西北白發中', (index) => ({ kind: 'tile', digit: index + 1, suit: 'z' })),
  ...defineSymbols('东', () => ({ kind: 'tile', digit: 1, suit: 'z' })),
  ...defineSymbols('発发', () => ({ kind: 'tile', digit: 6, suit: 'z' })),
  ...defineSymbols('🀀🀁🀂🀃🀆🀅🀄', (index) => ({ kind: 'tile', digit: index + 1, suit: 'z' })),
  ...defineSymbols('🀇🀈🀉🀊🀋🀌🀍🀎🀏', (index) => ({ kind: 'tile', digit: index + 1, suit: 'm' })),
  ...defineSymbols('🀙🀚🀛🀜🀝🀞🀟🀠🀡', (index) => ({ kind: 'tile', digit: index + 1, suit: 'p' })),
  ...defineSymbols('🀐🀑🀒🀓🀔🀕🀖🀗🀘', (index) => ({ kind: 'tile', digit: index + 1, suit: 's' })),
  ...defineSymbols('[【', () => ({ kind: 'meldStart', isClosed: false })),
  ...defineSymbols(']】', () => ({ kind: 'meldEnd', isClosed: false })),
  ...defineSymbols('(', () => ({ kind: 'meldStart', isClosed: true })),
  ...defineSymbols(')', () => ({ kind: 'meldEnd', isClosed: true })),
  ...defineSymbols('+*^', () => ({ kind: 'mark' })),
]);

/** `r5m`, `5rm` and `5mr`, then `mr5` and `m5r` in text that starts with a suit. Each captures the suit. */
const SUIT_LAST_RED_FIVE = /(?:r5|5r)[\dr]*([mps])|5([mps])r(?!5)/;
const SUIT_FIRST_RED_FIVE = /([mps])\d*(?:r5|5r)/;

/** The suit of a red five written with `r`. Tools disagree on whether `r5` is one tile or two. */
function findRedFiveSuit(text: string): Suit | undefined {
  const groups = (/^[mpsz]/.test(text) ? SUIT_FIRST_RED_FIVE : SUIT_LAST_RED_FIVE).exec(text);
  return SUITS.find((suit) => groups?.includes(suit));
}

export function createUnexpectedCharacterError({ character, position }: Character): NotationError {
  return new NotationError({ code: 'unexpectedCharacter', character, position });
}

/**
 * One token for each character other than a separator. Throws a `NotationError` at the first one that has no
 * definition, or is a mark outside `allowedMarks`.
 */
export function readTokens(allCharacters: Character[], allowedMarks = ''): Token[] {
  const characters = allCharacters.filter(({ symbol }) => symbol !== ' ');
  return characters.map((character) => {
    const definition = SYMBOL_DEFINITIONS.get(character.symbol);
    const isAllowed = definition?.kind !== 'mark' || allowedMarks.includes(character.symbol);
    if (definition && isAllowed) return { ...character, ...definition };

    const suit = character.symbol === 'r' ? findRedFiveSuit(joinSymbols(characters)) : undefined;
    throw suit
      ? new NotationError({ code: 'ambiguousRedFive', suit })
      : createUnexpectedCharacterError(character);
  });
}
