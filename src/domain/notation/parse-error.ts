import type { FieldName } from './field-names';
import type { InputError } from '../situation/validate-situation';
import { exceedsLength } from '../text-length';
import type { Suit, Tile } from '../tiles/tile';

/** In code points. */
const MAX_NOTATION_LENGTH = 2000;

export type ParseError =
  | InputError
  | { code: 'empty' }
  | { code: 'tooLong'; maxLength: number }
  /** `position` counts the code points of the text as typed, from 1. */
  | { code: 'unexpectedCharacter'; character: string; position: number }
  | { code: 'missingSuit'; digits: string }
  | { code: 'missingDigits'; suit: Suit }
  /** `tile` is `0z`, `8z` or `9z`. */
  | { code: 'invalidHonor'; tile: string }
  | { code: 'unclosedMeld' }
  | { code: 'replayLink' }
  | { code: 'ambiguousRedFive'; suit: Suit }
  /** `+` is not followed by exactly one concealed tile. */
  | { code: 'invalidDrawnTile' }
  | { code: 'unknownField'; text: string }
  | { code: 'duplicateField'; field: FieldName }
  | { code: 'invalidField'; field: FieldName; example: string }
  | { code: 'invalidNumber'; field: FieldName; min: number; max: number }
  /** The player is in riichi with an open hand, or one short of tenpai. */
  | { code: 'impossibleRiichi' }
  /** A bare hand needs a copy of `tile` that is entered elsewhere on the table. */
  | { code: 'tableConflict'; tile: Tile };

export type ParseResult<Value> = ({ ok: true } & Value) | { ok: false; error: ParseError };

/** Carries a `ParseError` from a stage of the parser to `runParser`, which returns it. */
export class NotationError extends Error {
  constructor(readonly parseError: ParseError) {
    super(`Invalid notation: ${parseError.code}`);
  }
}

/** Checks the length of `text`, calls `readValue` and returns a `NotationError` as a result. */
export function runParser<Value>(text: string, readValue: () => Value): ParseResult<Value> {
  if (exceedsLength(text, MAX_NOTATION_LENGTH)) {
    return { ok: false, error: { code: 'tooLong', maxLength: MAX_NOTATION_LENGTH } };
  }
  try {
    return { ok: true, ...readValue() };
  } catch (error) {
    if (error instanceof NotationError) return { ok: false, error: error.parseError };
    throw error;
  }
}
