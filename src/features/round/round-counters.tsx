import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setCarriedStickCount, setHonbaCount, setWallOverride } from '@/domain/situation/commands/round';
import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import type { Situation } from '@/domain/situation/situation';
import { countWallTiles } from '@/domain/situation/wall';
import { useStores } from '@/stores/stores-context';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { StepperRow } from '@/ui/controls/stepper';
import { Card, Divider } from '@/ui/layout/card';
import { Row } from '@/ui/layout/stack';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { DoraRow } from './dora-row';
import { useSituationValue } from './use-situation-value';

const selectWall = (situation: Situation) => ({
  tileCount: countWallTiles(situation),
  isAuto: situation.round.wallOverride === null,
});
const selectHonbaCount = ({ round }: Situation) => round.honbaCount;
const selectCarriedStickCount = ({ round }: Situation) => round.carriedStickCount;

export function RoundCounters() {
  return (
    <Card style={styles.card}>
      <DoraRow />
      <Divider />
      <WallStepper />
      <Divider />
      <HonbaStepper />
      <Divider />
      <StickStepper />
    </Card>
  );
}

const WallStepper = observer(function WallStepper() {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { tileCount, isAuto } = useSituationValue(selectWall);
  const label = (
    <>
      <Row canWrap style={styles.labelRow}>
        <Text weight="semibold">{t('round.wall')}</Text>
        {isAuto ? (
          <Tag label={t('calculator.auto')} />
        ) : (
          <Tag label={t('calculator.manual')} tone="warning" trailingIcon={X} />
        )}
      </Row>
      <Text size="caption" color="textMuted">
        {t('round.wallCaption')}
      </Text>
    </>
  );
  return (
    <StepperRow
      label={t('round.wall')}
      value={tileCount}
      range={INPUT_RANGES.wallOverride}
      isMuted={isAuto}
      onChange={(value) => draft.applyCommand(setWallOverride, value)}
    >
      {isAuto ? (
        label
      ) : (
        <Pressable
          accessibilityLabel={t('round.returnWallToAuto')}
          style={styles.labelButton}
          onPress={() => draft.applyCommand(setWallOverride, null)}
        >
          {label}
        </Pressable>
      )}
    </StepperRow>
  );
});

const HonbaStepper = observer(function HonbaStepper() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <StepperRow
      label={t('round.honba')}
      value={useSituationValue(selectHonbaCount)}
      range={INPUT_RANGES.honbaCount}
      onChange={(value) => draft.applyCommand(setHonbaCount, value)}
    />
  );
});

const StickStepper = observer(function StickStepper() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <StepperRow
      label={t('round.sticks')}
      value={useSituationValue(selectCarriedStickCount)}
      range={INPUT_RANGES.carriedStickCount}
      onChange={(value) => draft.applyCommand(setCarriedStickCount, value)}
    />
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, padding: 4, paddingLeft: SCREEN_PADDING },
  labelButton: { justifyContent: 'center' },
  labelRow: { rowGap: 0, columnGap: 6 },
});
