import { sumBy } from 'remeda';

import { deriveCountsInputs } from '@/domain/advice/model-inputs';
import { calculateOdds, getPrimaryProbability } from '@/domain/odds/calculate-odds';
import { OPPONENT_POSITIONS } from '@/domain/rules/seats';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';

import type { OutcomeRow } from './published-rows';

/** Net for a non-dealer with the default coefficients. A fractional tile count is interpolated linearly. */
export function predictNet({ discardCount, riichiOpponentCount, isFuriten, waits }: OutcomeRow): number {
  const { coefficients, gameRules } = DEFAULT_SETTINGS;
  const inputs = {
    ...deriveCountsInputs({ ...DEFAULT_SITUATION, discardCount }, gameRules),
    isTsumoOnly: isFuriten,
    opponentStates: OPPONENT_POSITIONS.map((_position, index) =>
      index < riichiOpponentCount ? 'riichi' : 'normal',
    ),
  };
  const calculateNet = (tileCount: number) =>
    getPrimaryProbability(calculateOdds({ ...inputs, tileCount }, coefficients));

  const meanTileCount = sumBy(waits, (wait) => wait.liveCount);
  const lowerTileCount = Math.floor(meanTileCount);
  const upperWeight = meanTileCount - lowerTileCount;
  return (1 - upperWeight) * calculateNet(lowerTileCount) + upperWeight * calculateNet(lowerTileCount + 1);
}
