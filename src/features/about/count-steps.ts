import { getDrawOrderIndex } from '@/domain/rules/seats';
import type { Situation } from '@/domain/situation/situation';
import {
  countUnenteredTiles,
  countUnseenTiles,
  estimateUnseenTiles,
  MIN_AUTO_UNSEEN_TILE_COUNT,
} from '@/domain/situation/unseen-tiles';
import {
  countAlignedWallTiles,
  countKans,
  countRemainingDraws,
  countReplacementDraws,
  DRAWS_PER_TURN,
  LIVE_WALL_SIZE,
} from '@/domain/situation/wall';

import type { FormulaStep } from './formulas';

function countShare(kanCount: number, seatIndex: number): number {
  return Math.ceil((LIVE_WALL_SIZE - kanCount - seatIndex) / DRAWS_PER_TURN);
}

function buildDrawSteps(situation: Situation): FormulaStep[] {
  const { seat, discardCount, round } = situation;
  const kanCount = countKans(situation);
  const maxDrawCount = countShare(kanCount, 0);
  const wallTileCount = countAlignedWallTiles(situation);
  const replacementCount = countReplacementDraws(situation);
  const result = String(countRemainingDraws(situation));
  if (round.wallOverride !== null) {
    const calculation = `min(${maxDrawCount}, floor(${wallTileCount} / 4) + ${replacementCount})`;
    return [{ name: 'manualDraws', calculation, result }];
  }

  const seatIndex = getDrawOrderIndex(seat);
  const share = countShare(kanCount, seatIndex);
  const shift = Math.floor(wallTileCount / DRAWS_PER_TURN) + replacementCount - (share - discardCount);
  const shiftTerm = shift < 0 ? `− ${-shift}` : `+ ${shift}`;
  return [
    { name: 'share', calculation: `ceil((70 − ${kanCount} − ${seatIndex}) / 4)`, result: String(share) },
    {
      name: 'draws',
      calculation: `min(${maxDrawCount}, max(0, ${share} − ${discardCount} ${shiftTerm}))`,
      result,
    },
  ];
}

function buildUnseenStep(situation: Situation): FormulaStep {
  const unseenTileCount = countUnseenTiles(situation);
  const result = String(unseenTileCount);
  if (situation.unseenOverride !== null) return { name: 'manualUnseen', calculation: result, result };

  const estimate = `122 − 4 × ${situation.discardCount} − 4 × ${countKans(situation)}`;
  if (unseenTileCount === estimateUnseenTiles(situation))
    return { name: 'unseen', calculation: estimate, result };

  const calculation = `min(${countUnenteredTiles(situation)}, max(${MIN_AUTO_UNSEEN_TILE_COUNT}, ${estimate}))`;
  return { name: 'limitedUnseen', calculation, result };
}

/** The steps that lead from `situation` to the draws left and the unseen tiles. */
export function buildCountSteps(situation: Situation): FormulaStep[] {
  return [...buildDrawSteps(situation), buildUnseenStep(situation)];
}
