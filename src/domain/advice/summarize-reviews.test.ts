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

  it.each([
    ['every turn has scores', true, [{ expectedRankPoints: 5 }, { expectedRankPoints: 3 }]],
    ['an earlier turn has none', false, [null, { expectedRankPoints: 3 }]],
  ])('if %s, sets hasScores to %s', (_condition, expected, placements) => {
    const reviews = placements.map((placement) => ({ isBest: true, bestPlan: { placement } }));

    expect(summarizeReviews(reviews).hasScores).toBe(expected);
  });

  it('lists only the other discards as mistakes', () => {
    expect(summarizeReviews(REVIEWS).mistakes).toMatchObject([{ lostPoints: 600 }, { lostPoints: 350 }]);
  });
});
