import { adviseTable } from '@test/support/advise-table';

function findBestPushPlan(hand) {
  return adviseTable(`${hand}; seat S; turn 2`).plans.find(({ action }) => action !== 'fold');
}

describe('expected points', () => {
  it.each([
    ['a red five in a meld', '23m99s [777z] [123s] [406p]', '23m99s [777z] [123s] [456p]'],
    ['a pair of dragons in a distant hand', '148m2569p37s3477z', '148m2569p37s3447z'],
  ])('are higher with %s', (_feature, hand, otherHand) => {
    expect(findBestPushPlan(hand).expectedPoints).toBeGreaterThan(findBestPushPlan(otherHand).expectedPoints);
  });
});

describe('the win rate of a hand', () => {
  it.each([
    [3, '2348m2356p377s34z', '1348m2356p377s34z'],
    [4, '1348m2356p377s34z', '1348m2569p377s34z'],
  ])('falls from shanten %i to the next', (shanten, hand, furtherHand) => {
    const [plan, furtherPlan] = [hand, furtherHand].map(findBestPushPlan);

    expect([plan.shanten, furtherPlan.shanten]).toEqual([shanten, shanten + 1]);
    expect(furtherPlan.winProbability).toBeLessThan(plan.winProbability);
  });
});
