import { decomposeHand } from './decompose-hand';
import type { HandScore, WinType } from './hand-score';
import { scoreWin } from './score-win';
import { createScoringContext, type ScoringRules } from './scoring-context';
import type { WinTiming } from './win';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';
import type { Seat, Wind } from '../rules/seats';
import { countHandTiles, MAX_HAND_TILE_COUNT, type Hand } from '../tiles/hand';
import { getTileIndex, TILE_KINDS, type Tile } from '../tiles/tile';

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

const ZERO_COUNTS = Array.from(TILE_KINDS, () => 0);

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
  const context = createScoringContext({ melds: hand.melds, roundWind, seatWind, doraIndicators, rules });
  const concealedCounts = [...ZERO_COUNTS];
  let redFiveCount = context.melds.redFiveCount;

  function addTile(tile: Tile): void {
    const tileIndex = getTileIndex(tile);
    concealedCounts[tileIndex] = (concealedCounts[tileIndex] ?? 0) + 1;
    // Only a red five differs from the name of its kind.
    if (tile !== TILE_KINDS[tileIndex]) redFiveCount += 1;
  }

  hand.concealedTiles.forEach(addTile);
  if (countHandTiles(hand) < MAX_HAND_TILE_COUNT) addTile(winningTile);
  const win = { winningTileIndex: getTileIndex(winningTile), winType, isRiichi, redFiveCount, timing };
  return scoreWin(decomposeHand(concealedCounts, context), win);
}
