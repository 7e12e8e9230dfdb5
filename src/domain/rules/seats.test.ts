import { getSeatWind, OPPONENT_POSITIONS, isDealerSeat, isOpponentDealer, WINDS } from './seats';

describe('isDealerSeat', () => {
  it('is true only for East', () => {
    expect(WINDS.filter(isDealerSeat)).toEqual(['east']);
  });
});

describe('isOpponentDealer', () => {
  it.each([
    ['east', []],
    ['south', ['left']],
    ['west', ['across']],
    ['north', ['right']],
  ])('locates the dealer from %s at %j', (seat, expected) => {
    expect(OPPONENT_POSITIONS.filter((position) => isOpponentDealer(seat, position))).toEqual(expected);
  });
});

describe('getSeatWind', () => {
  it.each([
    ['east', ['north', 'west', 'south']],
    ['west', ['south', 'east', 'north']],
    [null, [null, null, null]],
  ])('gives left, across and right of %s the winds %j', (seat, expected) => {
    expect(OPPONENT_POSITIONS.map((position) => getSeatWind(seat, position))).toEqual(expected);
  });
});
