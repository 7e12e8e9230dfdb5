import { NotationError } from './parse-error';
import type { Token } from './tokens';
import { isTile, type Suit, type Tile } from '../tiles/tile';

/** Consecutive digits of one script. */
type DigitRun = { kind: 'digitRun'; digits: number[]; printSuit: Suit };
type Term = Token | DigitRun;

/** Japanese print has man as kanji, pin as circled digits and sou as plain digits, and names no suit. */
export function isJapanesePrint(tokens: Token[]): boolean {
  return (
    tokens.some((token) => token.kind === 'digit' && token.printSuit !== 's') &&
    tokens.every((token) => token.kind !== 'suit')
  );
}

function groupDigits(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  for (const token of tokens) {
    const lastTerm = terms.at(-1);
    if (token.kind !== 'digit') {
      terms.push(token);
    } else if (lastTerm?.kind === 'digitRun' && lastTerm.printSuit === token.printSuit) {
      lastTerm.digits.push(token.digit);
    } else {
      terms.push({ kind: 'digitRun', digits: [token.digit], printSuit: token.printSuit });
    }
  }
  return terms;
}

/** Whether `term` is digits that `suit` can apply to. Circled digits are always pin. */
function canTakeSuit(term: Term | undefined, suit: Suit): boolean {
  return term?.kind === 'digitRun' && (term.printSuit !== 'p' || suit === 'p');
}

function createTile(digit: number, suit: Suit): Tile {
  const tile = `${digit}${suit}`;
  if (!isTile(tile)) throw new NotationError({ code: 'invalidHonor', tile });
  return tile;
}

/**
 * The tiles of `tokens`, which contain no bracket. A suit follows its digits, or precedes them if the first
 * token is a suit. Plain digits may go without a suit only if `isPrint`.
 */
export function readTiles(tokens: Token[], { isPrint }: { isPrint: boolean }): Tile[] {
  const terms = groupDigits(tokens);
  const suitOffset = terms[0]?.kind === 'suit' ? -1 : 1;

  function findSuit(run: DigitRun, suitTerm: Term | undefined): Suit {
    if (suitTerm?.kind === 'suit' && canTakeSuit(run, suitTerm.suit)) return suitTerm.suit;
    if (isPrint || run.printSuit !== 's') return run.printSuit;
    throw new NotationError({ code: 'missingSuit', digits: run.digits.join('') });
  }

  return terms.flatMap((term, index) => {
    if (term.kind === 'tile') return [createTile(term.digit, term.suit)];
    if (term.kind === 'digitRun') {
      const suit = findSuit(term, terms[index + suitOffset]);
      return term.digits.map((digit) => createTile(digit, suit));
    }
    if (term.kind === 'suit' && !canTakeSuit(terms[index - suitOffset], term.suit)) {
      throw new NotationError({ code: 'missingDigits', suit: term.suit });
    }
    return [];
  });
}
