/*
 * Plays out the process that the odds formulas describe, with shuffled tiles. This module calls nothing in
 * domain/odds and derives its own draw and tile counts, so that it is an independent check.
 */
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { clamp, range, sum, sumBy, times } from 'remeda';

import type { CoefficientName, Coefficients } from '@/domain/odds/coefficients';
import { type Wind, WINDS } from '@/domain/rules/seats';
import type { CallKind } from '@/domain/situation/calls';
import type { Situation } from '@/domain/situation/situation';

import { sampleEvent, shuffleItems } from '../random';
import { createTileSet, LIVE_WALL_SIZE, STARTING_HAND_SIZE } from '../tiles';

export const RATE_NAMES = [
  'tsumoProbability',
  'ronProbability',
  'rawWinProbability',
  'netWinProbability',
  'dealInProbability',
  'tenpaiProbability',
  'targetProbability',
] as const;
export type RateName = (typeof RATE_NAMES)[number];

/** Plays once and returns, for each rate of the mode, whether its event occurred. */
type Trial = (generator: RandomGenerator) => Partial<Record<RateName, boolean>>;

const DORA_INDICATOR_COUNT = 1;
const TILES_PER_KAN = 4;
const THOUSANDTHS_PER_TILE = 1000;

function countCalls({ calls }: Situation, kinds: CallKind[]): number {
  return calls.filter(({ kind }) => kinds.includes(kind)).length;
}

/** Deals the live wall around the table and counts the tiles that are still to reach the player. */
function countOwnDraws(situation: Situation): number {
  const wallIndexes = range(0, LIVE_WALL_SIZE - countCalls(situation, ['ownKan', 'opponentKan']));
  const countSeatTiles = (seat: Wind) =>
    wallIndexes.filter((index) => WINDS[index % WINDS.length] === seat).length;
  const shift = countCalls(situation, ['extraTurn', 'ownKan']) - countCalls(situation, ['skippedTurn']);
  return clamp(countSeatTiles(situation.seat ?? 'west') - situation.discardCount + shift, {
    min: 0,
    max: countSeatTiles('east'),
  });
}

/**
 * Numbers the 136 tiles and removes the visible ones from the end. A trial with K useful tiles takes those
 * numbered below K as the useful ones.
 */
function listUnseenTileIds(situation: Situation): number[] {
  const tileIds = [...createTileSet().keys()];
  const visibleCount =
    STARTING_HAND_SIZE +
    DORA_INDICATOR_COUNT +
    WINDS.length * situation.discardCount +
    TILES_PER_KAN * countCalls(situation, ['ownKan', 'opponentKan']);
  return tileIds.slice(0, situation.unseenOverride ?? tileIds.length - visibleCount);
}

/** The tiles released in each turn. Fractions carry over, and a tile is released once half of it is due. */
function scheduleReleases(situation: Situation, coefficients: Coefficients): number[] {
  const releasingOpponents = situation.assumptions.isFuriten ? [] : Object.values(situation.opponents);
  const thousandthsPerTurn = sumBy(releasingOpponents, ({ state }) =>
    Math.round(coefficients[state].release * THOUSANDTHS_PER_TILE),
  );

  let dueThousandths = 0;
  return times(countOwnDraws(situation), () => {
    let releaseCount = 0;
    dueThousandths += thousandthsPerTurn;
    while (dueThousandths >= THOUSANDTHS_PER_TILE / 2) {
      dueThousandths -= THOUSANDTHS_PER_TILE;
      releaseCount += 1;
    }
    return releaseCount;
  });
}

/** In each turn the player draws, the opponents release tiles, and then each opponent may win. */
function createTenpaiTrial(situation: Situation, coefficients: Coefficients): Trial {
  const tileIds = listUnseenTileIds(situation);
  const releaseCounts = scheduleReleases(situation, coefficients);
  const dealtTileCount = releaseCounts.length + sum(releaseCounts);
  const isWinningTileAt = (index: number) => (tileIds[index] ?? Infinity) < situation.counts.winningTileCount;
  const sampleOpponents = (generator: RandomGenerator, name: CoefficientName) =>
    Object.values(situation.opponents).some(({ state }) => sampleEvent(generator, coefficients[state][name]));

  return (generator) => {
    shuffleItems(generator, tileIds, dealtTileCount);
    let drawIndex = 0;
    let isDrawn = false;
    let isReleased = false;
    let hasOpponentWon = false;
    let hasWonFirst = false;
    for (const releaseCount of releaseCounts) {
      isDrawn ||= isWinningTileAt(drawIndex);
      for (let offset = 1; offset <= releaseCount; offset += 1)
        isReleased ||= isWinningTileAt(drawIndex + offset);
      hasWonFirst ||= (isDrawn || isReleased) && !hasOpponentWon;
      hasOpponentWon ||= sampleOpponents(generator, 'hazard');
      drawIndex += 1 + releaseCount;
    }
    return {
      tsumoProbability: isDrawn,
      ronProbability: isReleased && !isDrawn,
      rawWinProbability: isDrawn || isReleased,
      netWinProbability: hasWonFirst,
      dealInProbability: sampleOpponents(generator, 'dealIn'),
    };
  };
}

/** Shuffles `tileIds` and counts the useful tiles among `drawCount` draws. */
function countUsefulDraws(
  generator: RandomGenerator,
  tileIds: number[],
  drawCount: number,
  usefulCount: number,
): number {
  shuffleItems(generator, tileIds, drawCount);
  return tileIds.slice(0, drawCount).filter((tileId) => tileId < usefulCount).length;
}

export function createTrial(situation: Situation, coefficients: Coefficients): Trial {
  if (situation.counts.mode === 'tenpai') return createTenpaiTrial(situation, coefficients);

  const tileIds = listUnseenTileIds(situation);
  const drawCount = countOwnDraws(situation);
  if (situation.counts.mode === 'iishanten') {
    // Tenpai on the last draw leaves no draw to win with.
    const usableDrawCount = Math.max(0, drawCount - 1);
    return (generator) => ({
      tenpaiProbability:
        countUsefulDraws(generator, tileIds, usableDrawCount, situation.counts.acceptanceTileCount) > 0,
    });
  }
  return (generator) => ({
    targetProbability:
      countUsefulDraws(generator, tileIds, drawCount, situation.counts.targetTileCount) >=
      situation.counts.requiredTileCount,
  });
}
