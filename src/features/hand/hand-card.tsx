import { setStringAsync } from 'expo-clipboard';
import type { TFunction } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { HandAnalysis } from '@/domain/shanten/analyze-hand';
import { formatHand } from '@/domain/tiles/format-hand';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';
import { useShowToast } from '@/ui/feedback/toast';
import { Column, Row } from '@/ui/layout/stack';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { CARD_PADDING, HandTiles, VisibleTiles } from './entered-tiles';
import type { HandArea } from './tile-input-panel';

const VISIBLE_TILE_AREAS = ['discardedTiles', 'seenTiles'] as const;

function formatShanten(t: TFunction, { shanten }: HandAnalysis): string {
  if (shanten < 0) return t('hand.complete');
  if (shanten === 0) return t('modes.tenpai');
  return shanten === 1 ? t('modes.iishanten') : t('hand.shanten', { shanten });
}

/** The entered tiles, their status and their notation. */
export const HandCard = observer(function HandCard({ selectedArea }: { selectedArea: HandArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const { hand, analysis, missingTileCount } = useStores().handEditor;
  const notation = formatHand(hand);
  const status =
    analysis === null ? t('hand.missingTiles', { count: missingTileCount }) : formatShanten(t, analysis);
  useDebouncedAnnouncement(status);

  async function copyNotation() {
    await setStringAsync(notation);
    showToast({ kind: 'success', message: t('hand.copied') });
  }

  return (
    <Column gap={0} style={styles.card}>
      <Row isSpread canWrap style={styles.statusRow}>
        <Tag label={status} tone={analysis === null ? 'resultMuted' : 'resultAccent'} isLarge />
        {notation !== '' && (
          <Pressable
            accessibilityLabel={`${t('hand.copy')}: ${notation}`}
            style={styles.copyButton}
            onPress={() => void copyNotation()}
          >
            <Text size="caption" weight="semibold" color="resultMuted" align="right">
              {notation}
            </Text>
            <Icon icon={Copy} size={15} color="resultMuted" />
          </Pressable>
        )}
      </Row>
      <Column testID="entered-tiles">
        <HandTiles />
        {VISIBLE_TILE_AREAS.filter((area) => area === selectedArea || hand[area].length > 0).map((area) => (
          <VisibleTiles key={area} area={area} />
        ))}
      </Column>
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingBottom: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.resultBackground,
  },
  statusRow: {
    minHeight: MIN_TOUCH_SIZE + 4,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: 2,
    paddingTop: 4,
  },
  copyButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
}));
