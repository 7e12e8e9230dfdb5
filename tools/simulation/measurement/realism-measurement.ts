import type { Measurement } from './measurement';
import { RateEstimator } from './rate-estimator';
import type { Turn, Win } from '../game/play-round';
import { countCalls } from '../game/player';
import type { Table } from '../game/table';

/** Measures the rates that are also published for human play. */
export class RealismMeasurement implements Measurement {
  readonly estimators = {
    draw: new RateEstimator(),
    tsumo: new RateEstimator(),
    riichi: new RateEstimator(),
    call: new RateEstimator(),
    tenpaiAfter6Discards: new RateEstimator(),
    tenpaiAfter12Discards: new RateEstimator(),
  };

  onDiscardPassed(_table: Table, { player }: Turn): void {
    const isTenpai = player.shanten === 0;
    if (player.discards.length === 6) this.estimators.tenpaiAfter6Discards.addTrial(isTenpai);
    if (player.discards.length === 12) this.estimators.tenpaiAfter12Discards.addTrial(isTenpai);
  }

  onRoundFinished(table: Table, win: Win | null): void {
    const { draw, tsumo, riichi, call } = this.estimators;
    draw.addTrial(win === null);
    if (win !== null) tsumo.addTrial(win.discarder === null);
    for (const player of Object.values(table.players)) {
      riichi.addTrial(player.status === 'riichi');
      call.addTrial(countCalls(player) > 0);
    }
    for (const estimator of Object.values(this.estimators)) estimator.finishRound();
  }
}
