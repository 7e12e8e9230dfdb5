import { sortBy } from 'remeda';

import { applyHandOption } from './apply-hand-option';
import { type HandOption, listHandOptions, type UnratedHandOption } from './hand-option';
import { calculateOdds, getPrimaryProbability } from '../odds/calculate-odds';
import type { Coefficients } from '../odds/coefficients';
import { calculatePushWinProbability } from '../push-fold/calculate-push-fold';
import type { HandAnalysis } from '../shanten/analyze-hand';
import type { SituationInputs } from '../situation/situation-inputs';
import type { Hand } from '../tiles/hand';
import { getTileRank, getTileSuit, isRedFive, RANKS_PER_SUIT, type Tile } from '../tiles/tile';

export type { HandOption };

/** `optionInputs` are the inputs with `option` applied. */
function calculateWinProbability(
  option: UnratedHandOption,
  optionInputs: SituationInputs,
  coefficients: Coefficients,
): number | null {
  switch (optionInputs.mode) {
    case 'tenpai':
      return getPrimaryProbability(calculateOdds(optionInputs, coefficients));
    case 'iishanten':
      return calculatePushWinProbability({
        ...optionInputs,
        // Rounding would hide the difference between close options.
        finalWaitTileCount: option.finalWaitTileCount ?? optionInputs.finalWaitTileCount,
        pushFoldInputs: { ...optionInputs.pushFoldInputs, discardClass: 'safe' },
      });
    case 'target':
      return null;
  }
}

/** Orders tiles by how much they are worth keeping: honors, terminals, then inward, and red fives last. */
function getKeepPriority(tile: Tile | null): number {
  if (tile === null || getTileSuit(tile) === 'z') return 0;
  const rank = getTileRank(tile);
  return Math.min(rank, RANKS_PER_SUIT + 1 - rank) + Number(isRedFive(tile));
}

/**
 * The options of `hand`, best first: by win probability where there is one, then by live tiles.
 * Among equal options the discard of the least useful tile comes first, then `tileIndex` order.
 */
export function rankHandOptions(
  hand: Hand,
  analysis: HandAnalysis,
  inputs: SituationInputs,
  coefficients: Coefficients,
): HandOption[] {
  const options = listHandOptions(hand, analysis).map((option) => ({
    ...option,
    winProbability: calculateWinProbability(option, applyHandOption(inputs, hand, option), coefficients),
  }));
  return sortBy(
    options,
    [(option) => option.winProbability ?? 0, 'desc'],
    [(option) => option.liveTileCount, 'desc'],
    [(option) => option.finalWaitTileCount ?? 0, 'desc'],
    (option) => option.isFuriten,
    (option) => getKeepPriority(option.discardTile),
  );
}
