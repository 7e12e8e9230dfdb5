import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Image, View } from 'react-native';

import { getTileRank, getTileSuit, isRedFive, type Tile as TileValue } from '@/domain/tiles/tile';
import { Text } from '@/ui/content/text';
import { usePreferences } from '@/ui/theme/preferences';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { TILE_IMAGES } from './tile-images';

/** In rank order. */
const HONORS = [
  { name: 'east', cornerLabel: 'E' },
  { name: 'south', cornerLabel: 'S' },
  { name: 'west', cornerLabel: 'W' },
  { name: 'north', cornerLabel: 'N' },
  { name: 'white', cornerLabel: 'Wh' },
  { name: 'green', cornerLabel: 'G' },
  { name: 'red', cornerLabel: 'R' },
] as const;

export const TILE_HEIGHT_RATIO = 1.4;
const CORNER_RADIUS_RATIO = 0.16;

function getHonor(tile: TileValue): (typeof HONORS)[number] {
  const honor = HONORS[getTileRank(tile) - 1];
  if (honor === undefined) throw new RangeError(`tile must be 1z to 7z, received "${tile}"`);
  return honor;
}

/** The spoken name of `tile`. */
export function getTileName(t: TFunction, tile: TileValue): string {
  const suit = getTileSuit(tile);
  if (suit === 'z') return t(`tiles.honors.${getHonor(tile).name}`);
  const name = t(`tiles.suits.${suit}`, { rank: getTileRank(tile) });
  return isRedFive(tile) ? t('tiles.redFive', { name }) : name;
}

type TileProps = { tile: TileValue; width: number; height?: number; isDecorative?: boolean };

/** A tile picture, hidden from screen readers; its parent speaks `getTileName`. */
export const Tile = memo(function Tile({
  tile,
  width,
  height = width * TILE_HEIGHT_RATIO,
  isDecorative,
}: TileProps) {
  const styles = useStyles();
  const hasLabel = usePreferences().showTileLabels && !isDecorative;
  const borderRadius = width * CORNER_RADIUS_RATIO;
  const labelSize = Math.max(8, Math.round(width * 0.26));
  return (
    <View aria-hidden style={[styles.tile, { width, height, borderRadius }]}>
      <View style={[styles.face, { borderRadius, marginBottom: Math.max(2, Math.round(width * 0.07)) }]}>
        <Image
          source={TILE_IMAGES[tile]}
          resizeMode="contain"
          fadeDuration={0}
          style={hasLabel ? styles.labeledImage : styles.image}
        />
        {hasLabel && (
          // The label is part of the picture, so it scales with the tile and not with the text size.
          <Text
            allowFontScaling={false}
            weight="bold"
            color="tileText"
            style={[styles.label, { fontSize: labelSize, lineHeight: labelSize + 2 }]}
          >
            {getTileSuit(tile) === 'z' ? getHonor(tile).cornerLabel : getTileRank(tile)}
          </Text>
        )}
      </View>
    </View>
  );
});

/** A face-down tile, as at both ends of a closed kan. */
export function TileBack({ width }: { width: number }) {
  const size = { width, height: width * TILE_HEIGHT_RATIO, borderRadius: width * CORNER_RADIUS_RATIO };
  return <View style={[useStyles().tile, size]} />;
}

const useStyles = createStylesHook((colors) => ({
  tile: { backgroundColor: colors.tileEdge },
  face: {
    flex: 1,
    justifyContent: 'flex-end',
    borderWidth: 0.5,
    borderColor: colors.tileOutline,
    backgroundColor: colors.tileFace,
  },
  image: { width: '100%', height: '100%' },
  labeledImage: { width: '92%', height: '84%' },
  label: { position: 'absolute', top: 0, right: '7%' },
}));
