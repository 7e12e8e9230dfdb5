import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outcomes } from '@/domain/round-model/outcomes';
import { formatPercent } from '@/i18n/format';
import { StackedBar } from '@/ui/chart/stacked-bar';

import { PLACEHOLDER, ResultStat, ResultStatLabel, ResultStatRow } from './result-panel';

const OUTCOME_GROUPS = [
  { name: 'win', color: 'resultAccent' },
  { name: 'dealIn', color: 'resultDanger' },
  { name: 'otherWin', color: 'resultMuted' },
  { name: 'draw', color: 'resultNeutral' },
] as const;

function groupOutcomes(outcomes: Outcomes | null): Record<(typeof OUTCOME_GROUPS)[number]['name'], number> {
  if (outcomes === null) return { win: 0, dealIn: 0, otherWin: 0, draw: 0 };
  return {
    win: outcomes.tsumo + outcomes.ron,
    dealIn: outcomes.dealIn,
    otherWin: outcomes.opponentTsumo + outcomes.otherRon,
    draw: outcomes.exhaustiveDraw,
  };
}

/** How the round ends, in the colors of the result card. The bar is empty while `outcomes` is `null`. */
export function OutcomeBar({ outcomes }: { outcomes: Outcomes | null }) {
  const probabilities = groupOutcomes(outcomes);
  return (
    <StackedBar
      segments={OUTCOME_GROUPS.map(({ name, color }) => ({ color, fraction: probabilities[name] }))}
    />
  );
}

/** Names the colors of `OutcomeBar`. With `outcomes`, it also shows their probabilities, or dashes for `null`. */
export const OutcomeLegend = memo(function OutcomeLegend({ outcomes }: { outcomes?: Outcomes | null }) {
  const { t } = useTranslation();
  const probabilities = groupOutcomes(outcomes ?? null);
  return (
    <ResultStatRow>
      {OUTCOME_GROUPS.map(({ name, color }) => {
        const labelProps = { label: t(`pushFold.outcomes.${name}`), legendColor: color };
        return outcomes === undefined ? (
          <ResultStatLabel key={name} {...labelProps} />
        ) : (
          <ResultStat
            key={name}
            {...labelProps}
            value={outcomes ? formatPercent(probabilities[name]) : PLACEHOLDER}
          />
        );
      })}
    </ResultStatRow>
  );
});
