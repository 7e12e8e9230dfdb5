import { fromKeys, sum } from 'remeda';

import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { getTileIndex } from '@/domain/tiles/tile';

import { classifyPlayer } from './classify-player';
import type { Measurement } from './measurement';
import { RateEstimator } from './rate-estimator';
import type { Turn, Win } from '../game/play-round';
import { countLiveTiles, type Player } from '../game/player';
import { listOpponents, listRiichiOpponents, type Table } from '../game/table';
import { listWinningKinds } from '../game/win-rules';

function createStateEstimators() {
  return {
    /** Wins before the next own discard, per discard that passed. */
    hazard: new RateEstimator(),
    /** Discards on which a waiting player can ron, divided by the sum of that player's K / N. */
    release: new RateEstimator(),
    releaseWithRiichi: new RateEstimator(),
    releaseWithoutRiichi: new RateEstimator(),
    /** The share of drawn winning tiles of a waiting player that are discarded in the same turn. */
    drawnTileRelease: new RateEstimator(),
    /** Chances to ron, per discard of another player who pushes with tenpai. */
    dealIn: new RateEstimator(),
    /** Tenpai hands, per discard that passed. */
    tenpai: new RateEstimator(),
  };
}

/** Measures the rates of a player in each opponent state. */
export class StateMeasurement implements Measurement {
  readonly estimators = fromKeys(OPPONENT_STATES, createStateEstimators);

  onDiscardChosen(table: Table, turn: Turn): void {
    const { player, discard } = turn;
    const isTenpaiPush = discard.shanten === 0 && discard.status !== 'folded';
    for (const opponent of listOpponents(table, player)) {
      const ronKinds = listWinningKinds(table, opponent, 'ron');
      if (isTenpaiPush)
        this.getEstimators(opponent).dealIn.addTrial(ronKinds.includes(getTileIndex(discard.tile)));
      if (ronKinds.length > 0) this.recordRelease(table, turn, opponent, ronKinds);
    }
  }

  onDiscardPassed(_table: Table, { player }: Turn): void {
    const { hazard, tenpai } = this.getEstimators(player);
    hazard.addEvents(0, 1);
    tenpai.addTrial(player.shanten === 0);
  }

  onRoundFinished(_table: Table, win: Win | null): void {
    // The winner's last discard added the exposure, and the state has not changed since.
    if (win !== null) this.getEstimators(win.winner).hazard.addEvents(1, 0);
    for (const state of OPPONENT_STATES) {
      for (const estimator of Object.values(this.estimators[state])) estimator.finishRound();
    }
  }

  private getEstimators(player: Player) {
    return this.estimators[classifyPlayer(player)];
  }

  private recordRelease(table: Table, turn: Turn, waitingPlayer: Player, ronKinds: number[]): void {
    const { player, drawnTile, discard } = turn;
    const estimators = this.getEstimators(player);
    const isReleased = ronKinds.includes(getTileIndex(discard.tile));
    const tileRate = countLiveTiles(waitingPlayer, ronKinds) / sum(waitingPlayer.unseenCounts);
    const hasRiichi = listRiichiOpponents(table, player).length > 0;

    estimators.release.addEvents(Number(isReleased), tileRate);
    estimators[hasRiichi ? 'releaseWithRiichi' : 'releaseWithoutRiichi'].addEvents(
      Number(isReleased),
      tileRate,
    );
    if (drawnTile !== null && ronKinds.includes(getTileIndex(drawnTile)))
      estimators.drawnTileRelease.addTrial(isReleased);
  }
}
