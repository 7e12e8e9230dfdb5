import { readCharacters } from './characters';
import { NotationError, type ParseError } from './parse-error';
import { readHand } from './read-hand';
import { readTokens } from './tokens';
import { exceedsLength } from '../text-length';
import { type Hand, isEmptyHand } from '../tiles/hand';
import { findHandError } from '../tiles/validate-hand';

export type { ParseError };

/** In code points. */
const MAX_NOTATION_LENGTH = 500;

type ParseResult = { ok: true; hand: Hand } | { ok: false; error: ParseError };

/**
 * Reads a hand of 1 to 14 tiles from mpsz (`234m406p77z` or `m234p406z77`), honor characters, Unicode tiles,
 * Japanese print (`二三四④⑤⑥789`) or a Tenhou hand link. `[345p]` is a called meld and `(2222m)` a closed kan.
 */
export function parseHand(text: string): ParseResult {
  if (exceedsLength(text, MAX_NOTATION_LENGTH))
    return { ok: false, error: { code: 'tooLong', maxLength: MAX_NOTATION_LENGTH } };

  try {
    const hand = readHand(readTokens(readCharacters(text)));
    const error: ParseError | null = isEmptyHand(hand) ? { code: 'empty' } : findHandError(hand);
    return error ? { ok: false, error } : { ok: true, hand };
  } catch (error) {
    if (error instanceof NotationError) return { ok: false, error: error.parseError };
    throw error;
  }
}
