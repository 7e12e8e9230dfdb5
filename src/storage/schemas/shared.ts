// The parts that versions 1 and 2 have in common. They are frozen with those versions.

// arktype reads its configuration when it loads, so this import comes first.
import './configure-arktype';

import { type } from 'arktype';

export { type };

/** The output of `Date.toISOString`, whose text order is its time order. */
const timestampSchema = type(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/).narrow(
  (text) => !Number.isNaN(Date.parse(text)),
);

/** A code point has 1 or 2 UTF-16 units, so `text.length` decides most cases without counting. */
function isWithinLength(text: string, maxCodePointCount: number): boolean {
  if (text.length <= maxCodePointCount) return true;
  return text.length <= 2 * maxCodePointCount && Array.from(text).length <= maxCodePointCount;
}

export const recordFieldSchemas = {
  id: type('string > 0'),
  name: type('string').narrow((name) => name.trim() !== '' && isWithinLength(name.trim(), 40)),
  note: type('string').narrow((note) => isWithinLength(note, 500)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const windSchema = type("'east' | 'south' | 'west' | 'north'");
export const opponentStateSchema = type("'normal' | 'riichi' | 'suspected' | 'folded'");

export const callFieldSchemas = {
  id: type('string'),
  kind: type("'skippedTurn' | 'extraTurn' | 'ownKan' | 'opponentKan'"),
  createdAt: timestampSchema,
};

export function areCallsWithinLimits(calls: { kind: string }[]): boolean {
  return (
    calls.length <= 16 && calls.filter(({ kind }) => kind === 'ownKan' || kind === 'opponentKan').length <= 4
  );
}

export const countFieldSchemas = {
  mode: type("'tenpai' | 'iishanten' | 'target'"),
  winningTileCount: type('0 <= number.integer <= 39'),
  acceptanceTileCount: type('0 <= number.integer <= 123'),
  finalWaitTileCount: type('0 <= number.integer <= 39'),
  targetTileCount: type('0 <= number.integer <= 123'),
  requiredTileCount: type('1 <= number.integer <= 4'),
};

export const discardClassSchema = type.enumerated(
  'safe',
  'honorTwoVisible',
  'honorOneVisible',
  'honorLive',
  'suji19',
  'suji28',
  'suji37',
  'doubleSuji456',
  'halfSuji456',
  'nonSuji19',
  'nonSuji2378',
  'nonSuji456',
);
