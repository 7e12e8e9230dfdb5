import { createOutcomeEvaluator, estimatePresentPlacement, findPlace } from './evaluate-outcome';
import { isLastRound, rankPositions } from './game-state';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

/** South 4. From West, the player had the second starting seat: Left the first, Right the third. */
const GAME = {
  scores: { player: 22000, left: 26000, across: 38000, right: 14000 },
  seat: 'west',
  roundWind: 'south',
  roundNumber: 4,
  rules: { ...DEFAULT_GAME_RULES, isScoreCounted: true },
};

const MANGAN_FROM_RIGHT = [8000, 0, 0, -8000];

describe('createOutcomeEvaluator', () => {
  it('adds the gain over the starting score, in thousands, to the rank points', () => {
    expect(createOutcomeEvaluator(GAME)(MANGAN_FROM_RIGHT, false)).toEqual({
      expectedRankPoints: 5 + 5,
      placeProbabilities: [0, 1, 0, 0],
    });
  });

  it('measures a table of 120,000 points from 30,000', () => {
    const game = { ...GAME, scores: { ...GAME.scores, across: 58000 } };

    expect(createOutcomeEvaluator(game)(MANGAN_FROM_RIGHT, false).expectedRankPoints).toBe(5);
  });

  it('gives only the rank points if the score does not count', () => {
    const game = {
      ...GAME,
      rules: { ...DEFAULT_GAME_RULES, rankPoints: [75, 30, 0, -105], isScoreCounted: false },
    };

    expect(createOutcomeEvaluator(game)(MANGAN_FROM_RIGHT, false).expectedRankPoints).toBe(30);
  });
});

describe('findPlace', () => {
  it.each([
    ['without a change', undefined, 3],
    ['after a direct hit', [2600, -2600, 0, 0], 2],
    ['after the same ron from Across', [2600, 0, -2600, 0], 3],
    ['after a haneman from Across', [12000, 0, -12000, 0], 1],
    ['level with Left', [2000, -2000, 0, 0], 3],
    ['level with Right', [-4000, 0, 0, 4000], 3],
    ['behind Right', [-5200, 0, 0, 5200], 4],
  ])('ranks the player %s', (_title, scoreChanges, expected) => {
    expect(findPlace(GAME, scoreChanges)).toBe(expected);
  });

  it('averages the places that a tournament tie shares', () => {
    expect(
      findPlace({ ...GAME, rules: { ...DEFAULT_GAME_RULES, ending: 'tournament' } }, [2000, -2000, 0, 0]),
    ).toBe(2.5);
  });
});

describe('estimatePresentPlacement', () => {
  it('treats the last round as still to be played, with Across dealing', () => {
    const weights = [0.38 + 4000 / 4500, -0.12 + 16000 / 3700, -(0.38 + 8000 / 4500)].map(Math.exp);

    expect(estimatePresentPlacement(GAME)[0]).toBeCloseTo(1 / (1 + weights[0] + weights[1] + weights[2]), 12);
  });
});

describe('rankPositions', () => {
  it('orders by score, and equal scores by starting seat', () => {
    const scores = { player: 20000, left: 20000, across: 40000, right: 20000 };

    expect(rankPositions({ ...GAME, scores })).toEqual(['across', 'left', 'player', 'right']);
  });
});

describe('isLastRound', () => {
  it.each([
    ['eastSouth', 'east', 4, false],
    ['eastSouth', 'south', 3, false],
    ['eastSouth', 'south', 4, true],
    ['eastSouth', 'west', 1, true],
    ['east', 'east', 4, true],
  ])('in an %s game, %s %i gives %s', (length, roundWind, roundNumber, expected) => {
    expect(isLastRound({ roundWind, roundNumber, rules: { ...DEFAULT_GAME_RULES, length } })).toBe(expected);
  });
});
