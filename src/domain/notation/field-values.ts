import { joinCharacters, joinSymbols } from './characters';
import { FIELD_EXAMPLES } from './field-names';
import { NotationError } from './parse-error';
import { readTileGroup } from './read-hand';
import type { Field } from './split-fields';
import { readTokens } from './tokens';
import { type Wind, WINDS } from '../rules/seats';
import { CALL_KINDS, type CallEvent, type CallKind } from '../situation/calls';
import { INPUT_RANGES, isIntegerInRange, type NumberRange } from '../situation/input-ranges';
import type { Round } from '../situation/round';
import { isValidScore } from '../situation/scores';
import type { Tile } from '../tiles/tile';

export const CALL_WORDS: Record<CallKind, string> = {
  skippedTurn: 'skipped',
  extraTurn: 'extra',
  ownKan: 'kan',
  opponentKan: 'otherkan',
};

/** Stands for a score or a discarder that is not entered. */
export const MISSING_VALUE = '-';

const WIND_WORDS: Record<Wind, string[]> = {
  east: ['e', 'east', '東', '东', '동'],
  south: ['s', 'south', '南', '남'],
  west: ['w', 'west', '西', '서'],
  north: ['n', 'north', '北', '북'],
};

/** Captures the digits around a thousands separator. One or two digits alone are never a score. */
const GROUPED_DIGITS = /\b([1-9]\d?)[,.'’ ](\d{3})\b|\b([1-9]\d\d)[,.'’](\d{3})\b/g;

/** The notation carries no time, so each parsed `CallEvent` has the Unix epoch. */
const PARSED_CALL_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export function createInvalidFieldError({ name }: Field): NotationError {
  return new NotationError({ code: 'invalidField', field: name, example: FIELD_EXAMPLES[name] });
}

export function readWords({ value }: Field): string[] {
  return joinSymbols(value).match(/\d+|[^\d ]+/g) ?? [];
}

export function readInteger(field: Field, range: NumberRange): number {
  const text = joinSymbols(field.value).trim();
  if (/^\d+$/.test(text) && isIntegerInRange(Number(text), range)) return Number(text);
  throw new NotationError({ code: 'invalidNumber', field: field.name, ...range });
}

function findWind(word: string): Wind | undefined {
  return WINDS.find((wind) => WIND_WORDS[wind].includes(word));
}

export function readSeat(field: Field): Wind {
  const wind = findWind(readWords(field).join(' '));
  if (!wind) throw createInvalidFieldError(field);
  return wind;
}

export function readRoundName(field: Field): Pick<Round, 'wind' | 'number'> {
  const [, windWord = '', number = '1'] =
    /^(\S+)(?: ([1-4])(?: [局국])?)?$/.exec(readWords(field).join(' ')) ?? [];
  const wind = findWind(windWord);
  if (!wind) throw createInvalidFieldError(field);
  return { wind, number: Number(number) };
}

/** One or more tiles, without melds or marks. */
export function readTileList(field: Field): Tile[] {
  const { tiles, melds } = readTileGroup(readTokens(field.value));
  if (tiles.length === 0 || melds.length > 0) throw createInvalidFieldError(field);
  return tiles;
}

/** The scores of the player, left, across and right. The last may be left out. */
export function readScores(field: Field): Round['scores'] {
  const text = joinCharacters(field.value).normalize('NFKC').replace(/[−–]/g, '-');
  const words = text.replace(GROUPED_DIGITS, '$1$2$3$4').match(/[^\s,、/\u200B-\u200F]+/g) ?? [];
  if (words.length < 3 || words.length > 4) throw createInvalidFieldError(field);

  const [player = null, left = null, across = null, right = null] = words.map((word) => {
    if (word === MISSING_VALUE || word === '?') return null;
    if (!/^(?:0|-?[1-9]\d*)$/.test(word) || !isValidScore(Number(word))) throw createInvalidFieldError(field);
    return Number(word);
  });
  return { player, left, across, right };
}

/** Words of `CALL_WORDS`. A number after one is its discard count, which defaults to `discardCount`. */
export function readCalls(field: Field, discardCount: number): CallEvent[] {
  const entries = readWords(field)
    .join(' ')
    .matchAll(/(\S+)(?: (\d+))?/g);
  return Array.from(entries, ([, word, digits], index) => {
    const kind = CALL_KINDS.find((kind) => CALL_WORDS[kind] === word);
    const callDiscardCount = digits ? Number(digits) : discardCount;
    if (!kind || !isIntegerInRange(callDiscardCount, INPUT_RANGES.discardCount))
      throw createInvalidFieldError(field);
    return {
      id: `notation-${index}`,
      kind,
      createdAt: PARSED_CALL_TIMESTAMP,
      discardCount: callDiscardCount,
    };
  });
}
