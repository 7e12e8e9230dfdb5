import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeepEqual } from 'remeda';

import { formatRoundName } from '@/components/format-round';
import { joinFacts } from '@/components/plans/format-plan';
import { isDealerSeat } from '@/domain/rules/seats';
import { setSeat } from '@/domain/situation/commands/calculator';
import { DEFAULT_ROUND } from '@/domain/situation/round';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { CallsSheet } from './calls-sheet';

const SEAT_ROLES = ['dealer', 'nonDealer'] as const;

/** With less room beside the seat switch, at 100% text size, both buttons wrap to the next line. */
const MIN_BUTTONS_WIDTH = 140;

export function SeatAndCallsRow() {
  const styles = useStyles();
  const { textScale } = useWindowLayout();
  return (
    <Row gap={6} canWrap style={styles.row}>
      <SeatSwitch />
      <Row gap={6} style={[styles.row, { flexGrow: 1, flexBasis: MIN_BUTTONS_WIDTH * textScale }]}>
        <CallsButton />
        <RoundButton />
      </Row>
    </Row>
  );
}

const SeatSwitch = observer(function SeatSwitch() {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <SegmentedControl
      label={t('calculator.seat')}
      values={SEAT_ROLES}
      selectedValue={isDealerSeat(draft.fields.seat) ? 'dealer' : 'nonDealer'}
      getValueLabel={(role) => t(`calculator.${role}`)}
      isContentSized
      onChange={(role) => draft.applyCommand(setSeat, role === 'dealer' ? 'east' : null)}
    />
  );
});

const CallsButton = observer(function CallsButton() {
  const { t } = useTranslation();
  const { gainedDrawCount, lostDrawCount, kanCount } = useStores().calculator.callSummary;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCalls = gainedDrawCount + lostDrawCount + kanCount > 0;
  const label = hasCalls ? `+${gainedDrawCount} / −${lostDrawCount}` : t('calls.none');
  const caption = kanCount > 0 ? t('calls.kanCount', { kanCount }) : null;
  return (
    <>
      <ChipButton
        label={label}
        caption={caption}
        accessibilityLabel={`${t('calls.title')}: ${joinFacts([label, caption])}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CallsSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
});

/** The caption shows that the Round screen holds values, since they affect the result. */
const RoundButton = observer(function RoundButton() {
  const { t } = useTranslation();
  const { round } = useStores().draft.fields;
  const label = t('calculator.round');
  const caption = isDeepEqual(round, DEFAULT_ROUND) ? null : formatRoundName(t, round);
  return (
    <ChipButton
      label={label}
      caption={caption}
      accessibilityLabel={joinFacts([label, caption], ': ')}
      onPress={() => router.navigate('/round')}
    />
  );
});

type ChipButtonProps = {
  label: string;
  caption: string | null;
  accessibilityLabel: string;
  onPress: () => void;
};

function ChipButton({ label, caption, ...props }: ChipButtonProps) {
  return (
    <Pressable style={useStyles().chip} {...props}>
      <Text size="label" weight="semibold">
        {label}
      </Text>
      {caption !== null && (
        <Text size="footnote" weight="bold" color="primary">
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { maxWidth: '100%', alignItems: 'stretch' },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
