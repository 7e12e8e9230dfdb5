import type { ParseResult } from './parse-error';
import { parseSituation } from './parse-situation';
import { hasOtherTiles, replaceHand } from '../situation/commands/hand-edits';
import { DEFAULT_HAND_ASSUMPTIONS } from '../situation/hand-assumptions';
import type { Situation } from '../situation/situation';
import { findInputError } from '../situation/validate-situation';

/** `hasOtherTiles` is true if a bare hand left tiles that `clearOtherTiles` would remove. */
type ImportedNotation = { situation: Situation; scope: 'table' | 'hand'; hasOtherTiles: boolean };

/** Applies typed or pasted `text`: a bare hand replaces the hand of `current`, and text with fields its table. */
export function importNotation(current: Situation, text: string): ParseResult<ImportedNotation> {
  const result = parseSituation(text);
  if (!result.ok) return result;
  if (result.hasFields) {
    const assumptions = { ...current.assumptions, discardClass: DEFAULT_HAND_ASSUMPTIONS.discardClass };
    const situation = { ...result.situation, counts: current.counts, assumptions };
    return { ok: true, situation, scope: 'table', hasOtherTiles: false };
  }

  const { concealedTiles, melds } = result.situation.hand;
  const hand = { ...current.hand, concealedTiles, melds };
  const { calls, opponents, round } = current;
  const error = findInputError(current, { ...result.situation, hand, calls, opponents, round });
  if (error)
    return { ok: false, error: 'tile' in error ? { code: 'tableConflict', tile: error.tile } : error };

  const situation = replaceHand(current, hand);
  return { ok: true, situation, scope: 'hand', hasOtherTiles: hasOtherTiles(situation) };
}
