import { adviseTable, findPlan } from '@test/support/advise-table';

describe('a pushing plan', () => {
  it('lists its accepted tiles with their live copies', () => {
    expect(findPlan('23m23p456789s1134z; turn 15; left 1m44p', 'push 3z').acceptedTiles).toEqual([
      { tile: '1m', liveCount: 3 },
      { tile: '4m', liveCount: 4 },
      { tile: '1p', liveCount: 4 },
      { tile: '4p', liveCount: 2 },
    ]);
  });

  it('scores no wait of a hand with implied melds', () => {
    expect(findPlan('234m46p22s1z; turn 15', 'dama 1z')).toMatchObject({ waits: [], tags: [] });
  });
});

describe('the Fold plan', () => {
  it('has the risk of the safest tile of a 14-tile hand', () => {
    const { plans, tileRisks } = adviseTable('234678m357p23455s; turn 15; left riichi');

    expect(plans.find(({ action }) => action === 'fold').discardRisk).toBe(
      Math.min(...tileRisks.map(({ dealInProbability }) => dealInProbability)),
    );
  });

  it('has no present risk for a 13-tile hand', () => {
    expect(findPlan('234678m35p23455s; turn 15; left riichi', 'fold').discardRisk).toBe(0);
  });

  it('counts no safe tile without a threat', () => {
    expect(findPlan('234678m35p23455s; turn 15', 'fold').safeTileCount).toBe(0);
  });
});
