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
import { Stepper, StepperRowLayout } from '@/ui/controls/stepper';
import { Row } from '@/ui/layout/stack';

import { RejectionMessage, useRejection } from './rejection-message';

export const UnseenCountRow = observer(function UnseenCountRow() {
  const { t } = useTranslation();
  const [rejectionMessage, setRejectionMessage] = useRejection();
  const label = t('calculator.unseenTiles');
  return (
    <StepperRowLayout
      label={
        rejectionMessage === null ? (
          <UnseenCountLabel label={label} />
        ) : (
          <RejectionMessage label={label} message={rejectionMessage} />
        )
      }
    >
      <UnseenCountStepper label={label} onReject={setRejectionMessage} />
    </StepperRowLayout>
  );
});

type UnseenCountStepperProps = { label: string; onReject: (message: string) => void };

const UnseenCountStepper = observer(function UnseenCountStepper({
  label,
  onReject,
}: UnseenCountStepperProps) {
  const { t } = useTranslation();
  const { calculator } = useStores();

  function changeCount(unseenTileCount: number) {
    if (calculator.changeUnseenTileCount(unseenTileCount)) return;
    onReject(
      t('calculator.unseenTileCountRejected', { tileCount: calculator.validUnseenTileCountRange.min }),
    );
  }

  return (
    <Stepper
      label={label}
      value={calculator.unseenTileCount}
      range={INPUT_RANGES.unseenOverride}
      getGridRange={() => calculator.validUnseenTileCountRange}
      isMuted={calculator.isUnseenTileCountAuto}
      onChange={changeCount}
    />
  );
});

const UnseenCountLabel = observer(function UnseenCountLabel({ label }: { label: string }) {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  if (calculator.isUnseenTileCountAuto) {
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
