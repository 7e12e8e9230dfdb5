import { decomposeHand } from './decompose-hand';
import type { HandScore, WinType } from './hand-score';
import { scoreWin } from './score-win';
import { createScoringContext, type ScoringRules } from './scoring-context';
import type { WinTiming } from './win';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';
import type { Seat, Wind } from '../rules/seats';
import { countHandTiles, MAX_HAND_TILE_COUNT, type Hand } from '../tiles/hand';
import { countCopies, getTileIndex, isRedFive, type Tile } from '../tiles/tile';

export type ScoreParameters = {
  /** 13 tiles without `winningTile`, or 14 tiles with it. */
  hand: Hand;
  winningTile: Tile;
  winType: WinType;
  isRiichi: boolean;
  roundWind: Wind;
  seatWind: Seat;
  /** Includes the ura dora indicators, if they are known. */
  doraIndicators: readonly Tile[];
  rules?: ScoringRules;
  timing?: WinTiming;
};

function countRedFives(tiles: readonly Tile[]): number {
  return tiles.filter(isRedFive).length;
}

/** The yaku, han, fu and payments of one win; 0 points if the hand is incomplete or has no yaku. */
export function scoreHand({
  hand,
  winningTile,
  winType,
  isRiichi,
  roundWind,
  seatWind,
  doraIndicators,
  rules = DEFAULT_GAME_RULES,
  timing,
}: ScoreParameters): HandScore {
  const { concealedTiles, melds } = hand;
  const tiles =
    countHandTiles(hand) === MAX_HAND_TILE_COUNT ? concealedTiles : concealedTiles.concat(winningTile);
  const context = createScoringContext({ melds, roundWind, seatWind, doraIndicators, rules });

  return scoreWin(decomposeHand(countCopies(tiles), context), {
    winningTileIndex: getTileIndex(winningTile),
    winType,
    isRiichi,
    redFiveCount: melds.reduce((total, meld) => total + countRedFives(meld.tiles), countRedFives(tiles)),
    timing,
  });
}
