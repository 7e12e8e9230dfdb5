import { sortBy } from 'remeda';

import { createGameState, type GameFields } from './game-state';
import { findPlaceAfterWin } from './place-gain';
import type { PlaceProbabilities } from '../placement/estimate-placement';
import { estimatePresentPlacement } from '../placement/evaluate-outcome';
import { isLastRound, rankPositions, type GameState } from '../placement/game-state';
import type { GameRules } from '../rules/game-rules';
import { isDealerSeat, OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';
import type { WinType } from '../scoring/hand-score';
import { calculatePayments, type Payments } from '../scoring/payments';

/** The cheapest win of each kind that gains a place; `null` where a yakuman does not. */
type PlaceRequirements = Record<'anyRon' | 'directHit' | 'tsumo', Payments | null>;

export type Standing = {
  /** 1–4. Tied players of a tournament have the highest of the places that they share. */
  place: number;
  isLastRound: boolean;
  /** The nearest opponent ahead or, from first place, the nearest behind. `gapPoints` is never negative. */
  rival: { position: OpponentPosition; place: number; gapPoints: number };
  placeProbabilities: PlaceProbabilities;
  /** `null` before the last round and in first place. A direct hit is a ron from `rival`. */
  requirements: PlaceRequirements | null;
};

const COMMON_FU_VALUES = [20, 25, 30, 40, 50, 60, 70];
const HAN_STEPS = [1, 2, 3, 4, 5, 6, 8, 11, 13];

/** 20 fu is a pinfu tsumo, and 25 fu is seven pairs. */
const MIN_HAN_BY_FU: Record<WinType, Record<number, number>> = {
  ron: { 20: Infinity, 25: 2 },
  tsumo: { 20: 2, 25: 3 },
};

/** The entries of the score table, from the cheapest up. */
function listPossibleWins(isDealer: boolean, winType: WinType): Payments[] {
  const wins = COMMON_FU_VALUES.flatMap((fu) =>
    HAN_STEPS.filter((han) => han >= (MIN_HAN_BY_FU[winType][fu] ?? 1)).map((han) =>
      calculatePayments({ han, fu, isDealer, winType }),
    ),
  );
  return sortBy(wins, ({ totalPoints }) => totalPoints);
}

function findRequirements(
  situation: GameFields,
  game: GameState,
  rival: Standing['rival'],
): PlaceRequirements {
  function findCheapestWin(
    winType: WinType,
    discarders: readonly (OpponentPosition | null)[],
  ): Payments | null {
    const win = listPossibleWins(isDealerSeat(game.seat), winType).find(({ payments }) =>
      discarders.every(
        (discarder) => findPlaceAfterWin(situation, game, { payments, discarder }) <= rival.place,
      ),
    );
    return win ?? null;
  }

  return {
    anyRon: findCheapestWin('ron', OPPONENT_POSITIONS),
    directHit: findCheapestWin('ron', [rival.position]),
    tsumo: findCheapestWin('tsumo', [null]),
  };
}

/** Where the player stands in the game; `null` without valid scores and a seat. */
export function describeStanding(situation: GameFields, rules: GameRules): Standing | null {
  const game = createGameState(situation, rules);
  if (game === null) return null;

  const { scores } = game;
  const ranking = rankPositions(game);
  const aheadCount = ranking.findIndex((position) =>
    rules.ending === 'tournament' ? scores[position] === scores.player : position === 'player',
  );
  const rankedOpponents = ranking.filter((position) => position !== 'player');
  const position = rankedOpponents[Math.max(0, aheadCount - 1)] ?? 'left';
  const rival = {
    position,
    place: aheadCount === 0 ? 2 : aheadCount,
    gapPoints: Math.abs(scores[position] - scores.player),
  };

  return {
    place: aheadCount + 1,
    isLastRound: isLastRound(game),
    rival,
    placeProbabilities: estimatePresentPlacement(game),
    requirements: isLastRound(game) && aheadCount > 0 ? findRequirements(situation, game, rival) : null,
  };
}
