import type { FieldName } from './field-names';
import {
  createInvalidFieldError,
  MISSING_VALUE,
  readCalls,
  readInteger,
  readRoundName,
  readScores,
  readSeat,
  readTileList,
  readWords,
} from './field-values';
import { readOpponent, readPile } from './read-pile';
import type { Field } from './split-fields';
import { OPPONENT_POSITIONS } from '../rules/seats';
import { getDoraTile } from '../scoring/dora';
import { countImpliedDiscards } from '../situation/hand-phase';
import { INPUT_RANGES, MAX_MELD_COUNT } from '../situation/input-ranges';
import type { Round } from '../situation/round';
import type { Situation } from '../situation/situation';
import { setCalledDiscards } from '../tiles/edit-hand';
import { isSameKind, type Tile, TILE_KINDS } from '../tiles/tile';

/** Returns the changes that `field` makes to `situation`. */
type FieldReader = (field: Field, situation: Situation) => Partial<Situation>;

function createRoundReader(readChanges: (field: Field) => Partial<Round>): FieldReader {
  return (field, { round }) => ({ round: { ...round, ...readChanges(field) } });
}

function listDoraIndicators(doraTiles: Tile[]): Tile[] {
  return doraTiles.flatMap((doraTile) =>
    TILE_KINDS.filter((tile) => isSameKind(getDoraTile(tile), doraTile)),
  );
}

const readOpponentField: FieldReader = (field, { opponents }) => ({
  opponents: { ...opponents, [field.name]: readOpponent(field) },
});

const readOwnRiichi: FieldReader = (field, { riichi }) => {
  if (readWords(field).length === 0) return { riichi: riichi ?? { discardCount: null } };
  return { riichi: { discardCount: readInteger(field, INPUT_RANGES.discardCount) } };
};

const readOwnDiscards: FieldReader = (field, situation) => {
  const { discards, riichiDiscardIndex, melds } = readPile(field.value);
  if (melds.length > 0) throw createInvalidFieldError(field);
  const hand = setCalledDiscards(
    { ...situation.hand, discardedTiles: discards.map(({ tile }) => tile) },
    discards.flatMap(({ isCalled }, index) => (isCalled ? [index] : [])),
  );
  if (riichiDiscardIndex === null) return { hand };

  // A pile shorter than `turn` implies lacks its first discards.
  const omittedCount = Math.max(0, situation.discardCount - countImpliedDiscards({ ...situation, hand }));
  return { hand, riichi: { discardCount: omittedCount + riichiDiscardIndex + 1 } };
};

/** One discarder or `MISSING_VALUE` for each meld of the hand. */
const readDiscarders: FieldReader = (field, { hand }) => {
  const words = readWords(field);
  if (words.length !== hand.melds.length) throw createInvalidFieldError(field);
  const melds = hand.melds.map((meld, index) => {
    if (words[index] === MISSING_VALUE) return meld;
    const calledFrom = OPPONENT_POSITIONS.find((position) => position === words[index]);
    const isPossible = meld.kind === 'chi' ? calledFrom === 'left' : meld.kind !== 'closedKan';
    if (!calledFrom || !isPossible) throw createInvalidFieldError(field);
    return { ...meld, calledFrom };
  });
  return { hand: { ...hand, melds } };
};

const readCalledTile: FieldReader = (field) => {
  const [calledTile, ...otherTiles] = readTileList(field);
  if (!calledTile || otherTiles.length > 0) throw createInvalidFieldError(field);
  return { pendingStep: { kind: 'discardAfterCall', calledTile } };
};

const readReplacementDraw: FieldReader = (field) => {
  if (readWords(field).length > 0) throw createInvalidFieldError(field);
  return { pendingStep: { kind: 'replacementDraw' } };
};

/** In the order of application: a reader may use the fields above it. */
export const FIELD_READERS: Record<FieldName, FieldReader> = {
  round: createRoundReader(readRoundName),
  indicators: createRoundReader((field) => ({ doraIndicators: readTileList(field) })),
  dora: createRoundReader((field) => ({ doraIndicators: listDoraIndicators(readTileList(field)) })),
  honba: createRoundReader((field) => ({ honbaCount: readInteger(field, INPUT_RANGES.honbaCount) })),
  sticks: createRoundReader((field) => ({
    carriedStickCount: readInteger(field, INPUT_RANGES.carriedStickCount),
  })),
  wall: createRoundReader((field) => ({ wallOverride: readInteger(field, INPUT_RANGES.wallOverride) })),
  scores: createRoundReader((field) => ({ scores: readScores(field) })),
  seat: (field) => ({ seat: readSeat(field) }),
  turn: (field) => ({ discardCount: readInteger(field, INPUT_RANGES.discardCount) }),
  unseen: (field) => ({ unseenOverride: readInteger(field, INPUT_RANGES.unseenOverride) }),
  implied: (field) => ({ impliedMeldCount: readInteger(field, { min: 0, max: MAX_MELD_COUNT }) }),
  seen: (field, { hand }) => ({ hand: { ...hand, seenTiles: readTileList(field) } }),
  from: readDiscarders,
  called: readCalledTile,
  replacement: readReplacementDraw,
  discards: readOwnDiscards,
  riichi: readOwnRiichi,
  calls: (field, situation) => ({
    calls: readCalls(field, Math.max(situation.discardCount, countImpliedDiscards(situation))),
  }),
  left: readOpponentField,
  across: readOpponentField,
  right: readOpponentField,
};
