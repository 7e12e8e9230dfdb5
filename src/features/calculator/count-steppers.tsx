import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { INPUT_RANGES, MAX_MANUAL_WINNING_TILE_COUNT } from '@/domain/situation/input-ranges';
import { TILE_COUNT_FIELDS } from '@/domain/situation/tile-counts';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Stepper, StepperRow } from '@/ui/controls/stepper';
import { Notice } from '@/ui/feedback/notice';
import { Card, Divider } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { DiscardGrid } from './discard-grid';

export function CountSteppers() {
  return (
    <Card style={styles.card}>
      <RefusalNotice />
      <UnseenTileStepper />
      <Divider />
      <TileCountStepper />
      <Divider />
      <DiscardCountStepper />
    </Card>
  );
}

/** Stands above the steppers, so that it moves no button from under the thumb. */
const RefusalNotice = observer(function RefusalNotice() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  if (calculator.refusedInput === null) return null;

  const message =
    calculator.refusedInput === 'tileCount'
      ? t('calculator.tileCountRefused', { unseenTileCount: calculator.unseenTileCount })
      : t('calculator.unseenTileCountRefused', { tileCount: calculator.tileCount });
  return <Notice tone="danger" message={message} />;
});

const UnseenTileStepper = observer(function UnseenTileStepper() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const label = t('calculator.unseenTiles');
  const isAuto = calculator.fields.unseenOverride === null;
  return (
    <StepperRow
      label={label}
      value={calculator.unseenTileCount}
      range={INPUT_RANGES.unseenOverride}
      isMuted={isAuto}
      onChange={(value) => calculator.setUnseenTileCount(value)}
    >
      {isAuto ? (
        <Row canWrap style={styles.labelRow}>
          <Text weight="semibold">{label}</Text>
          <Tag label={t('calculator.auto')} />
        </Row>
      ) : (
        <Pressable
          accessibilityLabel={t('calculator.returnToAuto')}
          style={styles.labelButton}
          onPress={() => calculator.updateInputs({ unseenOverride: null })}
        >
          <Row canWrap style={styles.labelRow}>
            <Text weight="semibold">{label}</Text>
            <Tag label={t('calculator.manual')} tone="warning" trailingIcon={X} />
          </Row>
        </Pressable>
      )}
    </StepperRow>
  );
});

const TileCountStepper = observer(function TileCountStepper() {
  const { t } = useTranslation();
  const { calculator, results } = useStores();
  const { mode, hand } = calculator.fields;
  const { tileCount } = calculator;
  const label = t(`calculator.tileCounts.${mode}`);
  const linkLabel = t(hand === null ? 'calculator.enterHand' : 'calculator.editHand');
  const range = INPUT_RANGES[TILE_COUNT_FIELDS[mode]];
  return (
    <StepperRow
      label={label}
      value={tileCount}
      range={
        mode === 'tenpai' ? { ...range, max: Math.max(MAX_MANUAL_WINNING_TILE_COUNT, tileCount) } : range
      }
      onChange={(value) => calculator.setTileCount(value)}
    >
      <Pressable
        accessibilityLabel={linkLabel}
        accessibilityHint={results.hasEditedCounts ? t('hand.countsEdited') : undefined}
        style={styles.labelButton}
        onPress={() => router.navigate('/hand')}
      >
        <Text weight="semibold">{label}</Text>
        <Row canWrap gap={0}>
          <Text size="label" weight="bold" color="primary">
            {linkLabel}
          </Text>
          <Icon icon={ChevronRight} size={15} color="primary" />
          {results.hasEditedCounts && <Tag label={t('hand.countsEdited')} tone="warning" />}
        </Row>
      </Pressable>
    </StepperRow>
  );
});

const DiscardCountStepper = observer(function DiscardCountStepper() {
  const { t } = useTranslation();
  const { calculator } = useStores();
  const Container = useWindowLayout().isStacked ? Column : Row;
  return (
    <Container>
      <DiscardGrid />
      <Column gap={0}>
        <Text weight="semibold" align="center">
          {t('calculator.discards')}
        </Text>
        <Text size="footnote" color="textMuted" align="center" style={styles.discardCaption}>
          {t('calculator.discardsCaption')}
        </Text>
        <Stepper
          label={t('calculator.discards')}
          value={calculator.fields.discardCount}
          range={INPUT_RANGES.discardCount}
          onChange={(value) => calculator.setDiscardCount(value)}
        />
      </Column>
    </Container>
  );
});

const styles = StyleSheet.create({
  card: { gap: 5, padding: 7, paddingLeft: SCREEN_PADDING },
  labelButton: { justifyContent: 'center' },
  labelRow: { rowGap: 0, columnGap: 6 },
  discardCaption: { marginTop: -2, marginBottom: 5 },
});
