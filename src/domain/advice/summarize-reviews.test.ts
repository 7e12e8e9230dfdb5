import { summarizeReviews } from './summarize-reviews';

const REVIEWS = [
  { isBest: true, lostPoints: 0 },
  { isBest: false, lostPoints: 600 },
  { isBest: true, lostPoints: 80 },
  { isBest: false, lostPoints: 350 },
  { isBest: true, lostPoints: 0 },
].map((review) => ({ ...review, bestPlan: { placement: null } }));

describe('summarizeReviews', () => {
  it('counts an equally good discard among the best', () => {
    expect(summarizeReviews(REVIEWS)).toMatchObject({ bestCount: 3, decisionCount: 5 });
  });

  it('sums the lost points of the other discards only', () => {
    expect(summarizeReviews(REVIEWS).lostPoints).toBe(950);
  });
});
