import { clamp } from 'remeda';

import { INPUT_RANGES } from './input-ranges';

export const HAND_STATUSES = ['riichi', 'dama', 'open'] as const;
/** Dama is a closed tenpai without a riichi declaration. */
export type HandStatus = (typeof HAND_STATUSES)[number];

export const FU_VALUES = [30, 40] as const;

/** A suji tile cannot complete a two-sided wait, because the opponent discarded the wait's other side. */
export const DISCARD_CLASSES = [
  'safe',
  'honorTwoVisible',
  'honorOneVisible',
  'honorLive',
  'suji19',
  'suji28',
  'suji37',
  'doubleSuji456',
  'halfSuji456',
  'nonSuji19',
  'nonSuji2378',
  'nonSuji456',
] as const;
export type DiscardClass = (typeof DISCARD_CLASSES)[number];

export type PushFoldInputs = {
  handStatus: HandStatus;
  /** Includes the han of a riichi declaration. */
  han: number;
  fu: (typeof FU_VALUES)[number];
  discardClass: DiscardClass;
};

/** Sets `handStatus`, adding or removing the han of the riichi declaration. */
export function applyHandStatus(inputs: PushFoldInputs, handStatus: HandStatus): PushFoldInputs {
  const hanChange = Number(handStatus === 'riichi') - Number(inputs.handStatus === 'riichi');
  return { ...inputs, handStatus, han: clamp(inputs.han + hanChange, INPUT_RANGES.han) };
}
