import { createSituation } from '@test/support/create-situation';

import { describeStanding } from './standing';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

const TOURNAMENT_RULES = { ...DEFAULT_GAME_RULES, ending: 'tournament' };

/** South 4 from the West seat, so Across deals. */
function createLastRound([player, left, across, right], roundOverrides = {}) {
  return createSituation({
    seat: 'west',
    round: { wind: 'south', number: 4, scores: { player, left, across, right }, ...roundOverrides },
  });
}

const THIRD_PLACE_SCORES = [22400, 25700, 38100, 13800];

describe('describeStanding', () => {
  it('names the nearest opponent ahead', () => {
    expect(describeStanding(createLastRound(THIRD_PLACE_SCORES), DEFAULT_GAME_RULES)).toMatchObject({
      place: 3,
      rival: { position: 'left', place: 2, gapPoints: 3300 },
    });
  });

  it('names no win that is cheaper than a real hand', () => {
    const situation = createLastRound([24000, 24100, 38100, 13800]);

    expect(describeStanding(situation, DEFAULT_GAME_RULES).requirements).toMatchObject({
      anyRon: { totalPoints: 1000 },
      tsumo: { totalPoints: 1100 },
    });
  });

  it('names the runner-up from first place', () => {
    expect(describeStanding(createLastRound([40000, 15000, 20000, 25000]), DEFAULT_GAME_RULES)).toMatchObject(
      {
        place: 1,
        rival: { position: 'right', place: 2, gapPoints: 15000 },
        requirements: null,
      },
    );
  });

  it.each([
    ['anyRon', [3900]],
    ['directHit', [2000]],
    ['tsumo', [700, 1300]],
  ])('finds the cheapest %s that closes a gap of 3,300', (winKind, expectedPoints) => {
    const { requirements } = describeStanding(createLastRound(THIRD_PLACE_SCORES), DEFAULT_GAME_RULES);

    expect(requirements[winKind].payments.map(({ points }) => points)).toEqual(expectedPoints);
  });

  it('counts honba and sticks toward the gap', () => {
    const situation = createLastRound([22400, 25700, 37100, 13800], { honbaCount: 2, carriedStickCount: 1 });

    expect(describeStanding(situation, DEFAULT_GAME_RULES).requirements.anyRon.totalPoints).toBe(2000);
  });

  it.each([
    ['Right, who started later', [22400, 13800, 37500, 26300], 3900],
    ['Left, who started earlier', [22400, 26300, 37500, 13800], 4500],
  ])('resolves an exact tie with %s', (_title, scores, expectedPoints) => {
    const { requirements } = describeStanding(createLastRound(scores), DEFAULT_GAME_RULES);

    expect(requirements.anyRon.totalPoints).toBe(expectedPoints);
  });

  it('has no requirement where a yakuman falls short', () => {
    const { requirements } = describeStanding(
      createLastRound([15000, 70000, 8000, 7000]),
      DEFAULT_GAME_RULES,
    );

    expect(requirements).toMatchObject({ anyRon: null, directHit: { totalPoints: 32000 }, tsumo: null });
  });

  it('has no requirements before the last round', () => {
    expect(
      describeStanding(createLastRound(THIRD_PLACE_SCORES, { number: 3 }), DEFAULT_GAME_RULES).requirements,
    ).toBeNull();
  });

  it('gives tied players of a tournament the higher place', () => {
    expect(describeStanding(createLastRound([25000, 25000, 30000, 20000]), TOURNAMENT_RULES).place).toBe(2);
  });

  it('gives each place an equal chance at the start of a game', () => {
    const situation = createLastRound([25000, 25000, 25000, 25000], { wind: 'east', number: 1 });

    expect(describeStanding(situation, DEFAULT_GAME_RULES).placeProbabilities).toEqual(
      new Array(4).fill(expect.closeTo(0.25, 12)),
    );
  });

  it.each([
    ['without scores', createLastRound([null, null, null, null])],
    ['with an impossible total', createLastRound([30000, 30000, 30000, 5000])],
    ['without a seat', { ...createLastRound(THIRD_PLACE_SCORES), seat: null }],
  ])('is null %s', (_title, situation) => {
    expect(describeStanding(situation, DEFAULT_GAME_RULES)).toBeNull();
  });
});
