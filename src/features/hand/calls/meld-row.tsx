import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { Tile } from '@/components/tile';
import { formatTileNames, TILE_GAP } from '@/components/tile-row';
import type { Tile as TileValue } from '@/domain/tiles/tile';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import type { CallBadge } from './format-call';

/** At 100% text size. They hold two lines of `facts`, so a row keeps its height when its result arrives. */
const MIN_HEIGHTS = { row: 64, stacked: 104 };
const MAX_TILE_WIDTH = 30;
const TILE_WIDTH_RATIO = 0.083;

type MeldRowProps = {
  tiles: readonly TileValue[];
  title: string;
  facts?: string;
  badge?: CallBadge;
  onPress: () => void;
};

export function MeldRow({ tiles, title, facts, badge, onPress }: MeldRowProps) {
  const { t } = useTranslation();
  const { contentWidth, isStacked, textScale } = useWindowLayout();
  const tileWidth = Math.min(MAX_TILE_WIDTH, Math.floor(contentWidth * TILE_WIDTH_RATIO));
  const minHeight = MIN_HEIGHTS[isStacked && badge ? 'stacked' : 'row'] * textScale;
  return (
    <Pressable
      accessibilityLabel={joinFacts([title, badge?.label, facts, formatTileNames(t, tiles)], ', ')}
      isRepeatable={false}
      style={[isStacked ? styles.stackedRow : styles.row, { minHeight }]}
      onPress={onPress}
    >
      <View style={styles.tiles}>
        {tiles.map((tile, index) => (
          <Tile key={index} tile={tile} width={tileWidth} />
        ))}
      </View>
      <View style={!isStacked && styles.details}>
        <View style={isStacked ? styles.stackedHeading : styles.heading}>
          <Text weight="bold">{title}</Text>
          {badge && <Tag {...badge} />}
        </View>
        {facts !== undefined && (
          <Text size="caption" color="textMuted">
            {facts}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 10, paddingVertical: 4 },
  stackedRow: { justifyContent: 'center', gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  details: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  stackedHeading: { alignItems: 'flex-start', gap: 2, marginBottom: 2 },
});
