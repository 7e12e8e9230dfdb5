import { sum } from 'remeda';

import type { HandState } from './hand-state';
import type { GameRules } from '../../rules/game-rules';
import { getDoraTile } from '../../scoring/dora';
import type { TileCounts } from '../../shanten/complete-hand';
import type { Situation } from '../../situation/situation';
import { listVisibleTiles } from '../../situation/visible-tiles';
import { ALL_TILES, countCopies, getTileIndex, isRedFive, TILE_KINDS } from '../../tiles/tile';

/** The probability of 0, 1, 2 … extra han. */
export type HanDistribution = readonly number[];

/** The han that chance decides: red fives to be drawn and, in riichi, ura dora and ippatsu. */
export type BonusHan = { dama: HanDistribution; riichi: HanDistribution };

const NO_BONUS_HAN: HanDistribution = [1];

/** From chienshyong/houou-statistics at 80dc535: a fifth of riichi wins are ippatsu. */
const IPPATSU_HAN: HanDistribution = [0.8, 0.2];

/** The `tileIndex` of the indicator that makes each kind a dora. */
const INDICATOR_INDEXES = TILE_KINDS.map((tile) =>
  TILE_KINDS.findIndex((kind) => getDoraTile(kind) === tile),
);

/** The distribution of the sum of two independent bonuses. */
function addDistributions(first: HanDistribution, second: HanDistribution): HanDistribution {
  if (first === NO_BONUS_HAN) return second;
  const probabilities = new Array<number>(first.length + second.length - 1).fill(0);
  first.forEach((firstProbability, firstHan) => {
    second.forEach((secondProbability, secondHan) => {
      const han = firstHan + secondHan;
      probabilities[han] = (probabilities[han] ?? 0) + firstProbability * secondProbability;
    });
  });
  return probabilities;
}

/** Returns a function from the concealed counts of a complete hand reached from `root` to its bonus han. */
export function createBonusHanCalculator(
  situation: Situation,
  { hasRedFives }: GameRules,
  root: HandState,
): (concealedCounts: TileCounts) => BonusHan {
  const visibleTiles = listVisibleTiles(situation);
  const unseenRedFives = ALL_TILES.filter(
    (tile) => hasRedFives && isRedFive(tile) && !visibleTiles.includes(tile),
  );
  const unseenRedFiveIndexes = unseenRedFives.map(getTileIndex);
  const meldCounts = countCopies(...situation.hand.melds.map((meld) => meld.tiles));
  const liveIndicatorCounts = INDICATOR_INDEXES.map((tileIndex) => root.liveCounts[tileIndex] ?? 0);
  const liveTileCount = sum(root.liveCounts);
  const canBeIppatsu = situation.riichi === null || situation.riichi.discardCount === situation.discardCount;

  /** Each five drawn on the path may be its suit's unseen red copy. */
  function calculateRedFiveHan(concealedCounts: TileCounts): HanDistribution {
    return unseenRedFiveIndexes.reduce((distribution, tileIndex) => {
      const drawnCount = (concealedCounts[tileIndex] ?? 0) - (root.concealedCounts[tileIndex] ?? 0);
      if (drawnCount <= 0) return distribution;
      const probability = drawnCount / (root.liveCounts[tileIndex] ?? 0);
      return addDistributions(distribution, [1 - probability, probability]);
    }, NO_BONUS_HAN);
  }

  /** The han from one ura dora indicator, which is any of the live tiles. */
  function calculateUraDoraHan(concealedCounts: TileCounts): HanDistribution {
    const countsByHan = [liveTileCount];
    for (let tileIndex = 0; tileIndex < concealedCounts.length; tileIndex += 1) {
      const han = (concealedCounts[tileIndex] ?? 0) + (meldCounts[tileIndex] ?? 0);
      if (han === 0) continue;
      const indicatorCount = liveIndicatorCounts[tileIndex] ?? 0;
      while (countsByHan.length <= han) countsByHan.push(0);
      countsByHan[han] = (countsByHan[han] ?? 0) + indicatorCount;
      countsByHan[0] = (countsByHan[0] ?? 0) - indicatorCount;
    }
    return countsByHan.map((count) => count / liveTileCount);
  }

  return (concealedCounts) => {
    const dama = calculateRedFiveHan(concealedCounts);
    const uraDoraHan = calculateUraDoraHan(concealedCounts);
    // There is one ura dora indicator even if no dora indicator is entered.
    let riichi = addDistributions(dama, uraDoraHan);
    for (let count = 1; count < situation.round.doraIndicators.length; count += 1) {
      riichi = addDistributions(riichi, uraDoraHan);
    }
    return { dama, riichi: canBeIppatsu ? addDistributions(riichi, IPPATSU_HAN) : riichi };
  };
}
