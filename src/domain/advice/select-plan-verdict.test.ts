import { selectPlanVerdict } from './select-plan-verdict';

const PUSH_PLAN = {
  action: 'dama',
  discardTile: '5m',
  shanten: 0,
  winProbability: 0.3,
  discardRisk: 0.1,
  expectedPoints: -1000,
  placement: null,
};
const PLANS = [
  { ...PUSH_PLAN, action: 'riichi', expectedPoints: 2000 },
  { action: 'fold', expectedPoints: -1000, placement: null },
];

describe('selectPlanVerdict', () => {
  it('compares the plan with Fold, not with the best plan', () => {
    const verdict = selectPlanVerdict(
      { plans: PLANS, threatPositions: ['left'] },
      { ...PUSH_PLAN, expectedPoints: 500 },
    );

    expect(verdict).toMatchObject({ kind: 'push', marginPoints: 1500 });
  });

  it.each([
    ['marginal', 'against a threat', ['left'], {}],
    ['noThreat', 'without a threat', [], {}],
    ['safeDiscard', 'with a safe discard', ['left'], { discardRisk: 0 }],
    ['marginal', 'with no discard yet', ['left'], { discardRisk: 0, discardTile: null }],
  ])('returns %s for a plan as good as Fold %s', (expected, _condition, threatPositions, changes) => {
    expect(selectPlanVerdict({ plans: PLANS, threatPositions }, { ...PUSH_PLAN, ...changes }).kind).toBe(
      expected,
    );
  });
});
