import { clamp } from 'remeda';

import { applyChanges } from './apply-changes';
import { getSeatWind, rotateWind, type Wind } from '../../rules/seats';
import type { Tile } from '../../tiles/tile';
import { INPUT_RANGES } from '../input-ranges';
import { DEFAULT_ROUND, type Round } from '../round';
import { countTableSticks, getScoresAfterDeposits, hasEnteredScores, isValidScore } from '../scores';
import { DEFAULT_SITUATION, type Situation } from '../situation';

/** `isDraw` is a round that nobody won. */
export type RoundResult = { isDealerRepeat: boolean; isDraw: boolean };

function updateRound(situation: Situation, changes: Partial<Round>): Situation {
  return applyChanges(situation, { round: { ...situation.round, ...changes } });
}

export function setRoundWind(situation: Situation, wind: Wind): Situation {
  return updateRound(situation, { wind });
}

export function setRoundNumber(situation: Situation, number: number): Situation {
  return updateRound(situation, { number });
}

export function addDoraIndicator(situation: Situation, tile: Tile): Situation {
  return updateRound(situation, { doraIndicators: [...situation.round.doraIndicators, tile] });
}

export function removeDoraIndicator(situation: Situation, index: number): Situation {
  const doraIndicators = situation.round.doraIndicators.filter((_tile, otherIndex) => otherIndex !== index);
  return updateRound(situation, { doraIndicators });
}

/** `null` returns to Auto. */
export function setWallOverride(situation: Situation, wallOverride: number | null): Situation {
  return updateRound(situation, { wallOverride });
}

export function setHonbaCount(situation: Situation, honbaCount: number): Situation {
  return updateRound(situation, { honbaCount });
}

export function setCarriedStickCount(situation: Situation, carriedStickCount: number): Situation {
  return updateRound(situation, { carriedStickCount });
}

/** Also confirms outdated scores that are unchanged. */
export function setScores(situation: Situation, scores: Round['scores']): Situation {
  const areValid = Object.values(scores).every((score) => score === null || isValidScore(score));
  if (!areValid) return situation;
  return applyChanges(situation, { round: { ...situation.round, scores }, hasOutdatedScores: false });
}

function advanceDealer({ wind, number }: Round): Pick<Round, 'wind' | 'number'> {
  const { min, max } = INPUT_RANGES.roundNumber;
  return number < max ? { wind, number: number + 1 } : { wind: rotateWind(wind, 1), number: min };
}

/** Advances the winds and honba, keeps the scores and clears the rest. After a draw the sticks carry over. */
export function startNextRound(situation: Situation, { isDealerRepeat, isDraw }: RoundResult): Situation {
  const { round, seat } = situation;
  const { wind, number } = isDealerRepeat ? round : advanceDealer(round);
  return {
    ...DEFAULT_SITUATION,
    // The deal passes to the right, so the player takes the wind of the left opponent.
    seat: isDealerRepeat ? seat : getSeatWind(seat, 'left'),
    round: {
      ...DEFAULT_ROUND,
      wind,
      number,
      honbaCount: isDealerRepeat || isDraw ? clamp(round.honbaCount + 1, INPUT_RANGES.honbaCount) : 0,
      carriedStickCount: isDraw ? clamp(countTableSticks(situation), INPUT_RANGES.carriedStickCount) : 0,
      scores: isDraw ? getScoresAfterDeposits(situation) : round.scores,
    },
    hasOutdatedScores: hasEnteredScores(round),
  };
}
