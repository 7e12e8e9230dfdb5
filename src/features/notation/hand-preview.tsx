import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { range, sumBy } from 'remeda';

import { TILE_HEIGHT_RATIO, TileSlot } from '@/components/tile';
import { TILE_GAP, TileRow } from '@/components/tile-row';
import { type Hand, MAX_HAND_TILE_COUNT } from '@/domain/tiles/hand';
import { Text } from '@/ui/content/text';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';

const MELD_GAP = 4;

/** `scope` is `null` until some text was readable. */
export type HandPreviewProps = { hand: Hand; scope: 'hand' | 'table' | null };

/** The typed hand in one row of constant height, and what applying it replaces. */
export function HandPreview({ hand: { concealedTiles, melds }, scope }: HandPreviewProps) {
  const { t } = useTranslation();
  const { contentWidth } = useWindowLayout();
  const tileCount = concealedTiles.length + sumBy(melds, ({ tiles }) => tiles.length);
  const slotCount = Math.max(tileCount, MAX_HAND_TILE_COUNT);
  const tileWidth = (contentWidth - MELD_GAP * melds.length) / slotCount - TILE_GAP;
  const height = Math.ceil((contentWidth / MAX_HAND_TILE_COUNT) * TILE_HEIGHT_RATIO);
  return (
    <Column gap={4}>
      <Row gap={tileCount === 0 ? TILE_GAP : MELD_GAP} style={{ height }}>
        {tileCount === 0 &&
          range(0, slotCount).map((index) => <TileSlot key={index} width={tileWidth} variant="empty" />)}
        {concealedTiles.length > 0 && <TileRow tiles={concealedTiles} tileWidth={tileWidth} />}
        {melds.map(({ kind, tiles }, index) => (
          <TileRow key={index} tiles={tiles} tileWidth={tileWidth} isClosedKan={kind === 'closedKan'} />
        ))}
      </Row>
      <Text size="caption" color="textMuted" style={styles.caption}>
        {t(scope === null ? 'notation.previewPrompt' : `notation.scopes.${scope}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: 2 } });
