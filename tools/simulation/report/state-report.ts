import { DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import { FIXED_TENPAI_RATES, FOLDED_RELEASE_RATE } from '@/domain/push-fold/model-constants';
import { createOpponentModels, createOpponentTurnEvents } from '@/domain/push-fold/round-events';
import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { DEFAULT_INPUTS } from '@/domain/situation/situation-inputs';

import { formatEstimate, formatSection } from './format-values';
import { formatPercent } from '../../accuracy/format-rates';
import type { StateMeasurement } from '../measurement/state-measurement';

const COEFFICIENT_ROWS = [
  { label: 'Hazard', coefficientName: 'hazard', estimatorName: 'hazard' },
  { label: 'Release', coefficientName: 'release', estimatorName: 'release' },
  { label: 'Release, drawn tile only', coefficientName: 'release', estimatorName: 'drawnTileRelease' },
  { label: 'Deal-in', coefficientName: 'dealIn', estimatorName: 'dealIn' },
] as const;

export function formatCoefficientReport({ estimators }: StateMeasurement): string {
  const rows = COEFFICIENT_ROWS.flatMap(({ label, coefficientName, estimatorName }) =>
    OPPONENT_STATES.map((state) => ({
      Coefficient: label,
      State: state,
      Default: formatPercent(DEFAULT_COEFFICIENTS[state][coefficientName]),
      Measured: formatEstimate(estimators[state][estimatorName].getEstimate(), 2),
    })),
  );
  return formatSection('Default coefficients', rows);
}

/** The round model's release rate is its ron rate for a player who can ron on every tile. */
function getSuspectedReleaseRate(player: { isInRiichi: boolean }): number {
  const opponents = createOpponentModels({
    ...DEFAULT_INPUTS,
    opponents: ['suspected', 'suspected', 'suspected'],
  });
  const events = createOpponentTurnEvents(opponents, { ...player, ronTileRate: 1 });
  return events.find(({ outcome }) => outcome === 'ron')?.rate ?? 0;
}

export function formatAssumptionReport({ estimators: { folded, suspected } }: StateMeasurement): string {
  const assumptions = [
    ['Tenpai, folded', FIXED_TENPAI_RATES.folded, folded.tenpai],
    ['Tenpai, suspected', FIXED_TENPAI_RATES.suspected, suspected.tenpai],
    ['Release, folded', FOLDED_RELEASE_RATE, folded.release],
    [
      'Release, suspected, nobody in riichi',
      getSuspectedReleaseRate({ isInRiichi: false }),
      suspected.releaseWithoutRiichi,
    ],
    [
      'Release, suspected, against a riichi',
      getSuspectedReleaseRate({ isInRiichi: true }),
      suspected.releaseWithRiichi,
    ],
  ] as const;
  const rows = assumptions.map(([label, assumedRate, estimator]) => ({
    Rate: label,
    Assumed: formatPercent(assumedRate),
    Measured: formatEstimate(estimator.getEstimate()),
  }));
  return formatSection('Assumptions of the round model', rows);
}
