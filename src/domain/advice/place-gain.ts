import { createGameState, type GameFields } from './game-state';
import type { PlaceGain } from './hand-advice';
import { findPlace } from '../placement/evaluate-outcome';
import { isLastRound, type GameState } from '../placement/game-state';
import { settleRound } from '../round-model/settlement';
import type { GameRules } from '../rules/game-rules';
import { isOpponentDealer, OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';
import type { HandScore, Payment, WinType } from '../scoring/hand-score';
import { countTableSticks } from '../situation/scores';

/** `discarder` is `null` for a tsumo. */
type PlayerWin = { payments: Payment[]; discarder: OpponentPosition | null };

/** The player's place after a win, with its honba and the sticks on the table. */
export function findPlaceAfterWin(
  situation: GameFields,
  game: GameState,
  { payments, discarder }: PlayerWin,
): number {
  const stakes = {
    dealer:
      OPPONENT_POSITIONS.find((position) => isOpponentDealer(game.seat, position)) ?? ('player' as const),
    honbaCount: situation.round.honbaCount,
    stickCount: countTableSticks(situation),
  };
  return findPlace(game, settleRound({ winner: 'player', discarder, payments }, stakes));
}

/** The wins on one tile that raise the player's place; `null` unless a last round has a place to gain. */
export function findPlaceGain(
  situation: GameFields,
  rules: GameRules,
  scores: Record<WinType, HandScore>,
): PlaceGain | null {
  const game = createGameState(situation, rules);
  if (game === null || !isLastRound(game)) return null;
  const presentPlace = findPlace(game);
  if (presentPlace === 1) return null;

  const gainsPlace = ({ payments }: HandScore, discarder: OpponentPosition | null) =>
    payments.length > 0 && findPlaceAfterWin(situation, game, { payments, discarder }) < presentPlace;
  return {
    byTsumo: gainsPlace(scores.tsumo, null),
    byRonFrom: OPPONENT_POSITIONS.filter((position) => gainsPlace(scores.ron, position)),
  };
}
