// Released and frozen: users have this format on their phones.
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
  tilesSchema,
} from './stored-tiles';

const handSchema = type({
  concealedTiles: tilesSchema,
  melds: type(meldFieldSchemas).narrow(isMeldShapeValid).array(),
  discardedTiles: tilesSchema,
  seenTiles: tilesSchema,
}).narrow((hand) => {
  const areas = [
    hand.concealedTiles,
    hand.discardedTiles,
    hand.seenTiles,
    ...hand.melds.map(({ tiles }) => tiles),
  ];
  return countStoredHandTiles(hand) <= 14 && !hasFifthCopy(areas);
});

const inputsSchema = type({
  ...countFieldSchemas,
  seat: windSchema,
  discardCount: '0 <= number.integer <= 18',
  unseenOverride: '1 <= number.integer <= 123 | null',
  isTsumoOnly: 'boolean',
  calls: type(callFieldSchemas).array().narrow(areCallsWithinLimits),
  /** Left, across and right. */
  opponents: [opponentStateSchema, opponentStateSchema, opponentStateSchema],
  pushFoldInputs: {
    handStatus: "'riichi' | 'dama' | 'open'",
    /** Includes the riichi. */
    han: '1 <= number.integer <= 13',
    fu: '30 | 40',
    discardClass: discardClassSchema,
  },
  /** The hand from which the counts were last copied. */
  hand: handSchema.or('null'),
});

export const situationRecordSchemaV1 = type({
  schemaVersion: '1',
  ...recordFieldSchemas,
  inputs: inputsSchema,
});

export const draftRecordSchemaV1 = type({
  schemaVersion: '1',
  inputs: inputsSchema,
  hasCalculated: 'boolean',
  loadedSituationId: 'string | null',
  handEditor: type({ hand: handSchema, impliedMeldCount: 'number.integer >= 0' }).narrow(
    ({ hand, impliedMeldCount }) => countStoredHandTiles(hand, impliedMeldCount) <= 14,
  ),
});

export type InputsV1 = typeof inputsSchema.infer;
export type DraftRecordV1 = typeof draftRecordSchemaV1.infer;
