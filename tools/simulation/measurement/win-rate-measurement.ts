import type { NumberRange } from '@/domain/situation/input-ranges';
import { countRiichiOpponents } from '@/domain/situation/opponents';
import type { HandStatus } from '@/domain/situation/push-fold-inputs';

import { describeTenpai } from './describe-tenpai';
import type { Measurement } from './measurement';
import { type RateEstimate, RateEstimator } from './rate-estimator';
import { predictNetRate, predictRoundRates, type TenpaiSituation } from '../../accuracy/predict-rates';
import type { Turn, Win } from '../game/play-round';
import type { Player } from '../game/player';
import type { Table } from '../game/table';

type HandGroup = {
  handStatus: HandStatus;
  riichiOpponentCounts: NumberRange;
  discardCounts: NumberRange;
  winningTileCounts: NumberRange;
};

/** `netRate` and `roundModelRate` are the means of the predictions for the group's hands. */
export type WinRateResult = HandGroup & { simulated: RateEstimate; netRate: number; roundModelRate: number };

/** Adjacent integer ranges that start at each of `lowerBounds`. The last has no upper bound. */
function createRanges(lowerBounds: number[]): NumberRange[] {
  return lowerBounds.map((min, index) => ({ min, max: (lowerBounds[index + 1] ?? Infinity) - 1 }));
}

const HAND_GROUPS: HandGroup[] = (['riichi', 'open'] as const).flatMap((handStatus) =>
  createRanges([0, 1, 2]).flatMap((riichiOpponentCounts) =>
    createRanges([1, 8, 12]).flatMap((discardCounts) =>
      createRanges([1, 5]).map((winningTileCounts) => ({
        handStatus,
        riichiOpponentCounts,
        discardCounts,
        winningTileCounts,
      })),
    ),
  ),
);

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

function isInGroup(situation: TenpaiSituation, group: HandGroup): boolean {
  return (
    situation.handStatus === group.handStatus &&
    isInRange(countRiichiOpponents(situation.opponents), group.riichiOpponentCounts) &&
    isInRange(situation.discardCount, group.discardCounts) &&
    isInRange(situation.winningTileCount, group.winningTileCounts)
  );
}

/** Measures how often a hand wins from its first tenpai, beside the app's predictions at that moment. */
export class WinRateMeasurement implements Measurement {
  private readonly tallies = HAND_GROUPS.map((group) => ({
    group,
    estimator: new RateEstimator(),
    netSum: 0,
    roundModelSum: 0,
  }));
  private readonly firstTenpaiByPlayer = new Map<Player, TenpaiSituation>();

  onDiscardPassed(table: Table, { player }: Turn): void {
    if (this.firstTenpaiByPlayer.has(player)) return;
    const situation = describeTenpai(table, player);
    if (situation !== null) this.firstTenpaiByPlayer.set(player, situation);
  }

  onRoundFinished(_table: Table, win: Win | null): void {
    for (const tally of this.tallies) {
      for (const [player, situation] of this.firstTenpaiByPlayer) {
        if (!isInGroup(situation, tally.group)) continue;
        tally.estimator.addTrial(player === win?.winner);
        tally.netSum += predictNetRate(situation);
        tally.roundModelSum += predictRoundRates(situation).winRate;
      }
      tally.estimator.finishRound();
    }
    this.firstTenpaiByPlayer.clear();
  }

  /** One result for each group that has a hand. */
  listResults(): WinRateResult[] {
    return this.tallies.flatMap(({ group, estimator, netSum, roundModelSum }) => {
      const simulated = estimator.getEstimate();
      if (simulated === null) return [];
      const handCount = simulated.exposure;
      return [
        { ...group, simulated, netRate: netSum / handCount, roundModelRate: roundModelSum / handCount },
      ];
    });
  }
}
