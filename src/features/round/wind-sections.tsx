import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { WINDS } from '@/domain/rules/seats';
import { setSeat } from '@/domain/situation/commands/calculator';
import { setRoundNumber, setRoundWind } from '@/domain/situation/commands/round';
import type { Situation } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { SectionTitle } from './section-title';
import { useSituationValue } from './use-situation-value';

const ROUND_NUMBERS = [1, 2, 3, 4];
/** An East–South game ends by West 4. North is listed only if the round already has that wind. */
const COMMON_ROUND_WINDS = WINDS.slice(0, -1);
/** The content width at which three winds and four numbers fit in one row, at 100% text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

const selectRoundName = ({ round }: Situation) => ({ wind: round.wind, number: round.number });

export const RoundSection = observer(function RoundSection() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { contentWidth, textScale } = useWindowLayout();
  const { wind, number } = useSituationValue(selectRoundName);
  const isSingleRow = contentWidth / textScale >= MIN_SINGLE_ROW_WIDTH && wind !== 'north';
  const Container = isSingleRow ? Row : Column;
  return (
    <>
      <SectionTitle title={t('round.section')} />
      <Container gap={6}>
        <Column isFlexible={isSingleRow}>
          <SegmentedControl
            label={t('round.wind')}
            values={wind === 'north' ? WINDS : COMMON_ROUND_WINDS}
            selectedValue={wind}
            getValueLabel={(value) => t(`round.winds.${value}`)}
            onChange={(value) => draft.applyCommand(setRoundWind, value)}
          />
        </Column>
        <Column isFlexible={isSingleRow}>
          <SegmentedControl
            label={t('round.number')}
            values={ROUND_NUMBERS}
            selectedValue={number}
            getValueLabel={String}
            onChange={(value) => draft.applyCommand(setRoundNumber, value)}
          />
        </Column>
      </Container>
    </>
  );
});

export const SeatSection = observer(function SeatSection() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <>
      <SectionTitle title={t('round.seat')} />
      <SegmentedControl
        label={t('round.seat')}
        values={WINDS}
        selectedValue={draft.fields.seat}
        getValueLabel={(value) => t(`round.winds.${value}`)}
        onChange={(value) => draft.applyCommand(setSeat, value)}
      />
    </>
  );
});
