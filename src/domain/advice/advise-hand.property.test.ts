import * as fc from 'fast-check';
import { mapToObj, sum } from 'remeda';

import { adviseTable, formatPlanKey } from '@test/support/advise-table';
import { situationArbitrary } from '@test/support/command-arbitraries';

import { adviseHand } from './advise-hand';
import { getPlanUtility } from './plan';
import { generateHands, HAND_FAMILIES } from '../../../tools/benchmark/hand/generate-hands';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getHandPhase } from '../situation/hand-phase';
import { formatHand } from '../tiles/format-hand';

const SEED = 20_270_108;

/** Sou is left alone, because only it can make the yakuman all green. */
const swapSuits = (text) => text.replace(/(?<=\d)[mp]/g, (suit) => ({ m: 'p', p: 'm' })[suit]);

describe('the plans of seeded situations with a whole hand', () => {
  const wholeHandArbitrary = situationArbitrary.filter(
    (situation) => getHandPhase(situation) !== 'incomplete',
  );
  const planLists = fc
    .sample(wholeHandArbitrary, { seed: SEED, numRuns: 40 })
    .map((situation) => adviseHand(situation, DEFAULT_SETTINGS).plans);
  const plans = planLists.flat();

  it('include a pushing plan', () => {
    expect(planLists.filter((list) => list.every(({ action }) => action === 'fold'))).toEqual([]);
  });

  it('have finite values', () => {
    expect(plans.filter((plan) => !Number.isFinite(getPlanUtility(plan)))).toEqual([]);
  });

  it('have outcomes that sum to 1', () => {
    const totals = plans.map(({ outcomes }) => sum(Object.values(outcomes)));

    expect(totals).toEqual(plans.map(() => expect.closeTo(1, 9)));
  });

  it('have no negative outcome', () => {
    expect(Math.min(...plans.flatMap(({ outcomes }) => Object.values(outcomes)))).toBeGreaterThanOrEqual(0);
  });
});

it.each(HAND_FAMILIES.flatMap((family) => generateHands({ family, seed: SEED, count: 2 })).map(formatHand))(
  'values %s alike after exchanging man and pin',
  (handText) => {
    const text = `${handText}; seat S; turn 11`;
    const expected = mapToObj(
      adviseTable(text).plans.filter(({ action }) => action !== 'fold'),
      (plan) => [swapSuits(formatPlanKey(plan)), expect.closeTo(plan.expectedPoints, 3)],
    );

    const { plans } = adviseTable(swapSuits(text));

    expect(mapToObj(plans, (plan) => [formatPlanKey(plan), plan.expectedPoints])).toMatchObject(expected);
  },
);
