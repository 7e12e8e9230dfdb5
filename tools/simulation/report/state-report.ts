import { SUSPECTED_TENPAI_RATE } from '@/domain/danger/opponent-tenpai';
import { DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import { FITTED_CONSTANTS } from '@/domain/round-model/fitted-constants';
import { RELEASE_BY_STATE } from '@/domain/round-model/model-constants';
import { OPPONENT_STATES } from '@/domain/situation/opponents';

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

function getSuspectedReleaseRate(normalRate: number): number {
  return RELEASE_BY_STATE.suspected.forcedRate + RELEASE_BY_STATE.suspected.normalShare * normalRate;
}

export function formatAssumptionReport({ estimators: { folded, suspected } }: StateMeasurement): string {
  const assumptions = [
    ['Tenpai, folded', 0, folded.tenpai],
    ['Tenpai, suspected', SUSPECTED_TENPAI_RATE, suspected.tenpai],
    ['Release, folded', RELEASE_BY_STATE.folded.forcedRate, folded.release],
    [
      'Release, suspected, nobody in riichi',
      getSuspectedReleaseRate(FITTED_CONSTANTS.opponentRelease),
      suspected.releaseWithoutRiichi,
    ],
    [
      'Release, suspected, against a riichi',
      getSuspectedReleaseRate(FITTED_CONSTANTS.opponentReleaseUnderRiichi),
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
