import { createInputs } from '@test/support/create-inputs';

import {
  createDiscardEvents,
  createOpponentModels,
  createOpponentTurnEvents,
  getTenpaiRate,
} from './round-events';

/** The opponents after 10 discards (82 unseen tiles). Only the right one, who acts first, can be tenpai. */
function createOpponents(rightState, overrides) {
  const opponents = ['folded', 'folded', rightState];
  return createOpponentModels(createInputs({ discardCount: 10, opponents, ...overrides }));
}

function listRates(events, outcome) {
  return events.filter((event) => event.outcome === outcome).map((event) => event.rate);
}

describe('getTenpaiRate', () => {
  it.each([
    [0, 'folded', 10],
    [0.105, 'normal', 0],
    [0.105, 'normal', 5],
    [0.21, 'normal', 10],
    [0.6, 'suspected', 10],
    [1, 'riichi', 10],
  ])('is %d for a %s opponent after %i discards', (expected, state, discardCount) => {
    expect(getTenpaiRate(state, discardCount)).toBeCloseTo(expected, 12);
  });
});

describe('createOpponentModels', () => {
  it('orders the opponents right, across, left', () => {
    const models = createOpponentModels(createInputs({ opponents: ['folded', 'normal', 'riichi'] }));

    expect(models.map((model) => model.state)).toEqual(['riichi', 'normal', 'folded']);
  });

  it('ignores a manual unseen tile count', () => {
    const [opponent] = createOpponents('riichi', { unseenOverride: 5 });

    expect(opponent.winRatePerWeight).toBe(1 / 82);
  });

  it.each([
    ['a non-dealer riichi for a non-dealer', 'riichi', 'west', 5800, 7600 / 4],
    ['a non-dealer riichi for the dealer', 'riichi', 'east', 5800, 7600 / 2],
    ["the dealer's riichi", 'riichi', 'north', 8300, 10900 / 3],
    ['a non-dealer hand without riichi', 'suspected', 'west', 4000, 4000 / 4],
    ["the dealer's hand without riichi", 'suspected', 'north', 6200, 6200 / 3],
  ])('prices %s', (_title, state, seat, dealInPayment, tsumoPayment) => {
    const [opponent] = createOpponents(state, { seat });

    expect(opponent).toMatchObject({ dealInPayment, tsumoPayment: expect.closeTo(tsumoPayment, 9) });
  });
});

describe('createDiscardEvents', () => {
  it('deals in at the tenpai rate times the danger weight per unseen tile', () => {
    const [event] = createDiscardEvents(createOpponents('suspected'), 8.2);

    expect(event).toEqual({ outcome: 'dealIn', rate: expect.closeTo(0.06, 12), points: -4000 });
  });
});

describe('createOpponentTurnEvents', () => {
  const damaPlayer = { isInRiichi: false, ronTileRate: 0.1 };

  it("orders a turn as the opponent's tsumo, the player's ron, another ron", () => {
    const events = createOpponentTurnEvents(createOpponents('riichi'), damaPlayer);

    expect(events.slice(0, 3)).toEqual([
      { outcome: 'opponentTsumo', rate: expect.closeTo(4.6 / 82, 12), points: -1900 },
      { outcome: 'ron', rate: 0.1, points: 0 },
      { outcome: 'otherRon', rate: 0, points: 0 },
    ]);
  });

  it.each([
    ['folded', false, 0.05],
    ['suspected', false, 0.6 + 0.4 * 0.5],
    ['suspected', true, 0.6 + 0.4 * 0.16],
  ])('applies the release rate of a %s opponent (player in riichi: %s)', (state, isInRiichi, expected) => {
    const events = createOpponentTurnEvents(createOpponents(state), { isInRiichi, ronTileRate: 1 });

    expect(listRates(events, 'ron')[0]).toBeCloseTo(expected, 12);
  });

  it('lets an opponent deal in to another opponent', () => {
    const events = createOpponentTurnEvents(createOpponents('riichi'), damaPlayer);

    expect(listRates(events, 'otherRon')[1]).toBeCloseTo((0.05 * 4.6) / 82, 12);
  });
});
