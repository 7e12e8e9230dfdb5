import type { TFunction } from 'i18next';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CallEvent, summarizeCalls } from '@/domain/situation/calls';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { CallsSheet } from './calls-sheet';

function formatCalls(t: TFunction, calls: CallEvent[]): string {
  if (calls.length === 0) return t('calls.none');
  const { gainedDrawCount, lostDrawCount, kanCount } = summarizeCalls(calls);
  const drawShift = `+${gainedDrawCount} / −${lostDrawCount}`;
  return kanCount === 0 ? drawShift : `${drawShift} · ${t('calls.kanCount', { kanCount })}`;
}

export const CallsChip = observer(function CallsChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calls } = useStores().calculator.fields;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = formatCalls(t, calls);
  return (
    <>
      <Pressable
        accessibilityLabel={`${t('calls.title')}: ${summary}`}
        style={styles.chip}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text size="label" weight={calls.length === 0 ? 'semibold' : 'bold'}>
          {summary}
        </Text>
        <Icon icon={ChevronUp} size={18} />
      </Pressable>
      {isSheetOpen && <CallsSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
