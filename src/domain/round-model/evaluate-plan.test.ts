import { createModel } from '@test/support/model-inputs';

import { createDiscardRisk } from './discard-risk';
import { evaluateFold } from './evaluate-plan';
import { createInduction } from './induction';

const SAFE = { rate: 0, points: 0 };

/** A fold whose first tile deals in to Left's riichi at a rate of 10%, and whose later tiles are safe. */
function evaluateRiskyFold({ hasPresentDiscard, round }) {
  const model = createModel({
    seat: 'west',
    discardCount: 12,
    opponents: ['riichi', 'folded', 'folded'],
    round,
  });
  const risk = createDiscardRisk(model, { left: { rate: 0.1, points: 8000 }, across: SAFE, right: SAFE });
  return evaluateFold(createInduction(model, [{ risk, copyCount: 14 }]), { hasPresentDiscard });
}

describe('a fold that starts with a dangerous tile', () => {
  it('runs the risk of its present discard', () => {
    expect(evaluateRiskyFold({ hasPresentDiscard: true })).toMatchObject({
      discardRisk: expect.closeTo(0.1, 12),
      outcomes: { dealIn: expect.closeTo(0.1, 12) },
    });
  });

  it('runs a later risk if there is no present discard', () => {
    expect(evaluateRiskyFold({ hasPresentDiscard: false }).outcomes.dealIn).toBeGreaterThan(0);
  });

  it('has the same expected points with and without scores', () => {
    const round = { scores: { player: 25000, left: 24000, across: 25000, right: 25000 } };

    expect(evaluateRiskyFold({ hasPresentDiscard: true, round }).expectedPoints).toBeCloseTo(
      evaluateRiskyFold({ hasPresentDiscard: true }).expectedPoints,
      6,
    );
  });
});
