import { type Character, unwrapLink } from './characters';
import { bracketMelds } from './meld-forms';
import { NotationError } from './parse-error';
import { isJapanesePrint, readTiles } from './read-tiles';
import { createUnexpectedCharacterError, readTokens, type Token } from './tokens';
import { EMPTY_HAND, type Hand, type Meld, MELD_KINDS } from '../tiles/hand';
import { isValidMeld } from '../tiles/meld';
import { sortTiles, type Tile } from '../tiles/tile';

const CALLED_MELD_KINDS = MELD_KINDS.filter((kind) => kind !== 'closedKan');

/** `tileCount` is the number of tiles outside melds that precede the mark. */
type Mark = Character & { tileCount: number };

type TileGroup = { tiles: Tile[]; melds: Meld[]; marks: Mark[] };

/** Tiles that fit no kind become an invalid meld, which the validation then reports. */
function classifyMeld(tiles: Tile[], { isClosed }: { isClosed: boolean }): Meld {
  const kind = isClosed ? 'closedKan' : CALLED_MELD_KINDS.find((kind) => isValidMeld({ kind, tiles }));
  return { kind: kind ?? 'chi', tiles: sortTiles(tiles) };
}

/** Splits `tokens` into the melds in brackets, the other tiles and their marks. Nothing is validated. */
export function readTileGroup(tokens: Token[]): TileGroup {
  const isPrint = isJapanesePrint(tokens);
  const tiles: Tile[] = [];
  const melds: Meld[] = [];
  const marks: Mark[] = [];
  let meldStart: { isClosed: boolean } | null = null;
  let pendingTokens: Token[] = [];

  for (const token of tokens) {
    if (token.kind === 'meldStart') {
      if (meldStart) throw new NotationError({ code: 'unclosedMeld' });
      tiles.push(...readTiles(pendingTokens, { isPrint }));
      meldStart = token;
      pendingTokens = [];
    } else if (token.kind === 'meldEnd') {
      if (meldStart?.isClosed !== token.isClosed) throw createUnexpectedCharacterError(token);
      melds.push(classifyMeld(readTiles(pendingTokens, { isPrint }), token));
      meldStart = null;
      pendingTokens = [];
    } else if (token.kind === 'mark') {
      if (meldStart) throw createUnexpectedCharacterError(token);
      const pendingTileCount = pendingTokens.filter(({ kind }) => kind !== 'suit').length;
      marks.push({ ...token, tileCount: tiles.length + pendingTileCount });
    } else {
      pendingTokens.push(token);
    }
  }

  if (meldStart) throw new NotationError({ code: 'unclosedMeld' });
  tiles.push(...readTiles(pendingTokens, { isPrint }));
  return { tiles, melds, marks };
}

/** The concealed tiles and melds of `characters`, in any form of a hand. The hand is not validated. */
export function readHand(characters: Character[]): Hand {
  const { tiles, melds, marks } = readTileGroup(readTokens(bracketMelds(unwrapLink(characters)), '+'));
  if (marks.some(({ tileCount }) => tileCount !== tiles.length - 1)) {
    throw new NotationError({ code: 'invalidDrawnTile' });
  }
  return { ...EMPTY_HAND, concealedTiles: tiles, melds };
}
