/** In turn order; the player in the East seat is the dealer. */
export const WINDS = ['east', 'south', 'west', 'north'] as const;
export type Wind = (typeof WINDS)[number];

/** The player's seat. `null` is a non-dealer whose seat is unknown. */
export type Seat = Wind | null;

export const OPPONENT_POSITIONS = ['left', 'across', 'right'] as const;
export type OpponentPosition = (typeof OPPONENT_POSITIONS)[number];

/** The player's seat when the opponent at the given position is the dealer. */
export const SEAT_BY_DEALER_POSITION: Record<OpponentPosition, Wind> = {
  left: 'south',
  across: 'west',
  right: 'north',
};

/** The index in `WINDS` that decides the draws of `seat`. An unknown seat draws as West. */
export function getDrawOrderIndex(seat: Seat): number {
  return WINDS.indexOf(seat ?? 'west');
}

export function isDealerSeat(seat: Seat): boolean {
  return seat === 'east';
}

export function isOpponentDealer(playerSeat: Seat, position: OpponentPosition): boolean {
  return SEAT_BY_DEALER_POSITION[position] === playerSeat;
}
