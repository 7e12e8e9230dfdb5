import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { range } from 'remeda';

import { TILE_HEIGHT_RATIO } from '@/components/tile';
import { formatTileNames, TILE_GAP, TileRow } from '@/components/tile-row';
import { removeHandEntry, type TileArea } from '@/domain/tiles/edit-hand';
import { sortTiles, type Tile as TileValue } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

export const CARD_PADDING = 8;
const TILES_PER_ROW = 14;
const MELD_GAP = 4;

/** The width at which a full hand with `meldCount` melds fits in one row. */
function useTileWidth(meldCount: number): number {
  const rowWidth = useWindowLayout().contentWidth - 2 * CARD_PADDING - meldCount * MELD_GAP;
  return rowWidth / TILES_PER_ROW - TILE_GAP;
}

/** The concealed tiles, an empty slot for each missing tile, and the melds. */
export const HandTiles = observer(function HandTiles() {
  const styles = useStyles();
  const { handEditor } = useStores();
  const { hand, missingTileCount } = handEditor;
  const tileWidth = useTileWidth(hand.melds.length);
  return (
    <Row canWrap gap={TILE_GAP} style={styles.tileRow}>
      {sortTiles(hand.concealedTiles).map((tile, index) => (
        <RemovableTiles
          key={index}
          tiles={[tile]}
          tileWidth={tileWidth}
          onRemove={() =>
            handEditor.setHand(removeHandEntry(hand, 'concealedTiles', hand.concealedTiles.lastIndexOf(tile)))
          }
        />
      ))}
      {range(0, missingTileCount).map((index) => (
        <View
          key={index}
          style={[styles.emptySlot, { width: tileWidth, height: tileWidth * TILE_HEIGHT_RATIO }]}
        />
      ))}
      {hand.melds.map((meld, index) => (
        <RemovableTiles
          key={index}
          tiles={meld.tiles}
          isClosedKan={meld.kind === 'closedKan'}
          tileWidth={tileWidth}
          style={styles.meld}
          onRemove={() => handEditor.setHand(removeHandEntry(hand, 'melds', index))}
        />
      ))}
    </Row>
  );
});

/** The player's discards or the other seen tiles, in entry order. */
export const VisibleTiles = observer(function VisibleTiles({
  area,
}: {
  area: Exclude<TileArea, 'concealedTiles'>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handEditor } = useStores();
  const { hand } = handEditor;
  const tileWidth = useTileWidth(0);
  return (
    <Row canWrap gap={TILE_GAP} style={styles.tileRow}>
      <Text size="caption" weight="semibold" color="resultMuted" style={styles.areaLabel}>
        {hand[area].length === 0 ? t(`hand.areaHints.${area}`) : t(`hand.areas.${area}`)}
      </Text>
      {hand[area].map((tile, index) => (
        <RemovableTiles
          key={index}
          tiles={[tile]}
          tileWidth={tileWidth}
          onRemove={() => handEditor.setHand(removeHandEntry(hand, area, index))}
        />
      ))}
    </Row>
  );
});

type RemovableTilesProps = {
  tiles: TileValue[];
  tileWidth: number;
  isClosedKan?: boolean;
  style?: StyleProp<ViewStyle>;
  onRemove: () => void;
};

function RemovableTiles({ style, onRemove, ...rowProps }: RemovableTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = formatTileNames(t, rowProps.tiles);
  return (
    <Pressable
      accessibilityLabel={t('hand.remove', { name })}
      style={[styles.removable, style]}
      onPress={onRemove}
    >
      <View aria-hidden>
        <TileRow {...rowProps} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tileRow: { rowGap: 4 },
  emptySlot: { borderRadius: 4, backgroundColor: colors.resultFooter },
  meld: { marginLeft: MELD_GAP },
  areaLabel: { minWidth: 78, paddingLeft: 2, paddingRight: 4 },
  removable: { minWidth: 0, minHeight: 0 },
}));
