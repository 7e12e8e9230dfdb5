/** In turn order; the player in the East seat is the dealer. */
export const WINDS = ['east', 'south', 'west', 'north'] as const;
export type Wind = (typeof WINDS)[number];

/** The player's seat. `null` is a non-dealer whose seat is unknown. */
export type Seat = Wind | null;

export const OPPONENT_POSITIONS = ['left', 'across', 'right'] as const;
export type OpponentPosition = (typeof OPPONENT_POSITIONS)[number];

export const TABLE_POSITIONS = ['player', ...OPPONENT_POSITIONS] as const;
export type TablePosition = (typeof TABLE_POSITIONS)[number];

/** The number of turns from the player's to that of each position. */
export const TURN_OFFSETS: Record<TablePosition, number> = { player: 0, right: 1, across: 2, left: 3 };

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

/** The wind `offset` steps after `wind` in turn order. `offset` must not be negative. */
export function rotateWind(wind: Wind, offset: number): Wind {
  return WINDS[(WINDS.indexOf(wind) + offset) % WINDS.length] ?? wind;
}

/** The seat wind at `position`, or `null` if `playerSeat` is unknown. */
export function getSeatWind(playerSeat: Seat, position: TablePosition): Wind | null {
  return playerSeat && rotateWind(playerSeat, TURN_OFFSETS[position]);
}
