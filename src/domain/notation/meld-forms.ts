import { type Character, joinCharacters, joinSymbols } from './characters';

/** One meld after `#`: it ends with its suit or at a separator. */
const LISTED_MELD = /[^ ]+?(?:[mpsz]|(?= |$))/g;

/** A suit-first meld with a direction mark, such as `m4-56`, `z555=` or `p555+0`. */
const MARKED_MELD = /\b[mpsz](?=[\d=+-]{4,5}(?: |$))\d+[=+-]\d*/g;
/** Suit-first text with only melds after a comma. There, four of a kind without a mark are a closed kan. */
const SUIT_FIRST_MELD_LIST = /^( *[mpsz][\dmpsz]+)(?: +[mpsz](?:\d+[=+-]\d*|([1-46-9])\2{3}|[05]{4}))+ *$/;
const DIRECTION_MARK = /[=+-]/;

/** Encloses each match of `pattern` in meld brackets, without its direction mark. */
function bracketMatches(
  characters: Character[],
  pattern: RegExp,
  isClosed: (meld: Character[]) => boolean,
): Character[] {
  const result: Character[] = [];
  let endIndex = 0;
  for (const match of joinSymbols(characters).matchAll(pattern)) {
    const meld = characters.slice(match.index, match.index + match[0].length);
    const createBracket = (symbol: string) => ({
      character: symbol,
      symbol,
      position: meld[0]?.position ?? 0,
    });
    result.push(
      ...characters.slice(endIndex, match.index),
      createBracket(isClosed(meld) ? '(' : '['),
      ...meld.filter(({ symbol }) => !DIRECTION_MARK.test(symbol)),
      createBracket(isClosed(meld) ? ')' : ']'),
    );
    endIndex = match.index + meld.length;
  }
  return [...result, ...characters.slice(endIndex)];
}

function isKanWithCapitalSuit(meld: Character[]): boolean {
  return (
    /^\d{4}[mpsz]$/.test(joinSymbols(meld)) &&
    meld.some(({ character }) => character !== character.toLowerCase())
  );
}

function hasNoDirectionMark(meld: Character[]): boolean {
  return !DIRECTION_MARK.test(joinSymbols(meld));
}

/** Rewrites the meld forms of other tools, `# 6666P 234p` and `m4-56`, as `(6666p) [234p]` and `[m456]`. */
export function bracketMelds(characters: Character[]): Character[] {
  const text = joinSymbols(characters);
  const meldList = /#[^+]*/.exec(text);
  if (meldList) {
    const endIndex = meldList.index + meldList[0].length;
    return [
      ...characters.slice(0, meldList.index),
      ...bracketMatches(characters.slice(meldList.index + 1, endIndex), LISTED_MELD, isKanWithCapitalSuit),
      ...characters.slice(endIndex),
    ];
  }

  const hasComma = /[,，]/.test(joinCharacters(characters));
  const concealedLength = hasComma ? SUIT_FIRST_MELD_LIST.exec(text)?.[1]?.length : undefined;
  if (concealedLength === undefined) return bracketMatches(characters, MARKED_MELD, hasNoDirectionMark);
  return [
    ...characters.slice(0, concealedLength),
    ...bracketMatches(characters.slice(concealedLength), /[^ ]+/g, hasNoDirectionMark),
  ];
}
