import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRoundName, formatWind } from '@/components/format-round';
import { Tile, TileSlot } from '@/components/tile';
import { formatTileNames } from '@/components/tile-row';
import { useSectionGap } from '@/components/use-section-gap';
import { getDoraTile } from '@/domain/scoring/dora';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { RADII, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { useIsNarrow } from './hand-layout';
import { useHandTab } from './hand-tab-state';

/** The `contentWidth` from which the three buttons fit at the body text size. */
const MIN_REGULAR_WIDTH = 350;
const MAX_DORA_TILE_WIDTH = 22;
const DORA_TILES_WIDTH = 72;

/** The round, the dora and the discard count, each of which opens its editor, and the menu. */
export const HandHeader = memo(function HandHeader({ isPinned }: { isPinned?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = useHandTab();
  const gap = useSectionGap();
  return (
    <View style={[styles.header, isPinned && { paddingHorizontal: SCREEN_PADDING, paddingBottom: gap }]}>
      <View style={[styles.surface, styles.facts]}>
        <RoundButton />
        <DoraButton />
        <DiscardCountButton />
      </View>
      <Pressable
        accessibilityLabel={t('hand.menu.title')}
        style={[styles.surface, styles.menuButton]}
        onPress={() => tab.showSheet('menu')}
      >
        <Icon icon={Ellipsis} />
      </Pressable>
    </View>
  );
});

function useTextSize() {
  return useWindowLayout().contentWidth < MIN_REGULAR_WIDTH ? 'label' : 'body';
}

const RoundButton = observer(function RoundButton() {
  const { t } = useTranslation();
  const size = useTextSize();
  const { round, seat } = useStores().draft.fields;
  const roundName = formatRoundName(t, round);
  const seatName = seat === null ? t('calculator.nonDealer') : formatWind(t, seat);
  return (
    <Pressable
      accessibilityLabel={`${roundName}, ${t('calculator.seat')}: ${seatName}`}
      accessibilityHint={t('hand.header.roundHint')}
      style={useStyles().fact}
      onPress={() => router.navigate('/round')}
    >
      <Text size={size} weight="bold">
        {roundName}
      </Text>
      {seat !== null && <Text size={size} weight="semibold">{`· ${seatName}`}</Text>}
    </Pressable>
  );
});

const DoraButton = observer(function DoraButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = useHandTab();
  const doraTiles = useStores().draft.fields.round.doraIndicators.map(getDoraTile);
  const hasLabel = doraTiles.length <= (useIsNarrow() ? 0 : 1);
  const tileWidth = Math.min(MAX_DORA_TILE_WIDTH, DORA_TILES_WIDTH / doraTiles.length);
  return (
    <Pressable
      accessibilityLabel={`${t('tiles.dora')}: ${formatTileNames(t, doraTiles) || t('hand.header.noDora')}`}
      accessibilityHint={t('hand.header.doraHint')}
      style={[styles.fact, styles.dora]}
      onPress={() => tab.showSheet('dora')}
    >
      {hasLabel && (
        <Text size="caption" weight="semibold" color="textMuted" style={styles.doraLabel}>
          {t('tiles.dora')}
        </Text>
      )}
      {doraTiles.map((tile, index) => (
        <Tile key={index} tile={tile} width={tileWidth} />
      ))}
      {doraTiles.length === 0 && <TileSlot width={tileWidth} variant="next" />}
    </Pressable>
  );
});

const DiscardCountButton = observer(function DiscardCountButton() {
  const { t } = useTranslation();
  const tab = useHandTab();
  const { discardCount } = tab;
  return (
    <Pressable
      accessibilityLabel={`${t('calculator.discards')}: ${discardCount}`}
      accessibilityHint={t('stepper.gridHint')}
      style={useStyles().fact}
      onPress={() => tab.showSheet('discardCount')}
    >
      <Text size={useTextSize()} weight="semibold">
        {t('hand.header.discard', { discardCount })}
      </Text>
      <Icon icon={ChevronDown} size={14} color="textMuted" />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', gap: 6 },
  surface: {
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  // The negative margin puts the border of `surface` inside the touch target's height.
  fact: {
    maxWidth: '100%',
    marginVertical: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  dora: { gap: 1 },
  doraLabel: { marginRight: 3 },
  menuButton: { alignItems: 'center', justifyContent: 'center' },
}));
