import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AcceptedTile } from '@/domain/advice/hand-advice';
import { Text } from '@/ui/content/text';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

import { Tile } from '../tile';

const TILE_GAP = 2;
/** The width of "× 4" or "+12" with its margins, at 100% text size. */
const COUNT_WIDTH = 28;

type AcceptedTilesProps = { tiles: AcceptedTile[]; tileWidth: number; maxWidth: number };

/** One line of tiles on the result card. What exceeds `maxWidth` is dropped: first the counts, then tiles. */
export function AcceptedTiles({ tiles, tileWidth, maxWidth }: AcceptedTilesProps) {
  const countWidth = COUNT_WIDTH * useWindowLayout().textScale;
  const columnWidth = tileWidth + TILE_GAP;
  const hasCounts = tiles.length * (columnWidth + countWidth) <= maxWidth;
  const shownTiles =
    tiles.length * columnWidth <= maxWidth
      ? tiles
      : tiles.slice(0, Math.max(1, Math.floor((maxWidth - countWidth) / columnWidth)));
  return (
    <View style={styles.line}>
      {shownTiles.map(({ tile, liveCount }) => (
        <Fragment key={tile}>
          <Tile tile={tile} width={tileWidth} isDimmed={liveCount === 0} />
          {hasCounts && (
            <Text size="caption" weight="bold" color="resultMuted" style={styles.count}>
              {`×${liveCount}`}
            </Text>
          )}
        </Fragment>
      ))}
      {shownTiles.length < tiles.length && (
        <Text size="caption" weight="bold" color="resultMuted" style={styles.count}>
          {`+${tiles.length - shownTiles.length}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: TILE_GAP },
  count: { flexShrink: 0, marginLeft: 2, marginRight: 6 },
});
