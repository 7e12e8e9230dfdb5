import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import type { CountsAdvice } from '@/domain/advice/counts/advise-counts';
import { setAssumptions, setCounts, setHandStatus } from '@/domain/situation/commands/calculator';
import { HAND_STATUSES } from '@/domain/situation/hand-assumptions';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { formatInteger } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { StepperRow } from '@/ui/controls/stepper';
import { Card, Divider } from '@/ui/layout/card';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { HandDetails } from './hand-details';

/** Only a tenpai hand can be in riichi. */
export const HandStatusSwitch = observer(function HandStatusSwitch() {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  return (
    <SegmentedControl
      label={t('pushFold.handStatus')}
      values={HAND_STATUSES.filter((status) => status !== 'riichi' || calculator.mode === 'tenpai')}
      selectedValue={calculator.handStatus}
      getValueLabel={(status) => t(`pushFold.handStatuses.${status}`)}
      onChange={(status) => draft.applyCommand(setHandStatus, status)}
    />
  );
});

export const HandValueCard = observer(function HandValueCard() {
  return (
    <Card style={styles.card}>
      <HanStepper />
      <Divider />
      {useStores().calculator.mode === 'iishanten' && (
        <>
          <FinalWaitStepper />
          <Divider />
        </>
      )}
      <HandDetails />
    </Card>
  );
});

/** The points of a ron under each plan that the hand can follow. */
function formatHandPoints(t: TFunction, { handPoints: { dama, riichi }, verdict }: CountsAdvice): string {
  if (riichi === null)
    return dama === 0 ? t('plans.tags.noYaku') : t('counts.points', { points: formatInteger(dama) });
  return joinFacts([
    dama > 0 && verdict.kind !== 'inRiichi' && t('pushFold.damaPoints', { points: formatInteger(dama) }),
    t('pushFold.riichiPoints', { points: formatInteger(riichi) }),
  ]);
}

const HanStepper = observer(function HanStepper() {
  const { t } = useTranslation();
  const { draft, results } = useStores();
  return (
    <StepperRow
      label={t('pushFold.han')}
      caption={results.countsAdvice ? formatHandPoints(t, results.countsAdvice) : undefined}
      value={draft.fields.assumptions.han}
      range={INPUT_RANGES.han}
      onChange={(han) => draft.applyCommand(setAssumptions, { han })}
    />
  );
});

const FinalWaitStepper = observer(function FinalWaitStepper() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <StepperRow
      label={t('pushFold.finalWait')}
      caption={t('pushFold.finalWaitCaption')}
      value={draft.fields.counts.finalWaitTileCount}
      range={INPUT_RANGES.finalWaitTileCount}
      onChange={(finalWaitTileCount) => draft.applyCommand(setCounts, { finalWaitTileCount })}
    />
  );
});

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 4, paddingRight: 4, paddingLeft: SCREEN_PADDING },
});
