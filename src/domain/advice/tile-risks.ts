import { mapToObj, unique } from 'remeda';

import type { TileRisk } from './hand-advice';
import type { HandSearch } from './search/hand-search';
import { listDangerReasons } from '../danger/danger-reason';
import { OPPONENT_POSITIONS } from '../rules/seats';
import { getTileIndex, isRedFive, sortTiles } from '../tiles/tile';

/** The risk of discarding each distinct concealed tile now, in tile order. */
export function listTileRisks({ situation, rules, doraCounts, getRisk }: HandSearch): TileRisk[] {
  const reasons = mapToObj(OPPONENT_POSITIONS, (position) => [
    position,
    listDangerReasons(situation, position),
  ]);

  return unique(sortTiles(situation.hand.concealedTiles)).map((tile) => {
    const tileIndex = getTileIndex(tile);
    const { present, dealInPoints } = getRisk(tileIndex);
    return {
      tile,
      dealInProbability: present.probability,
      isDora: doraCounts[tileIndex] !== 0 || (rules.hasRedFives && isRedFive(tile)),
      byOpponent: mapToObj(OPPONENT_POSITIONS, (position, opponentIndex) => [
        position,
        {
          dealInProbability: present.probabilities[opponentIndex] ?? 0,
          dealInPoints: dealInPoints[position],
          reason: reasons[position][tileIndex] ?? 'noDiscardsEntered',
        },
      ]),
    };
  });
}
