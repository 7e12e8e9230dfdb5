import { clamp } from 'remeda';

import { listHandOptions, type UnratedHandOption } from './hand-option';
import { analyzeHand, canAnalyzeHand } from '../shanten/analyze-hand';
import { INPUT_RANGES } from '../situation/input-ranges';
import type { Mode } from '../situation/manual-counts';
import { applyHandStatus, type HandStatus } from '../situation/push-fold-inputs';
import { DEFAULT_INPUTS, type SituationInputs } from '../situation/situation-inputs';
import { getModeTileCount, TILE_COUNT_FIELDS } from '../situation/tile-counts';
import { type Hand, isOpenHand } from '../tiles/hand';

function getOptionMode({ shanten }: UnratedHandOption): Mode {
  if (shanten === 0) return 'tenpai';
  return shanten === 1 ? 'iishanten' : 'target';
}

/** A short hand's implied melds are not subtracted, so its live tiles can exceed the input's range. */
function getOptionTileCount(option: UnratedHandOption): number {
  return clamp(option.liveTileCount, INPUT_RANGES[TILE_COUNT_FIELDS[getOptionMode(option)]]);
}

/** A closed hand keeps the player's choice between riichi and dama. */
function selectHandStatus(hand: Hand, currentStatus: HandStatus): HandStatus {
  if (isOpenHand(hand)) return 'open';
  return currentStatus === 'open' ? DEFAULT_INPUTS.pushFoldInputs.handStatus : currentStatus;
}

/** Copies `option` into the calculator's inputs and attaches `hand`. Other modes keep their tile counts. */
export function applyHandOption(
  inputs: SituationInputs,
  hand: Hand,
  option: UnratedHandOption,
): SituationInputs {
  const mode = getOptionMode(option);
  const handStatus = selectHandStatus(hand, inputs.pushFoldInputs.handStatus);
  return {
    ...inputs,
    mode,
    [TILE_COUNT_FIELDS[mode]]: getOptionTileCount(option),
    finalWaitTileCount: Math.round(option.finalWaitTileCount ?? inputs.finalWaitTileCount),
    requiredTileCount: mode === 'target' ? 1 : inputs.requiredTileCount,
    isTsumoOnly: option.isFuriten,
    pushFoldInputs: {
      ...applyHandStatus(inputs.pushFoldInputs, handStatus),
      discardClass: DEFAULT_INPUTS.pushFoldInputs.discardClass,
    },
    hand,
  };
}

export type ModeTileCount = { mode: Mode; tileCount: number };

/** The mode and tile count that each option of `hand` gives. */
export function listOptionCounts(hand: Hand | null): ModeTileCount[] {
  if (hand === null || !canAnalyzeHand(hand)) return [];
  return listHandOptions(hand, analyzeHand(hand, { skipFinalWaits: true })).map((option) => ({
    mode: getOptionMode(option),
    tileCount: getOptionTileCount(option),
  }));
}

/**
 * Whether `inputs` has a hand, and none of the hand's options gives the mode and tile count of `inputs`.
 * Pass `optionCounts` to avoid analyzing an unchanged hand again.
 */
export function hasEditedCounts(
  inputs: SituationInputs,
  optionCounts = listOptionCounts(inputs.hand),
): boolean {
  if (inputs.hand === null) return false;
  return !optionCounts.some(
    ({ mode, tileCount }) => mode === inputs.mode && tileCount === getModeTileCount(inputs),
  );
}
