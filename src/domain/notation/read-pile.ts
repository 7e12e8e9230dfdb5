import { type Character, joinSymbols } from './characters';
import { createInvalidFieldError } from './field-values';
import { readTileGroup } from './read-hand';
import type { Field } from './split-fields';
import { createUnexpectedCharacterError, readTokens } from './tokens';
import { markPassedTile, type Opponent, OPPONENT_STATES } from '../situation/opponents';

export const PASSED_WORD = 'passed';

type Pile = Pick<Opponent, 'discards' | 'riichiDiscardIndex' | 'melds'>;

/** Discards in order, with `*` after the riichi tile and `^` after each called one, and any melds. */
export function readPile(characters: Character[]): Pile {
  const { tiles, melds, marks } = readTileGroup(readTokens(characters, '*^'));
  const [riichiMark, secondRiichiMark] = marks.filter(({ symbol }) => symbol === '*');
  const misplacedMark = marks.find(({ tileCount }) => tileCount === 0) ?? secondRiichiMark;
  if (misplacedMark) throw createUnexpectedCharacterError(misplacedMark);

  const discards = tiles.map((tile, index) => ({
    tile,
    isCalled: marks.some(({ symbol, tileCount }) => symbol === '^' && tileCount === index + 1),
  }));
  return { discards, riichiDiscardIndex: riichiMark ? riichiMark.tileCount - 1 : null, melds };
}

/** A state, a pile and the tiles after `passed`, each optional. A riichi tile implies the state. */
export function readOpponent(field: Field): Opponent {
  const text = joinSymbols(field.value);
  const namedState = OPPONENT_STATES.find((state) => text.trimStart().startsWith(state));
  const pileStartIndex = namedState ? text.indexOf(namedState) + namedState.length : 0;
  const pileEndIndex = text.includes(PASSED_WORD) ? text.indexOf(PASSED_WORD) : text.length;

  const pile = readPile(field.value.slice(pileStartIndex, pileEndIndex));
  const passed = readTileGroup(readTokens(field.value.slice(pileEndIndex + PASSED_WORD.length)));
  const hasRiichiTile = pile.riichiDiscardIndex !== null;
  const state = namedState ?? (hasRiichiTile ? 'riichi' : 'normal');
  if (hasRiichiTile && state !== 'riichi') throw createInvalidFieldError(field);

  const opponent: Opponent = { state, ...pile, passedTiles: [], melds: [...pile.melds, ...passed.melds] };
  return passed.tiles.reduce(markPassedTile, opponent);
}
