import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Tile as TileValue } from '@/domain/tiles/tile';
import { Row } from '@/ui/layout/stack';

import { getTileName, Tile, TileBack } from './tile';

export const TILE_GAP = 1;

export function formatTileNames(t: TFunction, tiles: readonly TileValue[]): string {
  return tiles.map((tile) => getTileName(t, tile)).join(', ');
}

type TileRowProps = { tiles: readonly TileValue[]; tileWidth: number; isClosedKan?: boolean };

/** Adjacent tiles, which screen readers treat as one picture. */
export function TileRow({ tiles, tileWidth, isClosedKan }: TileRowProps) {
  const { t } = useTranslation();
  return (
    <Row accessible accessibilityRole="image" accessibilityLabel={formatTileNames(t, tiles)} gap={TILE_GAP}>
      {tiles.map((tile, index) =>
        isClosedKan && (index === 0 || index === tiles.length - 1) ? (
          <TileBack key={index} width={tileWidth} />
        ) : (
          <Tile key={index} tile={tile} width={tileWidth} />
        ),
      )}
    </Row>
  );
}
