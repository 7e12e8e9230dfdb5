import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateHandPoints } from '@/domain/push-fold/hand-points';
import { isDealerSeat } from '@/domain/rules/seats';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { applyHandStatus, FU_VALUES, HAND_STATUSES } from '@/domain/situation/push-fold-inputs';
import { formatInteger } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { StepperRow } from '@/ui/controls/stepper';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';

export const HandValueControls = observer(function HandValueControls() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const { mode, seat, pushFoldInputs, isTsumoOnly, finalWaitTileCount } = calculator.fields;
  const { handStatus, han, fu } = pushFoldInputs;
  const ronPoints = calculateHandPoints({ han, fu, isDealer: isDealerSeat(seat), winType: 'ron' });

  return (
    <>
      <SegmentedControl
        label={t('pushFold.handStatus')}
        values={HAND_STATUSES}
        selectedValue={handStatus}
        getValueLabel={(status) =>
          status === 'riichi' ? t('pushFold.declareRiichi') : t(`handStatuses.${status}`)
        }
        onChange={(status) => calculator.updatePushFoldInputs(applyHandStatus(pushFoldInputs, status))}
      />
      <Card style={styles.card}>
        <StepperRow
          label={t('pushFold.han')}
          value={han}
          range={INPUT_RANGES.han}
          onChange={(value) => calculator.updatePushFoldInputs({ han: value })}
        >
          <LabelWithCaption
            label={`${t('pushFold.han')} · ${t('counts.points', { points: formatInteger(ronPoints) })}`}
            caption={t('pushFold.hanCaption')}
          />
        </StepperRow>
        <Divider />
        {mode === 'iishanten' && (
          <>
            <StepperRow
              label={t('pushFold.finalWait')}
              caption={t('pushFold.finalWaitCaption')}
              value={finalWaitTileCount}
              range={INPUT_RANGES.finalWaitTileCount}
              onChange={(value) => calculator.updateInputs({ finalWaitTileCount: value })}
            />
            <Divider />
          </>
        )}
        <Row isSpread canWrap>
          <SegmentedControl
            label={t('pushFold.fu')}
            values={FU_VALUES}
            isContentSized
            selectedValue={fu}
            getValueLabel={(value) => t('counts.fu', { fu: value })}
            onChange={(value) => calculator.updatePushFoldInputs({ fu: value })}
          />
          <SwitchRow
            label={t('pushFold.tsumoOnly')}
            isOn={isTsumoOnly}
            onChange={(isOn) => calculator.updateInputs({ isTsumoOnly: isOn })}
          />
        </Row>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, padding: 7, paddingLeft: SCREEN_PADDING },
});
