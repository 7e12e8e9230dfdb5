import { range, sortBy } from 'remeda';

export const PLOT_HEIGHT = 140;
/** Distance from each edge of the plot to the outermost values, so that no point is clipped. */
export const PLOT_INSET = 10;
export const X_LABEL_WIDTH = 20;

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_INTERVALS = [1, 2, 5, 10, 20];
const MAX_TICK_INTERVAL = 25;

type PercentScale = {
  /** Ascending from 0. */
  tickPercents: number[];
  /** The distance of `percent` from the bottom of the plot. */
  getHeight: (percent: number) => number;
};

/** A vertical scale with round ticks that includes every value of `percents`. */
export function createPercentScale(percents: readonly number[]): PercentScale {
  const maxPercent = Math.max(1, ...percents);
  const tickInterval =
    TICK_INTERVALS.find((interval) => interval * MAX_TICK_INTERVAL_COUNT >= maxPercent) ?? MAX_TICK_INTERVAL;
  const intervalCount = Math.ceil(maxPercent / tickInterval);
  const heightPerPercent = (PLOT_HEIGHT - 2 * PLOT_INSET) / (tickInterval * intervalCount);
  return {
    tickPercents: range(0, intervalCount + 1).map((index) => index * tickInterval),
    getHeight: (percent) => PLOT_INSET + percent * heightPerPercent,
  };
}

export function calculatePointSpacing(plotWidth: number, pointCount: number): number {
  return (plotWidth - 2 * PLOT_INSET) / Math.max(1, pointCount - 1);
}

type LabelParameters = { pointCount: number; pointSpacing: number; markedIndexes: readonly number[] };

/** The ascending indexes of the points whose labels fit without overlap. Marked points take precedence. */
export function selectLabelIndexes({ pointCount, pointSpacing, markedIndexes }: LabelParameters): number[] {
  const minIndexDistance = X_LABEL_WIDTH / pointSpacing;
  const [anchorIndex = 0] = markedIndexes;
  const indexesByDistance = sortBy(range(0, pointCount), (index) => Math.abs(index - anchorIndex));
  const labelIndexes: number[] = [];
  for (const index of [...markedIndexes, ...indexesByDistance]) {
    if (labelIndexes.every((labelIndex) => Math.abs(labelIndex - index) >= minIndexDistance)) {
      labelIndexes.push(index);
    }
  }
  return labelIndexes.sort((first, second) => first - second);
}
