import { NotationError } from './parse-error';

/** One code point of the text. */
export type Character = {
  /** As typed. */
  character: string;
  /** Counts code points from 1. */
  position: number;
  /** In half width and lower case. */
  symbol: string;
};

/** Only these are normalized: NFKC on all text would also read ①, ² and ㎡ as plain digits and letters. */
const WIDTH_OR_CASE_VARIANT = /[A-Z\uFF01-\uFF65]/;

/** White space (with the BOM), commas, the soft hyphen, zero-width and directional marks, variation selectors. */
const SEPARATOR = /[\s,、\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]|\uFE0E|\uFE0F/;

/** Tenhou's log viewers and Mahjong Soul's `paipu` parameter. */
const REPLAY_LINK = /tenhou\.net\/\S*[?&#](?:log|json)=|[?&]paipu=/;

/** Captures the text before the hand, and the hand. Tenhou uses both `q` and `p`. */
const HAND_LINK = /^( *(?:https?:\/\/)?(?:www\.)?tenhou\.net\/2\/?\?(?:[^ &#]*&)*?[qp]=)([^ &#]*)[^ ]*/;

function normalizeCharacter(character: string): string {
  const symbol = WIDTH_OR_CASE_VARIANT.test(character)
    ? character.normalize('NFKC').toLowerCase()
    : character;
  return SEPARATOR.test(symbol) ? ' ' : symbol;
}

export function readCharacters(text: string): Character[] {
  return Array.from(text, (character, index) => ({
    character,
    position: index + 1,
    symbol: normalizeCharacter(character),
  }));
}

/** The first UTF-16 unit of each symbol, so that an index in the result is an index in `characters`. */
export function joinSymbols(characters: Character[]): string {
  return characters.map(({ symbol }) => symbol.charAt(0)).join('');
}

/** The text of `characters` as typed. */
export function joinCharacters(characters: Character[]): string {
  return characters
    .map(({ character }) => character)
    .join('')
    .trim();
}

/** Replaces a leading Tenhou hand link with the hand in it. */
export function unwrapLink(characters: Character[]): Character[] {
  const text = joinSymbols(characters);
  if (REPLAY_LINK.test(text)) throw new NotationError({ code: 'replayLink' });

  const groups = HAND_LINK.exec(text) ?? [];
  const [linkLength = 0, prefixLength = 0, handLength = 0] = groups.map((group) => group.length);
  return [...characters.slice(prefixLength, prefixLength + handLength), ...characters.slice(linkLength)];
}
