import { createModel } from '@test/support/model-inputs';

describe("an opponent's tsumo", () => {
  it('costs the dealer twice as much as another player', () => {
    // Across is not the dealer from either seat.
    const [asDealer, asSouth] = ['east', 'south'].map(
      (seat) => createModel({ seat }).withoutRiichi.payoffs.opponentTsumo[1],
    );

    expect(asDealer.points / asSouth.points).toBe(2);
  });
});

describe('a ron between two opponents in the last round', () => {
  it('gains a place if it is paid by the opponent just ahead', () => {
    const scores = { player: 15000, left: 40000, across: 29000, right: 16000 };
    const model = createModel({ seat: 'west', round: { wind: 'south', number: 4, scores } });

    const [leftRon] = model.withoutRiichi.payoffs.otherRon;

    // Across and Right are equally likely to deal in.
    expect(leftRon.placeProbabilities).toEqual([0, 0, 0.5, 0.5]);
  });
});
