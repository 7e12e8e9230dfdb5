import * as fc from 'fast-check';
import { mapValues, mergeDeep } from 'remeda';

import { deriveModelInputs } from '@/domain/advice/derive-model-inputs';
import { calculateOdds } from '@/domain/odds/calculate-odds';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { findSituationError } from '@/domain/situation/validate-situation';
import storedRecords from '@test/fixtures/storage-version-1.json';
import { calculateVersion1Odds, version1InputsArbitrary } from '@test/support/version-1';

import { migrateRecord } from './migrate-record';

const [RECORD] = storedRecords.situations;

function migrateInputs(changes) {
  return migrateRecord(mergeDeep(RECORD, { inputs: changes })).situation;
}

describe('migrateRecord from version 1', () => {
  it('keeps every input and tile', () => {
    expect(migrateRecord(RECORD).situation).toMatchObject({
      source: 'counts',
      seat: 'south',
      discardCount: 9,
      unseenOverride: 80,
      calls: RECORD.inputs.calls,
      counts: {
        mode: 'tenpai',
        winningTileCount: 6,
        acceptanceTileCount: 12,
        finalWaitTileCount: 7,
        targetTileCount: 3,
        requiredTileCount: 2,
      },
      assumptions: { isOpen: true, han: 2, fu: 40, isFuriten: true, discardClass: 'suji28' },
      hand: RECORD.inputs.hand,
      opponents: { left: { state: 'riichi' }, across: { state: 'folded' }, right: { state: 'suspected' } },
    });
  });

  it.each([
    ['riichi', 3, { isOpen: false, han: 2, hasYaku: true }],
    ['riichi', 1, { isOpen: false, han: 0, hasYaku: false }],
    ['dama', 3, { isOpen: false, han: 3, hasYaku: true }],
    ['open', 1, { isOpen: true, han: 1, hasYaku: true }],
  ])('converts %s with %i han to %j', (handStatus, han, expectedAssumptions) => {
    expect(migrateInputs({ pushFoldInputs: { handStatus, han } }).assumptions).toMatchObject(
      expectedAssumptions,
    );
  });

  it('keeps the choice of dama as the selected plan', () => {
    const { selectedPlan } = migrateInputs({ pushFoldInputs: { handStatus: 'dama' } });

    expect(selectedPlan).toEqual({ action: 'dama', discardTile: null });
  });

  it('selects no plan for a riichi hand', () => {
    expect(migrateInputs({ pushFoldInputs: { handStatus: 'riichi' } }).selectedPlan).toBeNull();
  });

  it('implies the melds that a short hand leaves out', () => {
    expect(migrateInputs({ hand: { melds: [] } }).impliedMeldCount).toBe(2);
  });

  it('gives a valid situation for any inputs', () => {
    fc.assert(
      fc.property(version1InputsArbitrary, (inputs) => {
        expect(findSituationError(migrateInputs(inputs))).toBeNull();
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('gives the odds of version 1 for any inputs', () => {
    const { coefficients } = DEFAULT_SETTINGS;
    fc.assert(
      fc.property(version1InputsArbitrary, (inputs) => {
        const odds = calculateOdds(deriveModelInputs(migrateInputs(inputs), DEFAULT_SETTINGS), coefficients);

        const expectedOdds = calculateVersion1Odds(inputs, coefficients);
        expect(odds).toMatchObject(mapValues(expectedOdds, (value) => expect.closeTo(value, 10)));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
