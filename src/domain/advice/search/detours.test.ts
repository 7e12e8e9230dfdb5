import { adviseTable } from '@test/support/advise-table';

describe('an open hand whose nearest complete hands have no yaku', () => {
  it.each([
    ['tanyao', '789m46p8s3z [234s] [678s]'],
    ['a flush', '19m34889s [123s] [234s]'],
    ['a triplet of its value honor', '239m789p7z [123s] [456p]'],
  ])('can still win by changing to %s', (_yaku, hand) => {
    const plan = adviseTable(`${hand}; turn 3`).plans.find(({ action }) => action !== 'fold');

    expect(plan.winProbability).toBeGreaterThan(0);
  });
});
