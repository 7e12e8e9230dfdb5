import { playRound, type Turn, type Win } from '../game/play-round';
import type { Table } from '../game/table';

/** Collects statistics from rounds. The first two hooks are those of `playRound`. */
export type Measurement = {
  onDiscardChosen?(table: Table, turn: Turn): void;
  onDiscardPassed(table: Table, turn: Turn): void;
  onRoundFinished(table: Table, win: Win | null): void;
};

/** Plays the round on `table` and reports it to each of `measurements`. */
export function measureRound(table: Table, measurements: readonly Measurement[]): void {
  const win = playRound(table, {
    onDiscardChosen: (turn) =>
      measurements.forEach((measurement) => measurement.onDiscardChosen?.(table, turn)),
    onDiscardPassed: (turn) =>
      measurements.forEach((measurement) => measurement.onDiscardPassed(table, turn)),
  });
  for (const measurement of measurements) measurement.onRoundFinished(table, win);
}
