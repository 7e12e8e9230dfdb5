// The current format. It is frozen once released: a change needs a new version and a migration.
import {
  areCallsWithinLimits,
  callFieldSchemas,
  countFieldSchemas,
  discardClassSchema,
  opponentStateSchema,
  recordFieldSchemas,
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

export const SCHEMA_VERSION = 2;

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

const opponentSchema = type({
  ...faceUpFieldSchemas,
  state: opponentStateSchema,
  riichiDiscardIndex: 'number | null',
  passedTiles: tilesSchema,
}).narrow(
  ({ discardedTiles, riichiDiscardIndex }) =>
    riichiDiscardIndex === null || riichiDiscardIndex in discardedTiles,
);

const situationFieldsSchema = type({
  source: "'counts' | 'hand'",
  seat: windSchema.or('null'),
  discardCount: discardCountSchema,
  unseenOverride: '1 <= number.integer <= 123 | null',
  calls: type({ ...callFieldSchemas, discardCount: discardCountSchema })
    .array()
    .narrow(areCallsWithinLimits),
  riichi: type({ discardCount: discardCountSchema.or('null') }).or('null'),
  counts: countFieldSchemas,
  assumptions: {
    isOpen: 'boolean',
    han: '0 <= number.integer <= 13',
    fu: '25 | 30 | 40 | 50',
    hasYaku: 'boolean',
    isFuriten: 'boolean',
    waitKind: "'any' | 'twoSided' | 'middle' | 'terminal' | 'honor'",
    discardClass: discardClassSchema,
  },
  hand: { ...faceUpFieldSchemas, concealedTiles: tilesSchema, seenTiles: tilesSchema },
  impliedMeldCount: '0 <= number.integer <= 4',
  isHandDetached: 'boolean',
  pendingStep: type({ kind: "'discardAfterCall'", calledTile: tileSchema })
    .or({ kind: "'replacementDraw'" })
    .or('null'),
  opponents: { left: opponentSchema, across: opponentSchema, right: opponentSchema },
  round: {
    wind: windSchema,
    number: '1 <= number.integer <= 4',
    doraIndicators: tilesSchema.atMostLength(5),
    wallOverride: '0 <= number.integer <= 70 | null',
    honbaCount: '0 <= number.integer <= 20',
    carriedStickCount: '0 <= number.integer <= 20',
    scores: { player: scoreSchema, left: scoreSchema, across: scoreSchema, right: scoreSchema },
  },
  selectedPlan: type({
    action: "'riichi' | 'dama' | 'push' | 'fold'",
    discardTile: tileSchema.or('null'),
  }).or('null'),
});

export type StoredOpponent = typeof opponentSchema.infer;
export type StoredSituation = typeof situationFieldsSchema.infer;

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
    areas.push(discardedTiles.filter((_tile, index) => !calledDiscardIndexes.includes(index)));
    for (const meld of melds) areas.push(meld.tiles);
  }
  return !hasFifthCopy(areas);
}

export const situationSchema = situationFieldsSchema.narrow(
  (situation) => isHandConsistent(situation) && isTableConsistent(situation),
);

export const situationRecordSchema = type({
  schemaVersion: '2',
  ...recordFieldSchemas,
  situation: situationSchema,
  history: type({ id: 'string > 0', turnCount: 'number.integer >= 1' }).or('null'),
});

export type SituationRecord = typeof situationRecordSchema.infer;

/** A `patch` is validated by applying it. */
export const turnsSchema = type({
  patch: 'object',
  discard: { tile: tileSchema, declaresRiichi: 'boolean' },
}).array();

export type StoredTurns = typeof turnsSchema.infer;

export const editStepsSchema = type({ patch: 'object', playedTurnCount: 'number.integer >= 0' }).array();

export const historyRecordSchema = type({ schemaVersion: '2', turns: 'unknown' });

/** `turns` and `editSteps` are validated separately, so that damage to them does not lose the situation. */
export const draftRecordSchema = type({
  schemaVersion: '2',
  situation: situationSchema,
  hasCalculated: 'boolean',
  savedSituationId: 'string | null',
  migratedSituation: situationSchema.or('null'),
  turns: 'unknown',
  editSteps: 'unknown',
});

// Settings are validated one by one, so that an invalid setting resets no other.

export const preferenceSchemas = {
  foldThreshold: type('0 <= number.integer <= 100'),
  language: type("'system' | 'en' | 'ja' | 'zh-Hans' | 'zh-Hant' | 'ko'"),
  theme: type("'system' | 'light' | 'dark'"),
  haptics: type('boolean'),
  showTileLabels: type('boolean | null'),
};

const coefficientSchema = type('0 <= number <= 1').narrow(
  (coefficient) => Math.round(coefficient * 1000) / 1000 === coefficient,
);

export const coefficientSchemas = {
  hazard: coefficientSchema,
  release: coefficientSchema,
  dealIn: coefficientSchema,
};

const rankPointSchema = type('-9999 <= number <= 9999');

export const gameRuleSchemas = {
  length: type("'east' | 'eastSouth'"),
  ending: type("'online' | 'tournament'"),
  hasRedFives: type('boolean'),
  allowsOpenTanyao: type('boolean'),
  rankPoints: type([rankPointSchema, rankPointSchema, rankPointSchema, rankPointSchema]),
  isScoreCounted: type('boolean'),
};

/** A record written by a later release. */
export const newerRecordSchema = type({ schemaVersion: 'number.integer > 2' });
