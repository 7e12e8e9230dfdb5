import { useTranslation } from 'react-i18next';

import type { PlanPlacement } from '@/domain/advice/plan';
import { Text } from '@/ui/content/text';

import { formatWholePercent } from './format-risk';
import { ResultStatRow } from '../result-panel';

const PLACES = ['first', 'second', 'third', 'fourth'] as const;

/** The probability of each final place, as one line on the result card. `placement` is `null` while pending. */
export function PlaceChances({ placement }: { placement: PlanPlacement | null }) {
  const { t } = useTranslation();
  const rates = placement?.placeProbabilities.map(formatWholePercent);
  return (
    <ResultStatRow>
      {PLACES.map((place, index) => (
        <Text key={place} size="caption" weight="bold" color="resultText">
          {`${t(`plans.places.${place}`)} ${rates?.[index] ?? '–'}`}
        </Text>
      ))}
    </ResultStatRow>
  );
}
