import { clamp } from 'remeda';

import type { DiscardClass } from './hand-assumptions';
import { INPUT_RANGES } from './input-ranges';

export const HAND_STATUSES = ['riichi', 'dama', 'open'] as const;
/** Dama is a closed tenpai without a riichi declaration. */
export type HandStatus = (typeof HAND_STATUSES)[number];

export const FU_VALUES = [30, 40] as const;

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
