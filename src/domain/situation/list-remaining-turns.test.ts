import { createCall, createInputs } from '@test/support/create-inputs';

import { listRemainingTurns } from './list-remaining-turns';

function listDiscardCounts(overrides) {
  return listRemainingTurns(createInputs(overrides)).map((turn) => turn.discardCount);
}

describe('listRemainingTurns', () => {
  it('starts with the unchanged inputs', () => {
    const inputs = createInputs({ discardCount: 14 });

    expect(listRemainingTurns(inputs)[0]).toBe(inputs);
  });

  it('ends at the first turn without a draw', () => {
    expect(listDiscardCounts({ discardCount: 14 })).toEqual([14, 15, 16, 17]);
  });

  it('continues past 18 discards after an extra turn', () => {
    const calls = [createCall('extraTurn')];

    expect(listDiscardCounts({ seat: 'east', discardCount: 17, calls })).toEqual([17, 18, 19]);
  });

  it('has one turn when no draw remains', () => {
    expect(listDiscardCounts({ discardCount: 18 })).toEqual([18]);
  });
});
