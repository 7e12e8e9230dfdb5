import { calculateMeanDrawPoints } from './draw-payment';

describe('calculateMeanDrawPoints', () => {
  describe.each([
    [['folded', 'folded', 'folded'], 3000, 0],
    [['riichi', 'folded', 'folded'], 1500, -1000],
    [['riichi', 'folded', 'riichi'], 1000, -1500],
    [['riichi', 'riichi', 'riichi'], 0, -3000],
  ])('against %j', (opponents, tenpaiPoints, notenPoints) => {
    it(`is ${tenpaiPoints} with tenpai`, () => {
      expect(calculateMeanDrawPoints(opponents, { isTenpai: true })).toBe(tenpaiPoints);
    });

    it(`is ${notenPoints} without tenpai`, () => {
      expect(calculateMeanDrawPoints(opponents, { isTenpai: false })).toBe(notenPoints);
    });
  });

  it("weights the payments by an opponent's tenpai rate", () => {
    const points = calculateMeanDrawPoints(['suspected', 'folded', 'folded'], { isTenpai: true });

    expect(points).toBeCloseTo(0.6 * 1500 + 0.4 * 3000, 9);
  });
});
