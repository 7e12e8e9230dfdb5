import { readCharacters } from './characters';
import { NotationError, type ParseError, type ParseResult, runParser } from './parse-error';
import { readHand } from './read-hand';
import { type Hand, isEmptyHand, listHandAreaTiles } from '../tiles/hand';
import { findHandError, listExcessRedFives } from '../tiles/validate-hand';

function findParsedHandError(hand: Hand): ParseError | null {
  if (isEmptyHand(hand)) return { code: 'empty' };
  const [tile] = listExcessRedFives(listHandAreaTiles(hand));
  return findHandError(hand) ?? (tile ? { code: 'thirdRedFive', tile } : null);
}

/**
 * Reads a hand of 1 to 14 tiles from mpsz (`234m406p77z` or `m234p406z77`), honor characters, Unicode tiles,
 * Japanese print (`二三四④⑤⑥789`) or a Tenhou hand link. `[345p]`, `# 345p` and `p3-45` are called melds,
 * `(2222m)` and `# 2222M` are closed kans, and `+6m` is the drawn tile.
 */
export function parseHand(text: string): ParseResult<{ hand: Hand }> {
  return runParser(text, () => {
    const hand = readHand(readCharacters(text));
    const error = findParsedHandError(hand);
    if (error) throw new NotationError(error);
    return { hand };
  });
}
