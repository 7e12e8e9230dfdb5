import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpponentPosition } from '@/domain/rules/seats';
import { isOpponentDealer } from '@/domain/rules/seats';
import { getOpponentState } from '@/domain/situation/opponents';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { useHaptic } from '@/ui/controls/haptics';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { OpponentSheet } from './opponent-sheet';
import { NEXT_OPPONENT_STATES, OPPONENT_STATE_ICONS } from './opponent-states';

const STATE_COLORS = { folded: 'textMuted', normal: 'text', suspected: 'warning', riichi: 'danger' } as const;

/** Below this content width, three chips have no room for their icons. */
const MIN_CONTENT_WIDTH_FOR_ICON = 330;

export const OpponentChip = observer(function OpponentChip({ position }: { position: OpponentPosition }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptic();
  const { contentWidth, isStacked } = useWindowLayout();
  const { calculator } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const state = getOpponentState(calculator.fields.opponents, position);
  const color = STATE_COLORS[state];
  const positionName = t(`opponents.positions.${position}`);
  const caption = isOpponentDealer(calculator.fields.seat, position)
    ? `${positionName} · ${t('calculator.dealer')}`
    : positionName;

  function openSheet() {
    playHaptic();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Pressable
        accessibilityLabel={`${caption}: ${t(`opponents.states.${state}`)}`}
        accessibilityHint={t('opponents.chipHint')}
        accessibilityActions={[{ name: 'longpress', label: t('opponents.showDetails') }]}
        style={[styles.chip, styles[state]]}
        onAccessibilityAction={openSheet}
        onPress={() => calculator.setOpponentState(position, NEXT_OPPONENT_STATES[state])}
        onLongPress={openSheet}
      >
        {(contentWidth >= MIN_CONTENT_WIDTH_FOR_ICON || isStacked) && (
          <Icon icon={OPPONENT_STATE_ICONS[state]} size={17} color={color} />
        )}
        <View>
          <Text size="footnote" weight="semibold" color={state === 'normal' ? 'textMuted' : color}>
            {caption}
          </Text>
          <Text size="label" weight="bold" color={color}>
            {state === 'suspected' ? t('opponents.suspectedShort') : t(`opponents.states.${state}`)}
          </Text>
        </View>
      </Pressable>
      {isSheetOpen && <OpponentSheet position={position} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  folded: { borderStyle: 'dashed', borderColor: colors.textMuted },
  normal: { borderColor: colors.border, backgroundColor: colors.surface },
  suspected: { borderColor: colors.warningContainer, backgroundColor: colors.warningContainer },
  riichi: { borderColor: colors.dangerContainer, backgroundColor: colors.dangerContainer },
}));
