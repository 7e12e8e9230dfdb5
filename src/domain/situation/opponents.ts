export const OPPONENT_STATES = ['folded', 'normal', 'suspected', 'riichi'] as const;
export type OpponentState = (typeof OPPONENT_STATES)[number];

export const OPPONENT_POSITIONS = ['left', 'across', 'right'] as const;
export type OpponentPosition = (typeof OPPONENT_POSITIONS)[number];

export type Opponents = [left: OpponentState, across: OpponentState, right: OpponentState];

const POSITION_INDICES = { left: 0, across: 1, right: 2 } as const;

export function getOpponentState(opponents: Opponents, position: OpponentPosition): OpponentState {
  return opponents[POSITION_INDICES[position]];
}

export function replaceOpponentState(
  opponents: Opponents,
  position: OpponentPosition,
  state: OpponentState,
): Opponents {
  const updatedOpponents: Opponents = [...opponents];
  updatedOpponents[POSITION_INDICES[position]] = state;
  return updatedOpponents;
}

export function countRiichiOpponents(opponents: Opponents): number {
  return opponents.filter((state) => state === 'riichi').length;
}
