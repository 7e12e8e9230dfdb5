import { useTranslation } from 'react-i18next';
import { zip } from 'remeda';

import type { PlanPlacement } from '@/domain/advice/plan';
import { Text } from '@/ui/content/text';

import { formatWholePercent } from './format-risk';
import { ResultStatRow } from '../result-panel';

const PLACES = ['first', 'second', 'third', 'fourth'] as const;

/** The probability of each final place, as one line on the result card. */
export function PlaceChances({ placement }: { placement: PlanPlacement }) {
  const { t } = useTranslation();
  return (
    <ResultStatRow>
      {zip(PLACES, placement.placeProbabilities).map(([place, probability]) => (
        <Text key={place} size="caption" weight="bold" color="resultText">
          {`${t(`plans.places.${place}`)} ${formatWholePercent(probability)}`}
        </Text>
      ))}
    </ResultStatRow>
  );
}
