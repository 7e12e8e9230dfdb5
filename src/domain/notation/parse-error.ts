import type { Suit } from '../tiles/tile';
import type { HandError } from '../tiles/validate-hand';

export type ParseError =
  | HandError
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
  | { code: 'ambiguousRedFive'; suit: Suit };

/** Carries a `ParseError` from a stage of the parser to `parseHand`, which returns it. */
export class NotationError extends Error {
  constructor(readonly parseError: ParseError) {
    super(`Invalid hand notation: ${parseError.code}`);
  }
}
