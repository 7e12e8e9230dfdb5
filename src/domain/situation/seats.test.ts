import { OPPONENT_POSITIONS } from './opponents';
import { isDealerSeat, isOpponentDealer, SEATS } from './seats';

describe('isDealerSeat', () => {
  it('is true only for East', () => {
    expect(SEATS.filter(isDealerSeat)).toEqual(['east']);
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
