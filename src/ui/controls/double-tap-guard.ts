import type { Frame } from '../layout/measure-frame';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Adjacent frames can overlap by this many points after rounding to pixels. */
const ROUNDING_TOLERANCE = 1;

/** The distance in points by which the second tap of a double tap can miss the first control. */
const TOUCH_SLOP = 6;

type Tap = {
  /** Identifies the mounted control. */
  control: object;
  /** The control's frame at the time of the tap. */
  frame: Frame;
  isRepeatable: boolean;
};

/** The last accepted tap, until `DOUBLE_TAP_INTERVAL_MS` have passed. */
let recentTap: Tap | null = null;

/** The smaller of the horizontal and vertical overlap in points; negative for separate frames. */
function calculateOverlap(first: Frame, second: Frame): number {
  return Math.min(
    Math.min(first.right, second.right) - Math.max(first.left, second.left),
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top),
  );
}

function isUnintended(tap: Tap, previousTap: Tap): boolean {
  const overlap = calculateOverlap(tap.frame, previousTap.frame);
  if (!previousTap.isRepeatable) return overlap > -TOUCH_SLOP;
  // Stationary controls never overlap, so an overlapping one has moved or appeared since `previousTap`.
  return tap.control !== previousTap.control && overlap > ROUNDING_TOLERANCE;
}

/** Records `tap` and returns true, unless it is the second tap of a double tap that must not act. */
export function acceptTap(tap: Tap): boolean {
  if (recentTap !== null && isUnintended(tap, recentTap)) return false;

  recentTap = tap;
  // The interval starts after the tap's render. A timer also expires after a second tap that was queued
  // behind a long task, which a comparison of clock times would accept.
  requestAnimationFrame(() => {
    setTimeout(() => {
      if (recentTap === tap) recentTap = null;
    }, DOUBLE_TAP_INTERVAL_MS);
  });
  return true;
}
