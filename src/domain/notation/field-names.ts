/** Each field of the situation notation, with a valid use for error messages. */
export const FIELD_EXAMPLES = {
  round: 'round E2',
  seat: 'seat W',
  turn: 'turn 9',
  indicators: 'indicators 4s',
  dora: 'dora 5s',
  honba: 'honba 1',
  sticks: 'sticks 1',
  wall: 'wall 35',
  unseen: 'unseen 86',
  riichi: 'riichi',
  discards: 'discards 9p3z1m',
  seen: 'seen 22z',
  left: 'left riichi 4z9m1z*8s passed 3m',
  across: 'across folded 1z9s',
  right: 'right suspected 9p1s^ [777z]',
  scores: 'scores 22400 25700 38100 13800',
  calls: 'calls skipped extra kan 8 otherkan',
  implied: 'implied 1',
  from: 'from left - across',
  called: 'called 4s',
  replacement: 'replacement',
};

export type FieldName = keyof typeof FIELD_EXAMPLES;

export function isFieldName(word: string): word is FieldName {
  return Object.hasOwn(FIELD_EXAMPLES, word);
}
