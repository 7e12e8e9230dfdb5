import { fromKeys, uniqueBy } from 'remeda';

import { OPPONENT_POSITIONS } from '@/domain/rules/seats';
import type { Opponent } from '@/domain/situation/opponents';
import { DEFAULT_SITUATION, type PendingStep, type Situation } from '@/domain/situation/situation';
import { countHandTiles, MAX_HAND_TILE_COUNT } from '@/domain/tiles/hand';
import { getTileIndex } from '@/domain/tiles/tile';

import type { Player } from './player';
import { getOpponent, ROUND_WIND, type Table } from './table';

/** That an opponent has folded or is tenpai without riichi is hidden, so the state is Riichi or Normal. */
function observeOpponent({ status, discards, riichiDiscardIndex, passedTiles, hand }: Player): Opponent {
  const isRiichi = status === 'riichi';
  return {
    state: isRiichi ? 'riichi' : 'normal',
    discards: [...discards],
    riichiDiscardIndex,
    passedTiles: isRiichi ? uniqueBy(passedTiles, getTileIndex) : [],
    melds: hand.melds,
  };
}

function getPendingStep({ calledTile }: Player): PendingStep | null {
  return calledTile && { kind: 'discardAfterCall', calledTile };
}

/** Everything that `player` can see, as entered in the app. */
export function observeTable(table: Table, player: Player): Situation {
  const { hand, discards, riichiDiscardIndex } = player;
  const isDiscarding = countHandTiles(hand) === MAX_HAND_TILE_COUNT;
  return {
    ...DEFAULT_SITUATION,
    source: 'hand',
    seat: player.seat,
    discardCount: discards.length + (isDiscarding ? 1 : 0),
    riichi: riichiDiscardIndex === null ? null : { discardCount: riichiDiscardIndex + 1 },
    hand: {
      ...hand,
      discardedTiles: discards.map(({ tile }) => tile),
      calledDiscardIndexes: discards.flatMap(({ isCalled }, index) => (isCalled ? [index] : [])),
    },
    pendingStep: getPendingStep(player),
    opponents: fromKeys(OPPONENT_POSITIONS, (position) =>
      observeOpponent(getOpponent(table, player, position)),
    ),
    round: {
      ...DEFAULT_SITUATION.round,
      wind: ROUND_WIND,
      doraIndicators: table.doraIndicators,
      wallOverride: table.liveWall.length,
    },
  };
}
