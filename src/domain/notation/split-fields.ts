import { type Character, joinCharacters, joinSymbols } from './characters';
import { type FieldName, isFieldName } from './field-names';
import { NotationError } from './parse-error';

/** `value` is the text after the name. */
export type Field = { name: FieldName; value: Character[] };

const LINE_END = /[\n\r\u2028\u2029]/;
/** A word too long to be suit letters, unless it starts a link. A colon or an equals sign may follow. */
const FIELD_START = /^ *(?!https?:|[a-z]+\.)([a-z]{3,}) *[:=]?/;
/** In code points. */
const MAX_QUOTED_LENGTH = 24;

function splitSegments(characters: Character[]): Character[][] {
  const segments: Character[][] = [[]];
  for (const character of characters) {
    if (character.symbol === ';' || LINE_END.test(character.character))
      segments.push([{ ...character, character: ' ', symbol: ' ' }]);
    else segments.at(-1)?.push(character);
  }
  return segments.filter((segment) => joinSymbols(segment).trim() !== '');
}

function isSameField(first: FieldName, second: FieldName): boolean {
  return first === second || [first, second].every((name) => name === 'dora' || name === 'indicators');
}

/** Splits `characters` at semicolons and line ends into the hand, which may span several lines, and the fields. */
export function splitFields(characters: Character[]): { handCharacters: Character[]; fields: Field[] } {
  const handCharacters: Character[] = [];
  const fields: Field[] = [];
  for (const segment of splitSegments(characters)) {
    const [prefix = '', name = ''] = FIELD_START.exec(joinSymbols(segment)) ?? [];
    if (isFieldName(name)) {
      const isDuplicate = fields.some((field) => isSameField(field.name, name));
      if (isDuplicate) throw new NotationError({ code: 'duplicateField', field: name });
      fields.push({ name, value: segment.slice(prefix.length) });
    } else if (name === '' && fields.length === 0) {
      handCharacters.push(...segment);
    } else {
      throw new NotationError({
        code: 'unknownField',
        text: joinCharacters(segment.slice(0, MAX_QUOTED_LENGTH)),
      });
    }
  }
  return { handCharacters, fields };
}
