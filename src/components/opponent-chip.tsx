import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpponentPosition } from '@/domain/rules/seats';
import type { OpponentState } from '@/domain/situation/opponents';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook, useColors } from '@/ui/theme/themed-styles';

export const OPPONENT_STATE_ICONS = { folded: Shield, normal: User, suspected: Eye, riichi: Flame };

const STATE_COLORS = { folded: 'textMuted', normal: 'text', suspected: 'warning', riichi: 'danger' } as const;

/** Limits of `contentWidth / textScale` for three chips side by side, with and without their icons. */
const MIN_ROW_WIDTH_WITH_ICONS = 320;
const MIN_ROW_WIDTH = 250;

function useChipLayout(): { isColumn: boolean; hasIcon: boolean } {
  const { contentWidth, textScale } = useWindowLayout();
  const scaledWidth = contentWidth / textScale;
  const isColumn = scaledWidth < MIN_ROW_WIDTH;
  return { isColumn, hasIcon: isColumn || scaledWidth >= MIN_ROW_WIDTH_WITH_ICONS };
}

/** Lays out three `OpponentChip`s at equal widths, or as a column at large text sizes. */
export function OpponentChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.chips, !useChipLayout().isColumn && styles.row]}>{children}</View>;
}

type OpponentChipProps = {
  position: OpponentPosition;
  state: OpponentState;
  isDealer: boolean;
  /** The number of entered discards; 0 is not shown. */
  discardCount?: number;
  /** Outlines the chip. */
  isSelected?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
  /** Also offered to screen readers, as the action "Show details". */
  onLongPress?: () => void;
};

export function OpponentChip({
  position,
  state,
  isDealer,
  discardCount = 0,
  isSelected,
  ...props
}: OpponentChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { isColumn, hasIcon } = useChipLayout();

  const color = STATE_COLORS[state];
  const positionName = t(`opponents.positions.${position}`);
  const stateName = t(`opponents.states.${state}`);
  const captionParts = [positionName, isDealer && t('opponents.dealerMark'), discardCount];
  const labelParts = [
    positionName,
    isDealer && t('calculator.dealer'),
    discardCount > 0 && t('counts.discardedTiles', { count: discardCount }),
  ];

  return (
    <Pressable
      accessibilityLabel={`${labelParts.filter(Boolean).join(' · ')}: ${stateName}`}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={props.onLongPress && [{ name: 'longpress', label: t('opponents.showDetails') }]}
      style={[
        styles.chip,
        styles[state],
        !isColumn && styles.equalWidth,
        isSelected && { borderColor: colors[color], boxShadow: `inset 0 0 0 1px ${colors[color]}` },
      ]}
      onAccessibilityAction={props.onLongPress}
      {...props}
    >
      {hasIcon && <Icon icon={OPPONENT_STATE_ICONS[state]} size={17} color={color} />}
      <View style={styles.labels}>
        <Text size="footnote" weight="semibold" color={state === 'normal' ? 'textMuted' : color}>
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        <Text size="label" weight="bold" color={color}>
          {state === 'suspected' ? t('opponents.suspectedShort') : stateName}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { gap: 6 },
  row: { flexDirection: 'row' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    padding: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  equalWidth: { flex: 1 },
  labels: { flexShrink: 1 },
  folded: { borderStyle: 'dashed', borderColor: colors.textMuted },
  normal: { borderColor: colors.border, backgroundColor: colors.surface },
  suspected: { borderColor: colors.warningContainer, backgroundColor: colors.warningContainer },
  riichi: { borderColor: colors.dangerContainer, backgroundColor: colors.dangerContainer },
}));
