// The situation of version 2. It is frozen with that version, its defaults included.
import {
  areCallsWithinLimits,
  callFieldSchemas,
  countFieldSchemas,
  discardClassSchema,
  opponentStateSchema,
  type,
  windSchema,
} from './shared';
import {
  countStoredHandTiles,
  hasFifthCopy,
  isMeldShapeValid,
  meldFieldSchemas,
  type StoredTile,
  tileSchema,
  tilesSchema,
} from './stored-tiles';

const discardCountSchema = type('0 <= number.integer <= 34');
const scoreSchema = type('-200000 <= number.integer <= 300000 | null');

/** The face-up tiles of one player. A called discard is a copy in another player's meld. */
const faceUpFieldSchemas = {
  discardedTiles: tilesSchema,
  calledDiscardIndexes: type('number[]'),
  melds: type({ ...meldFieldSchemas, 'calledFrom?': "'left' | 'across' | 'right'" })
    .narrow(isMeldShapeValid)
    .array()
    .atMostLength(4),
};

const opponentFieldSchemas = {
  state: opponentStateSchema,
  ...faceUpFieldSchemas,
  riichiDiscardIndex: type('number | null'),
  passedTiles: tilesSchema,
};

/** One schema for each field, so that only the fields which a patch contains are validated. */
export const situationFieldSchemas = {
  source: type("'counts' | 'hand'"),
  seat: windSchema.or('null'),
  discardCount: discardCountSchema,
  unseenOverride: type('1 <= number.integer <= 123 | null'),
  calls: type({ ...callFieldSchemas, discardCount: discardCountSchema })
    .array()
    .narrow(areCallsWithinLimits),
  riichi: type({ discardCount: discardCountSchema.or('null') }).or('null'),
  counts: countFieldSchemas,
  assumptions: {
    isOpen: type('boolean'),
    han: type('0 <= number.integer <= 13'),
    fu: type('25 | 30 | 40 | 50'),
    hasYaku: type('boolean'),
    isFuriten: type('boolean'),
    waitKind: type("'any' | 'twoSided' | 'middle' | 'terminal' | 'honor'"),
    discardClass: discardClassSchema,
  },
  hand: { concealedTiles: tilesSchema, ...faceUpFieldSchemas, seenTiles: tilesSchema },
  impliedMeldCount: type('0 <= number.integer <= 4'),
  isHandDetached: type('boolean'),
  pendingStep: type({ kind: "'discardAfterCall'", calledTile: tileSchema })
    .or({ kind: "'replacementDraw'" })
    .or('null'),
  opponents: { left: opponentFieldSchemas, across: opponentFieldSchemas, right: opponentFieldSchemas },
  round: {
    wind: windSchema,
    number: type('1 <= number.integer <= 4'),
    doraIndicators: tilesSchema.atMostLength(5),
    wallOverride: type('0 <= number.integer <= 70 | null'),
    honbaCount: type('0 <= number.integer <= 20'),
    carriedStickCount: type('0 <= number.integer <= 20'),
    scores: { player: scoreSchema, left: scoreSchema, across: scoreSchema, right: scoreSchema },
  },
  hasOutdatedScores: type('boolean'),
  selectedPlan: type({
    action: "'riichi' | 'dama' | 'push' | 'fold'",
    discardTile: tileSchema.or('null'),
  }).or('null'),
};

export type StoredSituation = type.infer<typeof situationFieldSchemas>;
export type StoredOpponent = StoredSituation['opponents']['left'];

const DEFAULT_STORED_OPPONENT: StoredOpponent = {
  state: 'normal',
  discardedTiles: [],
  calledDiscardIndexes: [],
  melds: [],
  riichiDiscardIndex: null,
  passedTiles: [],
};

/** The value of each field that a stored situation omits. */
export const DEFAULT_STORED_SITUATION: StoredSituation = {
  source: 'counts',
  seat: null,
  discardCount: 0,
  unseenOverride: null,
  calls: [],
  riichi: null,
  counts: {
    mode: 'tenpai',
    winningTileCount: 4,
    acceptanceTileCount: 8,
    finalWaitTileCount: 6,
    targetTileCount: 2,
    requiredTileCount: 1,
  },
  assumptions: {
    isOpen: false,
    han: 2,
    fu: 30,
    hasYaku: true,
    isFuriten: false,
    waitKind: 'any',
    discardClass: 'nonSuji2378',
  },
  hand: { concealedTiles: [], melds: [], discardedTiles: [], seenTiles: [], calledDiscardIndexes: [] },
  impliedMeldCount: 0,
  isHandDetached: false,
  pendingStep: null,
  opponents: {
    left: DEFAULT_STORED_OPPONENT,
    across: DEFAULT_STORED_OPPONENT,
    right: DEFAULT_STORED_OPPONENT,
  },
  round: {
    wind: 'east',
    number: 1,
    doraIndicators: [],
    wallOverride: null,
    honbaCount: 0,
    carriedStickCount: 0,
    scores: { player: null, left: null, across: null, right: null },
  },
  hasOutdatedScores: false,
  selectedPlan: null,
};

function omitIndexes(tiles: StoredTile[], indexes: number[]): StoredTile[] {
  return indexes.length === 0 ? tiles : tiles.filter((_tile, index) => !indexes.includes(index));
}

/** Whether the hand has the tiles that `source` and `pendingStep` require. */
function isHandConsistent({
  hand,
  impliedMeldCount,
  source,
  isHandDetached,
  pendingStep,
}: StoredSituation): boolean {
  const tileCount = countStoredHandTiles(hand, impliedMeldCount);
  if (tileCount > 14 || (source === 'hand' && (tileCount < 13 || isHandDetached))) return false;
  if (pendingStep === null) return true;
  if (pendingStep.kind === 'replacementDraw') return tileCount === 13;
  return tileCount === 14 && (hand.melds.at(-1)?.tiles.includes(pendingStep.calledTile) ?? false);
}

/** Whether each called discard exists, and no kind has more than four copies on the table. */
function isTableConsistent({ hand, opponents, round }: StoredSituation): boolean {
  const areas: StoredTile[][] = [hand.concealedTiles, hand.seenTiles, round.doraIndicators];
  for (const player of [hand, opponents.left, opponents.across, opponents.right]) {
    const { discardedTiles, calledDiscardIndexes, melds } = player;
    if (!calledDiscardIndexes.every((index) => index in discardedTiles)) return false;
    areas.push(omitIndexes(discardedTiles, calledDiscardIndexes));
    for (const meld of melds) areas.push(meld.tiles);
  }
  return !hasFifthCopy(areas);
}

function hasRiichiTile({ discardedTiles, riichiDiscardIndex }: StoredOpponent): boolean {
  return riichiDiscardIndex === null || riichiDiscardIndex in discardedTiles;
}

/** The rules that involve several fields. */
export function isSituationConsistent(situation: StoredSituation): boolean {
  return (
    isHandConsistent(situation) &&
    isTableConsistent(situation) &&
    Object.values(situation.opponents).every(hasRiichiTile)
  );
}
