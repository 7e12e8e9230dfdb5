import { createModel, LEFT_RIICHI } from '@test/support/model-inputs';

import { createDiscardRisk, createPresentDealIn } from './discard-risk';
import { createFoldOrder } from './fold';
import { getWaitTileClass } from './wait-rates';
import { createWinValue } from './win-value';
import { getTileIndex } from '../tiles/tile';

const ALL_RIICHI = ['riichi', 'riichi', 'riichi'];
const RIICHI_RON = { han: 3, fu: 30, winType: 'ron', isRiichi: true };

describe('createRoundModel', () => {
  it.each([
    ['east', [false, false, true]],
    ['south', [false, false, false]],
    ['west', [true, true, true]],
    ['north', [false, true, true]],
  ])('gives the opponents of %s the final draws %j', (seat, expected) => {
    const { opponentTsumo } = createModel({ seat, opponents: ALL_RIICHI }).withoutRiichi.finalPhase;

    expect(opponentTsumo.probabilities.map((probability) => probability > 0)).toEqual(expected);
  });

  it('takes each opponent as the dealer with probability 1/3 while the seat is unknown', () => {
    const [leftDealIn] = createModel({ opponents: LEFT_RIICHI }).withoutRiichi.payoffs.presentDealIn;

    expect(leftDealIn.points).toBeCloseTo(-(8300 + 2 * 5800) / 3, 9);
  });
});

describe('createWinValue', () => {
  it('adds honba and the sticks of others', () => {
    const model = createModel({ opponents: LEFT_RIICHI, round: { honbaCount: 1, carriedStickCount: 2 } });

    expect(createWinValue(model, RIICHI_RON).points).toBeCloseTo(3900 + 300 + 3000, 9);
  });

  it('adds the stick of an earlier riichi of the player', () => {
    expect(createWinValue(createModel({ isInRiichi: true }), RIICHI_RON).points).toBeCloseTo(4900, 9);
  });

  it('averages over the bonus han', () => {
    const win = { ...RIICHI_RON, bonusHanProbabilities: [0.75, 0.25] };

    expect(createWinValue(createModel(), win).points).toBeCloseTo(0.75 * 3900 + 0.25 * 7700, 9);
  });

  it('ends the game in first place with a large enough win in the last round', () => {
    const round = { wind: 'south', number: 4, scores: { player: 26000, left: 30000, across: 22000 } };

    const value = createWinValue(createModel({ seat: 'west', round }), { ...RIICHI_RON, han: 5 });

    expect(value.placeProbabilities).toEqual([expect.closeTo(1, 12), 0, 0, 0]);
  });
});

describe('createDiscardRisk', () => {
  it('charges laterPoints from the next turn on', () => {
    const safe = { rate: 0, points: 0 };
    const threats = { left: { rate: 0.1, points: 8000, laterPoints: 5000 }, across: safe, right: safe };

    const { present, later } = createDiscardRisk(createModel({ opponents: LEFT_RIICHI }), threats);

    expect([present.weightedUtility, later[0].weightedUtility]).toEqual([
      expect.closeTo(-800, 9),
      expect.closeTo(-500, 9),
    ]);
  });
});

describe('createFoldOrder', () => {
  it('discards from the lowest loss up, with further copies safe', () => {
    const model = createModel({ discardCount: 14, opponents: LEFT_RIICHI });
    const [low, medium, high] = [1, 4, 9].map((weight) => ({ present: createPresentDealIn(model, weight) }));
    const tiles = [
      { risk: high, copyCount: 1 },
      { risk: low, copyCount: 2 },
      { risk: medium, copyCount: 1 },
    ];

    expect(createFoldOrder(model, tiles)).toEqual([low, null, medium, high]);
  });
});

describe('getWaitTileClass', () => {
  it.each([
    ['1m', 'terminal'],
    ['9s', 'terminal'],
    ['2p', 'rank28'],
    ['8p', 'rank28'],
    ['7m', 'rank37'],
    ['4s', 'rank456'],
    ['6s', 'rank456'],
    ['1z', 'honor'],
  ])('puts %s in the class %s', (tile, expected) => {
    expect(getWaitTileClass(getTileIndex(tile))).toBe(expected);
  });
});
