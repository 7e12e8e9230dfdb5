import { entries } from 'remeda';

import { readCharacters } from './characters';
import { FIELD_READERS } from './field-readers';
import { NotationError, type ParseResult, runParser } from './parse-error';
import { readHand } from './read-hand';
import { splitFields } from './split-fields';
import { linkHand } from '../situation/commands/hand-edits';
import { contradictsRiichi } from '../situation/riichi';
import { DEFAULT_SITUATION, type Situation } from '../situation/situation';
import { findInputError } from '../situation/validate-situation';
import { countImpliedMelds, isEmptyHand } from '../tiles/hand';

/**
 * Reads a hand in any form of `parseHand`, then the optional fields of `FIELD_EXAMPLES` in any order,
 * separated by semicolons or line ends. `hasFields` is false for a bare hand.
 */
export function parseSituation(text: string): ParseResult<{ situation: Situation; hasFields: boolean }> {
  return runParser(text, () => {
    const { handCharacters, fields } = splitFields(readCharacters(text));
    const hand = readHand(handCharacters);
    const hasFields = fields.length > 0;
    if (isEmptyHand(hand) && !hasFields) throw new NotationError({ code: 'empty' });

    let situation: Situation = { ...DEFAULT_SITUATION, hand, impliedMeldCount: countImpliedMelds(hand) };
    for (const [name, readField] of entries(FIELD_READERS)) {
      const field = fields.find((field) => field.name === name);
      if (field) situation = { ...situation, ...readField(field, situation) };
    }

    const error = findInputError(DEFAULT_SITUATION, situation);
    if (error) throw new NotationError(error);
    if (situation.riichi && contradictsRiichi(situation))
      throw new NotationError({ code: 'impossibleRiichi' });
    return { situation: linkHand(situation), hasFields };
  });
}
