import { sumBy } from 'remeda';

import { analyzeHand } from '@/domain/shanten/analyze-hand';

import { omitTableTiles, sampleHands } from './sample-hands';

describe('sampleHands', () => {
  const samples = sampleHands({ seed: 1, roundCount: 20, maxHandCount: 3 }).flatMap((row) =>
    row.situations.map((situation) => ({ row, situation })),
  );

  it('assigns a hand by its acceptance without the tiles outside it', () => {
    const results = samples.map(({ row, situation }) => {
      const acceptance = sumBy(
        analyzeHand(omitTableTiles(situation).hand).acceptedTiles,
        ({ liveCount }) => liveCount,
      );
      return [acceptance >= row.acceptance[0], acceptance <= row.acceptance[1]];
    });

    expect(new Set(results.flat())).toEqual(new Set([true]));
  });

  it('takes no hand after a riichi', () => {
    const states = samples.flatMap(({ situation }) =>
      Object.values(situation.opponents).map(({ state }) => state),
    );

    expect(new Set(states)).toEqual(new Set(['normal']));
  });
});
