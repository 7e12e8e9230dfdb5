import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { setUnseenOverride } from '@/domain/situation/commands/calculator';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { StepperRow } from '@/ui/controls/stepper';
import { Row } from '@/ui/layout/stack';

import { RejectionMessage, useRejection } from './rejection-message';

export const UnseenCountRow = observer(function UnseenCountRow() {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  const [rejectionMessage, setRejectionMessage] = useRejection();
  const label = t('calculator.unseenTiles');
  const isAuto = draft.fields.unseenOverride === null;

  function changeCount(unseenTileCount: number) {
    if (calculator.changeUnseenTileCount(unseenTileCount)) return;
    setRejectionMessage(
      t('calculator.unseenTileCountRejected', { tileCount: calculator.validUnseenTileCountRange.min }),
    );
  }

  return (
    <StepperRow
      label={label}
      value={calculator.unseenTileCount}
      range={INPUT_RANGES.unseenOverride}
      gridRange={calculator.validUnseenTileCountRange}
      isMuted={isAuto}
      onChange={changeCount}
    >
      {rejectionMessage === null ? (
        <UnseenCountLabel label={label} isAuto={isAuto} />
      ) : (
        <RejectionMessage label={label} message={rejectionMessage} />
      )}
    </StepperRow>
  );
});

const UnseenCountLabel = observer(function UnseenCountLabel({
  label,
  isAuto,
}: {
  label: string;
  isAuto: boolean;
}) {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  if (isAuto) {
    return (
      <Row canWrap style={styles.labelRow}>
        <Text weight="semibold">{label}</Text>
        <Tag label={t('calculator.auto')} />
      </Row>
    );
  }

  const unseenTileCount = calculator.suggestedUnseenTileCount;
  const warning = unseenTileCount === null ? null : t('calculator.autoCount', { unseenTileCount });
  return (
    <Pressable
      accessibilityLabel={joinFacts([t('calculator.returnToAuto'), warning], '. ')}
      style={styles.button}
      onPress={() => draft.applyCommand(setUnseenOverride, null)}
    >
      <Text weight="semibold">{label}</Text>
      <Row gap={4}>
        {warning !== null && <Icon icon={TriangleAlert} size={15} color="danger" />}
        <Tag
          label={warning ?? t('calculator.manual')}
          tone={warning === null ? 'warning' : 'danger'}
          trailingIcon={warning === null ? X : RotateCcw}
        />
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  labelRow: { rowGap: 0, columnGap: 6 },
});
