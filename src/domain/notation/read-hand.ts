import { NotationError } from './parse-error';
import { isJapanesePrint, readTiles } from './read-tiles';
import { createUnexpectedCharacterError, type Token } from './tokens';
import { EMPTY_HAND, type Hand, type Meld, MELD_KINDS } from '../tiles/hand';
import { isValidMeld } from '../tiles/meld';
import { sortTiles, type Tile } from '../tiles/tile';

const CALLED_MELD_KINDS = MELD_KINDS.filter((kind) => kind !== 'closedKan');

/** Tiles that fit no kind become an invalid meld, which `findHandError` then reports. */
function classifyMeld(tiles: Tile[], { isClosed }: { isClosed: boolean }): Meld {
  const kind = isClosed ? 'closedKan' : CALLED_MELD_KINDS.find((kind) => isValidMeld({ kind, tiles }));
  return { kind: kind ?? 'chi', tiles: sortTiles(tiles) };
}

/** Splits `tokens` at the brackets into concealed tiles and melds. The hand is not validated. */
export function readHand(tokens: Token[]): Hand {
  const isPrint = isJapanesePrint(tokens);
  const concealedTiles: Tile[] = [];
  const melds: Meld[] = [];
  let meldStart: { isClosed: boolean } | null = null;
  let pendingTokens: Token[] = [];

  for (const token of tokens) {
    if (token.kind === 'meldStart') {
      if (meldStart) throw new NotationError({ code: 'unclosedMeld' });
      concealedTiles.push(...readTiles(pendingTokens, { isPrint }));
      meldStart = token;
      pendingTokens = [];
    } else if (token.kind === 'meldEnd') {
      if (meldStart?.isClosed !== token.isClosed) throw createUnexpectedCharacterError(token);
      melds.push(classifyMeld(readTiles(pendingTokens, { isPrint }), token));
      meldStart = null;
      pendingTokens = [];
    } else {
      pendingTokens.push(token);
    }
  }

  if (meldStart) throw new NotationError({ code: 'unclosedMeld' });
  concealedTiles.push(...readTiles(pendingTokens, { isPrint }));
  return { ...EMPTY_HAND, concealedTiles, melds };
}
