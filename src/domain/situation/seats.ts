import type { OpponentPosition } from './opponents';

/** In turn order; East is the dealer. */
export const SEATS = ['east', 'south', 'west', 'north'] as const;
export type Seat = (typeof SEATS)[number];

/** The player's seat when the opponent at the given position is the dealer. */
export const SEAT_BY_DEALER_POSITION: Record<OpponentPosition, Seat> = {
  left: 'south',
  across: 'west',
  right: 'north',
};

export function isDealerSeat(seat: Seat): boolean {
  return seat === 'east';
}

export function isOpponentDealer(playerSeat: Seat, position: OpponentPosition): boolean {
  return SEAT_BY_DEALER_POSITION[position] === playerSeat;
}
