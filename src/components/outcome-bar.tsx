import { useTranslation } from 'react-i18next';

import type { Outcomes } from '@/domain/round-model/outcomes';
import { formatPercent } from '@/i18n/format';
import { StackedBar } from '@/ui/chart/stacked-bar';

import { ResultStat, ResultStatLabel, ResultStatRow } from './result-panel';

const OUTCOME_GROUPS = [
  { name: 'win', color: 'resultAccent' },
  { name: 'dealIn', color: 'resultDanger' },
  { name: 'otherWin', color: 'resultMuted' },
  { name: 'draw', color: 'resultNeutral' },
] as const;

function groupOutcomes(outcomes: Outcomes): Record<(typeof OUTCOME_GROUPS)[number]['name'], number> {
  return {
    win: outcomes.tsumo + outcomes.ron,
    dealIn: outcomes.dealIn,
    otherWin: outcomes.opponentTsumo + outcomes.otherRon,
    draw: outcomes.exhaustiveDraw,
  };
}

/** How the round ends, in the colors of the result card. */
export function OutcomeBar({ outcomes }: { outcomes: Outcomes }) {
  const probabilities = groupOutcomes(outcomes);
  return (
    <StackedBar
      segments={OUTCOME_GROUPS.map(({ name, color }) => ({ color, fraction: probabilities[name] }))}
    />
  );
}

/** Names the colors of `OutcomeBar`. With `outcomes`, it also shows their probabilities. */
export function OutcomeLegend({ outcomes }: { outcomes?: Outcomes }) {
  const { t } = useTranslation();
  const probabilities = outcomes && groupOutcomes(outcomes);
  return (
    <ResultStatRow>
      {OUTCOME_GROUPS.map(({ name, color }) => {
        const labelProps = { label: t(`pushFold.outcomes.${name}`), legendColor: color };
        return probabilities ? (
          <ResultStat key={name} {...labelProps} value={formatPercent(probabilities[name])} />
        ) : (
          <ResultStatLabel key={name} {...labelProps} />
        );
      })}
    </ResultStatRow>
  );
}
