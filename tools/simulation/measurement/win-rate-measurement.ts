import type { NumberRange } from '@/domain/situation/input-ranges';

import { describeTenpai, type TenpaiDescription } from './describe-tenpai';
import type { Measurement } from './measurement';
import { type RateEstimate, RateEstimator } from './rate-estimator';
import type { Turn, Win } from '../game/play-round';
import type { Player } from '../game/player';
import type { Table } from '../game/table';

type HandGroup = {
  handStatus: TenpaiDescription['handStatus'];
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

function isInGroup(tenpai: TenpaiDescription, group: HandGroup): boolean {
  return (
    tenpai.handStatus === group.handStatus &&
    isInRange(tenpai.riichiOpponentCount, group.riichiOpponentCounts) &&
    isInRange(tenpai.discardCount, group.discardCounts) &&
    isInRange(tenpai.winningTileCount, group.winningTileCounts)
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
  private readonly firstTenpaiByPlayer = new Map<Player, TenpaiDescription>();

  onDiscardPassed(table: Table, { player }: Turn): void {
    if (this.firstTenpaiByPlayer.has(player)) return;
    const tenpai = describeTenpai(table, player);
    if (tenpai !== null) this.firstTenpaiByPlayer.set(player, tenpai);
  }

  onRoundFinished(_table: Table, win: Win | null): void {
    for (const tally of this.tallies) {
      for (const [player, tenpai] of this.firstTenpaiByPlayer) {
        if (!isInGroup(tenpai, tally.group)) continue;
        tally.estimator.addTrial(player === win?.winner);
        tally.netSum += tenpai.netRate;
        tally.roundModelSum += tenpai.roundModelRate;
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
