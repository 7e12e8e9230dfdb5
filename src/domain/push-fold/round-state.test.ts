import { applyEvents, createRoundState, finishRound } from './round-state';

describe('applyEvents', () => {
  const events = [
    { outcome: 'dealIn', rate: 0.25, points: -8000 },
    { outcome: 'tsumo', rate: 0.5, points: 0 },
  ];

  it('returns the probability that no event ends the round', () => {
    expect(applyEvents(createRoundState(), events, 0.5)).toBe(0.1875);
  });

  it('applies each rate to the probability that the earlier events left', () => {
    const state = createRoundState();

    applyEvents(state, events, 1);

    expect(state.outcomes).toMatchObject({ dealIn: 0.25, tsumo: 0.375, ron: 0 });
  });

  it("weights an event's points by its probability", () => {
    const state = createRoundState();

    applyEvents(state, events, 0.5);

    expect(state.nonWinPoints).toBe(-1000);
  });
});

describe('finishRound', () => {
  const state = { ...createRoundState(), nonWinPoints: -100, tenpaiDrawProbability: 0.5 };
  const opponents = ['riichi', 'folded', 'folded'];

  it('adds up the draws with and without tenpai', () => {
    expect(finishRound(state, opponents, 0.25).outcomes.exhaustiveDraw).toBe(0.75);
  });

  it('adds the payments of both kinds of draw', () => {
    expect(finishRound(state, opponents, 0.25).nonWinPoints).toBe(-100 + 0.5 * 1500 - 0.25 * 1000);
  });
});
