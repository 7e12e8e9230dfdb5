import { sortBy } from 'remeda';

import { PLAYER_COUNT, type PlacementInputs } from './estimate-placement';
import type { GameRules } from '../rules/game-rules';
import { TABLE_POSITIONS, TURN_OFFSETS, WINDS, type TablePosition, type Wind } from '../rules/seats';

/** The game during a round, from the player's seat. `scores` exclude the riichi sticks on the table. */
export type GameState = {
  scores: Record<TablePosition, number>;
  seat: Wind;
  roundWind: Wind;
  /** 1–4 within the wind. */
  roundNumber: number;
  rules: GameRules;
};

/** What an outcome adds to each score, honba and sticks included. */
export type ScoreChanges = readonly [player: number, left: number, across: number, right: number];

export const NO_SCORE_CHANGES: ScoreChanges = [0, 0, 0, 0];

const ROUND_COUNTS: Record<GameRules['length'], number> = { east: 4, eastSouth: 8 };

type Schedule = Pick<GameState, 'roundWind' | 'roundNumber' | 'rules'>;

function getRoundIndex({ roundWind, roundNumber }: Schedule): number {
  return WINDS.indexOf(roundWind) * PLAYER_COUNT + roundNumber - 1;
}

/** Whether the round is the last scheduled one, or an extra round after it. */
export function isLastRound(schedule: Schedule): boolean {
  return getRoundIndex(schedule) >= ROUND_COUNTS[schedule.rules.length] - 1;
}

function getStartingSeatIndex(game: GameState, position: TablePosition): number {
  return (WINDS.indexOf(game.seat) + TURN_OFFSETS[position] + getRoundIndex(game)) % PLAYER_COUNT;
}

/** The players from the highest score down. At equal scores the earlier starting seat comes first. */
export function rankPositions(game: GameState): TablePosition[] {
  return sortBy(TABLE_POSITIONS, [(position) => game.scores[position], 'desc'], (position) =>
    getStartingSeatIndex(game, position),
  );
}

/** The inputs of `estimatePlacement` if the present round ends with `scoreChanges`. */
export function createPlacementInputs(
  game: GameState,
  scoreChanges: ScoreChanges,
  isDealerRepeat: boolean,
): PlacementInputs {
  const { scores, rules } = game;
  const startingSeatIndex = getStartingSeatIndex(game, 'player');
  const scoresInTurnOrder = [
    scores.player + scoreChanges[0],
    scores.right + scoreChanges[3],
    scores.across + scoreChanges[2],
    scores.left + scoreChanges[1],
  ];
  const firstDealerOffset = PLAYER_COUNT - startingSeatIndex;
  return {
    scoresByStartingSeat: scoresInTurnOrder
      .slice(firstDealerOffset)
      .concat(scoresInTurnOrder.slice(0, firstDealerOffset)),
    startingSeatIndex,
    finishedRoundIndex: getRoundIndex(game),
    isDealerRepeat,
    roundCount: ROUND_COUNTS[rules.length],
    ending: rules.ending,
  };
}
