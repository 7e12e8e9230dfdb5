import { acceptTap } from './double-tap-guard';

const FRAME_DURATION_MS = 16;

/** A tap on a new control of 40 × 44 points. */
function createTap({ left = 0, top = 0, isRepeatable = true } = {}) {
  return { control: {}, frame: { left, right: left + 40, top, bottom: top + 44 }, isRepeatable };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_DURATION_MS);
});

afterEach(() => {
  jest.runAllTimers();
});

describe('after a tap on a repeatable control', () => {
  const firstTap = createTap();

  beforeEach(() => {
    acceptTap(firstTap);
  });

  it('accepts the same control at once', () => {
    expect(acceptTap({ ...firstTap })).toBe(true);
  });

  it.each([
    ['to the right', { left: 40 }],
    ['below', { top: 44 }],
    ['overlapping by a rounding error', { left: 39.5 }],
  ])('accepts an adjacent control %s', (_description, position) => {
    expect(acceptTap(createTap(position))).toBe(true);
  });

  it.each([0, 20, -35])('rejects another control at an offset of %i points', (left) => {
    expect(acceptTap(createTap({ left }))).toBe(false);
  });

  it.each([
    [299, false],
    [300, true],
  ])('%i ms after the next frame, accepting another control is %s', (delayMs, expectedResult) => {
    jest.advanceTimersByTime(FRAME_DURATION_MS + delayMs);

    expect(acceptTap(createTap())).toBe(expectedResult);
  });

  it('does not extend the interval for a rejected tap', () => {
    jest.advanceTimersByTime(200);
    acceptTap(createTap());
    jest.advanceTimersByTime(200);

    expect(acceptTap(createTap())).toBe(true);
  });

  it('restarts the interval for an accepted tap', () => {
    jest.advanceTimersByTime(200);
    acceptTap({ ...firstTap });
    jest.advanceTimersByTime(200);

    expect(acceptTap(createTap())).toBe(false);
  });
});

describe('after a tap on a control that is not repeatable', () => {
  const firstTap = createTap({ isRepeatable: false });

  beforeEach(() => {
    acceptTap(firstTap);
  });

  it('rejects the same control', () => {
    expect(acceptTap({ ...firstTap })).toBe(false);
  });

  it('rejects an adjacent control, which may have moved too', () => {
    expect(acceptTap(createTap({ left: 42 }))).toBe(false);
  });

  it('accepts a control 8 points away', () => {
    expect(acceptTap(createTap({ left: 48 }))).toBe(true);
  });
});
