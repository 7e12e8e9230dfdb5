import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ResultPanel, ResultStat, ResultStatRow } from '@/components/result-panel';
import { calculateOdds, getPrimaryProbability } from '@/domain/odds/calculate-odds';
import type { SituationInputs } from '@/domain/situation/situation-inputs';
import { getModeTileCount } from '@/domain/situation/tile-counts';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';

/** Identifies the situation that a form names. */
export const InputsPreview = observer(function InputsPreview({ inputs }: { inputs: SituationInputs }) {
  const { t } = useTranslation();
  const odds = calculateOdds(inputs, useStores().settings.values.coefficients);
  return (
    <ResultPanel footer={null}>
      <ResultStatRow>
        <ResultStat
          label={t(`result.titles.${inputs.mode}`, { required: inputs.requiredTileCount })}
          value={formatPercent(getPrimaryProbability(odds))}
          valueColor="resultAccent"
        />
        <ResultStat label={t('calculator.discards')} value={String(inputs.discardCount)} />
        <ResultStat
          label={t(`calculator.tileCounts.${inputs.mode}`)}
          value={String(getModeTileCount(inputs))}
        />
      </ResultStatRow>
    </ResultPanel>
  );
});
