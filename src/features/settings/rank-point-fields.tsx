import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { RankPoints } from '@/domain/rules/game-rules';
import type { DecimalError } from '@/domain/settings/parse-decimal';
import { parseRankPoints } from '@/domain/settings/parse-rank-points';
import { Text } from '@/ui/content/text';
import { Notice } from '@/ui/feedback/notice';
import { Grid } from '@/ui/layout/grid';
import { Column } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { FONT_WEIGHTS, TEXT_SIZES } from '@/ui/theme/theme';

import { NumberField } from './number-field';

const PLACE_NAMES = ['first', 'second', 'third', 'fourth'] as const;
const PLACE_INDEXES = [0, 1, 2, 3] as const;

/** No iOS number pad has a minus key. Android's `numeric` has one; its `decimal-pad` does not. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type RankPointFieldsProps = { rankPoints: RankPoints; onChange: (rankPoints: RankPoints) => void };

export function RankPointFields({ rankPoints, onChange }: RankPointFieldsProps) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const [errorsByIndex, setErrorsByIndex] = useState<Record<number, DecimalError | null>>({});
  const getPlaceLabel = (placeIndex: (typeof PLACE_INDEXES)[number]) =>
    t(`plans.places.${PLACE_NAMES[placeIndex]}`);

  function changeValue(placeIndex: number, value: number) {
    const changedPoints: RankPoints = [...rankPoints];
    changedPoints[placeIndex] = value;
    onChange(changedPoints);
  }

  return (
    <>
      <Grid
        items={PLACE_INDEXES}
        columnCount={isStacked ? 2 : 4}
        renderItem={(placeIndex) => (
          <Column gap={4}>
            <Text aria-hidden size="label" weight="semibold" color="textMuted" align="center">
              {getPlaceLabel(placeIndex)}
            </Text>
            <NumberField
              accessibilityLabel={t('gameSettings.placePoints', { place: getPlaceLabel(placeIndex) })}
              value={rankPoints[placeIndex]}
              formatValue={(value) => String(value).replace('-', '−')}
              parseText={parseRankPoints}
              hasError={Boolean(errorsByIndex[placeIndex])}
              keyboardType={SIGNED_KEYBOARD_TYPE}
              style={styles.field}
              onChange={(value) => changeValue(placeIndex, value)}
              onErrorChange={(error) => setErrorsByIndex({ ...errorsByIndex, [placeIndex]: error })}
            />
          </Column>
        )}
      />
      {PLACE_INDEXES.map((placeIndex) => {
        const error = errorsByIndex[placeIndex];
        return (
          error && (
            <Notice
              key={placeIndex}
              tone="danger"
              message={t(`gameSettings.errors.${error}`, { place: getPlaceLabel(placeIndex) })}
            />
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: 2,
    fontSize: TEXT_SIZES.subtitle.fontSize,
    fontWeight: FONT_WEIGHTS.bold,
    textAlign: 'center',
  },
});
