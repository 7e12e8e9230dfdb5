import { selectVerdict } from './select-verdict';

const FOLD_PLAN = { expectedPoints: -1000, placement: null };

function selectKind({ margin, hasThreat = true, hasPresentDiscard = true, ...planOverrides }) {
  const pushPlan = {
    shanten: 0,
    winProbability: 0.3,
    discardRisk: 0.1,
    expectedPoints: margin - 1000,
    placement: null,
    ...planOverrides,
  };
  return selectVerdict({ pushPlan, foldPlan: FOLD_PLAN, hasThreat, hasPresentDiscard }).kind;
}

describe('selectVerdict', () => {
  it.each([
    ['push', { margin: 201 }],
    ['marginal', { margin: 200 }],
    ['marginal', { margin: -200 }],
    ['fold', { margin: -201 }],
    ['fold', { margin: -201, hasThreat: false }],
    ['noThreat', { margin: 0, hasThreat: false }],
    ['safeDiscard', { margin: 0, discardRisk: 0 }],
    ['marginal', { margin: 0, discardRisk: 0, hasPresentDiscard: false }],
    ['keepTenpai', { margin: 201, winProbability: 0 }],
    ['fold', { margin: 0, shanten: 1, winProbability: 0, hasThreat: false }],
    ['noThreat', { margin: 100, shanten: 1, winProbability: 0, hasThreat: false }],
    ['noThreat', { margin: 0, shanten: 1, hasThreat: false }],
  ])('returns %s for %j', (expected, inputs) => {
    expect(selectKind(inputs)).toBe(expected);
  });

  it('follows the rank points where they disagree with the points', () => {
    const pushPlan = {
      shanten: 0,
      winProbability: 0.3,
      expectedPoints: 0,
      placement: { expectedRankPoints: 8 },
    };
    const foldPlan = { ...FOLD_PLAN, placement: { expectedRankPoints: 10 } };

    expect(selectVerdict({ pushPlan, foldPlan, hasThreat: true })).toEqual({
      kind: 'fold',
      marginPoints: 1000,
      marginRankPoints: -2,
    });
  });
});
