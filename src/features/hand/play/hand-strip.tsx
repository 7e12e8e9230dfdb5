import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { range, sumBy } from 'remeda';

import { TileSlot } from '@/components/tile';
import { TILE_GAP, TileRow } from '@/components/tile-row';
import { countHandTiles, MAX_HAND_TILE_COUNT } from '@/domain/tiles/hand';
import { sortTiles } from '@/domain/tiles/tile';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { RemovableHandTiles } from '../edit/removable-tiles';
import { useHandTab } from '../hand-tab-state';

/** Separates the drawn tile and each meld from the tiles before it. */
const GROUP_GAP = 4;

/** The whole hand in one row, with a slot for each tile still to enter. */
export const HandStrip = observer(function HandStrip() {
  const { contentWidth } = useWindowLayout();
  const { situation, view, canRemoveHandTiles } = useHandTab();
  const { concealedTiles, melds } = situation.hand;

  const slotCount = MAX_HAND_TILE_COUNT - countHandTiles(situation.hand, situation.impliedMeldCount);
  const tileCount = concealedTiles.length + slotCount + sumBy(melds, (meld) => meld.tiles.length);
  const tilesWidth = contentWidth - (melds.length + 1) * GROUP_GAP;
  const tileWidth = tilesWidth / Math.max(tileCount, MAX_HAND_TILE_COUNT) - TILE_GAP;
  const winningTile = view === 'win' ? concealedTiles.at(-1) : undefined;
  return (
    <View testID="hand-tiles" style={styles.strip}>
      {canRemoveHandTiles && winningTile === undefined ? (
        <RemovableHandTiles tileWidth={tileWidth} />
      ) : (
        <TileRow
          tiles={sortTiles(winningTile ? concealedTiles.slice(0, -1) : concealedTiles)}
          tileWidth={tileWidth}
        />
      )}
      {winningTile && (
        <View style={styles.group}>
          <TileRow tiles={[winningTile]} tileWidth={tileWidth} />
        </View>
      )}
      {range(0, slotCount).map((index) => (
        <TileSlot key={index} width={tileWidth} variant={index === 0 ? 'next' : 'empty'} />
      ))}
      {melds.map((meld, index) => (
        <View key={index} style={styles.group}>
          <TileRow tiles={meld.tiles} tileWidth={tileWidth} isClosedKan={meld.kind === 'closedKan'} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: TILE_GAP },
  group: { marginLeft: GROUP_GAP },
});
