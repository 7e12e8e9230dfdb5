import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setDiscardCount } from '@/domain/situation/commands/calculator';
import { useStores } from '@/stores/stores-context';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Text } from '@/ui/content/text';
import { Stepper, StepperRowLayout } from '@/ui/controls/stepper';
import { Card, Divider } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { DiscardGrid } from './discard-grid';
import { TileCountRow } from './tile-count-row';
import { UnseenCountRow } from './unseen-count-row';

/** Below this content width, the cells of a grid beside the stepper are less than 24 points wide. */
const MIN_WIDTH_FOR_SIDE_GRID = 330;

export function StepperCard() {
  if (useWindowLayout().isCompact) {
    return (
      <Card style={styles.compactCard}>
        <TileCountRow />
        <Divider />
        <DiscardCountRow />
        <Divider />
        <UnseenCountRow />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <UnseenCountRow />
      <Divider />
      <TileCountRow />
      <Divider />
      <DiscardCountRow />
    </Card>
  );
}

function DiscardCountRow() {
  const { t } = useTranslation();
  const { contentWidth, isStacked } = useWindowLayout();

  if (isStacked || contentWidth < MIN_WIDTH_FOR_SIDE_GRID) {
    return (
      <>
        <StepperRowLayout
          label={
            <LabelWithCaption label={t('calculator.discards')} caption={t('calculator.discardsCaption')} />
          }
        >
          <DiscardStepper />
        </StepperRowLayout>
        <DiscardGrid columnCount={isStacked ? 6 : 9} />
      </>
    );
  }
  return (
    <Row>
      <Column isFlexible>
        <DiscardGrid columnCount={6} />
      </Column>
      <Column gap={0}>
        <Text weight="semibold" align="center">
          {t('calculator.discards')}
        </Text>
        <Text size="footnote" color="textMuted" align="center" style={styles.discardCaption}>
          {t('calculator.discardsCaption')}
        </Text>
        <DiscardStepper />
      </Column>
    </Row>
  );
}

const DiscardStepper = observer(function DiscardStepper() {
  const { t } = useTranslation();
  const { calculator, draft } = useStores();
  return (
    <Stepper
      label={t('calculator.discards')}
      value={draft.fields.discardCount}
      range={calculator.discardCountRange}
      onChange={(discardCount) => draft.applyCommand(setDiscardCount, discardCount)}
    />
  );
});

const styles = StyleSheet.create({
  card: { gap: 5, padding: 7, paddingLeft: SCREEN_PADDING },
  compactCard: { gap: 3, padding: 4, paddingLeft: 10 },
  discardCaption: { marginTop: -2, marginBottom: 5 },
});
