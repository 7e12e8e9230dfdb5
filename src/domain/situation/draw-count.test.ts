import { createCall, createInputs } from '@test/support/create-inputs';

import { countBaseDraws, countRemainingDraws } from './draw-count';

describe('countBaseDraws', () => {
  it.each([
    [0, [18, 18, 17, 17]],
    [1, [18, 17, 17, 17]],
    [2, [17, 17, 17, 17]],
    [3, [17, 17, 17, 16]],
    [4, [17, 17, 16, 16]],
  ])('divides the wall in turn order after %i kans', (kanCount, expected) => {
    const drawCounts = ['east', 'south', 'west', 'north'].map((seat) => countBaseDraws(seat, kanCount));

    expect(drawCounts).toEqual(expected);
  });
});

describe('countRemainingDraws', () => {
  it.each([
    ['east', 8],
    ['west', 7],
  ])('leaves %s %i draws after 10 discards', (seat, expected) => {
    expect(countRemainingDraws(createInputs({ seat, discardCount: 10 }))).toBe(expected);
  });

  it.each([
    ['skippedTurn', 6],
    ['extraTurn', 8],
    ['ownKan', 8],
    ['opponentKan', 7],
  ])('applies %s to 7 draws, leaving %i', (kind, expected) => {
    const inputs = createInputs({ discardCount: 10, calls: [createCall(kind)] });

    expect(countRemainingDraws(inputs)).toBe(expected);
  });

  it('removes a draw from the seat whose last tile moves to the dead wall', () => {
    const inputs = createInputs({ seat: 'south', discardCount: 10, calls: [createCall('opponentKan')] });

    expect(countRemainingDraws(inputs)).toBe(7);
  });

  it('is never negative', () => {
    expect(countRemainingDraws(createInputs({ discardCount: 18 }))).toBe(0);
  });

  it("caps extra turns at the dealer's share of the wall", () => {
    const calls = ['extraTurn', 'extraTurn', 'opponentKan', 'opponentKan'].map(createCall);

    expect(countRemainingDraws(createInputs({ calls }))).toBe(17);
  });
});
