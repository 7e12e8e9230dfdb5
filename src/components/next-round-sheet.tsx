import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RoundResult } from '@/domain/situation/commands/round';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Card, Divider } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Sheet } from '@/ui/sheet/sheet';
import { useCloseSheet } from '@/ui/sheet/sheet-context';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';

const ROUND_RESULTS = {
  dealerWin: { isDealerRepeat: true, isDraw: false },
  repeatDraw: { isDealerRepeat: true, isDraw: true },
  otherWin: { isDealerRepeat: false, isDraw: false },
  passDraw: { isDealerRepeat: false, isDraw: true },
};

type NextRoundSheetProps = { onSelect: (result: RoundResult) => void; onDismiss: () => void };

/** Asks how the round ended, which decides the dealer, the honba and the carried sticks. */
export function NextRoundSheet({ onSelect, onDismiss }: NextRoundSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('round.next.question')} closeAction="cancel" onDismiss={onDismiss}>
      <Text size="label" color="textMuted" style={styles.caption}>
        {t('round.next.caption')}
      </Text>
      <Section title={t('round.next.repeats')}>
        <Card>
          <ResultRow name="dealerWin" onSelect={onSelect} />
          <Divider />
          <ResultRow name="repeatDraw" onSelect={onSelect} />
        </Card>
      </Section>
      <Section title={t('round.next.passes')}>
        <Card style={styles.lastCard}>
          <ResultRow name="otherWin" onSelect={onSelect} />
          <Divider />
          <ResultRow name="passDraw" onSelect={onSelect} />
        </Card>
      </Section>
    </Sheet>
  );
}

type ResultRowProps = Pick<NextRoundSheetProps, 'onSelect'> & { name: keyof typeof ROUND_RESULTS };

function ResultRow({ name, onSelect }: ResultRowProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const label = t(`round.next.${name}`);
  return (
    <Pressable
      accessibilityLabel={label}
      isRepeatable={false}
      style={styles.row}
      onPress={() => closeSheet(() => onSelect(ROUND_RESULTS[name]))}
    >
      <Text weight="bold">{label}</Text>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 2 },
  lastCard: { marginBottom: GAP },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
});
