/** The normal quantile of a two-sided 95% confidence interval. */
const CONFIDENCE_QUANTILE = 1.96;

/** The 95% confidence interval is `rate ± margin`. */
export type RateEstimate = { rate: number; margin: number; exposure: number };

/**
 * Estimates events per exposure, such as wins per turn. Observations within a round share one wall and are
 * correlated, so the variance is that of a ratio estimator with whole rounds as the sampling units.
 */
export class RateEstimator {
  private round = { eventCount: 0, exposure: 0 };
  private readonly sums = {
    eventCount: 0,
    exposure: 0,
    squaredEventCount: 0,
    squaredExposure: 0,
    product: 0,
  };

  /** Adds one opportunity for the event to the current round. */
  addTrial(hasOccurred: boolean): void {
    this.addEvents(Number(hasOccurred), 1);
  }

  addEvents(eventCount: number, exposure: number): void {
    this.round.eventCount += eventCount;
    this.round.exposure += exposure;
  }

  finishRound(): void {
    const { eventCount, exposure } = this.round;
    this.sums.eventCount += eventCount;
    this.sums.exposure += exposure;
    this.sums.squaredEventCount += eventCount ** 2;
    this.sums.squaredExposure += exposure ** 2;
    this.sums.product += eventCount * exposure;
    this.round = { eventCount: 0, exposure: 0 };
  }

  /** The estimate over the finished rounds, or `null` if they have no exposure. */
  getEstimate(): RateEstimate | null {
    const { eventCount, exposure, squaredEventCount, squaredExposure, product } = this.sums;
    if (exposure === 0) return null;

    const rate = eventCount / exposure;
    // The sum over rounds of (eventCount − rate × exposure)², expanded. Rounding can make it negative.
    const squaredResidualSum = Math.max(
      0,
      squaredEventCount - 2 * rate * product + rate ** 2 * squaredExposure,
    );
    return { rate, margin: (CONFIDENCE_QUANTILE * Math.sqrt(squaredResidualSum)) / exposure, exposure };
  }
}
